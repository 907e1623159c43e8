import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Block } from './blocks';
import { montserrat } from './fonts';
import { drawTitle, framePages, type Letterhead } from './letterhead';
import { drawBullets, drawFigure, drawHeading, drawParagraph } from './prose';
import { MARGINS, PAGE, type Pdf } from './style';
import { drawFacts, drawTable } from './tables';

const BLOCK_GAP = 10;

export interface PdfContent extends Letterhead {
  createdAt: Date;
  blocks: Block[];
}

async function drawBlock(pdf: Pdf, block: Block) {
  if ('heading' in block) drawHeading(pdf, block.heading);
  else if ('paragraph' in block) drawParagraph(pdf, block.paragraph, 'body');
  else if ('note' in block) drawParagraph(pdf, block.note, 'note');
  else if ('bullets' in block) drawBullets(pdf, block.bullets);
  else if ('figure' in block) drawFigure(pdf, block.figure);
  else if ('facts' in block) drawFacts(pdf, block.facts);
  else await drawTable(pdf, block.table);
  pdf.y += BLOCK_GAP;
}

/** Sets a document on the bank's A4 letterhead. The same content gives the same bytes. */
export async function renderPdf(content: PdfContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: MARGINS,
    font: montserrat('Medium'),
    bufferPages: true,
    pdfVersion: '1.7',
    lang: content.language,
    displayTitle: true,
    info: {
      Title: content.title,
      Author: 'Limpida',
      CreationDate: content.createdAt,
    },
  });
  drawTitle(pdf, content);
  for (const block of content.blocks) await drawBlock(pdf, block);
  framePages(pdf, content);
  pdf.end();
  return buffer(pdf);
}
