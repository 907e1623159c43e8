import { isCloseOrganisation } from './closeOrganisation';
import { isClosePerson } from './closePerson';
import { isOrganisation } from './organisations';
import { isSpeltAlike } from './spelling';
import { holdsTitlesAside } from './titles';
import {
  isSameWord,
  joinWords,
  spaceAlike,
  wordForWord,
  type Word,
} from './words';

const hasOneMisspeltWord = (typed: Word[], holder: Word[]) =>
  wordForWord(typed, holder, isSpeltAlike) &&
  typed.filter(word => !holder.some(held => isSameWord(word, held))).length <=
    1;

/** Near enough that showing the holder's name tells the payer nothing new about who it is. */
export const isCloseName = (typedName: Word[], holderName: Word[]) =>
  holdsTitlesAside(typedName, holderName, (typed, holder) => {
    const isClose =
      isOrganisation(holder) || isOrganisation(typed)
        ? isCloseOrganisation
        : isClosePerson;
    return (
      isSameWord(joinWords(typed), joinWords(holder)) ||
      hasOneMisspeltWord(typed, holder) ||
      isClose(...spaceAlike(typed, holder)) ||
      isClose(...spaceAlike(typed, holder, isSpeltAlike))
    );
  });
