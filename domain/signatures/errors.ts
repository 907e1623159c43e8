export const signaturesErrors = {
  documentsNotOpened: 409,
  alreadySigned: 409,
  pdfUnreadable: 422,
  pdfAlreadySigned: 422,
};
