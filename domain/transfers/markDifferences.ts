import diff from 'fast-diff';
import { inPlainLetters } from '../text';
import { pairUp } from './names/pairUp';
import { editDistance } from './names/spelling';

export interface Run {
  text: string;
  differs: boolean;
}

interface PlacedWord {
  /** One folded character for each one written, so that positions carry over. */
  letters: string;
  start: number;
}

const fold = (character: string) =>
  inPlainLetters(character).toLowerCase()[0] ?? character;

const wordsOf = (name: string): PlacedWord[] =>
  [...name.matchAll(/[^\s,]+/g)].map(word => ({
    letters: word[0].replace(/\.$/, '').split('').map(fold).join(''),
    start: word.index,
  }));

const bare = ({ letters }: PlacedWord) => letters.replace(/[.'"-]/g, '');

const LIKENESSES = {
  same: (one: PlacedWord, other: PlacedWord) => bare(one) === bare(other),
  near: ({ letters: one }: PlacedWord, { letters: other }: PlacedWord) =>
    editDistance(one, other) <= Math.max(one.length, other.length) / 2,
  shortened: (one: PlacedWord, other: PlacedWord) =>
    other.letters.startsWith(one.letters),
};

const span = (start: number, length: number) =>
  Array.from({ length }, (_item, offset) => start + offset);

/** Where a word has the letters that the change from typed to suggested removes, or adds. */
function changedIn(
  { start }: PlacedWord,
  changes: diff.Diff[],
  side: diff.Diff[0],
) {
  let end = start;
  return changes.flatMap(([change, { length }]) => {
    if (change === side || change === diff.EQUAL) end += length;
    return change === side ? span(end - length, length) : [];
  });
}

function toRuns(name: string, positions: number[]) {
  const runs: Run[] = [];
  name.split('').forEach((text, position) => {
    const differs = positions.includes(position);
    const last = runs.at(-1);
    if (last?.differs === differs) last.text += text;
    else runs.push({ text, differs });
  });
  return runs;
}

/**
 * Marks the letters in which two names differ, whatever their case, accents and word order.
 * Whole missing words are plain to see, so they are marked only if nothing subtler is.
 */
export function markDifferences(typed: string, suggested: string) {
  const { pairs, extra, omitted } = pairUp(
    wordsOf(typed),
    wordsOf(suggested),
    LIKENESSES,
  );
  const edits = pairs
    .filter(pair => pair.likeness !== 'same')
    .map(pair => ({
      ...pair,
      changes: diff(pair.typed.letters, pair.held.letters),
    }));
  const whole = (words: PlacedWord[]) =>
    edits.length > 0
      ? []
      : words.flatMap(word => span(word.start, word.letters.length));

  return {
    typed: toRuns(typed, [
      ...whole(extra),
      ...edits.flatMap(edit =>
        changedIn(edit.typed, edit.changes, diff.DELETE),
      ),
    ]),
    suggested: toRuns(suggested, [
      ...whole(omitted),
      ...edits.flatMap(edit => changedIn(edit.held, edit.changes, diff.INSERT)),
    ]),
  };
}
