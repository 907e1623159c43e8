import { endpoint } from '../api/endpoint';
import { idParams } from '../api/schemas';

export const collectSignedCopy = endpoint({
  method: 'GET',
  path: '/backoffice/v1/documents/:id/signed-copy',
  summary: "Fetch a customer's signed document for the bank's records",
  access: 'backoffice',
  params: idParams,
  produces: 'application/pdf',
});
