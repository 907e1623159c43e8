import { endpoint } from '../api/endpoint';
import { idParams } from '../api/schemas';

export const getDocument = endpoint({
  method: 'GET',
  path: '/v1/documents/:id',
  summary: 'Fetch a document of a proposal or an application',
  access: 'customer',
  params: idParams,
  produces: 'application/pdf',
});

export const markDocumentOpened = endpoint({
  method: 'POST',
  path: '/v1/documents/:id/opened',
  summary: 'Record that a fetched document was shown to the customer',
  access: 'customer',
  params: idParams,
});

export const getSignedCopy = endpoint({
  method: 'GET',
  path: '/v1/documents/:id/signed-copy',
  summary: "Fetch a signed document, with its evidence and the bank's seal",
  access: 'customer',
  params: idParams,
  produces: 'application/pdf',
});
