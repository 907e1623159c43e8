import type { ErrorCode } from '../api/errorCodes';
import type { AnySchema } from '../api/yup';
import type { Fact } from '../fact';
import type { Bilingual, Language } from '../language';
import { formatMoney } from '../money/formatMoney';
import { formatRate, type Rate } from './rates';

/** What a customer chose, and the bank's conditions at the time. */
export interface Terms<Params, Conditions> {
  params: Params;
  conditions: Conditions;
}

/** A choice that the offer does not allow. */
export interface Misfit {
  field: string;
  code: ErrorCode;
  limitCents?: number;
}

/** Writes words and figures in one language. */
export const voiceOf = (language: Language) => ({
  language,
  say: (it: string, en: string) => ({ it, en })[language],
  money: (cents: number) => formatMoney(cents, language),
  rate: (rate: Rate) => formatRate(rate, language),
});
export type Voice = ReturnType<typeof voiceOf>;

export interface ProductRules<OwnTerms> {
  name: Bilingual;
  paramsSchema: AnySchema;
  findMisfit(terms: OwnTerms): Misfit | undefined;
  /** The figures that the app's summary and the contract both state. */
  keyFacts(terms: OwnTerms, voice: Voice): Fact[];
}

export const unlessOffered = (field: string, offered: boolean) =>
  offered ? undefined : ({ field, code: 'choiceNotOffered' } as const);

/** The offer's entry for a choice that `findMisfit` has let through. */
export function chosen<Entry, Key extends keyof Entry>(
  entries: Entry[],
  key: Key,
  choice: Entry[Key],
) {
  const entry = entries.find(each => each[key] === choice);
  if (!entry) throw new Error(`The offer has no such ${String(key)}`);
  return entry;
}
