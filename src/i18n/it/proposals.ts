export const words = {
  title: 'Proposte',
  one: 'Proposta',
  kind: 'Proposta di investimento',
  past: 'Archivio',
  banner_one: 'Una nuova proposta dal tuo consulente',
  banner_other: '{{count}} nuove proposte dal tuo consulente',
  adviser: 'Consulente · {{day}}',
  expiry: 'Valida fino {{day, al}}',
  statuses: {
    new: 'Nuova',
    read: 'Letta',
    accepted: 'Accettata',
    declined: 'Rifiutata',
    expired: 'Scaduta',
  },
  notes: {
    waiting:
      'Accettando non invii alcun ordine: sarà il tuo consulente a ricontattarti.',
    accepted:
      'Il tuo consulente ti ricontatterà per i prossimi passi. Con la firma non hai inviato alcun ordine.',
    declined:
      'Hai rifiutato questa proposta. Puoi ancora leggerne il documento.',
    expired:
      'Questa proposta è scaduta e puoi solo leggerla. Se ti interessa, chiedine una nuova al tuo consulente.',
  },
  accept: 'Accetta e firma',
  signTitle: 'Firma la proposta',
  accepted: 'Proposta accettata',
  decline: {
    action: 'Rifiuta',
    title: 'Rifiutare la proposta?',
    message:
      'Non potrai più accettarla. Il tuo consulente vedrà la tua risposta.',
    confirm: 'Rifiuta la proposta',
    done: 'Proposta rifiutata',
  },
  empty: {
    title: 'Nessuna proposta',
    message:
      'Quando un consulente prepara una proposta di investimento per te, la trovi qui.',
    action: 'Trova un consulente',
  },
};

export const errors = {
  proposalExpired: 'La proposta è scaduta e non puoi più rispondere.',
  proposalAnswered: 'Hai già risposto a questa proposta.',
};
