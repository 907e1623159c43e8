import type { Figure } from './blocks';
import {
  COLOURS,
  LEFT,
  makeRoom,
  setType,
  WIDTH,
  type Pdf,
  type TypeStyle,
} from './style';

const LINE_GAP = 2.5;
const BULLET_INDENT = 14;
const PANEL_PADDING = 16;
/** A heading is never left alone at the foot of a page. */
const HEADING_ROOM = 110;

export function drawParagraph(
  pdf: Pdf,
  text: string,
  style: TypeStyle,
  indent = 0,
) {
  setType(pdf, style).text(text, LEFT + indent, pdf.y, {
    width: WIDTH - indent,
    lineGap: LINE_GAP,
  });
}

export function drawHeading(pdf: Pdf, text: string) {
  if (!makeRoom(pdf, HEADING_ROOM)) pdf.y += 8;
  drawParagraph(pdf, text, 'heading');
  pdf.y -= 7;
}

export function drawBullets(pdf: Pdf, items: string[]) {
  for (const item of items) {
    makeRoom(pdf, 30);
    pdf.circle(LEFT + 3, pdf.y + 6.5, 1.8).fill(COLOURS.accent);
    drawParagraph(pdf, item, 'body', BULLET_INDENT);
    pdf.y += 3;
  }
}

export function drawFigure(pdf: Pdf, { label, value, caption = '' }: Figure) {
  const box = { width: WIDTH - 2 * PANEL_PADDING, lineGap: LINE_GAP };
  const lines = [
    [label, 'heading'],
    [value, 'figure'],
    [caption, 'body'],
  ] as const;
  const height = lines.reduce(
    (sum, [text, style]) => sum + setType(pdf, style).heightOfString(text, box),
    2 * PANEL_PADDING - LINE_GAP,
  );

  makeRoom(pdf, height);
  const top = pdf.y;
  pdf.roundedRect(LEFT, top, WIDTH, height, 10).fill(COLOURS.tint);
  pdf.y += PANEL_PADDING;
  for (const [text, style] of lines)
    setType(pdf, style).text(text, LEFT + PANEL_PADDING, pdf.y, box);
  pdf.y = top + height;
}
