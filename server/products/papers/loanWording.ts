import type { Passage } from './commonWording';

const LATE_PAYMENT: Passage = {
  title: { it: 'Ritardo nei pagamenti', en: 'Late payment' },
  text: {
    it: 'Se il saldo non copre una rata, la Banca la addebita non appena vi sono fondi sufficienti, senza interessi di mora. I mancati pagamenti possono avere gravi conseguenze, tra cui la risoluzione del contratto, e rendere più difficile ottenere credito in futuro.',
    en: 'If the balance does not cover an instalment, the Bank debits it as soon as there is enough, with no default interest. Missed payments can have serious consequences, including termination of the agreement, and can make credit harder to obtain.',
  },
};

const EARLY_REPAYMENT: Passage = {
  title: { it: 'Rimborso anticipato', en: 'Early repayment' },
  text: {
    it: 'Il Cliente può rimborsare il prestito in anticipo, in tutto o in parte, rivolgendosi a una filiale. Non è dovuto alcun indennizzo e il costo totale del credito si riduce in proporzione alla durata residua.',
    en: 'The Customer may repay all or part of the loan early, through a branch. No compensation is due, and the total cost of the credit falls in proportion to the remaining term.',
  },
};

export const LOAN_RIGHTS: Passage[] = [
  LATE_PAYMENT,
  {
    title: { it: 'Diritto di recesso', en: 'Right of withdrawal' },
    text: {
      it: 'Il Cliente può recedere entro 14 giorni di calendario dalla conclusione del contratto.',
      en: 'The Customer may withdraw within 14 calendar days of the agreement’s conclusion.',
    },
  },
  EARLY_REPAYMENT,
  {
    title: { it: 'Consultazione di banche dati', en: 'Credit databases' },
    text: {
      it: 'Se la richiesta è respinta dopo la consultazione di una banca dati, il Cliente ha diritto di esserne informato subito e gratuitamente.',
      en: 'If the application is rejected after a database is consulted, the Customer has the right to be told at once and free of charge.',
    },
  },
];

export const LOAN_CLAUSES: Passage[] = [
  {
    title: { it: 'Erogazione', en: 'Payout' },
    text: {
      it: 'Valutato il merito creditizio, la Banca accredita l’intero importo sul conto di appoggio. Lo stesso giorno vi addebita le spese di istruttoria e l’imposta di bollo. Il Cliente dichiara che le informazioni fornite sono vere e complete.',
      en: 'Having assessed the Customer’s creditworthiness, the Bank pays the whole amount into the linked account, and debits the set-up fee and stamp duty from it on the same day. The Customer declares that the information given is true and complete.',
    },
  },
  {
    title: { it: 'Rimborso', en: 'Repayment' },
    text: {
      it: 'Il Cliente rimborsa il prestito in rate mensili posticipate, secondo il piano di ammortamento, e ne autorizza l’addebito sul conto di appoggio. La prima rata scade un mese dopo l’erogazione. Il tasso è fisso per tutta la durata.',
      en: 'The Customer repays the loan in monthly instalments, following the repayment schedule, and authorises their debit from the linked account. The first falls due one month after the payout. The rate is fixed for the whole term.',
    },
  },
  LATE_PAYMENT,
  EARLY_REPAYMENT,
];
