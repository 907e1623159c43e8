import { isCloseName } from './closeName';
import { isOrganisation } from './organisations';
import { isSameName } from './sameName';
import { CONJUNCTIONS, MOST_WORDS, type Word } from './words';

function splits(words: Word[]) {
  return words.slice(1).map((next, index) => {
    const linked = CONJUNCTIONS.has(next.text) && !next.dotted;
    return {
      linked,
      left: words.slice(0, index + 1),
      right: words.slice(index + (linked ? 2 : 1)),
    };
  });
}

/** The holder is one of two people typed, though the pair is not the account's. */
export const namesHolderAndAnother = (typed: Word[], holder: Word[]) =>
  !isOrganisation(holder) &&
  splits(typed)
    .filter(split => split.linked)
    .slice(0, 1)
    .some(
      ({ left, right }) =>
        isCloseName(left, holder) || isCloseName(right, holder),
    );

/** "Gino Carraro e Elsa Schiavon", or "Tullio e Mirella Benassi": each a different holder. */
export function namesSeveralHolders(typed: Word[], holders: Word[][]): boolean {
  if (holders.length < 2 || typed.length > MOST_WORDS) return false;

  return splits(typed).some(({ left, right, linked }) => {
    const sharedSurnames = linked
      ? splits(right).map(split => split.right)
      : [];
    const firstNames = [
      left,
      ...sharedSurnames.map(surname => [...left, ...surname]),
    ];
    const first = holders.find(holder =>
      firstNames.some(name => isSameName(name, holder)),
    );
    const others = holders.filter(holder => holder !== first);
    return (
      first !== undefined &&
      (others.some(holder => isSameName(right, holder)) ||
        namesSeveralHolders(right, others))
    );
  });
}
