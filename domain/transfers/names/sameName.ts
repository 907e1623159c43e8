import { isOrganisation } from './organisations';
import { holdsTitlesAside } from './titles';
import {
  AMPERSAND,
  CONJUNCTIONS,
  isSameWord,
  spaceAlike,
  wordForWord,
  type Word,
} from './words';

const standsFor = (sign: Word, word: Word) =>
  sign.text === AMPERSAND && CONJUNCTIONS.has(word.text);

const readsAlike = (one: Word, other: Word) =>
  isSameWord(one, other) || standsFor(one, other) || standsFor(other, one);

const withoutSigns = (words: Word[]) =>
  words.filter(word => word.text !== AMPERSAND);

function hasSameWords(typedWords: Word[], holderWords: Word[]) {
  if (typedWords.length === 0) return false;
  if (wordForWord(typedWords, holderWords, readsAlike)) return true;

  const [typed, holder] = spaceAlike(typedWords, holderWords);
  if (isOrganisation(holderWords))
    return wordForWord(typed, holder, readsAlike);
  // The surname may come first, but "Anna Maria" is not "Maria Anna", nor "Marconi" "Marco Ni".
  return (
    typed.length > 1 &&
    typed.some((_word, cut) =>
      wordForWord(
        [...typed.slice(cut), ...typed.slice(0, cut)],
        holder,
        readsAlike,
      ),
    )
  );
}

/** The same but for case, accents, punctuation, spacing, titles and the surname's place. */
export const isSameName = (typedName: Word[], holderName: Word[]) =>
  holdsTitlesAside(
    typedName,
    holderName,
    (typed, holder) =>
      hasSameWords(typed, holder) ||
      hasSameWords(withoutSigns(typed), withoutSigns(holder)),
  );
