import { id, moment } from '../api/schemas';
import {
  array,
  boolean,
  number,
  object,
  string,
  type InferType,
} from '../api/yup';

const documentSchema = object({
  id: id(),
  title: string().required(),
  fileName: string().required(),
  pageCount: number().required(),
  /** In hexadecimal. */
  sha256: string().required(),
  opened: boolean().required(),
});
export type DocumentSummary = InferType<typeof documentSchema>;

const signatureSchema = object({
  reference: string().required(),
  signerName: string().required(),
  signedAt: moment(),
});

/** What proposals and applications have in common. */
export const signableSchema = object({
  id: id(),
  documents: array(documentSchema).required(),
  signature: signatureSchema.nullable(),
});
export type Signable = InferType<typeof signableSchema>;

export const allOpened = ({ documents }: Pick<Signable, 'documents'>) =>
  documents.every(document => document.opened);
