import { createHmac } from 'node:crypto';
import type { Bilingual, Language } from '../../domain/language';
import { formatFigure } from '../../domain/money/formatMoney';
import type { Settings } from '../environment';
import { sha256 } from '../sha256';

/** What a customer is asked to approve. Issuing and confirming must describe it alike. */
export interface Approval {
  customerId: string;
  /** Such as "payment". With the subject, it names the challenge. */
  purpose: string;
  /** The id of the thing approved. */
  subject: string;
  /** The amount, payee, document hashes or the like. If any changes, the challenge is void. */
  terms: (string | number)[];
  /** Completes "the code to …" in the SMS: "pay 40.00 EUR to Anna Neri". */
  action: Bilingual;
}

/** Money as an SMS writes it, in the characters that every phone shows. */
export const smsAmount = (cents: number, language: Language) =>
  `${formatFigure(cents, language)} EUR`;

export const hashTerms = ({ customerId, purpose, subject, terms }: Approval) =>
  sha256(JSON.stringify([customerId, purpose, subject, terms]));

/** Keyed, because a million codes are quickly tried against a plain hash. */
export const hashCode = (
  settings: Settings,
  approval: Approval,
  code: string,
) =>
  createHmac('sha256', settings.CODE_KEY)
    .update(hashTerms(approval))
    .update(code)
    .digest();
