import type * as italian from '../it/payments';

export const words: typeof italian.words = {
  title: 'Pay',
  hub: {
    scan: 'Scan a code',
    scanDetail: 'pagoPA, CBILL, slips, MAV, RAV',
    send: 'Send money',
    taxes: 'Taxes and notices',
    slips: 'Slips and debits',
    manage: 'Manage',
    instantTransfer: 'Instant',
    transfer: 'Transfer',
    topUp: 'Top-up',
    f24: 'F24',
    vehicleTax: 'Vehicle tax',
    cbill: 'CBILL, MAV, RAV',
    postalSlip: 'Postal slip',
    arrowSlip: 'Arrow slip',
    riba: 'RiBa and debits',
    listDetail: 'Scheduled, pending and past',
    limitsDetail: 'How much you can send',
    quickRepeatDetail: 'The payments you have saved',
  },
  remainingToday: 'You can still send {{amount}} today',
  noAccount: {
    title: 'No account to pay from',
    message:
      'To pay, you need a visible current account. If you have hidden one, show it again.',
    action: 'Go to your accounts',
  },
  draft: {
    resumed: 'Here is the draft you left.',
    startOver: 'Start again',
    question: 'Delete the draft?',
    consequence: 'You will lose what you entered in this form.',
  },
  amountTo: '{{amount}} to {{payee}}',
  executionDate: 'Execution date',
  availableBalance: 'Available balance',
  shareReceipt: 'Share receipt',
  shareSummary: 'Share summary',
  editAndRetry: 'Edit and try again',
  repeat: 'Repeat this payment',
  review: {
    title: 'Review and authorise',
    send: 'Send {{amount}}',
    pay: 'Pay {{amount}}',
    duplicateTitle: 'Possible duplicate payment',
    duplicate:
      'You already authorised {{amount}} to {{payee}} ({{moment}}). Continue only if you mean to pay again.',
  },
  unseen: {
    first: 'You had already authorised a payment. Check how it went first.',
  },
  outcome: {
    title: 'Outcome',
    transfer: {
      sending: 'Transfer on its way',
      pending: 'Transfer pending',
      scheduled: 'Transfer scheduled',
      executed: 'Transfer executed',
      returned: 'Transfer returned',
      cancelled: 'Transfer cancelled',
      rejected: 'Transfer not executed',
    },
    topUp: {
      sending: 'Top-up on its way',
      pending: 'Top-up pending',
      scheduled: 'Top-up scheduled',
      executed: 'Top-up executed',
      returned: 'Top-up refunded',
      cancelled: 'Top-up cancelled',
      rejected: 'Top-up not executed',
    },
    payment: {
      sending: 'Payment on its way',
      pending: 'Payment pending',
      scheduled: 'Payment scheduled',
      executed: 'Payment executed',
      returned: 'Payment returned',
      cancelled: 'Payment cancelled',
      rejected: 'Payment not executed',
    },
  },
  money: {
    dueLater: 'To be debited on {{day}}',
    setAside: 'It leaves on {{day}}',
    held: 'Do not repeat the payment',
    released: 'Do not pay again',
    returned: 'The money is back in your account',
    notCharged: 'You have not been charged',
  },
  next: {
    dueLater:
      'Until then the money stays available and you can cancel. The balance must cover it on the day.',
    setAside: 'That is the next working day. The amount is already set aside.',
    held: 'We are still waiting for confirmation. The amount is set aside until then: if the payment is refused, it is available again at once.',
    released:
      'The payee’s bank has not answered yet. The money is available again, but may still be debited if the transfer is accepted.',
  },
  steps: {
    prepared: 'Details entered',
    verified: 'Payee verified',
    warningAccepted: 'Name warning accepted',
    authorised: 'Authorised by you',
    waiting: 'Waiting for confirmation',
    transfer: 'Credited to the payee',
    sentToBank: 'Sent to the payee',
    topUp: 'Credit added',
    payment: 'Paid to the payee',
    returned: 'Returned to your account',
  },
  cancel: {
    action: 'Cancel the payment',
    title: 'Cancel this payment?',
    message: '{{amount}} to {{payee}} will not be sent on {{day}}.',
    confirm: 'Yes, cancel it',
    keep: 'No, keep it',
  },
  list: {
    title: 'Your payments',
    today: 'Authorised today',
    todayUnknown: 'The total is not available just now.',
    scheduled: 'Scheduled',
    pending: 'Pending',
    past: 'Past',
    emptyTitle: 'No payments yet',
    emptyMessage:
      'Payments that you make in the app appear here, with their status and receipt.',
    emptyAction: 'Make a payment',
  },
};

export const errors: typeof italian.errors = {
  insufficientFunds:
    'The balance is too low: you can spend {{remainingCents}} from this account, fees included.',
  transferCapExceeded:
    'The limit for one transfer is {{limitCents}}. In all, you can still send {{remainingCents}} today.',
  dailyCapExceeded:
    'This is over the daily limit of {{limitCents}}. You can still send {{remainingCents}} today.',
  accountCannotPay:
    'This account can’t make payments. Choose a current account.',
  dateTooFar: 'Choose a date within a year from today.',
  dateNotAllowed: 'This payment can’t be scheduled: it leaves today.',
  alreadyPaid: 'This has been paid already, or is being paid now.',
  operationNotOpen: 'This payment has already been authorised or cancelled.',
  operationExpired:
    'Too much time has passed. Go back and confirm the details again.',
  operationNotCancellable:
    'The payment has already left and can no longer be cancelled.',
};
