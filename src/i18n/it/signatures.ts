export const words = {
  headings: {
    toSign_one: 'Documento da leggere',
    toSign_other: 'Documenti da leggere',
    readOnly_one: 'Documento',
    readOnly_other: 'Documenti',
    signed_one: 'Documento firmato',
    signed_other: 'Documenti firmati',
  },
  states: {
    unopened: 'Da aprire · {{pages}}',
    opened: 'Aperto · {{pages}}',
    readOnly: 'Sola lettura · {{pages}}',
    signed: 'Copia firmata e sigillata',
  },
  pages_one: '1 pagina',
  pages_other: '{{count}} pagine',
  stillToOpen_one: 'Prima di firmare resta 1 documento da aprire',
  stillToOpen_other: 'Prima di firmare restano {{count}} documenti da aprire',
  nextDocument: 'Documento successivo',
  doneReading: 'Ho letto',
  consent_one:
    'Con il codice firmi elettronicamente questo documento, esattamente come l’hai letto.',
  consent_other:
    'Con il codice firmi elettronicamente questi documenti, esattamente come li hai letti.',
  sign: 'Firma',
  cancelled:
    'Tre codici errati: per sicurezza abbiamo annullato la firma. Per riprovare, riapri i documenti.',
  backToDocuments: 'Torna ai documenti',
  signedBy: 'Firma di {{name}}, {{when}}.\nRiferimento {{reference}}',
  shareCopy: 'Condividi la copia firmata',
};

export const errors = {
  documentsNotOpened: 'Prima di firmare apri tutti i documenti.',
  alreadySigned: 'Hai già firmato questa richiesta.',
  pdfUnreadable: 'Non è stato possibile aprire il PDF.',
  pdfAlreadySigned: 'Il PDF contiene già una firma digitale.',
};
