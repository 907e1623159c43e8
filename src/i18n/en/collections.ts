import type * as italian from '../it/collections';

export const words: typeof italian.words = {
  title: 'RiBa and direct debits',
  riba: {
    tab: 'RiBa bills',
    title: 'RiBa bill',
    intro: 'You can pay or refuse a bill until the end of its due date.',
    due: 'To pay',
    closed: 'Past bills',
    dueToday: 'Due today',
    dueBy: 'Due {{day}}',
    status: {
      unconfirmed: 'Being paid',
      paid: 'Paid',
      refused: 'Refused',
      expired: 'Expired',
    },
    about: {
      due: 'If you pay, the money leaves at once. You have until 23:59 on the due date, Italian time.',
      refused:
        'You refused this bill, so it goes back to the creditor unpaid. Any debt still stands.',
      expired:
        'The due date has passed, so the bill goes back unpaid. Contact the creditor to pay another way.',
    },
    pay: 'Pay this bill',
    seePayment: 'See the payment',
    empty: {
      title: 'No bills to pay',
      message:
        'When a supplier issues a RiBa in your name, you will find it here.',
      action: 'See what else is coming up',
    },
  },
  refuse: {
    action: 'Refuse this bill',
    title: 'Refuse this bill?',
    message:
      'It goes back unpaid to {{creditor}}, and you can no longer pay it here. Refusing does not cancel the debt.',
    confirm: 'Refuse',
    done: 'Bill refused',
  },
  mandates: {
    tab: 'Direct debits',
    title: 'Direct debit',
    intro:
      'Companies you have allowed to debit your account. You can revoke a mandate at any time.',
    active: {
      group: 'Active mandates',
      status: 'Active',
      date: 'Signed on',
      since: 'Signed on {{day}}',
    },
    revoked: {
      group: 'Revoked mandates',
      status: 'Revoked',
      date: 'Revoked on',
      since: 'Revoked on {{day}}',
    },
    account: 'Account',
    reference: 'Mandate reference',
    creditorId: 'Creditor ID',
    empty: {
      title: 'No direct debits',
      message:
        'To pay a bill by direct debit, give the supplier your IBAN and sign their mandate. It will appear here.',
    },
  },
  revoke: {
    action: 'Revoke this mandate',
    title: 'Revoke this mandate?',
    message:
      'We will decline further debits from {{creditor}}. Your contract still stands: unless you end it, you must pay another way.',
    confirm: 'Revoke',
    done: 'Mandate revoked',
  },
  debits: {
    title: 'Debits in the last two years',
    none: 'Nothing has been debited under this mandate.',
    mandateRevoked: 'Declined: mandate revoked',
    insufficientFunds: 'Declined: insufficient funds',
  },
  comingUp: {
    title: 'Coming up',
    about: 'Scheduled payments and RiBa bills',
    payments_one: '{{count}} payment by {{day}}',
    payments_other: '{{count}} payments by {{day}}',
    availableNow: 'Available today',
    wouldRemain: 'Would remain',
    next: 'Next payments',
    ribaToPay: 'RiBa to authorise',
    after: 'Leaves {{amount}}',
    short:
      'The balance does not cover the payment to {{payee}}. Add money before its date.',
    assumes:
      'The estimate starts from today’s balance and leaves out income, direct debits and other spending.',
    empty: {
      title: 'Nothing coming up',
      message:
        'Scheduled transfers, F24s and RiBa bills to pay appear here, with the balance that would remain.',
      action: 'Schedule a transfer',
    },
  },
};

export const errors: typeof italian.errors = {
  ribaPaid: 'This bill has already been paid.',
  ribaRefused: 'This bill was refused and can no longer be paid.',
  ribaExpired: 'This bill has expired. Contact the creditor.',
  mandateRevoked: 'This mandate has been revoked.',
};
