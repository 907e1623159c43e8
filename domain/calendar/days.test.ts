import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  HOUR_MS,
  isDay,
  romeDay,
  romeMoment,
} from './days';

test('the day turns at midnight in Rome, summer and winter', () => {
  expect(romeDay(new Date('2027-01-07T22:59:59Z'))).toBe('2027-01-07');
  expect(romeDay(new Date('2027-01-07T23:00:00Z'))).toBe('2027-01-08');
  expect(romeDay(new Date('2027-07-07T22:00:00Z'))).toBe('2027-07-08');
});

test('the day on which clocks go forward has 23 hours', () => {
  expect(romeMoment('2027-03-29') - romeMoment('2027-03-28')).toBe(
    23 * HOUR_MS,
  );
});

test('counts across the ends of months', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2027-01-15', -3)).toBe('2026-10-15');
});

test('knows which days exist', () => {
  const texts = [
    '2028-02-29',
    '2027-02-29',
    '2027-13-01',
    '0000-01-01',
    '7/1/2027',
  ];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});
