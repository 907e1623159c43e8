import { isTradeWord } from './genericWords';
import { GIVEN_NAMES } from './givenNames';
import { joinWords, runsFrom, wordSet, type Word } from './words';

// Written without spaces or full stops, which is how they are looked up.
const LEGAL_FORMS = wordSet(`
  srl srls spa sapa snc sas ss sc scs scarl scrl scpa arl stp sb ets aps odv onlus ong asd ssd
  soc societa coop coopva cooperativa sociale unipersonale semplificata benefit impresasociale
  aresponsabilitalimitata perazioni innomecollettivo inaccomanditasemplice societasemplice
  entedelterzosettore associazionedipromozionesociale organizzazionedivolontariato
  associazionesportivadilettantistica societasportivadilettantistica &c &co &cie
  consortile asociounico consociounico inliquidazione ag&cokg ughaftungsbeschrankt aresplim
  organizzazionenonlucrativadiutilitasociale gmbh ggmbh mbh ag kg ohg gbr ug ev eg
  aktiengesellschaft gesellschaftmitbeschrankterhaftung kommanditgesellschaft eingetragenerverein
  genossenschaft eingetragenegenossenschaft sa sarl sasu eurl sci scop scic asbl sprl sagl
  societeanonyme societearesponsabilitelimitee societeparactionssimplifiee sl slu scoop
  sociedadlimitada sociedadanonima sociedadcooperativa lda limitada unipessoal bv nv vof vzw bvba
  beslotenvennootschap naamlozevennootschap ltd limited plc llp llc inc cic publiclimitedcompany
  ab aktiebolag as asa oy oyj osakeyhtio spzoo spolkazograniczonaodpowiedzialnoscia sro kft zrt
  doo ood eood uab sia ou ssa se ek og kgaa gesmbh sau sll dac clg
`);

// Those that begin no surname.
const ARTICLES = wordSet('il gli les the');

const AFTER_A_FORM = wordSet('di onlus ets societa soc ab');

const ALSO_SURNAMES = wordSet('sa spa sas sia ou ong coop as asa oy doo');

export function withoutLegalForm(words: Word[]) {
  const kept: Word[] = [];
  for (let start = 0; start < words.length;) {
    const form = runsFrom(words, start).find(run => {
      const { text } = joinWords(run);
      // Two letters anywhere but at the end, or before the partners' names, are initials.
      const next = words[start + run.length]?.text;
      return (
        LEGAL_FORMS.has(text) &&
        (text.length > 2 || !next || AFTER_A_FORM.has(next))
      );
    });
    if (!form) kept.push(...words.slice(start, start + 1));
    start += form?.length ?? 1;
  }
  return kept;
}

/** "João Sá" and "Anna Bottega" are people, whatever their surnames spell. */
function readsAsPerson(words: Word[]) {
  const surname = words.at(-1);
  if (!surname || !(ALSO_SURNAMES.has(surname.text) || isTradeWord(surname)))
    return false;
  const comesBeforeSurname = (word: Word) =>
    GIVEN_NAMES.has(word.text) || /^d[aei]l?$/.test(word.text);
  return (
    (surname.accented && !isTradeWord(surname)) ||
    words.slice(0, -1).every(comesBeforeSurname)
  );
}

export const isOrganisation = (words: Word[]) =>
  (ARTICLES.has(words[0]?.text ?? '') ||
    words.some(word => isTradeWord(word) || /\d/.test(word.text)) ||
    withoutLegalForm(words).length < words.length) &&
  !readsAsPerson(words);
