import type { FormParams } from '../checkout/params';

/** The papers that one tile of the Pay hub stands for. */
export const PAPER_FAMILIES = [
  ['cbill', 'mav', 'rav'],
  ['blank', 'premarked'],
  ['arrow'],
] as const;
export type Paper = (typeof PAPER_FAMILIES)[number][number];

export interface SlipFormProps<Own extends Paper = Paper> {
  paper: Own;
  prefill?: FormParams['prefill'];
  onPaperChange(paper: Paper): void;
}

export const PAPER_KINDS = {
  cbill: 'cbill',
  mav: 'mav',
  rav: 'rav',
  blank: 'postalSlip',
  premarked: 'postalSlip',
  arrow: 'arrowSlip',
} as const;
