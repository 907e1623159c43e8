import { isFormWord, isTradeWord, isTradeWordOrCut } from './genericWords';
import { GIVEN_NAMES } from './givenNames';
import { isOrganisation, withoutLegalForm } from './organisations';
import { pairUp } from './pairUp';
import { isSpeltAlike } from './spelling';
import { isTitle } from './titles';
import { CONJUNCTIONS, isSameWord, wordSet, type Word } from './words';

const LINKING_WORDS = wordSet(`
  il lo la i gli le l di d del dell della dello dei degli delle da dal a al alla per in the of
  for der die das fur von zum zur de du des les el los las het van
`);

const SAINT = /^(?:san|sant[aio]?|saint|sankt)$/;

const NUMBERS =
  'zero uno due tre quattro cinque sei sette otto nove dieci'.split(' ');

const isFiller = (word: Word) =>
  isTitle(word) ||
  (!word.dotted &&
    (LINKING_WORDS.has(word.text) || CONJUNCTIONS.has(word.text)));

const tellingWords = (words: Word[]) =>
  withoutLegalForm(words).filter(word => !isFiller(word));

/** "Az." for "Azienda", "F.lli" for "Fratelli" or "U." for "Ugo", but no initial for a surname. */
function abbreviates(short: Word, long: Word) {
  const isPredictable =
    isTradeWord(long) || GIVEN_NAMES.has(long.text) || SAINT.test(long.text);
  const isLongEnough = short.text.length >= 3;
  if (!short.dotted && !isTradeWord(short)) {
    return (
      isTradeWord(long) &&
      short.text.length >= 2 &&
      long.text.startsWith(short.text)
    );
  }
  let reached = 0;
  const keepsOrder = [...short.text].every(
    letter => (reached = long.text.indexOf(letter, reached) + 1) > 0,
  );
  return (
    (isPredictable || isLongEnough) &&
    short.text[0] === long.text[0] &&
    keepsOrder
  );
}

const isNumeralOf = (numeral: Word, word: Word) =>
  NUMBERS[Number(numeral.text)] === word.text;

const LIKENESSES = {
  same: isSameWord,
  spelling: isSpeltAlike,
  numeral: (typed: Word, held: Word) =>
    isNumeralOf(typed, held) || isNumeralOf(held, typed),
  spelledOut: (typed: Word, held: Word) => abbreviates(held, typed),
  abbreviated: abbreviates,
};

function hasWhatTellsItApart(typedWords: Word[], holderWords: Word[]) {
  const { pairs, ...unpaired } = pairUp(
    tellingWords(typedWords),
    tellingWords(holderWords),
    LIKENESSES,
  );
  const extra = unpaired.extra.filter(word => !isFormWord(word));
  const omitted = unpaired.omitted.filter(
    word => pairs.length < 2 || !isFormWord(word),
  );
  const inFull = pairs.filter(pair => pair.likeness !== 'abbreviated');
  const misspelt = pairs.filter(pair => pair.likeness === 'spelling');
  if (inFull.length === 0 || misspelt.length > 2) return false;

  const isNamed = inFull.some(pair => !isTradeWord(pair.held));
  if (omitted.length > 0) {
    // A surname alone names no firm, and another trade under that surname is another firm.
    const isMoreThanSurname = pairs.length > 1 || isOrganisation(typedWords);
    return (
      isNamed &&
      isMoreThanSurname &&
      extra.length === 0 &&
      omitted.every(isTradeWord)
    );
  }
  if (extra.length > 0) {
    return (
      isNamed &&
      extra.filter(word => !isTradeWordOrCut(word)).length <=
        (isOrganisation(typedWords) ? 1 : 0)
    );
  }
  return isNamed || pairs.every(pair => isTradeWord(pair.held));
}

/** "Le Prese" in "Le Prese di Marco Zardini". */
function withoutOwner(words: Word[]) {
  const cut = words.map(word => word.text).lastIndexOf('di');
  const firm = words.slice(0, Math.max(0, cut));
  const owner = words.slice(cut + 1);
  const namesOwner =
    owner.length > 1 && owner.some(word => GIVEN_NAMES.has(word.text));
  const telling = tellingWords(firm);
  const hasOwnName = telling.length > 1 && !telling.every(isTradeWord);
  return namesOwner && hasOwnName ? firm : words;
}

/** Needs every word that tells the holder from others in its trade. The legal form may differ. */
export const isCloseOrganisation = (typed: Word[], holder: Word[]) =>
  hasWhatTellsItApart(typed, holder) ||
  hasWhatTellsItApart(typed, withoutOwner(holder));
