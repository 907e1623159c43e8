import { isSameName } from './sameName';
import { CONJUNCTIONS, type Word } from './words';

const MOST_WORDS = 16;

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
