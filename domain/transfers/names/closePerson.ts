import { areFormsOfOneName, GIVEN_NAMES } from './givenNames';
import { pairUp } from './pairUp';
import { editDistance, isSpeltAlike } from './spelling';
import { isInitial, isSameWord, joinWords, wordSet, type Word } from './words';

/** A given name, or a surname with its particles. */
interface Part {
  whole: Word;
  /** Without the particles: "marchi" in "De Marchi". */
  core: Word;
}

const PARTICLES = wordSet(`
  de di da del dell della dello dei degli delle dal dall dalla dalle la lo li le los las do dos
  das du des van von vom der den zu zur ten ter af el al ben bin ait abu mac mc
`);

// In Spain people go by the first of their two surnames.
const SPANISH_SURNAME = new RegExp(
  '^(?:.{3,}ez|garcia|ruiz|diaz|moreno|munoz|romero|alonso|navarro|torres|ramos|gil|serrano|' +
    'blanco|molina|morales|ortega|delgado|castro|ortiz|rubio|sanz|iglesias|medina|garrido|' +
    'cortes|castillo|lozano|guerrero|cano|prieto|herrera|vega|fuentes|campos|flores)$',
);

function toParts(
  words: Word[],
  standsAlone: (word: Word) => boolean = () => false,
) {
  const parts: Part[] = [];
  let run: Word[] = [];
  for (const word of words) {
    run.push(word);
    const elided = word.tied && /^[dlo]$/.test(word.text);
    const isParticle =
      (elided || PARTICLES.has(word.text)) && !standsAlone(word);
    if (isParticle && word !== words.at(-1)) continue;
    parts.push({ whole: joinWords(run), core: word });
    run = [];
  }
  return parts;
}

const isGivenName = (part?: Part) =>
  part !== undefined && GIVEN_NAMES.has(part.whole.text);

/** Given names first, even if the record has the surname first. */
function holderParts(words: Word[]) {
  const parts = toParts(words);
  // "Li Wei" and "Ben Okri" begin with no particle.
  if (parts.length === 1) return toParts(words, word => word === words[0]);
  if (isGivenName(parts[0])) return parts;
  const cut = parts.map(isGivenName).lastIndexOf(false) + 1;
  return [...parts.slice(cut), ...parts.slice(0, cut)];
}

/** "G." or "Gius." for "Giuseppe". */
const shortens = ({ whole, core }: Part, long: Part) =>
  (isInitial(whole) || core.dotted) && long.whole.text.startsWith(whole.text);

const LONG_SURNAME = 9;

const likenessesFor = (surname?: Part) => ({
  same: (typed: Part, held: Part) => isSameWord(typed.whole, held.whole),
  spelling: ({ whole }: Part, held: Part) =>
    isSpeltAlike(whole, held.whole) ||
    (held === surname &&
      held.core.text.length >= LONG_SURNAME &&
      editDistance(whole.text, held.whole.text) <= 2),
  particle: (typed: Part, held: Part) => isSameWord(typed.core, held.core),
  nickname: (typed: Part, held: Part) =>
    held !== surname && areFormsOfOneName(typed.whole.text, held.whole.text),
  initial: (typed: Part, held: Part) =>
    held !== surname && (shortens(typed, held) || shortens(held, typed)),
});

/** Needs a given name and the surname, with one difference, two misspellings, or initials. */
export function isClosePerson(typedWords: Word[], holderWords: Word[]) {
  const holder = holderParts(holderWords);
  const typed = toParts(typedWords, word =>
    holder.some(part => isSameWord(part.whole, word)),
  );
  const { pairs, extra, omitted } = pairUp(
    typed,
    holder,
    likenessesFor(holder.at(-1)),
  );
  // One name in place of another is a relative's; many extra names are guesses.
  if (pairs.length < 2 || extra.length > (omitted.length > 0 ? 0 : 1))
    return false;

  const likenessOf = (part?: Part) =>
    pairs.find(pair => pair.held === part)?.likeness;
  const [first, second] = holder;
  const lastButOne = holder.at(-2);
  // People go by a second name, but no Carlo Maria goes by Maria.
  const mayGoBySecond = isGivenName(second) && second?.whole.text !== 'maria';
  const knowsGivenName =
    likenessOf(first) || (mayGoBySecond && likenessOf(second) === 'same');
  const knowsSurname =
    likenessOf(holder.at(-1)) ||
    (SPANISH_SURNAME.test(lastButOne?.core.text ?? '') &&
      likenessOf(lastButOne) === 'same');
  if (!knowsGivenName || !knowsSurname) return false;

  const differences = pairs
    .map(pair => pair.likeness)
    .filter(likeness => likeness !== 'same');
  const allAre = (kind: string) =>
    differences.every(likeness => likeness === kind);
  if (differences.includes('initial')) {
    return allAre('initial') && extra.every(part => isInitial(part.whole));
  }
  return differences.length <= (allAre('spelling') ? 2 : 1);
}
