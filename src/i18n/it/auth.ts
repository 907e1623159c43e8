export const words = {
  welcome: {
    title: 'Ti diamo il benvenuto in Limpida',
    motto: 'Sai sempre dove va il tuo denaro',
    explore: 'Scopri la banca senza accedere',
    help: 'Serve aiuto per accedere?',
    offline: 'Sei offline. Per accedere serve una connessione.',
  },
  signIn: {
    title: 'Accedi',
    customerCode: 'Codice cliente',
    password: 'Password',
    submit: 'Accedi',
    again: 'Torna all’accesso',
    codeTitle: 'Conferma che sei tu',
    codeMessage: 'Inserisci le sei cifre che ti abbiamo inviato via SMS.',
    keepSecret:
      'Non comunicare il codice a nessuno. Limpida non te lo chiederà mai, né al telefono né per messaggio.',
    endedBy: {
      inactivity:
        'Abbiamo chiuso la sessione dopo 5 minuti di inattività. Accedi di nuovo per continuare.',
      expired: 'La sessione è terminata. Accedi di nuovo per continuare.',
    },
  },
  locked: {
    title: 'Accesso bloccato',
    until: 'Potrai riprovare alle {{time}}',
    why: 'Dopo cinque tentativi errati blocchiamo l’accesso per 30 minuti, per proteggere il tuo denaro.',
    notYou:
      'Se non ricordi la password, o i tentativi non erano tuoi, contattaci subito.',
    byBank: 'La banca ha sospeso l’accesso',
    callUs:
      'Contattaci per riattivarlo: verificheremo la tua identità e ti diremo come procedere.',
    contact: 'Contatta la banca',
  },
  code: {
    label: 'Codice monouso',
    sentTo: 'Codice inviato al •••\u00a0{{ending}}',
    validFor: {
      payment: 'Vale solo per questo pagamento',
      order: 'Vale solo per questo ordine',
      signature: 'Vale solo per questa firma',
      change: 'Vale solo per questa modifica',
      signIn: 'Vale solo per questo accesso',
    },
    enter: 'Inserisci il codice ricevuto',
    expired: 'Il codice è scaduto',
    askAgain: 'Chiedine uno nuovo per continuare.',
    resend: 'Invia un nuovo codice',
    resendIn: 'Puoi chiederne un altro tra {{time}}',
    useInstead: 'Usa un codice via SMS',
    unanswered:
      'La banca non ha risposto, quindi non conosciamo ancora l’esito. Puoi confermare di nuovo: nulla viene eseguito due volte.',
  },
  biometrics: {
    prompt: 'Conferma che sei tu',
    use: {
      face: 'Usa Face ID',
      fingerprint: 'Usa l’impronta',
      generic: 'Usa la biometria',
    },
    failed:
      'La biometria non ha funzionato: usa il codice via SMS. Se hai aggiunto un’impronta o un volto, disattivala e riattivala nelle Impostazioni.',
  },
  unlock: {
    title: 'Consulta gli ultimi saldi',
    message:
      'Anche senza connessione puoi vedere i saldi e i movimenti salvati su questo telefono.',
    failed: 'La biometria non ha funzionato. Accedi quando torni online.',
  },
  idle: {
    title: 'Ci sei ancora?',
    message_one: 'Per la tua sicurezza chiuderemo la sessione tra 1 secondo.',
    message_other:
      'Per la tua sicurezza chiuderemo la sessione tra {{count}} secondi.',
    spoken:
      'La sessione sta per chiudersi. Attiva un comando qualsiasi per restare.',
    stay: 'Resta nell’app',
  },
  hourUp: {
    title: 'La sessione sta per scadere',
    message_one:
      'Una sessione dura al massimo un’ora. Tra 1 secondo dovrai accedere di nuovo.',
    message_other:
      'Una sessione dura al massimo un’ora. Tra {{count}} secondi dovrai accedere di nuovo.',
    spoken: 'La sessione sta per scadere. Dovrai accedere di nuovo.',
    stay: 'Ho capito',
  },
  recovery: {
    title: 'Ci dispiace',
    heading: 'Questa schermata si è interrotta',
    message:
      'Il tuo denaro e le tue bozze sono al sicuro. Se stavi pagando, controlla l’esito nell’elenco dei pagamenti prima di riprovare.',
    restart: 'Riapri l’app',
  },
};

export const errors = {
  wrongCredentials_one:
    'Codice cliente o password errati. Ti resta 1 tentativo, poi l’accesso sarà bloccato per 30 minuti.',
  wrongCredentials_other:
    'Codice cliente o password errati. Ti restano {{count}} tentativi.',
  accessBlocked: 'La banca ha sospeso l’accesso. Contattaci per riattivarlo.',
  locked:
    'Troppi tentativi errati: l’accesso è bloccato fino alle {{lockedUntil}}.',
  wrongCode_one: 'Codice errato. Ti resta 1 tentativo.',
  wrongCode_other: 'Codice errato. Ti restano {{count}} tentativi.',
  wrongSignature:
    'Non abbiamo riconosciuto questo telefono. Usa il codice via SMS.',
  tooManyWrongCodes:
    'Tre codici errati: per sicurezza abbiamo annullato la richiesta.',
  challengeExpired: 'Il codice è scaduto. Chiedine uno nuovo.',
  challengeInvalid: 'Questo codice non è più valido.',
  tooManyCodes:
    'Hai chiesto troppi codici. Usa l’ultimo ricevuto o riprova più tardi.',
  biometricsNotEnrolled:
    'La biometria non è attiva su questo telefono. Usa il codice via SMS.',
  codeFormat: 'Il codice ha 6 cifre.',
  customerCodeFormat: 'Il codice cliente ha 8 cifre.',
  passwordTooShort: 'Usa almeno 8 caratteri.',
};
