export const words = {
  title: 'Impostazioni',
  personalise: 'Personalizza',
  security: 'Sicurezza',
  help: 'Assistenza',
  version: 'Limpida, versione {{version}}',
  theme: 'Tema',
  themes: { light: 'Chiaro', dark: 'Scuro', system: 'Sistema' },
  accent: 'Colore dell’app',
  accents: {
    blue: 'Blu',
    teal: 'Ottanio',
    green: 'Verde',
    violet: 'Viola',
    terracotta: 'Terracotta',
    slate: 'Ardesia',
  },
  language: 'Lingua',
  languages: { it: 'Italiano', en: 'English' },
  languageReach: 'Vale anche per gli SMS e le ricevute.',
  links: {
    PersonaliseAccounts: {
      title: 'I tuoi conti',
      detail: 'Nomi, colori e conti nascosti',
    },
    ChangePassword: {
      title: 'Cambia password',
      detail: 'Con un codice via SMS',
    },
    EnrolledPhones: {
      title: 'Telefoni abilitati',
      detail: 'Dove è attiva la biometria',
    },
    PaymentLimits: {
      title: 'Limiti di pagamento',
      detail: 'Quanto puoi inviare',
    },
    Contacts: { title: 'Contatta la banca', detail: 'Anche per le emergenze' },
    Branches: { title: 'Filiali e consulenti', detail: 'Città e orari' },
  },
  profile: {
    title: 'Il tuo profilo',
    taxCode: 'Codice fiscale',
    phone: 'Cellulare',
    email: 'Email',
    changeTitle: 'Devi aggiornare un dato?',
    changeMessage:
      'Contattaci: per proteggerti, lo cambiamo solo dopo aver verificato la tua identità.',
  },
  password: {
    current: 'Password attuale',
    new: 'Nuova password',
    repeated: 'Ripeti la nuova password',
    hint: 'Almeno 8 caratteri. Non usarla altrove.',
    next: 'Ti invieremo un codice via SMS per confermare la modifica.',
    confirmTitle: 'Conferma la nuova password',
    confirmMessage:
      'La sessione resta aperta su questo telefono. Chiuderemo tutte le altre.',
    changed: 'Password cambiata',
  },
  biometrics: {
    name: {
      face: 'Face ID',
      fingerprint: 'Impronta digitale',
      generic: 'Biometria',
    },
    pitch: {
      face: 'Autorizza con uno sguardo',
      fingerprint: 'Autorizza con un tocco',
      generic: 'Autorizza in un attimo',
    },
    detail: 'Autorizza senza SMS',
    noSensor: 'Configurala prima sul telefono',
    benefits:
      'Confermi i pagamenti senza aspettare l’SMS e consulti gli ultimi saldi anche offline. Volto e impronte non lasciano mai il telefono.',
    sharedPhone:
      'Potrà autorizzare chiunque abbia registrato il volto o un’impronta su questo telefono. Attiva la biometria solo se non lo usa nessun altro.',
    sendCode: 'Ricevi il codice via SMS',
    turnOn: 'Attiva',
    turnedOn: 'Biometria attivata',
    turnedOff: 'Biometria disattivata',
  },
  phones: {
    since: 'Abilitato {{day, il}}',
    thisPhone: 'Questo telefono',
    enrol: 'Abilita questo telefono',
    emptyTitle: 'Nessun telefono abilitato',
    emptyMessage:
      'Per ora autorizzi tutto con un codice via SMS. Qui compariranno i telefoni su cui attivi la biometria.',
    remove: 'Rimuovi',
    removeNamed: 'Rimuovi {{name}}',
    removeTitle: 'Rimuovere {{name}}?',
    removeMessage:
      'Non potrà più autorizzare con la biometria. Potrai abilitarlo di nuovo con un codice via SMS.',
    removed: 'Telefono rimosso',
    lostTitle: 'Hai perso un telefono?',
    lostMessage: 'Rimuovilo, cambia la password e contattaci subito.',
  },
  signOut: {
    action: 'Esci',
    title: 'Vuoi uscire?',
    message:
      'Elimineremo da questo telefono i saldi salvati e le bozze non inviate.',
  },
};

export const errors = {
  wrongPassword_one:
    'Password errata. Ti resta 1 tentativo, poi l’accesso sarà bloccato per 30 minuti.',
  wrongPassword_other: 'Password errata. Ti restano {{count}} tentativi.',
  passwordUnchanged: 'Scegli una password diversa da quella attuale.',
  passwordsDiffer: 'Le due password non coincidono.',
  publicKeyInvalid: 'Non è possibile attivare la biometria su questo telefono.',
  tooManyPhones:
    'Hai già {{max}} telefoni abilitati. Rimuovine uno per aggiungere questo.',
};
