import type * as italian from '../it/topUps';

export const words: typeof italian.words = {
  title: 'Phone top-up',
  number: 'Number',
  myNumber: 'My number',
  operator: 'Operator',
  others: 'Others…',
  otherOperators: 'Other operators',
  outOfService: 'Out of service',
  cut: 'Amount',
  last: 'Last top-up to this number',
  giveName: 'Name this number',
  changeName: 'Rename this number',
  name: 'Name',
  nameHint: 'Such as “Grandma” or “Tablet”.',
  forget: 'Remove from recent numbers',
  forgetTitle: 'Remove {{number}}?',
  forgetMessage: 'It will come back, without its name, if you top it up again.',
};

export const errors: typeof italian.errors = {
  cutNotOffered: 'Choose one of the amounts.',
  operatorUnknown: 'Choose this number’s operator.',
  operatorOutOfService:
    'This operator is not taking top-ups just now. Try again later.',
};
