import type { Bilingual } from '../language';

const NO_REASON_GIVEN = 'MS03';

const SENTENCES: Record<string, Bilingual> = {
  'AC01 AC03': {
    it: 'Questo IBAN non corrisponde a nessun conto. Chiedi al beneficiario quello corretto.',
    en: 'There is no account with this IBAN. Ask the payee for the right one.',
  },
  AC04: {
    it: 'Il conto del beneficiario è chiuso. Chiedigli il nuovo IBAN.',
    en: 'The payee’s account is closed. Ask them for their new IBAN.',
  },
  AC06: {
    it: 'Il conto del beneficiario è bloccato. Chiedigli un altro IBAN.',
    en: 'The payee’s account is blocked. Ask them for another IBAN.',
  },
  AG01: {
    it: 'Il conto del beneficiario non può ricevere questo tipo di bonifico. Chiedigli un altro IBAN.',
    en: 'The payee’s account cannot receive this kind of transfer. Ask them for another IBAN.',
  },
  MD07: {
    it: 'L’intestatario del conto risulta deceduto. Rivolgiti agli eredi o alla tua filiale.',
    en: 'The account holder is recorded as deceased. Contact their estate or your branch.',
  },
  MS02: {
    it: 'Il beneficiario ha rifiutato il bonifico. Contattalo prima di riprovare.',
    en: 'The payee refused the transfer. Contact them before trying again.',
  },
  [NO_REASON_GIVEN]: {
    it: 'La banca del beneficiario non ha accettato il bonifico. Controlla i dati con il beneficiario prima di riprovare.',
    en: 'The payee’s bank did not accept the transfer. Check the details with the payee before trying again.',
  },
  'AB05 AB06 TM01 AG09': {
    it: 'Il bonifico non è stato confermato in tempo dalla banca del beneficiario. Puoi inviarlo di nuovo.',
    en: 'The payee’s bank did not confirm the transfer in time. You can send it again.',
  },
  'AB07 AB08 AB09 AB10 AM23': {
    it: 'La banca del beneficiario non è raggiungibile in questo momento. Riprova più tardi.',
    en: 'The payee’s bank cannot be reached right now. Try again later.',
  },
  'AG10 AG11 CNOR RC01': {
    it: 'La banca del beneficiario non riceve bonifici su questo circuito. Chiedi al beneficiario un altro IBAN.',
    en: 'The payee’s bank does not take transfers on this network. Ask the payee for another IBAN.',
  },
  'BE04 RR01 RR02 RR03 RR04': {
    it: 'Per questo bonifico la legge richiede altri dati. Rivolgiti alla tua filiale per inviarlo.',
    en: 'The law requires more details for this transfer. Ask your branch to send it.',
  },
  'AG02 FF01 DNOR': {
    it: 'Un problema tecnico tra le banche ha fermato il bonifico. Riprova più tardi o rivolgiti alla tua filiale.',
    en: 'A technical fault between the banks stopped the transfer. Try again later, or contact your branch.',
  },
  AM05: {
    it: 'La banca del beneficiario lo ha considerato un doppione. Controlla i tuoi movimenti prima di riprovare.',
    en: 'The payee’s bank took it for a duplicate. Check your movements before trying again.',
  },
  FOCR: {
    it: 'Il bonifico è stato restituito dopo una richiesta di richiamo. Non devi fare altro.',
    en: 'The transfer was sent back after a recall request. There is nothing more to do.',
  },
};

/** Each ISO 20022 reason for a rejection or a return, as a sentence with the next step. */
export const REJECT_REASONS = Object.fromEntries(
  Object.entries(SENTENCES).flatMap(([codes, sentence]) =>
    codes.split(' ').map(code => [code, sentence]),
  ),
);

/** The ISO list is open-ended, and a customer is never shown a bare code. */
export const knownReason = (code = NO_REASON_GIVEN) =>
  Object.hasOwn(REJECT_REASONS, code) ? code : NO_REASON_GIVEN;
