import { PDFDocument } from 'pdf-lib';
import { Problem } from '../http/Problem';

/** Copies pages alone into a new file, leaving behind a document's own scripts and attachments. */
export async function joinPages(files: Buffer[]) {
  const joined = await PDFDocument.create({ updateMetadata: false });
  for (const file of files) {
    const source = await PDFDocument.load(file, { throwOnInvalidObject: true });
    const pages = await joined.copyPages(source, source.getPageIndices());
    pages.forEach(page => joined.addPage(page));
  }
  return joined;
}

export const countPages = async (file: Buffer) =>
  (await joinPages([file])).getPageCount();

/** Refuses now a file that could not be sealed when the customer signs it. */
export async function readUploadedPdf(field: string, base64: string) {
  const content = Buffer.from(base64, 'base64');
  const pageCount = await countPages(content).catch(() => 0);
  if (!pageCount) throw Problem.at(field, 'pdfUnreadable');
  // Adding the evidence page would break an earlier signature.
  if (content.includes('/ByteRange'))
    throw Problem.at(field, 'pdfAlreadySigned');
  return { content, pageCount };
}
