import { endpoint } from '../api/endpoint';
import { listOf } from '../api/schemas';
import { accountSchema } from './account';

export const listAccounts = endpoint({
  method: 'GET',
  path: '/v1/accounts',
  summary: "List the customer's accounts, hidden ones included",
  access: 'customer',
  response: listOf(accountSchema),
});
