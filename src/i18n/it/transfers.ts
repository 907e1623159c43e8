export const words = {
  title: 'Nuovo bonifico',
  payee: 'Beneficiario',
  payeePlaceholder: 'Nome o ragione sociale',
  purpose: 'Causale',
  optional: 'Facoltativa',
  instant: 'Istantaneo',
  instantOn: 'Arriva in 10 secondi, gratis',
  instantOff: 'Disattivato: bonifico ordinario',
  changeLimits: 'Modifica i tuoi limiti',
  seePending: 'Vedi il bonifico in attesa',
  arrival: {
    today: 'Parte oggi e arriva entro {{arrival}}.',
    later: 'Parte {{departure}} e arriva entro {{arrival}}.',
    afterCutOff: 'Sono passate le {{time}}.',
    closedDay: 'Non è un giorno lavorativo.',
  },
  payees: {
    title: 'Scegli il beneficiario',
    ownAccounts: 'I tuoi conti',
    recent: 'Recenti',
    none: 'Qui ritroverai chi hai già pagato. Per il primo bonifico, scrivi nome e IBAN.',
  },
  check: {
    title: 'Verifica del beneficiario',
    typed: 'Hai scritto',
    holder: 'Intestatario del conto',
    takeSuggestion: 'Usa il nome suggerito',
    checkAgain: 'Ripeti la verifica',
    edit: 'Modifica beneficiario',
    goOn: 'Prosegui comunque',
    noInstant: 'Questa banca non riceve bonifici istantanei',
    standardOffer: 'Puoi inviarne uno ordinario, gratis.',
    sendStandard: 'Usa il bonifico ordinario',
    match: {
      title: 'Il nome corrisponde',
      message:
        'La banca del beneficiario conferma che l’IBAN è intestato a questo nome.',
    },
    closeMatch: {
      title: 'Il nome è quasi uguale',
      message:
        'La banca del beneficiario conosce questo IBAN con un nome un po’ diverso.',
      acknowledgement:
        'Ho capito che, con il nome che ho scritto, il denaro potrebbe arrivare alla persona sbagliata, senza diritto al rimborso.',
    },
    noMatch: {
      title: 'Il nome non corrisponde',
      message:
        'Questo IBAN risulta intestato a qualcun altro. Può essere un errore o una truffa: chiedi conferma al beneficiario, a un recapito che conosci già.',
      acknowledgement:
        'Ho capito che il denaro potrebbe arrivare alla persona sbagliata, senza diritto al rimborso.',
    },
    unavailable: {
      title: 'Verifica non disponibile',
      message:
        'Non siamo riusciti a verificare a chi è intestato questo IBAN. Ricontrollalo, oppure riprova.',
      acknowledgement:
        'Ho capito che, senza verifica, il denaro potrebbe arrivare alla persona sbagliata e non essere rimborsato.',
    },
  },
  limits: {
    title: 'Limiti di pagamento',
    bank: { perPayment: 'Limite per bonifico', perDay: 'Limite giornaliero' },
    own: 'I tuoi limiti sugli istantanei',
    explanation:
      'Un bonifico istantaneo non si può annullare: un limite più basso ti protegge. Ridurlo ha effetto subito, alzarlo richiede la tua autorizzazione.',
    perPayment: 'Per bonifico',
    perDay: 'Al giorno',
    upTo: 'Fino a {{amount}}',
    save: 'Salva i limiti',
    saved: 'Limiti aggiornati',
    raising: 'Nuovi limiti sugli istantanei',
    inForce: 'Valgono appena li confermi',
    raise: 'Conferma i nuovi limiti',
    fraudWarning:
      'Limpida non ti chiederà mai di alzare i limiti. Se qualcuno te lo chiede al telefono o per messaggio, fermati.',
  },
};

export const errors = {
  nameNotLatin: 'Scrivi il nome in caratteri latini.',
  payeeNameTooLong: 'Il nome può avere al massimo 70 caratteri.',
  purposeTooLong:
    'La causale può avere al massimo 140 caratteri. Alcuni, come ß, contano doppio.',
  bankUnknown: 'Nessuna banca dell’area SEPA corrisponde a questo IBAN.',
  sameAccount: 'Questo è il conto da cui stai pagando. Indica un altro IBAN.',
  payeeCheckRequired:
    'La verifica del beneficiario è scaduta. Ripetila per continuare.',
  warningNotAcknowledged:
    'Per proseguire, conferma di aver letto l’avviso sul beneficiario.',
  instantUnreachable:
    'La banca del beneficiario non riceve bonifici istantanei. Inviane uno ordinario.',
  instantUnanswered:
    'Un tuo bonifico istantaneo attende ancora l’esito. Finché non arriva, puoi inviare solo bonifici ordinari.',
  instantLimitExceeded:
    'L’importo supera il limite che hai scelto per ogni bonifico istantaneo: {{limitCents}}.',
  instantDailyLimitExceeded:
    'L’importo supera il limite giornaliero che hai scelto per gli istantanei: {{limitCents}}. Oggi restano {{remainingCents}}.',
  limitAboveCap: 'Il tuo limite non può superare quello della banca.',
  limitRaiseNotAuthorised:
    'Per alzare un limite serve la tua autorizzazione. Riprova.',
  transferNotReturnable: 'Può essere restituito solo un bonifico eseguito.',
};
