import { MARK_PATH } from '../../domain/brand';
import type { Language } from '../../domain/language';
import {
  COLOURS,
  drawRule,
  LEFT,
  PAGE,
  setType,
  WIDTH,
  type Pdf,
} from './style';

export interface Letterhead {
  title: string;
  subtitle?: string;
  /** One line at the foot of every page. */
  footer?: string;
  language: Language;
}

const TITLE_TOP = 72;
const SLIM_BAND = 52;
const FOOT = PAGE.height - 46;
const ONE_LINE = { height: 14, ellipsis: true };

function drawBand(pdf: Pdf, height: number, logoTop: number) {
  const gradient = pdf
    .linearGradient(0, height, PAGE.width, 0)
    .stop(0, COLOURS.deep)
    .stop(1, COLOURS.accent);
  pdf.rect(0, 0, PAGE.width, height).fill(gradient);

  pdf.save().rect(0, 0, PAGE.width, height).clip();
  for (let radius = 18; radius < 240; radius += 22)
    pdf.circle(PAGE.width - 56, 26, radius);
  pdf.lineWidth(0.5).strokeOpacity(0.16).stroke(COLOURS.onBand).restore();

  pdf
    .save()
    .translate(LEFT - 3, logoTop)
    .scale(0.46);
  pdf.path(MARK_PATH).fill(COLOURS.onBand, 'even-odd').restore();
  setType(pdf, 'brand').text('limpida', LEFT + 23, logoTop + 2);
}

export function drawTitle(pdf: Pdf, { title, subtitle = '' }: Letterhead) {
  const box = { width: WIDTH };
  const height =
    TITLE_TOP +
    setType(pdf, 'title').heightOfString(title, box) +
    setType(pdf, 'subtitle').heightOfString(subtitle, box) +
    24;
  drawBand(pdf, height, 30);
  setType(pdf, 'title').text(title, LEFT, TITLE_TOP, box);
  setType(pdf, 'subtitle').text(subtitle, LEFT, pdf.y + 3, box);
  pdf.y = height + 22;
}

/** Runs last, when the number of pages is known. */
export function framePages(pdf: Pdf, { title, footer, language }: Letterhead) {
  const { count } = pdf.bufferedPageRange();
  for (let page = 1; page <= count; page++) {
    pdf.switchToPage(page - 1);
    if (page > 1) {
      drawBand(pdf, SLIM_BAND, 15);
      setType(pdf, 'subtitle').text(title, LEFT + 120, 21, {
        ...ONE_LINE,
        width: WIDTH - 120,
        align: 'right',
      });
    }
    drawRule(pdf, FOOT);
    setType(pdf, 'note')
      .text(footer ? `Limpida · ${footer}` : 'Limpida', LEFT, FOOT + 8, {
        ...ONE_LINE,
        width: WIDTH - 90,
      })
      .text(
        language === 'it'
          ? `Pagina ${page} di ${count}`
          : `Page ${page} of ${count}`,
        LEFT,
        FOOT + 8,
        { ...ONE_LINE, width: WIDTH, align: 'right' },
      );
  }
}
