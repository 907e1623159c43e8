import { line } from '../api/schemas';
import { boolean, object, string, type InferType } from '../api/yup';

export const operatorId = () =>
  string()
    .trim()
    .lowercase()
    .required('operatorUnknown')
    .matches(/^[a-z\d]{1,30}$/, 'operatorUnknown');

export const operatorSchema = object({
  id: operatorId(),
  name: line(30),
  inService: boolean().strict().required(),
});
export type Operator = InferType<typeof operatorSchema>;
