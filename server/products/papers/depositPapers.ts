import { STAMP_DUTY_RATE } from '../../../domain/products/depositQuote';
import type { Voice } from '../../../domain/products/productRules';
import {
  depositQuoteOf,
  timeDeposit,
  type DepositTerms,
} from '../../../domain/products/timeDeposit';
import { DEPOSIT_GUARANTEE, type Passage } from './commonWording';
import { contract, informationSheet, type Parties } from './paper';

const ABOUT: Passage = {
  title: { it: 'Che cos’è il conto deposito', en: 'What a time deposit is' },
  text: {
    it: 'Il Cliente affida alla Banca una somma per una durata stabilita e la riceve alla scadenza con gli interessi. Fino ad allora non può disporne. Il tasso è fisso: non scende se i tassi di mercato calano e non sale se aumentano.',
    en: 'The Customer leaves a sum with the Bank for a set term, and receives it back with interest at maturity. Until then it cannot be used. The rate is fixed: it neither falls nor rises with market rates.',
  },
};

const GLOSSARY: Passage[] = [
  {
    title: { it: 'Conto di appoggio', en: 'Linked account' },
    text: {
      it: 'Il conto corrente da cui la somma è prelevata e su cui torna alla scadenza.',
      en: 'The current account that the sum comes from, and returns to at maturity.',
    },
  },
  {
    title: { it: 'Tasso annuo lordo', en: 'Gross yearly rate' },
    text: {
      it: 'Il tasso con cui si calcolano gli interessi, prima delle imposte.',
      en: 'The rate at which interest is worked out, before tax.',
    },
  },
  {
    title: { it: 'Ritenuta fiscale', en: 'Tax withheld' },
    text: {
      it: 'L’imposta sugli interessi, che la Banca trattiene e versa allo Stato per conto del Cliente.',
      en: 'The tax on interest, which the Bank keeps back and pays to the State for the Customer.',
    },
  },
];

const CLAUSES: Passage[] = [
  {
    title: { it: 'Costituzione del deposito', en: 'Funding the deposit' },
    text: {
      it: 'Alla firma la somma è prenotata sul conto di appoggio. Con l’approvazione è trasferita su un conto deposito intestato al Cliente; se la richiesta non è accolta, torna subito disponibile.',
      en: 'On signing, the sum is held on the linked account. On approval it moves to a deposit account in the Customer’s name; if the application is rejected, it is available again at once.',
    },
  },
  {
    title: { it: 'Vincolo', en: 'The fixed term' },
    text: {
      it: 'La durata decorre dal giorno della firma. Dal conto deposito non si possono disporre pagamenti né prelievi e, salvo il diritto di ripensamento, non è ammesso lo svincolo anticipato.',
      en: 'The term runs from the day of signing. No payment or withdrawal can be made from the deposit account and, apart from the right of withdrawal, the deposit cannot be ended early.',
    },
  },
  {
    title: { it: 'Interessi e scadenza', en: 'Interest and maturity' },
    text: {
      it: 'Gli interessi sono semplici e calcolati sui giorni effettivi, con divisore 365. Alla scadenza la Banca accredita sul conto di appoggio capitale e interessi, al netto della ritenuta fiscale e dell’imposta di bollo. Il vincolo non si rinnova tacitamente.',
      en: 'Interest is simple, counted on actual days over a year of 365. At maturity the Bank pays the sum and its interest into the linked account, less withholding tax and stamp duty. The deposit does not renew by itself.',
    },
  },
];

export function depositPapers(
  terms: DepositTerms,
  parties: Parties,
  voice: Voice,
) {
  const { say, money, rate } = voice;
  const quote = depositQuoteOf(terms);
  const { months } = terms.params;
  const summary = timeDeposit.keyFacts(terms, voice);
  const figure = {
    label: say('Importo netto a scadenza', 'Net amount at maturity'),
    value: money(quote.returnedCents),
    caption: say(
      `${money(quote.principalCents)} per ${months} mesi, tasso annuo lordo ${rate(quote.rate)}`,
      `${money(quote.principalCents)} for ${months} months at ${rate(quote.rate)} gross a year`,
    ),
  };
  const note = say(
    `Apertura, gestione e chiusura sono gratuite. L’imposta di bollo è pari allo ${rate(STAMP_DUTY_RATE)} annuo della somma vincolata, in proporzione alla durata.`,
    `Opening, keeping and closing the deposit are free. Stamp duty is ${rate(STAMP_DUTY_RATE)} a year of the sum deposited, in proportion to the term.`,
  );
  return [
    informationSheet(
      {
        headline: { figure },
        about: [ABOUT, DEPOSIT_GUARANTEE],
        glossary: GLOSSARY,
        conditions: [{ facts: summary }, { note }],
      },
      parties,
      voice,
    ),
    contract(
      {
        title: { it: 'Contratto di deposito', en: 'Deposit agreement' },
        summary,
        clauses: CLAUSES,
      },
      parties,
      voice,
    ),
  ];
}
