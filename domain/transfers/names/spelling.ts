import { GIVEN_NAMES } from './givenNames';
import { isSameWord, type Word } from './words';

/** Letters added, dropped, changed or swapped with a neighbour, to get from one to the other. */
export function editDistance(one: string, other: string) {
  const width = other.length + 1;
  const costs: number[] = [];
  const cost = (row: number, column: number) =>
    costs[row * width + column] ?? Infinity;

  for (let row = 0; row <= one.length; row++) {
    for (let column = 0; column < width; column++) {
      const swapped =
        row > 1 &&
        column > 1 &&
        one[row - 1] === other[column - 2] &&
        one[row - 2] === other[column - 1];
      costs.push(
        row === 0 || column === 0
          ? row + column
          : Math.min(
              cost(row - 1, column) + 1,
              cost(row, column - 1) + 1,
              cost(row - 1, column - 1) +
                Number(one[row - 1] !== other[column - 1]),
              swapped ? cost(row - 2, column - 2) + 1 : Infinity,
            ),
      );
    }
  }
  return cost(one.length, other.length);
}

const SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/sch|sz|sci(?=[aeou])/g, 's'],
  [/dt/g, 't'],
  [/e?au(?:(?:lt|d|t|x)?$|(?=t))/, 'o'],
  [/x/g, 'ks'],
  [/cz|[cq]/g, 'k'],
  [/t?z/g, 's'],
  [/gi(?=[aeou])|g(?=e)|d?j|y/g, 'i'],
  [/[vw]/g, 'f'],
  [/h/g, ''],
  [/gli/g, 'li'],
  [/gn/g, 'ni'],
  [/[ae]ie?/g, 'ai'],
  [/o[ou]/g, 'u'],
  [/ee(?=.)/g, 'i'],
  [/(.)\1+/g, '$1'],
];

const soundOf = (text: string) =>
  SOUNDS.reduce(
    (sound, [spelling, plain]) => sound.replace(spelling, plain),
    text,
  );

const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

const areNeighbourKeys = (one = '', other = '') =>
  KEY_ROWS.some(row => row.includes(one + other) || row.includes(other + one));

/** In a short word one letter makes another name, Ida or Ada, Dario or Mario, unless a finger slipped. */
function isOneSlip(one: string, other: string) {
  const longest = Math.max(one.length, other.length);
  if (one.length !== other.length) return longest > 3;
  const at = [...one].findIndex((letter, index) => letter !== other[index]);
  const swapped = one[at + 1] !== other[at + 1];
  const telling = longest <= 3 || (at === 0 && longest <= 5);
  return (
    swapped || !telling || (longest > 2 && areNeighbourKeys(one[at], other[at]))
  );
}

/** Marco is Mario's brother rather than a slip. The scheme counts Maria for Mario as close. */
const areTwoGivenNames = (one: string, other: string) =>
  GIVEN_NAMES.has(one) &&
  GIVEN_NAMES.has(other) &&
  !(one.startsWith(other.slice(0, -1)) && other.startsWith(one.slice(0, -1)));

const LONG_WORD = 7;

function isMisspelling(one: string, other: string) {
  const lengths = [one.length, other.length];
  // A different number makes a different name.
  if ((/\d/.test(one) && /\d/.test(other)) || Math.min(...lengths) < 2)
    return false;
  if (Math.abs(one.length - other.length) > 3) return false;
  if (soundOf(one) === soundOf(other)) return true;
  if (areTwoGivenNames(one, other)) return false;

  const distance = editDistance(one, other);
  if (distance === 1) return isOneSlip(one, other);
  return (
    distance === 2 &&
    Math.max(...lengths) >= LONG_WORD &&
    editDistance(soundOf(one), soundOf(other)) === 1
  );
}

/** The same word, or it with one typing slip, or another spelling of its sound. */
export const isSpeltAlike = (one: Word, other: Word) =>
  isSameWord(one, other) ||
  isMisspelling(one.text, other.text) ||
  ((one.accented || other.accented) &&
    isMisspelling(one.spelledOut, other.spelledOut));
