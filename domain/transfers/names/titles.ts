import { isOrganisation } from './organisations';
import { wordSet, type Word } from './words';

const ABBREVIATIONS = wordSet(`
  sig sigra signa sigri sigg dott dottssa dr dra drssa dssa prof profssa avv avvssa ing arch geom
  rag cav comm egr gentmo gentma mr mrs ms mme mlle sra srta dhr mevr dipl phd
`);

// Without their full stop, or after the name, these may be part of it.
const LEADING_ABBREVIATIONS = wordSet(`
  on sen gen col not gent mons rev sr hr fr mag med rer nat ir drs mw mgr inz lic eng ind per
`);

// Some are surnames too, so they are never dropped from a holder's name.
const IN_FULL = wordSet(`
  signor signore signora signorina signori dottor dottore dottoressa professor professore
  professoressa avvocato avvocata ingegner ingegnere architetto architetta geometra ragionier
  ragioniere ragioniera notaio onorevole monsignor don suor egregio herr herrn frau
  doktor monsieur madame mademoiselle maitre docteur mister miss doctor senor senora dona
  senhor senhora mevrouw meneer
`);

const FIRM_GREETINGS = wordSet('spett spettle spettabile');

const isAbbreviatedTitle = (word: Word) =>
  ABBREVIATIONS.has(word.text) && !word.tied;

export const isTitle = (word: Word) =>
  isAbbreviatedTitle(word) ||
  (IN_FULL.has(word.text) && !word.tied) ||
  (LEADING_ABBREVIATIONS.has(word.text) && word.dotted);

const MOST_TITLES = 4;

/** The name as written, then with ever more titles dropped, while two words remain. */
function readings(words: Word[], mayLead: (word: Word) => boolean) {
  const found = [words];
  let rest = words;
  while (
    found.length <= MOST_TITLES &&
    rest.length > 2 &&
    rest[0] &&
    mayLead(rest[0])
  ) {
    rest = rest.slice(1);
    found.push(rest);
  }
  // Offices write "Rossi dott. Mario".
  const bare = rest.filter(word => !(word.dotted && isAbbreviatedTitle(word)));
  return bare.length >= 2 && bare.length < rest.length
    ? [...found, bare]
    : found;
}

/** Whether a test holds for two names, with or without their titles. */
export function holdsTitlesAside(
  typed: Word[],
  holder: Word[],
  test: (typed: Word[], holder: Word[]) => boolean,
) {
  const addressed = typed.slice(
    FIRM_GREETINGS.has(typed[0]?.text ?? '') ? 1 : 0,
  );
  // A title is part of a firm's name: "Studio Ing. Moro" is not "Studio Avv. Moro".
  if (isOrganisation(holder)) return test(addressed, holder);
  const bareHolder = readings(holder, isAbbreviatedTitle).at(-1) ?? holder;
  return readings(addressed, isTitle).some(words => test(words, bareHolder));
}
