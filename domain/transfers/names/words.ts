import { inPlainLetters, tidyText } from '../../text';

export interface Word {
  /** In lower case and without accents: "muller". */
  text: string;
  /** With its special letters spelled out: "mueller". */
  spelledOut: string;
  accented: boolean;
  /** Written with a full stop, as an initial or an abbreviation is. */
  dotted: boolean;
  /** Tied to the next word by an apostrophe or a hyphen. */
  tied: boolean;
}

/** More than a real name has. It bounds the work that a typed name can cause. */
export const MOST_WORDS = 24;

export const AMPERSAND = '&';

export const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

export const CONJUNCTIONS = wordSet(`${AMPERSAND} e ed and und et y en och og`);

const SPELLED_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
  đ: 'dj',
};

// "Dott.ssa", "Sig.ra", "Ass.ne" and "F.lli" are each one abbreviated word.
const CONTRACTION =
  /(\p{L}{3,}|\p{L}(?=\. ?(?:lli|ssa)))\.(?: (?=lli|ssa))?(ssa|lli|r[ai]|n[aei]|m[ao]|le|va)(?![\p{L}.])/gu;
const POSSESSIVE = /'s(?![\p{L}.])/gu;
const WORD = /([\p{L}\p{M}\p{N}]+|&)([.'‐-]?)/gu;

export function readWords(name: string): Word[] {
  const cleaned = tidyText(name.replace(/[‘’ʼ`´]/g, "'").normalize('NFKC'))
    .toLowerCase()
    .replace(/\+|\be\/o\b/g, AMPERSAND)
    .replace(CONTRACTION, '$1$2.')
    .replace(POSSESSIVE, 's');

  return [...cleaned.matchAll(WORD)]
    .map(([, letters = '', mark]) => ({
      text: inPlainLetters(letters),
      spelledOut: inPlainLetters(
        letters.replace(/[äöüøåđ]/g, letter => SPELLED_OUT[letter] ?? letter),
      ),
      accented: /[^a-z\d&]/.test(letters),
      dotted: mark === '.',
      tied: Boolean(mark) && mark !== '.',
    }))
    .filter(word => word.text);
}

export const isSameWord = (one: Word, other: Word) =>
  one.text === other.text || one.spelledOut === other.spelledOut;

export const isInitial = (word: Word) => word.text.length === 1;

export const joinWords = (words: Word[]): Word => ({
  text: words.map(word => word.text).join(''),
  spelledOut: words.map(word => word.spelledOut).join(''),
  accented: words.some(word => word.accented),
  dotted: false,
  tied: false,
});

const LONGEST_RUN = 8;

/** Each run of words that starts at `start`, longest first. */
export function runsFrom(words: Word[], start: number) {
  const longest = words.slice(start, start + LONGEST_RUN);
  return longest.map((_word, cut) => longest.slice(0, longest.length - cut));
}

// "S.r.l." and "D'Amato" may be written as one word; "Daniel A." is not "Daniela".
const canJoin = (run: Word[]) =>
  run.every(word => /^\p{L}$/u.test(word.text)) ||
  (run.every(
    (word, index) => !isInitial(word) || (word.tied && index < run.length - 1),
  ) &&
    run.filter(word => /\d/.test(word.text)).length < 2);

type Alike = (one: Word, other: Word) => boolean;

function joinAsIn(words: Word[], model: Word[], alike: Alike) {
  const joined: Word[] = [];
  for (let start = 0; start < words.length;) {
    const run = runsFrom(words, start).find(
      parts =>
        parts.length > 1 &&
        canJoin(parts) &&
        model.some(alike.bind(null, joinWords(parts))),
    );
    joined.push(...(run ? [joinWords(run)] : words.slice(start, start + 1)));
    start += run?.length ?? 1;
  }
  return joined;
}

/** Joins in each name what the other writes as one word: "Gian Luca" beside "Gianluca". */
export function spaceAlike(
  one: Word[],
  other: Word[],
  alike: Alike = isSameWord,
) {
  const first = joinAsIn(one, other, alike);
  return [first, joinAsIn(other, first, alike)] as const;
}

/** Whether two names have as many words, each like the one in its place. */
export const wordForWord = (one: Word[], other: Word[], alike: Alike) =>
  one.length === other.length &&
  one.every((word, index) => other[index] && alike(word, other[index]));
