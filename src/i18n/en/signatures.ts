import type * as italian from '../it/signatures';

export const words: typeof italian.words = {
  headings: {
    toSign_one: 'Document to read',
    toSign_other: 'Documents to read',
    readOnly_one: 'Document',
    readOnly_other: 'Documents',
    signed_one: 'Signed document',
    signed_other: 'Signed documents',
  },
  states: {
    unopened: 'To open · {{pages}}',
    opened: 'Opened · {{pages}}',
    readOnly: 'Read-only · {{pages}}',
    signed: 'Signed copy, sealed',
  },
  pages_one: '1 page',
  pages_other: '{{count}} pages',
  stillToOpen_one: '1 document to open before you can sign',
  stillToOpen_other: '{{count}} documents to open before you can sign',
  nextDocument: 'Next document',
  doneReading: 'I have read it',
  consent_one:
    'With the code you electronically sign this document, exactly as you read it.',
  consent_other:
    'With the code you electronically sign these documents, exactly as you read them.',
  sign: 'Sign',
  cancelled:
    'Three wrong codes: for your safety, nothing was signed. To try again, reopen the documents.',
  backToDocuments: 'Back to the documents',
  signedBy: 'Signed by {{name}}, {{when}}.\nReference {{reference}}',
  shareCopy: 'Share the signed copy',
};

export const errors: typeof italian.errors = {
  documentsNotOpened: 'Open every document before you sign.',
  alreadySigned: 'You have already signed this application.',
  pdfUnreadable: 'The PDF could not be opened.',
  pdfAlreadySigned: 'The PDF already has a digital signature.',
};
