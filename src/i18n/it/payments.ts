export const words = {
  title: 'Paga',
  hub: {
    scan: 'Inquadra un codice',
    scanDetail: 'pagoPA, CBILL, bollettini, MAV, RAV',
    send: 'Invia denaro',
    taxes: 'Tasse e avvisi',
    slips: 'Bollettini e addebiti',
    manage: 'Gestisci',
    instantTransfer: 'Istantaneo',
    transfer: 'Bonifico',
    topUp: 'Ricarica',
    f24: 'F24',
    vehicleTax: 'Bollo auto',
    cbill: 'CBILL, MAV, RAV',
    postalSlip: 'Bollettino postale',
    arrowSlip: 'Freccia',
    riba: 'RiBa e addebiti',
    listDetail: 'Programmati, in attesa e conclusi',
    limitsDetail: 'Quanto puoi inviare',
    quickRepeatDetail: 'Le operazioni che hai salvato',
  },
  remainingToday: 'Oggi puoi inviare ancora {{amount}}',
  noAccount: {
    title: 'Nessun conto da cui pagare',
    message:
      'Per pagare serve un conto corrente visibile. Se ne hai nascosto uno, mostralo di nuovo.',
    action: 'Vai ai tuoi conti',
  },
  draft: {
    resumed: 'Ecco la bozza che avevi lasciato.',
    startOver: 'Ricomincia da capo',
    question: 'Eliminare la bozza?',
    consequence: 'Perderai i dati che hai inserito in questo modulo.',
  },
  amountTo: '{{amount}} a {{payee}}',
  executionDate: 'Data di esecuzione',
  availableBalance: 'Saldo disponibile',
  shareReceipt: 'Condividi ricevuta',
  shareSummary: 'Condividi riepilogo',
  editAndRetry: 'Modifica e riprova',
  repeat: 'Ripeti il pagamento',
  review: {
    title: 'Controlla e autorizza',
    send: 'Invia {{amount}}',
    pay: 'Paga {{amount}}',
    duplicateTitle: 'Possibile doppio pagamento',
    duplicate:
      'Hai già autorizzato un pagamento di {{amount}} a {{payee}} ({{moment}}). Prosegui solo se vuoi pagare di nuovo.',
  },
  unseen: {
    first: 'Avevi già autorizzato un pagamento: prima controlla com’è andato.',
  },
  outcome: {
    title: 'Esito',
    transfer: {
      sending: 'Bonifico in corso',
      pending: 'Bonifico in attesa',
      scheduled: 'Bonifico programmato',
      executed: 'Bonifico eseguito',
      returned: 'Bonifico restituito',
      cancelled: 'Bonifico annullato',
      rejected: 'Bonifico non eseguito',
    },
    topUp: {
      sending: 'Ricarica in corso',
      pending: 'Ricarica in attesa',
      scheduled: 'Ricarica programmata',
      executed: 'Ricarica eseguita',
      returned: 'Ricarica rimborsata',
      cancelled: 'Ricarica annullata',
      rejected: 'Ricarica non eseguita',
    },
    payment: {
      sending: 'Pagamento in corso',
      pending: 'Pagamento in attesa',
      scheduled: 'Pagamento programmato',
      executed: 'Pagamento eseguito',
      returned: 'Pagamento restituito',
      cancelled: 'Pagamento annullato',
      rejected: 'Pagamento non eseguito',
    },
  },
  money: {
    dueLater: 'Data di addebito: {{day}}',
    setAside: 'Data di esecuzione: {{day}}',
    held: 'Non ripetere il pagamento',
    released: 'Non pagare di nuovo',
    returned: 'Il denaro è tornato sul tuo conto',
    notCharged: 'Non ti abbiamo addebitato nulla',
  },
  next: {
    dueLater:
      'Fino ad allora il denaro resta disponibile e puoi annullare. Quel giorno il saldo deve bastare.',
    setAside:
      'Parte il prossimo giorno lavorativo. L’importo è già accantonato.',
    held: 'La conferma non è ancora arrivata. L’importo è accantonato fino all’esito: se l’operazione viene rifiutata, torna subito disponibile.',
    released:
      'La banca del beneficiario non ha ancora risposto. Il denaro è di nuovo disponibile, ma può ancora essere addebitato se il bonifico viene accettato.',
  },
  steps: {
    prepared: 'Dati inseriti',
    verified: 'Beneficiario verificato',
    warningAccepted: 'Avviso sul nome accettato',
    authorised: 'Autorizzato da te',
    waiting: 'In attesa di conferma',
    transfer: 'Accreditato al beneficiario',
    sentToBank: 'Inviato al beneficiario',
    topUp: 'Credito ricaricato',
    payment: 'Pagato al beneficiario',
    returned: 'Riaccreditato sul tuo conto',
  },
  cancel: {
    action: 'Annulla il pagamento',
    title: 'Annullare il pagamento?',
    message:
      'Il pagamento di {{amount}} a {{payee}} con data {{day}} non partirà.',
    confirm: 'Sì, annullalo',
    keep: 'No, mantienilo',
  },
  list: {
    title: 'I tuoi pagamenti',
    today: 'Autorizzati oggi',
    todayUnknown: 'Il totale non è disponibile al momento.',
    scheduled: 'Programmati',
    pending: 'In attesa',
    past: 'Conclusi',
    emptyTitle: 'Ancora nessun pagamento',
    emptyMessage:
      'Qui trovi i pagamenti che disponi dall’app, con il loro stato e la ricevuta.',
    emptyAction: 'Fai un pagamento',
  },
};

export const errors = {
  insufficientFunds:
    'Il saldo non basta: da questo conto puoi spendere {{remainingCents}}, commissioni comprese.',
  transferCapExceeded:
    'Il limite per un singolo bonifico è di {{limitCents}}. In totale, oggi puoi inviare ancora {{remainingCents}}.',
  dailyCapExceeded:
    'L’importo supera il limite giornaliero di {{limitCents}}. Oggi puoi inviare ancora {{remainingCents}}.',
  accountCannotPay:
    'Da questo conto non si può pagare. Scegli un conto corrente.',
  dateTooFar: 'Scegli una data entro un anno da oggi.',
  dateNotAllowed: 'Questo pagamento non si può programmare: parte oggi.',
  alreadyPaid: 'Risulta già pagato, o il pagamento è in corso.',
  operationNotOpen: 'Questo pagamento è già stato autorizzato o annullato.',
  operationExpired:
    'È passato troppo tempo. Torna indietro e conferma di nuovo i dati.',
  operationNotCancellable:
    'Il pagamento è già partito e non si può più annullare.',
};
