import type { LoanQuote } from '../../../domain/products/loanQuote';
import {
  loanQuoteOf,
  personalLoan,
  type LoanTerms,
} from '../../../domain/products/personalLoan';
import type { Voice } from '../../../domain/products/productRules';
import { COMPLAINTS } from './commonWording';
import { LOAN_CLAUSES, LOAN_RIGHTS } from './loanWording';
import {
  addressee,
  contract,
  listed,
  meansFacts,
  type Paper,
  type Parties,
} from './paper';
import { repaymentSchedule } from './repaymentSchedule';

const featureFacts = (quote: LoanQuote, { say, money }: Voice) => [
  {
    label: say('Tipo di credito', 'Type of credit'),
    value: say('Prestito personale a tasso fisso', 'Fixed-rate personal loan'),
  },
  {
    label: say('Importo totale del credito', 'Total amount of credit'),
    value: money(quote.amountCents),
  },
  {
    label: say('Condizioni di prelievo', 'Drawdown'),
    value: say(
      'Unico accredito, all’approvazione',
      'In one payment, on approval',
    ),
  },
  {
    label: say('Durata', 'Term'),
    value: say(`${quote.months} mesi`, `${quote.months} months`),
  },
  {
    label: say('Rate', 'Instalments'),
    value: say(
      `${quote.months} rate mensili da ${money(quote.instalmentCents)}`,
      `${quote.months} monthly instalments of ${money(quote.instalmentCents)}`,
    ),
  },
  {
    label: say(
      'Garanzie e polizze richieste',
      'Security or insurance required',
    ),
    value: say('Nessuna', 'None'),
  },
  {
    label: say('Importo totale dovuto', 'Total amount due'),
    value: money(quote.totalDueCents),
    strong: true,
  },
];

const costFacts = (
  { conditions }: LoanTerms,
  quote: LoanQuote,
  { say, money, rate }: Voice,
) => [
  {
    label: say('Tasso annuo nominale (TAN)', 'Nominal yearly rate (TAN)'),
    value: rate(quote.tan),
  },
  {
    label: say('Interessi totali', 'Total interest'),
    value: money(quote.interestCents),
  },
  {
    label: say('Spese di istruttoria', 'Set-up fee'),
    value: money(conditions.setUpFeeCents),
  },
  {
    label: say('Imposta di bollo', 'Stamp duty'),
    value: money(conditions.stampDutyCents),
  },
  {
    label: say('Spese di incasso, per rata', 'Collection fee, per instalment'),
    value: money(conditions.feePerInstalmentCents),
  },
  { label: say('TAEG', 'APR (TAEG)'), value: rate(quote.taeg), strong: true },
];

/** Follows the headings of the Standard European Consumer Credit Information form. */
function creditInformation(
  terms: LoanTerms,
  quote: LoanQuote,
  parties: Parties,
  voice: Voice,
): Paper {
  const { say, money } = voice;
  return {
    title: say(
      'Informazioni europee sul credito',
      'European credit information',
    ),
    blocks: [
      {
        figure: {
          label: say(
            'Tasso annuo effettivo globale (TAEG)',
            'Annual percentage rate of charge (TAEG)',
          ),
          value: voice.rate(quote.taeg),
          caption: say(
            `${money(quote.amountCents)} in ${quote.months} mesi`,
            `${money(quote.amountCents)} over ${quote.months} months`,
          ),
        },
      },
      { heading: say('1. Identità del finanziatore', '1. The lender') },
      {
        paragraph: say(
          'Il finanziatore è Limpida (la «Banca»), che offre il prestito a distanza, tramite l’app e senza intermediari del credito.',
          'The lender is Limpida (the “Bank”), which offers the loan at a distance, through the app and with no credit intermediary.',
        ),
      },
      {
        heading: say(
          '2. Caratteristiche principali del credito',
          '2. Main features of the credit',
        ),
      },
      { facts: featureFacts(quote, voice) },
      { heading: say('3. Costi del credito', '3. Cost of the credit') },
      { facts: costFacts(terms, quote, voice) },
      {
        note: say(
          'Il TAEG esprime su base annua il costo totale del credito e consente di confrontare offerte diverse. Comprende gli interessi e tutte le spese e le imposte qui elencate, nell’ipotesi che ogni rata sia pagata alla scadenza.',
          'The TAEG states the total cost of the credit as a yearly rate, so that offers can be compared. It includes the interest and every fee and tax listed here, and assumes that each instalment is paid when due.',
        ),
      },
      {
        heading: say(
          '4. Altri importanti aspetti legali',
          '4. Other important legal points',
        ),
      },
      listed([...LOAN_RIGHTS, COMPLAINTS], voice),
      addressee(parties, voice),
    ],
  };
}

export function loanPapers(terms: LoanTerms, parties: Parties, voice: Voice) {
  const quote = loanQuoteOf(terms);
  return [
    creditInformation(terms, quote, parties, voice),
    repaymentSchedule(quote, parties, voice),
    contract(
      {
        title: { it: 'Contratto di prestito', en: 'Loan agreement' },
        declared: meansFacts(terms.params, voice),
        summary: personalLoan.keyFacts(terms, voice),
        clauses: LOAN_CLAUSES,
      },
      parties,
      voice,
    ),
  ];
}
