export const words = {
  paperType: 'Tipo di bollettino',
  papers: {
    cbill: {
      title: 'pagoPA e CBILL',
      short: 'pagoPA, CBILL',
      usedFor: 'Tributi, multe, scuola e utenze',
      code: 'Codice avviso',
      drawing:
        'Sull’avviso, il codice CBILL e il codice avviso sono accanto al codice QR; l’importo è in alto a destra.',
    },
    mav: {
      title: 'Bollettino MAV',
      short: 'MAV',
      usedFor: 'Condominio, università e rate',
      code: 'Codice MAV',
      drawing:
        'Sul bollettino, il codice MAV apre la riga in basso; l’importo è in alto a destra.',
    },
    rav: {
      title: 'Bollettino RAV',
      short: 'RAV',
      usedFor: 'Cartelle e somme iscritte a ruolo',
      code: 'Codice RAV',
      drawing:
        'Sul bollettino, il codice RAV apre la riga in basso; l’importo è in alto a destra.',
    },
    blank: {
      title: 'Bollettino in bianco',
      short: 'In bianco',
      usedFor: 'Da compilare, verso un conto postale',
      drawing:
        'Sul bollettino, numero di conto e importo sono in alto; sotto ci sono l’intestatario e la causale.',
    },
    premarked: {
      title: 'Bollettino premarcato',
      short: 'Premarcato',
      usedFor: 'Postale prestampato, tipo 896 o 674',
      code: 'Codice bollettino',
      drawing:
        'Sul bollettino, numero di conto e importo sono in alto; il codice di 18 cifre apre la riga in basso.',
    },
    arrow: {
      title: 'Bollettino Freccia',
      short: 'Freccia',
      usedFor: 'Bancario, con l’IBAN del creditore',
      drawing:
        'Sul bollettino, l’importo è in alto, l’IBAN al centro, l’identificativo e i CIN nella riga in basso.',
    },
  },
  creditorCode: 'Codice CBILL o C.F. ente',
  postalAccount: 'Conto postale',
  holder: 'Intestato a',
  creditor: 'Creditore',
  reason: 'Causale',
  paidBy: 'Eseguito da',
  codeline: 'Riga dei codici',
  codelineHint:
    'Copia i codici così come sono stampati. Ogni CIN è un solo carattere.',
  paymentCode: 'Identificativo',
  amountCin: 'CIN importo',
  middleCin: 'CIN intermedio',
  overallCin: 'CIN complessivo',
  exemptionCode: 'Codice esenzione',
  looksMistyped: 'Le cifre di controllo non tornano: rileggi il codice.',
  amountIsFixed: 'Importo aggiornato, stabilito dal creditore',
  dueBy: 'Scadenza {{day}}',
  changed: {
    title: 'L’importo è cambiato',
    message:
      'L’avviso riporta {{printed}}, ma oggi il creditore chiede {{due}}.',
  },
  status: {
    paid: 'Avviso già pagato',
    expired: 'Avviso scaduto',
    unknown: 'Avviso non trovato',
  },
  scan: {
    title: 'Inquadra un codice',
    viewfinder: 'Inquadratura della fotocamera',
    aim: 'Tieni il codice al centro',
    reads:
      'QR, Data Matrix e codici a barre di avvisi, bollettini e richieste di bonifico.',
    torch: 'Torcia',
    byHand: 'Inserisci i dati a mano',
    whichPaper: 'Che cosa devi pagare?',
    openSettings: 'Apri le Impostazioni',
    unrecognised: {
      title: 'Codice non riconosciuto',
      message: 'Prova un altro codice del foglio o inserisci i dati a mano.',
    },
    several: {
      title: 'Ci sono più codici',
      message: 'Avvicinati a quello della rata che vuoi pagare.',
    },
    denied: {
      title: 'Serve la fotocamera',
      message:
        'La usiamo solo per leggere i codici di avvisi e bollettini: le immagini non vengono salvate né inviate. Puoi consentire l’accesso dalle Impostazioni del telefono.',
    },
    broken: {
      title: 'La fotocamera non si avvia',
      message:
        'Forse la sta usando un’altra app. Chiudila e riprova, oppure inserisci i dati a mano.',
    },
  },
};

export const errors = {
  noticeNumberFormat:
    'Il codice avviso ha 18 cifre: lo trovi accanto al codice QR.',
  billCodeFormat: 'Usa solo lettere e cifre, al massimo 36.',
  creditorCodeFormat:
    'Scrivi il codice CBILL di 5 caratteri o il codice fiscale dell’ente, di 11 cifre.',
  postalCodeFormat: 'Il codice ha 18 cifre: apre la riga in basso.',
  postalAccountFormat:
    'Scrivi il numero dopo «sul C/C n.», fino a 12 cifre. Per un IBAN usa un bonifico.',
  mavRavFormat:
    'Il codice ha 17 cifre. Se ne ha 18 e non inizia con 0, può essere un avviso pagoPA.',
  arrowIdFormat: 'L’identificativo ha 21 caratteri.',
  oneCharacter: 'Scrivi una sola lettera o cifra.',
  noticeUnknown:
    'Al creditore non risulta un avviso con questi codici. Confrontali con il foglio.',
  noticeExpired:
    'Questo avviso non si può più pagare. Chiedine uno nuovo al creditore.',
  amountChanged: 'L’importo dovuto ora è {{dueCents}}. Controllalo e continua.',
};
