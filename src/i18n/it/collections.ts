export const words = {
  title: 'RiBa e addebiti',
  riba: {
    tab: 'RiBa',
    title: 'Ricevuta bancaria',
    intro:
      'Puoi pagare o rifiutare una ricevuta bancaria fino a tutto il giorno di scadenza.',
    due: 'Da pagare',
    closed: 'Archivio',
    dueToday: 'Scade oggi',
    dueBy: 'Scadenza {{day}}',
    status: {
      unconfirmed: 'In pagamento',
      paid: 'Pagata',
      refused: 'Rifiutata',
      expired: 'Scaduta',
    },
    about: {
      due: 'Se paghi, l’addebito è immediato. Hai tempo fino alle 23:59 del giorno di scadenza, ora italiana.',
      refused:
        'Hai rifiutato questa RiBa, che torna insoluta al creditore. Un eventuale debito resta dovuto.',
      expired:
        'La scadenza è passata e la RiBa torna insoluta. Contatta il creditore per pagare in un altro modo.',
    },
    pay: 'Paga la RiBa',
    seePayment: 'Vedi il pagamento',
    empty: {
      title: 'Nessuna RiBa da pagare',
      message: 'Quando un fornitore ne emette una a tuo nome, la trovi qui.',
      action: 'Vedi le altre scadenze',
    },
  },
  refuse: {
    action: 'Rifiuta la RiBa',
    title: 'Rifiutare la RiBa?',
    message:
      'Tornerà insoluta a {{creditor}} e non potrai più pagarla da qui. Il rifiuto non cancella il debito.',
    confirm: 'Rifiuta',
    done: 'RiBa rifiutata',
  },
  mandates: {
    tab: 'Addebiti diretti',
    title: 'Addebito diretto',
    intro:
      'I creditori che hai autorizzato ad addebitare il tuo conto. Puoi revocare un mandato quando vuoi.',
    active: {
      group: 'Mandati attivi',
      status: 'Attivo',
      date: 'Data di firma',
      since: 'Firmato {{day, il}}',
    },
    revoked: {
      group: 'Mandati revocati',
      status: 'Revocato',
      date: 'Data di revoca',
      since: 'Revocato {{day, il}}',
    },
    account: 'Sul conto',
    reference: 'Codice mandato',
    creditorId: 'ID creditore',
    empty: {
      title: 'Nessun addebito diretto',
      message:
        'Per domiciliare una bolletta, comunica il tuo IBAN al fornitore e firma il suo mandato: comparirà qui.',
    },
  },
  revoke: {
    action: 'Revoca il mandato',
    title: 'Revocare il mandato?',
    message:
      'Respingeremo i prossimi addebiti di {{creditor}}. Il contratto resta valido: se non lo disdici, dovrai pagare in un altro modo.',
    confirm: 'Revoca',
    done: 'Mandato revocato',
  },
  debits: {
    title: 'Addebiti degli ultimi due anni',
    none: 'Nessun addebito con questo mandato.',
    mandateRevoked: 'Respinto: mandato revocato',
    insufficientFunds: 'Respinto: saldo insufficiente',
  },
  comingUp: {
    title: 'In scadenza',
    about: 'Pagamenti programmati e RiBa',
    payments_one: '{{count}} pagamento entro {{day, il}}',
    payments_other: '{{count}} pagamenti entro {{day, il}}',
    availableNow: 'Disponibile oggi',
    wouldRemain: 'Resterebbero',
    next: 'Prossimi pagamenti',
    ribaToPay: 'RiBa da autorizzare',
    after: 'Saldo dopo: {{amount}}',
    short:
      'Il saldo non basta per pagare {{payee}}. Versa la differenza prima della scadenza.',
    assumes:
      'La stima parte dal saldo di oggi e non conta entrate, addebiti diretti e altre spese.',
    empty: {
      title: 'Niente in scadenza',
      message:
        'Qui trovi i bonifici e gli F24 programmati e le RiBa da pagare, con il saldo che resterebbe.',
      action: 'Programma un bonifico',
    },
  },
};

export const errors = {
  ribaPaid: 'Questa RiBa è già stata pagata.',
  ribaRefused: 'Questa RiBa è stata rifiutata e non si può più pagare.',
  ribaExpired: 'Questa RiBa è scaduta. Contatta il creditore.',
  mandateRevoked: 'Questo mandato è stato revocato.',
};
