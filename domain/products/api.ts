import { endpoint } from '../api/endpoint';
import { idParams, listOf, oneOf } from '../api/schemas';
import { object } from '../api/yup';
import { challengeSchema, proofSchema } from '../auth/challenge';
import { LANGUAGES } from '../language';
import { applicationSchema, productData } from './application';
import { offersSchema, PRODUCTS } from './products';

export const getOffers = endpoint({
  method: 'GET',
  path: '/v1/offers',
  summary: 'Read the rates and conditions of the products on sale',
  access: 'customer',
  response: offersSchema,
});

export const listApplications = endpoint({
  method: 'GET',
  path: '/v1/applications',
  summary: 'List applications, newest first',
  access: 'customer',
  response: listOf(applicationSchema),
});

export const saveApplication = endpoint({
  method: 'POST',
  path: '/v1/applications',
  summary:
    "Start a product's application, or change the terms of its unsigned one",
  access: 'customer',
  body: object({
    product: oneOf(PRODUCTS),
    params: productData(),
    /** Of the documents; by default the customer's. */
    language: oneOf(LANGUAGES).optional(),
  }),
  response: applicationSchema,
});

export const getApplication = endpoint({
  method: 'GET',
  path: '/v1/applications/:id',
  summary: 'Read an application',
  access: 'customer',
  params: idParams,
  response: applicationSchema,
});

export const discardApplication = endpoint({
  method: 'DELETE',
  path: '/v1/applications/:id',
  summary: 'Discard an unsigned application',
  access: 'customer',
  params: idParams,
});

export const challengeApplication = endpoint({
  method: 'POST',
  path: '/v1/applications/:id/challenge',
  summary: "Ask for a code bound to the application's documents",
  access: 'customer',
  params: idParams,
  response: challengeSchema,
});

export const signApplication = endpoint({
  method: 'POST',
  path: '/v1/applications/:id/sign',
  summary: 'Sign an application and send it for review',
  access: 'customer',
  params: idParams,
  body: proofSchema,
  response: applicationSchema,
});
