import {
  creditCard,
  type CardTerms,
} from '../../../domain/products/creditCard';
import type { Voice } from '../../../domain/products/productRules';
import { CHANGES, type Passage } from './commonWording';
import { contract, informationSheet, meansFacts, type Parties } from './paper';

const ABOUT: Passage[] = [
  {
    title: { it: 'Che cos’è la carta di credito', en: 'What a credit card is' },
    text: {
      it: 'La carta consente di pagare acquisti e ottenere contante entro un limite mensile, il plafond. Le spese di ogni mese sono addebitate in un’unica soluzione il mese successivo, senza interessi. Non è previsto il rimborso a rate.',
      en: 'The card pays for purchases and gives cash up to a monthly limit. Each month’s spending is debited in full the next month, with no interest. It cannot be repaid in instalments.',
    },
  },
  {
    title: { it: 'Principali rischi', en: 'Main risks' },
    text: {
      it: 'Uso fraudolento della carta o del PIN in caso di smarrimento o furto; variazione del tasso di cambio per le spese in valuta estera; revoca della carta e segnalazione alle banche dati previste dalla legge in caso di mancato pagamento.',
      en: 'Fraudulent use of a lost or stolen card or PIN; changes in the exchange rate for spending in another currency; withdrawal of the card, and a report to the statutory registers, if a payment is missed.',
    },
  },
];

const CLAUSES: Passage[] = [
  {
    title: { it: 'Emissione e uso', en: 'Issue and use' },
    text: {
      it: 'Dopo l’approvazione la Banca emette la carta e la spedisce, separatamente dal PIN, all’indirizzo comunicato dal Cliente. La carta è personale e si usa entro il plafond mensile.',
      en: 'After approval the Bank issues the card and posts it, apart from its PIN, to the address that the Customer has given. The card is personal, and is used within its monthly limit.',
    },
  },
  {
    title: { it: 'Addebito', en: 'Repayment' },
    text: {
      it: 'Le spese e le commissioni di ogni mese sono addebitate sul conto di appoggio il giorno 15 del mese successivo. La quota annua è addebitata con il primo estratto conto di ogni anno di validità.',
      en: 'Each month’s spending and fees are debited from the linked account on the 15th of the next month. The annual fee comes with the first statement of each year of validity.',
    },
  },
  {
    title: { it: 'Smarrimento e furto', en: 'Loss and theft' },
    text: {
      it: 'Il Cliente avvisa la Banca senza indugio. Salvo dolo o colpa grave, risponde delle operazioni non autorizzate precedenti all’avviso fino a 50 € e non risponde di quelle successive.',
      en: 'The Customer tells the Bank without delay. Unless they acted fraudulently or with gross negligence, they bear at most €50 of unauthorised spending before that notice, and none after it.',
    },
  },
  {
    title: { it: 'Durata e recesso', en: 'Term and termination' },
    text: {
      it: 'Il contratto è a tempo indeterminato. Il Cliente può recedere in ogni momento senza spese, con il rimborso della quota annua non goduta; la Banca, con un preavviso di due mesi.',
      en: 'The agreement has no end date. The Customer may end it at any time, free of charge, and is refunded the unused part of the annual fee; the Bank may end it with two months’ notice.',
    },
  },
  CHANGES,
];

export function cardPapers(terms: CardTerms, parties: Parties, voice: Voice) {
  const { say, money } = voice;
  const { params } = terms;
  const summary = creditCard.keyFacts(terms, voice);
  const figure = {
    label: say('Plafond mensile', 'Monthly limit'),
    value: money(params.limitCents),
    caption: say(
      'Rimborso a saldo, senza interessi',
      'Repaid in full, with no interest',
    ),
  };
  return [
    informationSheet(
      { headline: { figure }, about: ABOUT, conditions: [{ facts: summary }] },
      parties,
      voice,
    ),
    contract(
      {
        title: { it: 'Contratto della carta', en: 'Card agreement' },
        declared: [
          {
            label: say('Nome sulla carta', 'Name on the card'),
            value: params.nameOnCard,
          },
          ...meansFacts(params, voice),
        ],
        summary,
        clauses: CLAUSES,
      },
      parties,
      voice,
    ),
  ];
}
