import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markDifferences } from './markDifferences';
import { arrivalDay, departureDay } from './schedule';
import { toSepaText } from './sepaText';
import { transferPayloadSchema } from './transfer';

test('any text becomes SEPA text, which converts to itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const converted = toSepaText(text);
      expect(converted).toMatch(/^[a-zA-Z0-9/?:().,'+ -]*$/);
      expect(toSepaText(converted)).toBe(converted);
    }),
  );
  expect(toSepaText(' L’Æbleø  “Così”\n– 5€ & più… ❤️')).toBe(
    "L'AEbleo 'Cosi' - 5E + piu... .",
  );
});

test.each([
  [{ payeeName: 'ß'.repeat(36) }, 'payeeNameTooLong'],
  [{ purpose: 'ß'.repeat(71) }, 'purposeTooLong'],
  [{ payeeName: 'Иван Петров' }, 'nameNotLatin'],
  [{ payeeName: '  ' }, 'required'],
])('%j is refused as %s', (change, code) => {
  const payload = {
    payeeName: 'Ugo Re',
    iban: 'IT27N9999802400000000570113',
    ...change,
  };
  const [field] = Object.keys(change);
  expect(() => transferPayloadSchema.validateSyncAt(field, payload)).toThrow(
    code,
  );
});

test.each([
  ['2027-07-02T15:29:00Z', '2027-07-02', '2027-07-05'],
  ['2027-07-02T15:30:00Z', '2027-07-05', '2027-07-06'],
  ['2027-12-07T16:29:00Z', '2027-12-07', '2027-12-09'],
])(
  'ordered at %s, a transfer leaves on %s and arrives by %s',
  (now, departure, arrival) => {
    expect(departureDay(now.slice(0, 10), new Date(now))).toBe(departure);
    expect(arrivalDay(departure)).toBe(arrival);
  },
);

test.each([
  ['Cascina Verd[i]', 'Cascina Verd[e] Soc. Coop.'],
  ['SERAFINI nicolo', 'Nic[c]olò Serafini'],
  ['G. Tosi', 'G[iulio] Tosi'],
  ['Vetri Moro [SpA]', 'Vetri Moro [S.r.l].'],
  ['Duccio Pazzi', 'Duccio [Lapo] Pazzi'],
])('marks %s beside %s', (...marked) => {
  const [typed, suggested] = marked.map(name => name.replace(/[[\]]/g, ''));
  const drawn = Object.values(markDifferences(typed, suggested)).map(runs =>
    runs.map(run => (run.differs ? `[${run.text}]` : run.text)).join(''),
  );
  expect(drawn).toEqual(marked);
});
