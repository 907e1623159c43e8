export const words = {
  title: 'Investimenti',
  proposals: 'Proposte',
  sincePurchase: '{{gain}} dall’acquisto',
  offline: 'Sei offline. Dati aggiornati: {{moment}}',
  allocation: 'Composizione del portafoglio',
  positions: 'Posizioni',
  types: {
    fund: 'Fondi etici',
    govBond: 'Titoli di Stato',
    bankBond: 'Obbligazioni',
    bankShare: 'Azioni',
  },
  type: {
    fund: 'Fondo etico',
    govBond: 'Titolo di Stato',
    bankBond: 'Obbligazione della banca',
    bankShare: 'Azioni della banca',
  },
  empty: {
    title: 'Non hai ancora investimenti',
    message:
      'Fai crescere i tuoi risparmi senza finanziare armi o combustibili fossili.',
    action: 'Scopri i prodotti',
  },
  catalogue: {
    title: 'Fondi e titoli',
    invitation: 'Scegli in cosa investire',
    search: 'Cerca per nome o ISIN',
    emptyTitle: 'Nessun titolo trovato',
    emptyMessage: 'Prova con un altro nome, oppure chiedi al tuo consulente.',
  },
  chart: {
    range: 'Periodo',
    ranges: { '1m': '1M', '6m': '6M', '1y': '1A', '3y': '3A' },
    rangeNames: {
      '1m': 'un mese',
      '6m': 'sei mesi',
      '1y': 'un anno',
      '3y': 'tre anni',
    },
    prices: 'Andamento del prezzo',
    priceOn: 'Prezzo {{day, del}}',
    spoken:
      '{{label}}: da {{first}} ({{firstDay}}) a {{last}} ({{lastDay}}). Minimo {{low}}, massimo {{high}}.',
    tooShort: 'Il grafico comparirà con i prossimi valori.',
  },
  position: {
    title: 'La tua posizione',
    quantity: 'Quantità',
    sellable: 'Vendibile ora',
    avgPrice: 'Prezzo medio di carico',
    cost: 'Investito',
    value: 'Controvalore',
    gain: 'Utile o perdita',
    accrued: 'Rateo maturato a oggi',
  },
  instrument: {
    about: 'In breve',
    isin: 'ISIN',
    risk: 'Rischio {{level}} su {{highest}}',
    coupon: 'Cedola annua lorda',
    nextCoupon: 'Prossima cedola',
    maturity: 'Scadenza',
    bondQuote:
      'Il prezzo è una percentuale del valore nominale e non comprende il rateo.',
    warning:
      'Il valore può scendere oltre che salire. I risultati passati non garantiscono quelli futuri.',
  },
  action: { buy: 'Compra', sell: 'Vendi' },
  side: { buy: 'Acquisto', sell: 'Vendita' },
  account: { buy: 'Dal conto', sell: 'Sul conto' },
  form: {
    quantity: {
      fund: 'Numero di quote',
      govBond: 'Valore nominale',
      bankBond: 'Valore nominale',
      bankShare: 'Numero di azioni',
    },
    step: {
      fund: 'Anche frazioni, fino a tre decimali',
      govBond: 'In lotti da 1.000\u00a0€',
      bankBond: 'In lotti da 1.000\u00a0€',
      bankShare: 'Solo azioni intere',
    },
    sellable: 'Puoi vendere {{quantity}}',
    sellAll: 'Vendi tutto',
    estimateHint:
      'Scrivi la quantità per vedere la stima, commissioni comprese.',
    noAccount: 'Per inviare un ordine serve un conto corrente non nascosto.',
  },
  figures: {
    lastPrice: 'Ultimo prezzo',
    fillPrice: 'Prezzo di esecuzione',
    accrued: 'Rateo di interessi',
    estimated: { buy: 'Spesa stimata', sell: 'Ricavo stimato' },
    final: { buy: 'Totale addebitato', sell: 'Totale accreditato' },
    settlement: 'Data valuta',
  },
  review: {
    title: 'Controlla e autorizza',
    heading: {
      buy: 'Acquisto a mercato · stima',
      sell: 'Vendita a mercato · stima',
    },
    margin:
      'Accantoniamo {{max}}: la stima più un margine del {{margin}}% sul prezzo. Non spenderai di più, e il resto torna disponibile.',
    saleTerms:
      'Il prezzo finale dipende dal mercato e può essere diverso dalla stima. Il ricavo è al lordo delle imposte.',
    confirm: { buy: 'Conferma l’acquisto', sell: 'Conferma la vendita' },
  },
  orders: {
    title: 'Ordini',
    invitation: 'I tuoi acquisti e le tue vendite',
    open_one: 'Un ordine è in attesa del mercato',
    open_other: '{{count}} ordini sono in attesa del mercato',
    emptyTitle: 'Nessun ordine',
    emptyMessage:
      'Qui troverai ogni acquisto e ogni vendita, con il suo esito.',
  },
  status: {
    awaitingAuth: 'Da autorizzare',
    submitted: 'Inviato',
    filled: 'Eseguito',
    cancelled: 'Annullato',
    rejected: 'Rifiutato',
  },
  order: {
    heading: {
      awaitingAuth: 'Ordine da autorizzare',
      submitted: 'Ordine inviato',
      filled: 'Ordine eseguito',
      cancelled: 'Ordine annullato',
      rejected: 'Ordine rifiutato',
    },
    authorised: 'Autorizzato',
    cancelRequested: 'Annullamento richiesto',
    waiting: 'In attesa del mercato',
    held: 'Importo accantonato',
    cancelPending:
      'Abbiamo chiesto al mercato di annullare l’ordine. Finché non risponde, potrebbe ancora essere eseguito.',
    untouched: {
      buy: 'Non ti abbiamo addebitato nulla.',
      sell: 'I titoli restano nel tuo portafoglio.',
    },
    reasons: {
      priceAboveLimit:
        'Il prezzo è salito oltre il margine che avevi autorizzato.',
      notTraded: 'Il mercato ora non tratta questo titolo.',
      noCounterparty: 'Non si è trovata una controparte in tempo.',
      tooManyWrongCodes: 'Hai inserito troppi codici errati.',
    },
    cancel: 'Annulla l’ordine',
    cancelTitle: 'Annullare l’ordine?',
    cancelMessage:
      'Se il mercato non lo ha ancora eseguito, lo ritiriamo senza costi.',
    cancelConfirm: 'Sì, annulla',
    keep: 'No, mantienilo',
  },
  pension: {
    title: 'Fondo pensione',
    invitation: 'Risparmia oggi per domani',
    balance: 'Saldo',
    onContributions: '{{gain}} sui contributi versati',
    history: 'Andamento del saldo',
    contributions: 'Contributi versati',
    sources: {
      memberCents: 'Da te',
      employerCents: 'Dal datore di lavoro',
      severanceCents: 'TFR',
    },
    toDate: 'Totale a oggi',
    return: 'Rendimento',
    line: 'Linea di investimento',
    memberSince: 'Data di adesione',
    lines: {
      guaranteed: 'Linea garantita',
      prudent: 'Linea prudente',
      balanced: 'Linea bilanciata',
      growth: 'Linea dinamica',
    },
    lineNotes: {
      guaranteed:
        'Protegge quanto hai versato. Per chi è vicino alla pensione.',
      prudent: 'Soprattutto obbligazioni, con poche azioni. Oscilla poco.',
      balanced:
        'Azioni e obbligazioni in parti simili, per crescere con equilibrio.',
      growth: 'Soprattutto azioni. Per chi ha ancora molti anni davanti.',
    },
    emptyTitle: 'Non hai un fondo pensione',
    emptyMessage:
      'Un consulente può aiutarti a scegliere la linea adatta e ad aderire.',
    emptyAction: 'Trova un consulente',
  },
};

export const errors = {
  isinInvalid: 'Questo codice ISIN non è valido.',
  instrumentTypeFixed: 'Il tipo di un titolo non si può cambiare.',
  instrumentNotTraded:
    'Al momento questo titolo non si può comprare né vendere.',
  quantityFormat: 'Scrivi la quantità in cifre.',
  quantityAmbiguous:
    'Migliaia o decimali? Scrivi le migliaia senza separatore e i decimali dopo la virgola.',
  quantityNotPositive: 'La quantità deve essere maggiore di zero.',
  quantityTooLarge: 'La quantità è troppo grande.',
  quantityDecimals: 'Le quote hanno al massimo tre decimali.',
  quantityNotWhole: 'Le azioni si trattano solo intere.',
  quantityNotInLots:
    'Il valore nominale deve essere un multiplo di 1.000\u00a0€.',
  insufficientUnits: 'È più di quanto puoi vendere.',
  orderTooSmall: 'L’acquisto minimo è di {{limitCents}}.',
  orderTooLarge: 'Un ordine non può superare {{limitCents}}.',
  orderNotCovered:
    'Con commissioni e margine servono {{dueCents}}, ma sul conto hai {{remainingCents}}.',
  orderNotOpen: 'Questo ordine è già stato autorizzato o annullato.',
  orderExpired: 'La stima è scaduta. Torna indietro per averne una nuova.',
  orderNotCancellable:
    'Il mercato ha già chiuso l’ordine: non si può più annullare.',
};
