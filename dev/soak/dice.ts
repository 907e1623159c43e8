import { sha256 } from '../../server/sha256';

/** Choices that are the same for the same seed. */
export function newDice(seed: string) {
  let throws = 0;
  const below = (limit: number) =>
    sha256(`${seed}:${throws++}`).readUInt32BE() % limit;
  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}

export type Dice = ReturnType<typeof newDice>;
