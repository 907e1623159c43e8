import { bareWord } from '../matchesSearch';
import { parseAmount } from '../money/parseAmount';
import { foldText } from '../text';

/** A movement matches a term if it holds the text, or if its size is one of the amounts. */
export interface SearchTerm {
  text: string;
  amountsCents: number[];
}

// An amount stays in one piece with its sign, its currency and its spaced thousands.
const TERMS =
  /(?:[-+−–] ?)?(?:(?:€|eur) ?)?[-+−–]?(\d{1,3}(?: \d{3})+[.,]\d\d|\d[\d.,']*)(?: ?(?:€|euros?|eur))?(?= |$)|\S+/g;

function amountsIn(figure: string) {
  const parsed = parseAmount(figure);
  if (parsed.ok) return [parsed.value];
  if (parsed.reason !== 'amountAmbiguous') return [];
  // A payment must refuse "1.500", but a search can look for both readings.
  const digits = Number(figure.replace(/\D/g, ''));
  return [digits * 100, digits / 10].filter(Number.isInteger);
}

export const searchTerms = (typed: string): SearchTerm[] =>
  [...foldText(typed).matchAll(TERMS)].map(([word, figure]) => ({
    text: figure ?? bareWord(word),
    amountsCents: figure ? amountsIn(figure) : [],
  }));
