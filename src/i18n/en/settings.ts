import type * as italian from '../it/settings';

export const words: typeof italian.words = {
  title: 'Settings',
  personalise: 'Personalise',
  security: 'Security',
  help: 'Help',
  version: 'Limpida, version {{version}}',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  accent: 'Accent colour',
  accents: {
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
    violet: 'Violet',
    terracotta: 'Terracotta',
    slate: 'Slate',
  },
  language: 'Language',
  languages: { it: 'Italiano', en: 'English' },
  languageReach: 'Text messages and receipts follow it too.',
  links: {
    PersonaliseAccounts: {
      title: 'Your accounts',
      detail: 'Rename, colour or hide them',
    },
    ChangePassword: { title: 'Change password', detail: 'With a code by SMS' },
    EnrolledPhones: {
      title: 'Enrolled phones',
      detail: 'Where biometrics are on',
    },
    PaymentLimits: {
      title: 'Payment limits',
      detail: 'How much you can send',
    },
    Contacts: { title: 'Contact the bank', detail: 'Emergencies included' },
    Branches: { title: 'Branches and advisers', detail: 'Cities and hours' },
  },
  profile: {
    title: 'Your profile',
    taxCode: 'Tax code',
    phone: 'Mobile',
    email: 'Email',
    changeTitle: 'Need to update something?',
    changeMessage:
      'Contact us. To protect you, we change it only after checking your identity.',
  },
  password: {
    current: 'Current password',
    new: 'New password',
    repeated: 'Repeat new password',
    hint: 'At least 8 characters. Use it nowhere else.',
    next: 'We’ll text you a code to confirm the change.',
    confirmTitle: 'Confirm your new password',
    confirmMessage:
      'You stay signed in on this phone. We’ll sign you out everywhere else.',
    changed: 'Password changed',
  },
  biometrics: {
    name: {
      face: 'Face ID',
      fingerprint: 'Fingerprint',
      generic: 'Biometrics',
    },
    pitch: {
      face: 'Authorise with a glance',
      fingerprint: 'Authorise with a touch',
      generic: 'Authorise in a moment',
    },
    detail: 'Authorise with no SMS',
    noSensor: 'Set them up on your phone first',
    benefits:
      'Confirm payments without waiting for an SMS, and see your last balances offline. Your face and fingerprints never leave the phone.',
    sharedPhone:
      'Anyone whose face or finger is registered on this phone will be able to authorise. Turn this on only if the phone is yours alone.',
    sendCode: 'Text me the code',
    turnOn: 'Turn on',
    turnedOn: 'Biometrics are on',
    turnedOff: 'Biometrics are off',
  },
  phones: {
    since: 'Enrolled on {{day}}',
    thisPhone: 'This phone',
    enrol: 'Enrol this phone',
    emptyTitle: 'No enrolled phones',
    emptyMessage:
      'For now you authorise everything with a code by SMS. Phones where you turn on biometrics will appear here.',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'It will no longer authorise with biometrics. You can enrol it again with a code by SMS.',
    removed: 'Phone removed',
    lostTitle: 'Lost a phone?',
    lostMessage: 'Remove it, change your password and contact us at once.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'We’ll remove saved balances and unsent drafts from this phone.',
  },
};

export const errors: typeof italian.errors = {
  wrongPassword_one:
    'Wrong password. 1 try left, then access is locked for 30 minutes.',
  wrongPassword_other: 'Wrong password. {{count}} tries left.',
  passwordUnchanged: 'Choose a password that differs from your current one.',
  passwordsDiffer: 'The two passwords don’t match.',
  publicKeyInvalid: 'Biometrics can’t be turned on for this phone.',
  tooManyPhones:
    'You already have {{max}} enrolled phones. Remove one to add this one.',
};
