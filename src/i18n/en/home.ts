import type * as italian from '../it/home';

export const words: typeof italian.words = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  hideAmounts: 'Hide amounts',
  showAmounts: 'Show amounts',
  settings: 'Settings',
  shortcuts: {
    instant: 'Instant',
    topUp: 'Top up',
    scan: 'Scan',
    receive: 'Receive',
  },
  latest: 'Latest movements',
  allMovements: 'See all movements',
  allHidden: 'All your accounts are hidden',
  allHiddenHint: 'Choose which ones to show here and when you make a payment.',
};

export const errors: typeof italian.errors = {};
