import { line, oneOf } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { slug } from './published';

export const serviceNoticeSchema = object({
  id: slug(),
  tone: oneOf(['info', 'warning']),
  text: line(280),
});
export type ServiceNotice = InferType<typeof serviceNoticeSchema>;
