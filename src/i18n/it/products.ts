import { productPages } from './productPages';

export const words = {
  ...productPages,
  title: 'Prodotti',
  months: '{{months}} mesi',
  perMonth: '{{amount}} al mese',
  perYear: '{{amount}} all’anno',
  range: 'Da {{min}} a {{max}}',
  grossRate: '{{rate}} annuo lordo',
  planNamed: 'Piano {{plan}}',
  limitOf: 'Plafond di {{amount}}',
  amountOver: '{{amount}} per {{months}} mesi',
  resume: 'Riprendi la richiesta',
  how: {
    title: 'Tutto dall’app, in pochi minuti',
    message:
      'Scegli le condizioni, leggi i documenti e firma con un codice via SMS. Fino alla firma non ti impegni a nulla.',
  },
  advertisement:
    'Messaggio pubblicitario con finalità promozionale. Le condizioni complete sono nei documenti precontrattuali. Ogni richiesta è soggetta all’approvazione della banca.',
  empty: {
    title: 'Nessuna offerta al momento',
    message:
      'Stiamo aggiornando le condizioni. Nel frattempo puoi parlarne con noi in filiale.',
    action: 'Trova una filiale',
  },
  form: {
    incomplete: 'Completa o correggi i campi evidenziati.',
    adjustAmount: 'Regola l’importo',
    term: 'Durata',
    adjustTerm: 'Regola la durata',
    monthsUnit: 'mesi',
    monthsRange: 'Indica un numero di mesi da {{min}} a {{max}}.',
    noQuote: 'Scegli importo e durata tra quelli offerti',
    purpose: 'A che cosa serve?',
    aboutYou: 'Parlaci di te',
    employment: 'Occupazione',
    income: 'Reddito netto mensile',
    incomeHint: 'Ci aiuta a valutare se l’impegno è sostenibile.',
    linkedAccount: 'Conto di appoggio',
    accountNeeded:
      'Serve un conto corrente non nascosto su cui appoggiare il prodotto.',
    plan: 'Scegli il piano',
    yourAccount: 'Il tuo nuovo conto',
    use: 'Uso principale',
    useHint: 'Lo richiedono le norme antiriciclaggio.',
    accountName: 'Nome (facoltativo)',
    accountNameHint: 'Puoi cambiarlo quando vuoi.',
    nameOnCard: 'Nome sulla carta',
    limit: 'Scegli il plafond',
  },
  loan: {
    instalment: 'Rata mensile',
    taeg: 'TAEG',
    summary: 'TAN {{tan}} · Totale\u00a0dovuto\u00a0{{total}}',
    cost: 'Quanto costa',
    principal: 'Capitale',
    interest: 'Interessi',
    fees: 'Spese e imposte',
    totalDue: 'Totale dovuto',
    schedule: 'Piano di ammortamento',
    numbered: 'Rata {{number}}',
    split: 'Capitale {{principal}} · Interessi\u00a0{{interest}}',
    remaining: 'Debito residuo',
    paid: 'Rate pagate',
    next: 'Prossima rata',
    overdue:
      'Una rata è scaduta: la addebitiamo appena il saldo del conto la copre.',
  },
  deposit: {
    gross: 'Interessi lordi',
    net: 'Interessi netti',
    summary: 'A scadenza, al netto del bollo: {{total}}',
    yield: 'Quanto rende',
    locked: 'Dalla firma alla scadenza non potrai usare questa somma.',
    maturity: 'Scadenza',
    repaid:
      'Il deposito è scaduto ed è tornato sul tuo conto con gli interessi.',
  },
  statuses: {
    draft: 'Bozza',
    awaitingSignature: 'Da firmare',
    signed: 'Firmata',
    underReview: 'In valutazione',
    approved: 'Approvata',
    rejected: 'Non accolta',
  },
  applications: {
    title: 'Le tue richieste',
    inProgress_one: '1 in corso',
    inProgress_other: '{{count}} in corso',
    allDecided: 'Esiti e contratti firmati',
    decided: 'Concluse',
    empty: {
      title: 'Nessuna richiesta',
      message:
        'Qui segui le tue richieste e ritrovi i contratti che hai firmato.',
      action: 'Scopri i prodotti',
    },
  },
  application: {
    title: 'La tua richiesta',
    terms: 'Condizioni',
    editTerms: 'Modifica le condizioni',
    seeNewTerms: 'Vedi le nuove condizioni',
    sign: 'Firma la richiesta',
    seeAccount: 'Vai al conto',
  },
  progress: {
    signed: 'Firma',
    review: 'Valutazione della banca',
    decision: 'Esito',
    note: 'Messaggio della banca',
    nothingOwed:
      'Non ti è stato addebitato nulla e nessuna somma resta accantonata.',
    held: 'La somma è accantonata sul tuo conto. Se approviamo, gli interessi partono dal giorno della firma.',
  },
  discard: {
    action: 'Elimina la richiesta',
    title: 'Eliminare la richiesta?',
    message:
      'Cancelliamo i dati inseriti e i documenti. Potrai iniziarne una nuova quando vuoi.',
    done: 'Richiesta eliminata',
  },
  sent: {
    title: 'Richiesta inviata',
    message: 'Troverai l’esito tra le tue richieste.',
    action: 'Vai alle tue richieste',
  },
};

export const errors = {
  productNotOffered: 'Questo prodotto al momento non è disponibile.',
  offerChanged:
    'L’offerta è cambiata dopo che hai iniziato la richiesta. Rivedi le condizioni per avere i nuovi documenti.',
  choiceNotOffered: 'Questa scelta non è più disponibile. Scegline un’altra.',
  amountBelowOffer: 'L’importo minimo è {{limitCents}}.',
  amountAboveOffer: 'L’importo massimo è {{limitCents}}.',
  cardNameFormat: 'Scrivi nome e cognome con le lettere dalla A alla Z.',
  applicationNotUnderReview: 'La richiesta non è in valutazione.',
};
