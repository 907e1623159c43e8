import { afterAll, beforeAll, expect, test } from 'vitest';
import { bankForTests } from '../../../dev/testing/bankForTests';
import { customerWithHistory } from '../../../dev/testing/customerWithHistory';
import { holdFunds } from '../../../dev/testing/holdFunds';
import { pdfText } from '../../../dev/testing/pdfText';
import { exportMovements, exportStatement } from '../../../domain/accounts/api';
import { releaseHold } from '../../ledger/holds';
import { post } from '../../ledger/post';
import { MAX_STATEMENT_MOVEMENTS } from './readStatement';

const bank = bankForTests({ now: '2027-03-10T10:00:00Z' });
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

let customer;
let holdId;
const download = (endpoint, query) =>
  customer.call(endpoint, { params: customer.params, query });

beforeAll(async () => {
  customer = await customerWithHistory(bank, [
    ['2027-01-31', 200_000, 'Stipendio'],
    ['2027-02-01', -123_450, '=SUM(A1)', 'Caffè "Da Rò"; bar', 'dining'],
    ['2027-02-28', 5, '-1+2', '@home'],
    ['2027-03-01', -700, 'Pane'],
  ]);
  holdId = await holdFunds(bank, customer.accountId, 4000);
});
afterAll(() => releaseHold(bank.db, holdId));

test('an Italian CSV has semicolons and decimal commas, and no formulas', async () => {
  const csv = await download(exportMovements, FEBRUARY);
  expect(csv.toString().split('\r\n')).toEqual([
    '\ufeff"Data contabile";"Data valuta";"Controparte";"Descrizione";"Categoria";"Importo (EUR)"',
    `"2027-02-28";"2027-02-28";"'@home";"'-1+2";"Entrate";0,05`,
    `"2027-02-01";"2027-02-01";"Caffè ""Da Rò""; bar";"'=SUM(A1)";"Bar e ristoranti";-1234,50`,
    '',
  ]);
});

test('an English CSV has commas and points, and nothing that is pending', async () => {
  const csv = await download(exportMovements, {
    from: '2027-03-01',
    language: 'en',
  });
  expect(csv.toString().split('\r\n').slice(1)).toEqual([
    '"2027-03-01","2027-03-01",,"Pane","Other",-7.00',
    '',
  ]);
});

test('a statement leads from its opening to its closing balance', async () => {
  const text = await pdfText(
    await download(exportStatement, { ...FEBRUARY, language: 'en' }),
  );
  expect(text).toContain('01/02/2027 – 28/02/2027');
  expect(text).toContain(
    'Opening balance €2,000.00 Money in €0.05 Money out −€1,234.50 Closing balance €765.55',
  );
  expect(text).toContain('=SUM(A1)');
  expect(text).not.toMatch(/Stipendio|Pane/);
});

test('a statement of a selection says so, and gives no balances', async () => {
  const text = await pdfText(
    await download(exportStatement, { search: 'pane' }),
  );
  expect(text).toContain('“pane” Entrate 0,00 € Uscite −7,00 €');
  expect(text).not.toContain('Saldo');
});

test('what is too long for a PDF comes whole as CSV', async () => {
  const { call, accountId } = await bank.newCustomer({ balanceCents: 0 });
  const count = MAX_STATEMENT_MOVEMENTS + 1;
  const legs = Array.from({ length: count }, (_, index) => ({
    accountId,
    amountCents: 1,
    description: `Quota ${index}`,
    category: 'income',
  }));
  await post(bank.db, {
    key: 'quotas',
    at: bank.clock.now(),
    legs: [...legs, { bankAccount: 'otherChannels', amountCents: -count }],
  });

  const input = { params: { id: accountId } };
  await expect(call(exportStatement, input)).rejects.toMatchObject({
    code: 'statementTooLong',
    max: MAX_STATEMENT_MOVEMENTS,
  });
  const csv = await call(exportMovements, input);
  expect(
    csv
      .toString()
      .match(/Quota \d+/g)
      .reverse(),
  ).toEqual(legs.map(leg => leg.description));
});
