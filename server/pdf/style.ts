import { montserrat } from './fonts';

export type Pdf = PDFKit.PDFDocument;

export const COLOURS = {
  accent: '#1F6FBF',
  deep: '#17549A',
  tint: '#E7F1FB',
  text: '#14253A',
  muted: '#5A6B80',
  divider: '#E1E8F0',
  onBand: '#FFFFFF',
};

export const PAGE = { width: 595.28, height: 841.89 };
export const MARGINS = { top: 78, bottom: 68, left: 48, right: 48 };
export const LEFT = MARGINS.left;
export const WIDTH = PAGE.width - MARGINS.left - MARGINS.right;

const TYPE = {
  brand: ['Bold', 16, 'onBand'],
  title: ['Bold', 21, 'onBand'],
  subtitle: ['Medium', 10, 'onBand'],
  figure: ['Bold', 26, 'text'],
  heading: ['Bold', 11.5, 'deep'],
  body: ['Medium', 9.5, 'text'],
  label: ['Medium', 9.5, 'muted'],
  value: ['SemiBold', 9.5, 'text'],
  strong: ['Bold', 10, 'text'],
  columnTitle: ['SemiBold', 8.5, 'deep'],
  cell: ['Medium', 8.5, 'text'],
  note: ['Medium', 8, 'muted'],
} as const;
export type TypeStyle = keyof typeof TYPE;

export function setType(pdf: Pdf, style: TypeStyle) {
  const [weight, size, colour] = TYPE[style];
  return pdf.font(montserrat(weight)).fontSize(size).fillColor(COLOURS[colour]);
}

/** Turns the page unless this much fits on it, and says whether it did. */
export function makeRoom(pdf: Pdf, height: number) {
  const full = pdf.y + height > PAGE.height - MARGINS.bottom;
  if (full) pdf.addPage();
  return full;
}

export const drawRule = (pdf: Pdf, y: number) =>
  pdf
    .moveTo(LEFT, y)
    .lineTo(LEFT + WIDTH, y)
    .lineWidth(0.6)
    .stroke(COLOURS.divider);
