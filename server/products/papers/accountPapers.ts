import { FEE_CENTS } from '../../../domain/payments/fees';
import {
  currentAccount,
  PLAN_NAMES,
  planOf,
  USE_NAMES,
  type AccountTerms,
} from '../../../domain/products/currentAccount';
import type { Voice } from '../../../domain/products/productRules';
import { CHANGES, DEPOSIT_GUARANTEE, type Passage } from './commonWording';
import { contract, informationSheet, type Parties } from './paper';

const ABOUT: Passage = {
  title: { it: 'Che cos’è il conto corrente', en: 'What a current account is' },
  text: {
    it: 'Con il conto corrente la Banca custodisce i risparmi del Cliente ed ne esegue incassi e pagamenti, nei limiti del saldo disponibile. Il rischio di uso illecito delle credenziali si riduce al minimo non comunicando mai a nessuno password e codici monouso.',
    en: 'With a current account the Bank keeps the Customer’s money, and makes and receives payments for them within the available balance. The risk of misuse is kept to a minimum by never sharing a password or a one-time code with anyone.',
  },
};

const GLOSSARY: Passage[] = [
  {
    title: { it: 'Saldo contabile', en: 'Accounting balance' },
    text: {
      it: 'La somma di tutti i movimenti registrati sul conto.',
      en: 'The sum of all the movements booked on the account.',
    },
  },
  {
    title: { it: 'Saldo disponibile', en: 'Available balance' },
    text: {
      it: 'La somma che il Cliente può usare: il saldo contabile meno gli importi prenotati.',
      en: 'What the Customer can use: the accounting balance less any money held.',
    },
  },
  {
    title: { it: 'Bonifico istantaneo', en: 'Instant transfer' },
    text: {
      it: 'Un bonifico SEPA accreditato entro dieci secondi, a qualsiasi ora, e non revocabile.',
      en: 'A SEPA transfer that arrives within ten seconds, at any hour, and cannot be revoked.',
    },
  },
];

const CLAUSES: Passage[] = [
  {
    title: { it: 'Oggetto', en: 'Subject' },
    text: {
      it: 'La Banca apre un conto corrente in euro intestato al Cliente, con un proprio IBAN. Il conto non prevede scoperto e le somme depositate non producono interessi.',
      en: 'The Bank opens a current account in euros in the Customer’s name, with its own IBAN. The account has no overdraft, and its balance earns no interest.',
    },
  },
  {
    title: { it: 'Spese ed estratto conto', en: 'Charges and statements' },
    text: {
      it: 'Il canone è addebitato alla fine di ogni mese; le commissioni, con l’operazione a cui si riferiscono. L’estratto conto è disponibile nell’app senza spese e si intende approvato se non è contestato entro 60 giorni.',
      en: 'The monthly fee is debited at the end of each month, and other charges with the transaction they belong to. Statements are free in the app, and count as approved unless disputed within 60 days.',
    },
  },
  {
    title: { it: 'Durata e chiusura', en: 'Term and closure' },
    text: {
      it: 'Il contratto è a tempo indeterminato. Il Cliente può chiudere il conto in ogni momento, senza penali né spese; la Banca, con un preavviso di due mesi.',
      en: 'The agreement has no end date. The Customer may close the account at any time, free of charge; the Bank may do so with two months’ notice.',
    },
  },
  CHANGES,
];

const appFees = ({ say, money }: Voice) => [
  {
    label: say('Bonifico SEPA dall’app', 'SEPA transfer in the app'),
    value: money(FEE_CENTS.transfer),
  },
  {
    label: say('Bonifico istantaneo dall’app', 'Instant transfer in the app'),
    value: money(FEE_CENTS.instantTransfer),
  },
  { label: say('Modello F24', 'F24 tax form'), value: money(FEE_CENTS.f24) },
  {
    label: say('Avviso CBILL o pagoPA', 'CBILL or pagoPA notice'),
    value: money(FEE_CENTS.cbill),
  },
  {
    label: say('Bollettino postale', 'Postal slip'),
    value: money(FEE_CENTS.postalSlip),
  },
  {
    label: say('Imposta di bollo', 'Stamp duty'),
    value: say('Nella misura di legge', 'As set by law'),
  },
];

export function accountPapers(
  terms: AccountTerms,
  parties: Parties,
  voice: Voice,
) {
  const { say, money, language } = voice;
  const plan = planOf(terms);
  const planName = PLAN_NAMES[plan.plan][language];
  const yearly = money(12 * plan.monthlyFeeCents);
  const summary = currentAccount.keyFacts(terms, voice);
  const figure = {
    label: say('Canone mensile', 'Monthly fee'),
    value: money(plan.monthlyFeeCents),
    caption: say(
      `Piano ${planName}: ${yearly} all’anno`,
      `${planName} plan: ${yearly} a year`,
    ),
  };
  return [
    informationSheet(
      {
        headline: { figure },
        about: [ABOUT, DEPOSIT_GUARANTEE],
        glossary: GLOSSARY,
        conditions: [{ facts: [...summary, ...appFees(voice)] }],
      },
      parties,
      voice,
    ),
    contract(
      {
        title: {
          it: 'Contratto di conto corrente',
          en: 'Current account agreement',
        },
        declared: [
          {
            label: say('Scopo del rapporto', 'Purpose of the account'),
            value: USE_NAMES[terms.params.use][language],
          },
        ],
        summary,
        clauses: CLAUSES,
      },
      parties,
      voice,
    ),
  ];
}
