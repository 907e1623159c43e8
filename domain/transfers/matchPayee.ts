import { isCloseName } from './names/closeName';
import {
  namesHolderAndAnother,
  namesSeveralHolders,
} from './names/jointHolders';
import { isSameName } from './names/sameName';
import { editDistance } from './names/spelling';
import { readWords, type Word } from './names/words';

export interface PayeeMatch {
  result: 'match' | 'closeMatch' | 'noMatch';
  suggestedName?: string;
}

const inAnyOrder = (words: Word[]) =>
  words
    .map(word => word.text)
    .sort()
    .join(' ');

/**
 * Compares a typed name with an account's holders. A match comes by rule alone. A close
 * match reveals one holder's name, and only to someone who has shown that they know it.
 */
export function matchPayee(
  typed: string,
  holderNames: readonly string[],
): PayeeMatch {
  const words = readWords(typed);
  if (words.length === 0) return { result: 'noMatch' };

  const holders = holderNames.map(readWords);
  if (
    holders.some(holder => isSameName(words, holder)) ||
    namesSeveralHolders(words, holders)
  ) {
    return { result: 'match' };
  }

  const distanceTo = (holder: Word[]) =>
    editDistance(inAnyOrder(words), inAnyOrder(holder));
  const [closest] = holders
    .filter(
      holder =>
        isCloseName(words, holder) || namesHolderAndAnother(words, holder),
    )
    .sort((one, other) => distanceTo(one) - distanceTo(other));
  return closest
    ? {
        result: 'closeMatch',
        suggestedName: holderNames[holders.indexOf(closest)],
      }
    : { result: 'noMatch' };
}
