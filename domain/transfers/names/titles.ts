import { wordSet, type Word } from './words';

const ABBREVIATIONS = wordSet(`
  sig sigra signa sigri sigg dott dottssa dr dra drssa prof profssa avv avvssa ing arch geom
  rag cav comm egr gentmo gentma spett spettle mr mrs ms mme mlle sra srta dhr mevr dipl phd
`);

// Without their full stop, or after the name, these may be part of it.
const LEADING_ABBREVIATIONS = wordSet(`
  on sen gen col not gent mons rev sr hr fr mag med ir drs mw mgr inz lic eng ind per
`);

// Some are surnames too, so they are never dropped from a holder's name.
const IN_FULL = wordSet(`
  signor signore signora signorina signori dottor dottore dottoressa professor professore
  professoressa avvocato avvocata ingegner ingegnere architetto architetta geometra ragionier
  ragioniere ragioniera notaio onorevole monsignor don suor spettabile egregio herr herrn frau
  doktor monsieur madame mademoiselle maitre docteur mister miss doctor senor senora dona
  senhor senhora mevrouw meneer
`);

const isAbbreviatedTitle = (word: Word) =>
  ABBREVIATIONS.has(word.text) && !word.tied;

export const isTitle = (word: Word) =>
  isAbbreviatedTitle(word) ||
  (IN_FULL.has(word.text) && !word.tied) ||
  (LEADING_ABBREVIATIONS.has(word.text) && word.dotted);

/** The name as written, then with ever more titles dropped, while two words remain. */
function readings(words: Word[], mayLead: (word: Word) => boolean): Word[][] {
  const [first, ...rest] = words;
  // Offices write "Rossi dott. Mario".
  const bare = words.filter(word => !(word.dotted && isAbbreviatedTitle(word)));
  return [
    words,
    ...(bare.length >= 2 && bare.length < words.length ? [bare] : []),
    ...(first && mayLead(first) && rest.length >= 2
      ? readings(rest, mayLead)
      : []),
  ];
}

/** Whether a test holds for two names, with or without their titles. */
export const holdsTitlesAside = (
  typed: Word[],
  holder: Word[],
  test: (typed: Word[], holder: Word[]) => boolean,
) =>
  readings(typed, isTitle).some(typedWords =>
    test(typedWords, readings(holder, isAbbreviatedTitle).at(-1) ?? holder),
  );
