import type { AnyObjectSchema } from '../../../../domain/api/yup';
import { cbillSchema } from '../../../../domain/slips/cbill';
import { mavRavSchema } from '../../../../domain/slips/notice';
import { premarkedSlipSchema } from '../../../../domain/slips/postalSlip';
import {
  checkDigitsOf,
  noticeCheckDigits,
  type CheckDigits,
} from '../../../../domain/slips/slipCodes';
import type { Paper } from './papers';

export type NoticePaper = Exclude<Paper, 'blank' | 'arrow'>;

interface PrintedCodes {
  codesSchema: AnyObjectSchema;
  /** The field that names the creditor, where the code alone does not. */
  creditorField?: 'creditorCode' | 'postalAccount';
  checkDigits(code: string): CheckDigits;
}

export const NOTICE_PAPERS: Record<NoticePaper, PrintedCodes> = {
  cbill: {
    codesSchema: cbillSchema,
    creditorField: 'creditorCode',
    checkDigits: noticeCheckDigits,
  },
  premarked: {
    codesSchema: premarkedSlipSchema,
    creditorField: 'postalAccount',
    checkDigits: checkDigitsOf,
  },
  mav: { codesSchema: mavRavSchema, checkDigits: checkDigitsOf },
  rav: { codesSchema: mavRavSchema, checkDigits: checkDigitsOf },
};
