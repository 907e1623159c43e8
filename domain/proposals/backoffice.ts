import { endpoint } from '../api/endpoint';
import {
  day,
  id,
  line,
  listOf,
  moment,
  oneOf,
  pageQuery,
} from '../api/schemas';
import { object, string } from '../api/yup';
import { PROPOSAL_STATUSES, proposalSchema } from './proposal';

const MAX_PDF_BYTES = 6_000_000;

export const publishProposal = endpoint({
  method: 'POST',
  path: '/backoffice/v1/proposals',
  summary: "Publish an adviser's proposal to a customer",
  access: 'backoffice',
  idempotent: true,
  body: object({
    customerId: id(),
    title: line(100),
    adviserName: line(70),
    message: line(1000).optional(),
    expiresAt: day(),
    /** Any past moment, to load history. */
    createdAt: moment().optional(),
    pdfBase64: string()
      .required()
      .max((MAX_PDF_BYTES / 3) * 4),
  }),
  response: proposalSchema,
  status: 201,
});

export const followProposals = endpoint({
  method: 'GET',
  path: '/backoffice/v1/proposals',
  summary: 'List proposals and their answers, oldest first',
  access: 'backoffice',
  query: object({
    ...pageQuery,
    cursor: id().optional(),
    customerId: id().optional(),
    status: oneOf(PROPOSAL_STATUSES).optional(),
  }),
  response: listOf(proposalSchema),
});
