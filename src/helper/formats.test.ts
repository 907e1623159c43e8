import { createI18n } from '../i18n';
import { dateFormats, numberFormats } from './formats';

const formatsIn = language => {
  const { t } = createI18n(language);
  return { ...dateFormats(language, t), ...numberFormats(language, t) };
};
const italian = formatsIn('it');
const english = formatsIn('en');

beforeAll(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-06T23:30:00Z') }),
);
afterAll(() => jest.useRealTimers());

test('days and times are those of Rome', () => {
  expect(italian.relativeDay('2027-01-07')).toBe('Oggi');
  expect(italian.relativeDay('2027-01-04', 'weekday')).toBe('Lunedì 4 gennaio');
  expect(italian.moment('2027-01-06T22:59:00Z')).toBe('ieri alle 23:59');
  expect(english.moment('2026-07-01T22:30:00Z')).toBe('2 Jul 2026 at 00:30');
});

test('amounts are spoken with their sign', () => {
  expect(italian.spokenMoney(-421_860)).toBe('meno 4218 euro e 60 centesimi');
  expect(english.spokenMoney(101, { signed: true })).toBe(
    'plus 1 euro and 1 cent',
  );
});

test('a percentage that rounds to zero has no sign', () => {
  expect(italian.percent(4.561, { signed: true })).toBe('+4,56%');
  expect(english.percent(-0.001, { signed: true })).toBe('0.00%');
});
