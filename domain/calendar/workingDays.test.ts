import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './days';
import { addWorkingDays, isWorkingDay, workingDayFrom } from './workingDays';

test.each([
  ['2027-01-06', 'Epiphany'],
  ['2027-01-09', 'a Saturday'],
  ['2027-01-10', 'a Sunday'],
  ['2027-03-26', 'Good Friday, which closes TARGET alone'],
  ['2027-03-29', 'Easter Monday'],
  ['2027-06-02', 'Republic Day'],
  ['2027-10-04', 'Saint Francis'],
  ['2028-04-14', 'Good Friday'],
  ['2028-04-17', 'Easter Monday'],
  ['2038-04-26', 'the latest possible Easter Monday'],
  ['2049-04-19', 'Easter Monday in a year that needs the correction'],
])('%s is closed: %s', day => {
  expect(isWorkingDay(day)).toBe(false);
});

test('counts over Easter in both directions', () => {
  expect(addWorkingDays('2027-03-25', 1)).toBe('2027-03-30');
  expect(addWorkingDays('2027-03-31', -2)).toBe('2027-03-25');
  expect(workingDayFrom('2027-03-25')).toBe('2027-03-25');
  expect(workingDayFrom('2027-03-27')).toBe('2027-03-30');
});

test('going forward and back returns to the same working day', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(30), (offset, count) => {
      const start = workingDayFrom(addDays('2027-01-01', offset));
      expect(addWorkingDays(addWorkingDays(start, count), -count)).toBe(start);
    }),
  );
});
