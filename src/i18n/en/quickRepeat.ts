import type * as italian from '../it/quickRepeat';

export const words: typeof italian.words = {
  title: 'Quick-repeat',
  all: 'All',
  allSpoken: 'All saved payments',
  save: 'Save to quick-repeat',
  update: 'Update in quick-repeat',
  saved: 'Saved to quick-repeat',
  savedToast: 'Done: you will find it on Home',
  uses_one: 'Once · {{day}}',
  uses_other: '{{count}} times · {{day}}',
  places: '{{used}} of {{max}} · the most used rise to the top',
  editNamed: 'Edit {{name}}',
  editTitle: 'Saved payment',
  name: 'Name',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage:
    'It is only removed from quick-repeat: payments you have made stay in your movements.',
  replaceTitle: 'Choose what to replace',
  replace: 'Replace',
  emptyTitle: 'No saved payments yet',
  emptyMessage:
    'After a payment, or from its movement, tap “Save to quick-repeat”. You will find it here and on Home, already filled in.',
  emptyHint:
    'Save a payment once you have made it, and find it here already filled in.',
  emptyAction: 'Make a payment',
};

export const errors: typeof italian.errors = {
  notRepeatable: 'This payment can’t be repeated.',
  quickRepeatsFull:
    'You already have {{max}} saved payments. Choose one to replace with this.',
};
