import type { Language } from '../language';
import type { Fact } from '../fact';

export type FactLine = [
  it: string,
  en: string,
  value: string | null | undefined,
];

/** The lines that have a value, labelled in one language. */
export const presentFacts = (language: Language, lines: FactLine[]): Fact[] =>
  lines.flatMap(([it, en, value]) =>
    value ? { label: { it, en }[language], value } : [],
  );
