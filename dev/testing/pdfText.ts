/** All the text of a PDF, with single spaces between its runs. */
export async function pdfText(content: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(content) }).promise;
  const runs: string[] = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    runs.push(...items.map(item => ('str' in item ? item.str : '')));
  }
  await pdf.destroy();
  return runs.join(' ').replace(/\s+/g, ' ');
}
