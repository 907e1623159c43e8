import { isCloseOrganisation } from './closeOrganisation';
import { isClosePerson } from './closePerson';
import { isOrganisation } from './organisations';
import { isSpeltAlike } from './spelling';
import { holdsTitlesAside } from './titles';
import {
  isSameWord,
  joinWords,
  MOST_WORDS,
  spaceAlike,
  wordForWord,
  type Word,
} from './words';

const hasOneMisspeltWord = (typed: Word[], holder: Word[]) =>
  wordForWord(typed, holder, isSpeltAlike) &&
  typed.filter(word => !holder.some(held => isSameWord(word, held))).length <=
    1;

/** "Studio Anna Moro" for Anna Moro. The surname is needed even if it spells a legal form. */
const isFirmNamedAfter = (typed: Word[], person: Word[]) =>
  isOrganisation(typed) &&
  person
    .slice(-1)
    .every(last => typed.some(word => isSpeltAlike(word, last))) &&
  isCloseOrganisation(typed, person);

/** Near enough that showing the holder's name tells the payer nothing new about who it is. */
export const isCloseName = (typedName: Word[], holderName: Word[]) =>
  typedName.length <= MOST_WORDS &&
  holdsTitlesAside(typedName, holderName, (typed, holder) => {
    if (isSameWord(joinWords(typed), joinWords(holder))) return true;
    const tests = isOrganisation(holder)
      ? [isCloseOrganisation]
      : [isClosePerson, isFirmNamedAfter];
    return [isSameWord, isSpeltAlike].some(alike => {
      const names = spaceAlike(typed, holder, alike);
      return (
        hasOneMisspeltWord(...names) || tests.some(isClose => isClose(...names))
      );
    });
  });
