import type * as italian from '../it/transfers';

export const words: typeof italian.words = {
  title: 'New transfer',
  payee: 'Payee',
  payeePlaceholder: 'Full or business name',
  purpose: 'Purpose',
  optional: 'Optional',
  instant: 'Instant',
  instantOn: 'Arrives in 10 seconds, free',
  instantOff: 'Off: a standard transfer',
  changeLimits: 'Change your limits',
  seePending: 'See the pending transfer',
  arrival: {
    today: 'It leaves today and arrives by {{arrival}}.',
    later: 'It leaves on {{departure}} and arrives by {{arrival}}.',
    afterCutOff: 'It is past {{time}} in Italy.',
    closedDay: 'It is not a working day.',
  },
  payees: {
    title: 'Choose a payee',
    ownAccounts: 'Your accounts',
    recent: 'Recent',
    none: 'People you have paid will appear here. For a first transfer, type their name and IBAN.',
  },
  check: {
    title: 'Payee verification',
    typed: 'You typed',
    holder: 'Account holder',
    takeSuggestion: 'Use the suggested name',
    checkAgain: 'Check again',
    edit: 'Edit payee',
    goOn: 'Proceed anyway',
    noInstant: 'This bank does not take instant transfers',
    standardOffer: 'You can send a standard one, free of charge.',
    sendStandard: 'Use a standard transfer',
    match: {
      title: 'The name matches',
      message: 'The payee’s bank confirms that this IBAN is held in that name.',
    },
    closeMatch: {
      title: 'Close match',
      message: 'The payee’s bank knows this IBAN by a slightly different name.',
      acknowledgement:
        'I understand that, with the name I typed, the money may reach the wrong person, with no right to a refund.',
    },
    noMatch: {
      title: 'No match',
      message:
        'This IBAN is held in another name. It may be a mistake or a scam: ask the payee, on a number or address that you already know.',
      acknowledgement:
        'I understand that the money may reach the wrong person, with no right to a refund.',
    },
    unavailable: {
      title: 'Verification unavailable',
      message:
        'We could not find out who holds this IBAN. Check it carefully, or try again.',
      acknowledgement:
        'I understand that, without verification, the money may reach the wrong person and not be refunded.',
    },
  },
  limits: {
    title: 'Payment limits',
    bank: { perPayment: 'Single transfer limit', perDay: 'Daily limit' },
    own: 'Your instant transfer limits',
    explanation:
      'An instant transfer can’t be cancelled, so a lower limit protects you. Lowering one takes effect at once; raising one needs your authorisation.',
    perPayment: 'Per transfer',
    perDay: 'Per day',
    upTo: 'Up to {{amount}}',
    save: 'Save limits',
    saved: 'Limits updated',
    raising: 'New instant transfer limits',
    inForce: 'In force once confirmed',
    raise: 'Confirm the new limits',
    fraudWarning:
      'Limpida will never ask you to raise your limits. If a caller or a message asks you to, stop.',
  },
};

export const errors: typeof italian.errors = {
  nameNotLatin: 'Write the name in Latin letters.',
  payeeNameTooLong: 'The name can have at most 70 characters.',
  purposeTooLong:
    'The purpose can have at most 140 characters. A few, such as ß, count as two.',
  bankUnknown: 'No bank in SEPA has this IBAN.',
  sameAccount: 'This is the account you are paying from. Enter another IBAN.',
  payeeCheckRequired:
    'The payee verification has expired. Check again to continue.',
  warningNotAcknowledged:
    'To continue, confirm that you have read the warning about the payee.',
  instantUnreachable:
    'The payee’s bank does not take instant transfers. Send a standard one.',
  instantUnanswered:
    'One of your instant transfers is still waiting for an answer. Until it comes, you can send only standard transfers.',
  instantLimitExceeded:
    'This is over the limit you set for each instant transfer: {{limitCents}}.',
  instantDailyLimitExceeded:
    'This is over the daily limit you set for instant transfers: {{limitCents}}. You have {{remainingCents}} left today.',
  limitAboveCap: 'Your limit can’t be higher than the bank’s.',
  limitRaiseNotAuthorised:
    'Raising a limit needs your authorisation. Try again.',
  transferNotReturnable: 'Only an executed transfer can be returned.',
};
