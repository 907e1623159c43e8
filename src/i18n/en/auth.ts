import type * as italian from '../it/auth';

export const words: typeof italian.words = {
  welcome: {
    title: 'Welcome to Limpida',
    motto: 'Always know where your money goes',
    explore: 'Explore the bank as a guest',
    help: 'Need help signing in?',
    offline: 'You are offline. Signing in needs a connection.',
  },
  signIn: {
    title: 'Sign in',
    customerCode: 'Customer code',
    password: 'Password',
    submit: 'Sign in',
    again: 'Back to sign-in',
    codeTitle: 'Confirm it’s you',
    codeMessage: 'Enter the six digits we’ve just texted you.',
    keepSecret:
      'Keep the code to yourself. Limpida will never ask for it, by phone or by message.',
    endedBy: {
      inactivity:
        'We signed you out after 5 minutes of inactivity. Sign in again to carry on.',
      expired: 'Your session has ended. Sign in again to carry on.',
    },
  },
  locked: {
    title: 'Access locked',
    until: 'You can try again at {{time}}',
    why: 'After five wrong tries we lock access for 30 minutes, to protect your money.',
    notYou:
      'If you’ve forgotten your password, or those tries weren’t yours, contact us now.',
    byBank: 'The bank has suspended access',
    callUs:
      'Contact us to restore it. We’ll check your identity and tell you what to do next.',
    contact: 'Contact the bank',
  },
  code: {
    label: 'One-time code',
    sentTo: 'Code sent to •••\u00a0{{ending}}',
    validFor: {
      payment: 'Valid for this payment only',
      order: 'Valid for this order only',
      signature: 'Valid for this signature only',
      change: 'Valid for this change only',
      signIn: 'Valid for this sign-in only',
    },
    enter: 'Enter the code we texted you',
    expired: 'The code has expired',
    askAgain: 'Ask for a new one to carry on.',
    resend: 'Send a new code',
    resendIn: 'You can ask for another in {{time}}',
    useInstead: 'Use a code by SMS',
    unanswered:
      'The bank didn’t answer, so we don’t know the outcome yet. You can confirm again: nothing is done twice.',
  },
  biometrics: {
    prompt: 'Confirm it’s you',
    use: {
      face: 'Use Face ID',
      fingerprint: 'Use fingerprint',
      generic: 'Use biometrics',
    },
    failed:
      'Biometrics didn’t work, so use the SMS code. If you’ve added a finger or a face, turn biometrics off and on again in Settings.',
  },
  unlock: {
    title: 'See your last balances',
    message:
      'Even with no connection, you can see the balances and movements saved on this phone.',
    failed: 'Biometrics didn’t work. Sign in when you’re back online.',
  },
  idle: {
    title: 'Still there?',
    message_one: 'To keep you safe, we’ll sign you out in 1 second.',
    message_other: 'To keep you safe, we’ll sign you out in {{count}} seconds.',
    spoken: 'You’re about to be signed out. Use any control to stay.',
    stay: 'Stay signed in',
  },
  hourUp: {
    title: 'Your session is about to end',
    message_one:
      'A session lasts an hour at most. In 1 second you’ll need to sign in again.',
    message_other:
      'A session lasts an hour at most. In {{count}} seconds you’ll need to sign in again.',
    spoken: 'Your session is about to end. You’ll need to sign in again.',
    stay: 'Got it',
  },
  recovery: {
    title: 'We’re sorry',
    heading: 'This screen stopped working',
    message:
      'Your money and your drafts are safe. If you were paying, check the outcome in your payments before trying again.',
    restart: 'Reopen the app',
  },
};

export const errors: typeof italian.errors = {
  wrongCredentials_one:
    'Wrong customer code or password. 1 try left, then access is locked for 30 minutes.',
  wrongCredentials_other:
    'Wrong customer code or password. {{count}} tries left.',
  accessBlocked: 'The bank has suspended access. Contact us to restore it.',
  locked: 'Too many wrong tries: access is locked until {{lockedUntil}}.',
  wrongCode_one: 'Wrong code. 1 try left.',
  wrongCode_other: 'Wrong code. {{count}} tries left.',
  wrongSignature: 'We didn’t recognise this phone. Use the SMS code.',
  tooManyWrongCodes:
    'Three wrong codes: to keep you safe, we’ve cancelled the request.',
  challengeExpired: 'The code has expired. Ask for a new one.',
  challengeInvalid: 'This code is no longer valid.',
  tooManyCodes:
    'You’ve asked for too many codes. Use the last one, or try again later.',
  biometricsNotEnrolled: 'Biometrics are off on this phone. Use the SMS code.',
  codeFormat: 'The code has 6 digits.',
  customerCodeFormat: 'A customer code has 8 digits.',
  passwordTooShort: 'Use at least 8 characters.',
};
