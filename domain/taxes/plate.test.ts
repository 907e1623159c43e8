import { expect, test } from 'vitest';
import { parsePlate } from './plate';

test.each([
  ['car', 'gk-482 tr', 'GK482TR'],
  ['car', 'PD 9A1234', 'PD9A1234'],
  ['car', 'roma 12345k', 'RM12345K'],
  ['motorcycle', 'ew 41275', 'EW41275'],
  ['motorcycle', 'UD 104412', 'UD104412'],
  ['moped', 'x4k 7bd', 'X4K7BD'],
  ['trailer', 'XA 310 LM', 'XA310LM'],
])('reads the %s plate %j', (type, typed, value) => {
  expect(parsePlate(type, typed)).toEqual({ ok: true, value });
});

test.each([
  ['car', 'GK482TU', 'plateFormat'],
  ['car', 'GK48TR', 'plateFormat'],
  ['car', 'EW41275', 'plateOfOtherVehicle'],
  ['motorcycle', 'GK482TR', 'plateOfOtherVehicle'],
  ['moped', 'X4A1BD', 'plateFormat'],
])('refuses the %s plate %j', (type, typed, reason) => {
  expect(parsePlate(type, typed)).toEqual({ ok: false, reason });
});
