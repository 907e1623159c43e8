import { endpoint } from '../api/endpoint';
import { id, idParams, line, listOf, oneOf, pageQuery } from '../api/schemas';
import { object } from '../api/yup';
import { applicationSchema } from './application';
import {
  CONDITIONS_SCHEMAS,
  PRODUCT_RULES,
  PRODUCTS,
  type Product,
} from './products';

const DECISIONS = ['approved', 'rejected'] as const;

export const publishOffer = (product: Product) =>
  endpoint({
    method: 'PUT',
    path: `/backoffice/v1/offers/${product}`,
    summary: `${PRODUCT_RULES[product].name.en}: put it on sale, or change its conditions`,
    access: 'backoffice',
    body: CONDITIONS_SCHEMAS[product],
  });

export const withdrawOffer = endpoint({
  method: 'DELETE',
  path: '/backoffice/v1/offers/:product',
  summary: 'Take a product off sale',
  access: 'backoffice',
  params: object({ product: oneOf(PRODUCTS) }),
});

export const reviewApplications = endpoint({
  method: 'GET',
  path: '/backoffice/v1/applications',
  summary: 'List signed applications, oldest first; by default those to decide',
  access: 'backoffice',
  query: object({
    ...pageQuery,
    cursor: id().optional(),
    status: oneOf(['underReview', ...DECISIONS]).optional(),
  }),
  response: listOf(applicationSchema.shape({ customerId: id() })),
});

export const decideApplication = endpoint({
  method: 'POST',
  path: '/backoffice/v1/applications/:id/decision',
  summary: 'Approve or reject an application. Repeating it changes nothing',
  access: 'backoffice',
  params: idParams,
  body: object({
    decision: oneOf(DECISIONS),
    /** Shown to the customer. */
    note: line(300).optional(),
  }),
  response: applicationSchema,
});
