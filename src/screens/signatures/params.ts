import type { DocumentSummary } from '../../../domain/signatures/signature';

/** Only in `toSign` does opening a document count towards the signature. */
export type DocumentMode = 'toSign' | 'readOnly' | 'signed';

export type SignaturesParams = {
  Document: {
    document: DocumentSummary;
    mode: DocumentMode;
    /** The unopened ones to offer next. */
    following: DocumentSummary[];
  };
};
