import { endpoint } from '../api/endpoint';
import { number, object } from '../api/yup';
import { operatorId, operatorSchema } from './operator';

export const putOperator = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/phone-operators/:id',
  summary: 'Add a phone operator, rename it, or put it in or out of service',
  access: 'backoffice',
  params: object({ id: operatorId() }),
  body: operatorSchema
    .omit(['id'])
    .shape({ rank: number().strict().integer().min(0).max(1000) }),
  response: operatorSchema,
});
