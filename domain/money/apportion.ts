/**
 * Shares a whole number out by weight, so that the shares add up to it exactly.
 * What rounding down leaves over goes to the largest remainders.
 */
export function apportion<Item>(
  total: number,
  items: readonly Item[],
  weightOf: (item: Item) => number,
) {
  const totalWeight = items.reduce(
    (sum, item) => sum + BigInt(weightOf(item)),
    0n,
  );
  if (totalWeight === 0n) return items.map(item => ({ item, share: 0 }));

  const parts = items.map(item => {
    const exact = BigInt(total) * BigInt(weightOf(item));
    return {
      item,
      share: Number(exact / totalWeight),
      rest: exact % totalWeight,
    };
  });
  const leftOver = parts.reduce((left, { share }) => left - share, total);
  const roundedUp = [...parts]
    .sort((a, b) => Number(b.rest - a.rest))
    .slice(0, leftOver);
  return parts.map(part => ({
    item: part.item,
    share: part.share + (roundedUp.includes(part) ? 1 : 0),
  }));
}
