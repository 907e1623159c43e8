import { PALETTE } from '../../../theme';
import type { Paper } from './papers';

type Strip = [x: number, y: number, width: number];

/** A sketch of a paper on a sheet of 320 by 124. */
interface PaperLayout {
  heading: string;
  colour: string;
  /** Where the payer's receipt tears off. */
  tearAt: number;
  /** What the form asks for, in the order of its numbered fields. */
  boxes: Strip[];
  print: Strip[];
  symbol?: 'square' | 'bars';
}

const RECEIPT: Strip[] = [
  [12, 40, 52],
  [12, 54, 64],
  [12, 68, 40],
  [12, 104, 58],
];

const bankSlip = (heading: string, colour: string): PaperLayout => ({
  heading,
  colour,
  tearAt: 88,
  boxes: [
    [106, 96, 132],
    [238, 34, 70],
  ],
  print: [
    ...RECEIPT,
    [100, 40, 90],
    [100, 60, 150],
    [100, 74, 112],
    [250, 105, 56],
  ],
});

export const PAPER_LAYOUTS: Record<Paper, PaperLayout> = {
  cbill: {
    heading: 'AVVISO DI PAGAMENTO',
    colour: PALETTE.blue,
    tearAt: 0,
    boxes: [
      [108, 92, 56],
      [184, 92, 124],
      [238, 36, 70],
    ],
    print: [
      [102, 42, 104],
      [102, 56, 76],
      [102, 74, 150],
    ],
    symbol: 'square',
  },
  mav: bankSlip('MAV', PALETTE.teal),
  rav: bankSlip('RAV', PALETTE.violet),
  blank: {
    heading: 'CONTI CORRENTI POSTALI',
    colour: PALETTE.coral,
    tearAt: 88,
    boxes: [
      [106, 34, 106],
      [238, 34, 70],
      [106, 62, 202],
      [106, 90, 202],
    ],
    print: RECEIPT,
  },
  premarked: {
    heading: 'CONTI CORRENTI POSTALI',
    colour: PALETTE.amber,
    tearAt: 88,
    boxes: [
      [106, 34, 106],
      [106, 96, 132],
      [238, 34, 70],
    ],
    print: [...RECEIPT, [100, 66, 84], [100, 78, 60], [250, 105, 56]],
    symbol: 'bars',
  },
  arrow: {
    heading: 'BOLLETTINO FRECCIA',
    colour: PALETTE.green,
    tearAt: 88,
    boxes: [
      [106, 64, 202],
      [238, 34, 70],
      [106, 96, 122],
      [250, 96, 58],
    ],
    print: [...RECEIPT, [100, 38, 104], [100, 50, 70]],
  },
};
