import { day, line, parsedBy, positiveCents } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { numericDay } from '../calendar/numericDay';
import { CREDITOR_REASONS } from '../payments/creditorReasons';
import type { KindRules } from '../payments/kindRules';
import { presentFacts, type FactLine } from '../payments/presentFacts';
import { parseMavRav } from './slipCodes';

/** The kinds whose paper carries only codes, so that the creditor must be asked for the rest. */
export const NOTICE_KINDS = ['cbill', 'mav', 'rav', 'postalSlip'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const NOTICE_STATUSES = ['due', 'paid', 'expired', 'unknown'] as const;
export type NoticeStatus = (typeof NOTICE_STATUSES)[number];

export const NOTICE_REFUSALS = {
  paid: 'alreadyPaid',
  expired: 'noticeExpired',
  unknown: 'noticeUnknown',
} as const;

export const noticeSchema = object({
  payee: line(140),
  reason: line(140).nullable(),
  dueDate: day().nullable(),
  /** Null where the payer gives the amount. */
  amountCents: positiveCents().nullable(),
});
export type Notice = InferType<typeof noticeSchema>;

export const mavRavSchema = object({ code: parsedBy(parseMavRav) });

/** The rules that all slips share. Each adds only the codes that are printed on it. */
export function slipRules<Payload>({
  printedCodes,
  ...own
}: Pick<KindRules<Payload>, 'title' | 'payloadSchema'> &
  Partial<KindRules<Payload, Notice>> & {
    printedCodes(payload: Payload): FactLine[];
  }): KindRules<Payload, Notice> {
  return {
    category: 'bills',
    reasons: CREDITOR_REASONS,
    summarise: ({ details }, language) => ({
      payee: details.payee,
      description: details.reason ?? own.title[language],
    }),
    facts: ({ payload, details }, language) =>
      presentFacts(language, [
        ['Causale', 'Reason', details.reason],
        ...printedCodes(payload),
        [
          'Scadenza',
          'Due date',
          details.dueDate && numericDay(details.dueDate),
        ],
      ]),
    ...own,
  };
}
