import type * as italian from '../it/productPages';

export const productPages: typeof italian.productPages = {
  currentAccount: {
    tagline: 'Everyday banking, out in the open',
    pitch:
      'Salary, bills and transfers, at a bank that always tells you where your money goes.',
    highlight: 'From {{fee}} a month',
    first: {
      title: 'Free instant transfers',
      detail: 'They arrive in seconds, holidays included',
    },
    second: {
      title: 'Pay everything in the app',
      detail: 'F24, slips, vehicle tax and top-ups',
    },
    third: {
      title: 'A balance that does good',
      detail: 'It funds cooperation, nature and culture',
    },
    conditions: 'Monthly fee',
    start: 'Choose your plan',
    approved: 'Your new account is open and ready to use.',
  },
  timeDeposit: {
    tagline: 'Savings that grow, and help things grow',
    pitch:
      'Set a sum aside for as long as you choose. Meanwhile it funds social and environmental projects.',
    highlight: 'Up to {{rate}} gross a year',
    first: {
      title: 'A fixed rate',
      detail: 'You know what you will get, to the cent',
    },
    second: {
      title: 'No surprise renewal',
      detail: 'At maturity it all returns to your account',
    },
    third: {
      title: 'No fees',
      detail: 'Opening, keeping and closing it are free',
    },
    conditions: 'Rates and amounts',
    start: 'Work out your interest',
    approved:
      'Your deposit is running. At maturity it returns to your account with its interest.',
  },
  creditCard: {
    tagline: 'Spend today, pay next month',
    pitch:
      'A card for shopping and travel that is repaid in full, with no hidden instalments and no growing debt.',
    highlight: 'From {{fee}} a year',
    first: {
      title: 'No interest',
      detail: 'One debit, on the 15th of the next month',
    },
    second: {
      title: 'You choose the limit',
      detail: 'A monthly ceiling that suits your habits',
    },
    third: {
      title: 'In Italy and abroad',
      detail: 'In shops, online and for cash',
    },
    conditions: 'Annual fee',
    start: 'Apply for the card',
    approved: 'Your card and its PIN will come by post, in separate envelopes.',
  },
  personalLoan: {
    tagline: 'Credit for the plans you believe in',
    pitch:
      'Panels on the roof, a course, a new bike. Choose the amount and the term, and see every cost at once.',
    first: {
      title: 'A fixed instalment',
      detail: 'The rate stays the same for the whole term',
    },
    second: {
      title: 'Straight into your account',
      detail: 'The money arrives as soon as we approve',
    },
    third: {
      title: 'Repay early any time',
      detail: 'At a branch, with no penalty',
    },
    conditions: 'Representative example',
    start: 'Work out your instalment',
    approved: 'The loan has been paid into your account.',
  },
};
