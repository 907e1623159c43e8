import { expect, test } from 'vitest';
import { f24RowSchema } from './f24Row';
import { findSheetFault } from './f24Sheet';
import { searchTributes } from './tributeHints';

const irpef = { section: 'ER', code: '4033', year: '2026', debitCents: 31_000 };
const imu = { ...irpef, section: 'EL', code: '3918', entity: 'G224' };
const inps = {
  section: 'INPS',
  code: 'AF',
  entity: '5400',
  registration: '12345678261100042',
  firstMonth: '112026',
  debitCents: 110_000,
};
const credit = creditCents => ({ ...irpef, debitCents: 0, creditCents });

test.each([
  [{ ...irpef, instalment: '2/6' }, { instalment: '0206' }],
  [
    { ...irpef, instalment: '0011', entity: 'G224' },
    { instalment: '0011', entity: '' },
  ],
  [
    { ...imu, code: 'tefa', entity: ' g224', instalment: ' ' },
    { code: 'TEFA', entity: 'G224', instalment: '' },
  ],
  [{ ...irpef, section: 'RG', entity: '8' }, { entity: '08' }],
  [
    { ...inps, lastMonth: '1/2027' },
    { lastMonth: '012027', year: '' },
  ],
])('cleans the row %j', (row, clean) => {
  expect(f24RowSchema.validateSync(row)).toMatchObject(clean);
});

test.each([
  [{ ...irpef, code: '403' }, 'f24Code'],
  [{ ...irpef, year: '26' }, 'f24Year'],
  [{ ...irpef, instalment: '0302' }, 'f24Instalment'],
  [{ ...irpef, creditCents: 1 }, 'f24DebitAndCredit'],
  [{ ...irpef, debitCents: 0 }, 'required'],
  [{ ...irpef, section: 'RG', entity: '22' }, 'f24Region'],
  [{ ...imu, entity: '' }, 'required'],
  [{ ...imu, entity: '35100' }, 'f24Municipality'],
  [{ ...inps, firstMonth: '132026' }, 'f24Month'],
  [{ ...inps, lastMonth: '122025' }, 'f24PeriodOrder'],
])('refuses the row %j', (row, code) => {
  expect(() => f24RowSchema.validateSync(row)).toThrow(code);
});

test.each([
  ['ordinario', undefined, [...Array(6).fill(irpef), imu, inps]],
  ['semplificato', undefined, Array(10).fill(imu)],
  ['ordinario', 'f24TooManyRows', Array(5).fill(imu)],
  ['semplificato', 'f24TooManyRows', Array(11).fill(irpef)],
  ['semplificato', 'f24InpsNeedsOrdinary', [inps]],
  ['ordinario', 'f24TotalNotPositive', []],
  ['ordinario', 'f24TotalNotPositive', [irpef, credit(31_000)]],
  ['ordinario', 'f24OffsetNotAllowed', [irpef, credit(1)]],
])('a form %s can have the fault %s', (form, fault, rows) => {
  expect(findSheetFault({ form, rows })).toBe(fault);
});

test('hints are found by code or by words of either language', () => {
  const codes = (section, search) =>
    searchTributes(section, search).map(hint => hint.code);
  expect(codes('ER', 'SALDO  cedolare')).toEqual(['1842']);
  expect(codes('EL', 'main home')).toEqual(['3912']);
  expect(codes('RG', '381')).toEqual(['3812', '3813']);
});
