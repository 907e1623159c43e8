import type { KindRules } from './kindRules';

/** Why a biller or a tax office turns a payment down. */
export const CREDITOR_REASONS = {
  alreadyPaid: {
    it: 'Al creditore risulta già pagato per un’altra via. Non devi fare altro.',
    en: 'The creditor has already been paid another way. There is nothing more to do.',
  },
  expired: {
    it: 'Il termine per pagare è scaduto. Chiedi al creditore un nuovo avviso.',
    en: 'The time to pay has run out. Ask the creditor for a new notice.',
  },
  amountChanged: {
    it: 'L’importo dovuto è appena cambiato. Ripeti il pagamento per vedere quello aggiornato.',
    en: 'The amount due has just changed. Start the payment again to see the new one.',
  },
  unknown: {
    it: 'Il creditore non riconosce questi dati. Confrontali con il documento e riprova.',
    en: 'The creditor does not recognise these details. Check them against the paper and try again.',
  },
  other: {
    it: 'Il creditore non ha accettato il pagamento. Contattalo prima di riprovare.',
    en: 'The creditor did not accept the payment. Contact them before trying again.',
  },
} satisfies KindRules['reasons'];
