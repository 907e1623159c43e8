export const words = {
  title: 'Ripeti al volo',
  all: 'Tutte',
  allSpoken: 'Tutte le operazioni salvate',
  save: 'Salva in Ripeti al volo',
  update: 'Aggiorna in Ripeti al volo',
  saved: 'Salvato in Ripeti al volo',
  savedToast: 'Fatto: lo ritrovi nella Home',
  uses_one: '1 volta · {{day}}',
  uses_other: '{{count}} volte · {{day}}',
  places: '{{used}} su {{max}} · le più usate salgono in cima',
  editNamed: 'Modifica {{name}}',
  editTitle: 'Operazione salvata',
  name: 'Nome',
  deleteTitle: 'Eliminare «{{name}}»?',
  deleteMessage:
    'La togliamo solo da Ripeti al volo: i pagamenti già fatti restano nei movimenti.',
  replaceTitle: 'Scegli cosa sostituire',
  replace: 'Sostituisci',
  emptyTitle: 'Nessuna operazione salvata',
  emptyMessage:
    'Dopo un pagamento, o dal dettaglio del suo movimento, tocca «Salva in Ripeti al volo». Lo ritroverai qui e nella Home, già compilato.',
  emptyHint:
    'Salva un pagamento dopo averlo fatto: lo ritroverai qui, già compilato.',
  emptyAction: 'Fai un pagamento',
};

export const errors = {
  notRepeatable: 'Questo pagamento non si può ripetere.',
  quickRepeatsFull:
    'Hai già {{max}} operazioni salvate. Scegli quale sostituire con questa.',
};
