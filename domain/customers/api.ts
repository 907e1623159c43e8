import { endpoint } from '../api/endpoint';
import { customerSchema } from './customer';

export const getProfile = endpoint({
  method: 'GET',
  path: '/v1/me',
  summary: 'Read the signed-in customer',
  access: 'customer',
  response: customerSchema,
});
