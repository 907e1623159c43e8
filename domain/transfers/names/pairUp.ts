export interface Pair<Part, Likeness> {
  typed: Part;
  held: Part;
  likeness: Likeness;
}

/** Pairs the parts of two names in any order, trying each likeness in turn on what is left. */
export function pairUp<Part, Likeness extends string>(
  typedParts: Part[],
  heldParts: Part[],
  likenesses: Record<Likeness, (typed: Part, held: Part) => boolean>,
) {
  const pairs: Pair<Part, Likeness>[] = [];
  const extra = new Set(typedParts);
  const omitted = new Set(heldParts);

  for (const likeness of Object.keys(likenesses) as Likeness[]) {
    for (const typed of extra) {
      const held = [...omitted].find(part => likenesses[likeness](typed, part));
      if (!held) continue;
      pairs.push({ typed, held, likeness });
      extra.delete(typed);
      omitted.delete(held);
    }
  }
  return { pairs, extra: [...extra], omitted: [...omitted] };
}
