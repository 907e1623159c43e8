import { day, id, moment, oneOf } from '../api/schemas';
import { string, type InferType } from '../api/yup';
import { signableSchema } from '../signatures/signature';

export const PROPOSAL_STATUSES = [
  'new',
  'read',
  'accepted',
  'declined',
  'expired',
] as const;

export const proposalSchema = signableSchema.shape({
  customerId: id(),
  title: string().required(),
  adviserName: string().required(),
  message: string().defined().nullable(),
  pdfUrl: string().required(),
  status: oneOf(PROPOSAL_STATUSES),
  createdAt: moment(),
  /** The last day on which it can be answered. */
  expiresAt: day(),
  answeredAt: moment().nullable(),
});
export type Proposal = InferType<typeof proposalSchema>;

export const awaitsAnswer = ({ status }: Pick<Proposal, 'status'>) =>
  status === 'new' || status === 'read';
