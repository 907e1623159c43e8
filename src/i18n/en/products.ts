import type * as italian from '../it/products';
import { productPages } from './productPages';

export const words: typeof italian.words = {
  ...productPages,
  title: 'Shop',
  months: '{{months}} months',
  perMonth: '{{amount}} a month',
  perYear: '{{amount}} a year',
  range: 'From {{min}} to {{max}}',
  grossRate: '{{rate}} gross a year',
  planNamed: '{{plan}} plan',
  limitOf: '{{amount}} limit',
  amountOver: '{{amount}} over {{months}} months',
  resume: 'Resume your application',
  how: {
    title: 'All in the app, in a few minutes',
    message:
      'Choose your terms, read the documents and sign with a code sent by SMS. Until you sign, you commit to nothing.',
  },
  advertisement:
    'This is an advertisement. The full terms are in the pre-contract documents. Every application is subject to the bank’s approval.',
  empty: {
    title: 'Nothing on offer right now',
    message:
      'We are updating our terms. In the meantime, come and talk to us at a branch.',
    action: 'Find a branch',
  },
  form: {
    incomplete: 'Complete or correct the marked fields.',
    adjustAmount: 'Adjust the amount',
    term: 'Term',
    adjustTerm: 'Adjust the term',
    monthsUnit: 'months',
    monthsRange: 'Enter a number of months from {{min}} to {{max}}.',
    noQuote: 'Choose an amount and a term on offer',
    purpose: 'What is it for?',
    aboutYou: 'About you',
    employment: 'Employment',
    income: 'Net monthly income',
    incomeHint: 'It helps us check that you can afford this.',
    linkedAccount: 'Linked account',
    accountNeeded:
      'You need a current account that is not hidden to link this product to.',
    plan: 'Choose a plan',
    yourAccount: 'Your new account',
    use: 'Main use',
    useHint: 'Anti-money-laundering rules require us to ask.',
    accountName: 'Name (optional)',
    accountNameHint: 'You can change it at any time.',
    nameOnCard: 'Name on the card',
    limit: 'Choose a limit',
  },
  loan: {
    instalment: 'Each month',
    taeg: 'APR (TAEG)',
    summary: 'TAN {{tan}} · Total due {{total}}',
    cost: 'What it costs',
    principal: 'Principal',
    interest: 'Interest',
    fees: 'Fees and taxes',
    totalDue: 'Total due',
    schedule: 'Repayment schedule',
    numbered: 'Instalment {{number}}',
    split: 'Principal {{principal}} · Interest\u00a0{{interest}}',
    remaining: 'Still to repay',
    paid: 'Instalments paid',
    next: 'Next instalment',
    overdue:
      'An instalment is overdue. We will debit it as soon as your balance covers it.',
  },
  deposit: {
    gross: 'Gross interest',
    net: 'Net interest',
    summary: 'At maturity, after stamp duty: {{total}}',
    yield: 'What it earns',
    locked: 'You cannot use this money between signing and maturity.',
    maturity: 'Maturity',
    repaid:
      'The deposit has matured and is back in your account with its interest.',
  },
  statuses: {
    draft: 'Draft',
    awaitingSignature: 'Awaiting signature',
    signed: 'Signed',
    underReview: 'Under review',
    approved: 'Approved',
    rejected: 'Rejected',
  },
  applications: {
    title: 'Your applications',
    inProgress_one: '1 in progress',
    inProgress_other: '{{count}} in progress',
    allDecided: 'Decisions and signed agreements',
    decided: 'Completed',
    empty: {
      title: 'No applications',
      message:
        'This is where you follow your applications and find the agreements you have signed.',
      action: 'Browse the Shop',
    },
  },
  application: {
    title: 'Your application',
    terms: 'Terms',
    editTerms: 'Edit the terms',
    seeNewTerms: 'See the new terms',
    sign: 'Sign the application',
    seeAccount: 'Go to the account',
  },
  progress: {
    signed: 'Signature',
    review: 'Review by the bank',
    decision: 'Decision',
    note: 'From the bank',
    nothingOwed: 'You have not been charged, and no money remains set aside.',
    held: 'The money is set aside on your account. If we approve, it earns interest from the day you signed.',
  },
  discard: {
    action: 'Delete the application',
    title: 'Delete the application?',
    message:
      'We will delete what you entered and its documents. You can start a new one at any time.',
    done: 'Application deleted',
  },
  sent: {
    title: 'Application sent',
    message: 'The decision will appear in your applications.',
    action: 'Go to your applications',
  },
};

export const errors: typeof italian.errors = {
  productNotOffered: 'This product is not available at the moment.',
  offerChanged:
    'The offer has changed since you started this application. Review the terms to get new documents.',
  choiceNotOffered: 'This choice is no longer available. Pick another.',
  amountBelowOffer: 'The minimum is {{limitCents}}.',
  amountAboveOffer: 'The maximum is {{limitCents}}.',
  cardNameFormat: 'Write your name with the letters A to Z.',
  applicationNotUnderReview: 'The application is not under review.',
};
