import { beforeAll, describe, expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { customerWithHistory } from '../../dev/testing/customerWithHistory';
import { holdFunds } from '../../dev/testing/holdFunds';
import * as api from '../../domain/accounts/api';
import { bookMovement } from '../../domain/accounts/backoffice';
import { releaseHold } from '../ledger/holds';

const bank = bankForTests({ now: '2027-03-10T10:00:00Z' });

const amountsOf = ({ items }) => items.map(item => item.amountCents);

describe('an account with a history', () => {
  let customer;
  const list = query =>
    customer.call(api.listMovements, { params: customer.params, query });

  beforeAll(async () => {
    customer = await customerWithHistory(bank, [
      ['2027-02-28', -1250, 'Colazione', 'Caffè dell’Orologio', 'dining'],
      ['2027-01-31', 150_000, 'Stipendio', 'Il Ponte'],
      ['2027-02-01', -9900, 'Lana 100% bio', 'Bottega_Verde', 'shopping'],
      ['2027-03-01', 1250, 'Rimborso', "Niccolò D'Angelo", 'transfers'],
    ]);
    const holdId = await holdFunds(bank, customer.accountId, 4000);
    return () => releaseHold(bank.db, holdId);
  });

  test.each([
    [{}, [-4000, 1250, -1250, -9900, 150_000]],
    [{ search: '   ' }, [-4000, 1250, -1250, -9900, 150_000]],
    [{ search: "colazione  DELL'OROLOGIO caffe" }, [-1250]],
    [{ search: 'd’àngelo' }, [1250]],
    [{ search: 'novita' }, [-4000]],
    [{ search: '12,50' }, [1250, -1250]],
    [{ search: 'rimborso €12.50' }, [1250]],
    [{ search: '1.500' }, [150_000]],
    [{ search: '%' }, [-9900]],
    [{ search: '_' }, [-9900]],
    [{ search: "\\'; --" }, []],
    [{ from: '2027-02-01', to: '2027-02-28' }, [-1250, -9900]],
    [{ minCents: 4000, maxCents: 9900 }, [-4000, -9900]],
    [{ maxCents: 0 }, []],
    [{ direction: 'in' }, [1250, 150_000]],
    [{ status: 'pending' }, [-4000]],
    [{ category: 'transfers', direction: 'out', search: 'verde' }, [-4000]],
  ])('filters by %j', async (query, amounts) => {
    expect(amountsOf(await list(query))).toEqual(amounts);
  });

  test.each([
    [{ from: '2027-02-02', to: '2027-02-01' }, { to: 'periodReversed' }],
    [{ minCents: 10, maxCents: 9 }, { maxCents: 'amountRangeReversed' }],
    [{ from: '2027-02-30' }, { from: 'dateInvalid' }],
    [{ cursor: '2027-13-01_1_1' }, { cursor: 'invalid' }],
    [{ search: 'a'.repeat(141) }, { search: 'tooLong' }],
  ])('names what is wrong with query %#', async (query, fields) => {
    await expect(list(query)).rejects.toMatchObject({ status: 422, fields });
  });

  test('sums each month as its list does', async () => {
    const { items } = await customer.call(api.listMonths, {
      params: customer.params,
    });
    expect(
      items.map(each => [each.month, each.inCents, each.outCents]),
    ).toEqual([
      ['2026-10-01', 0, 0],
      ['2026-11-01', 0, 0],
      ['2026-12-01', 0, 0],
      ['2027-01-01', 150_000, 0],
      ['2027-02-01', 0, 11_150],
      ['2027-03-01', 1250, 4000],
    ]);
    expect(items[4].spending).toEqual([
      { category: 'shopping', amountCents: 9900 },
      { category: 'dining', amountCents: 1250 },
    ]);
  });

  test('is out of reach of another customer', async () => {
    const stranger = await bank.newCustomer();
    const [pending, booked] = (await list({})).items;
    const params = { ...customer.params, movementId: booked.id };
    const attempts = [
      [api.listMovements, { params }],
      [api.getMovement, { params }],
      [api.getMovement, { params: { ...params, id: stranger.accountId } }],
      [
        api.getMovement,
        { params: { id: stranger.accountId, movementId: pending.id } },
      ],
      [api.listMonths, { params }],
      [api.exportStatement, { params }],
      [api.exportMovements, { params }],
      [api.personaliseAccount, { params, body: { hidden: true } }],
    ];
    for (const [endpoint, input] of attempts) {
      await expect(stranger.call(endpoint, input)).rejects.toMatchObject({
        status: 404,
      });
    }
  });
});

test.each([1, 2, 5])(
  'pages of %i neither skip nor repeat a row while new ones arrive',
  async limit => {
    const days = ['10', '09', '10', '09', '09', '01', '10'];
    const { call, params, book } = await customerWithHistory(
      bank,
      days.map(day => [`2027-03-${day}`, 500, 'Quota']),
    );
    const holds = await Promise.all(
      [1, 2, 3].map(cents => holdFunds(bank, params.id, cents)),
    );
    const whole = await call(api.listMovements, { params });

    const paged = [];
    let cursor;
    do {
      const page = await call(api.listMovements, {
        params,
        query: { limit, cursor },
      });
      expect(page.items.length).toBeLessThanOrEqual(limit);
      paged.push(...page.items);
      cursor = page.nextCursor;
      await book(700);
    } while (cursor);

    expect(paged.filter(row => row.amountCents !== 700)).toEqual(whole.items);
    expect(new Set(paged.map(row => row.id)).size).toBe(paged.length);
    await Promise.all(holds.map(id => releaseHold(bank.db, id)));
  },
);

test('a movement of an own payment has its reference, under either id', async () => {
  const { call, pay, accountId: id } = await bank.newCustomer();
  const operation = await pay({
    accountId: id,
    kind: 'topUp',
    amountCents: 1000,
    payload: { operator: 'tim', phone: '+393331234567' },
  });
  const [paid, deposit] = (await call(api.listLatestMovements)).items;
  const read = movementId =>
    call(api.getMovement, { params: { id, movementId } });

  const payment = { reference: operation.reference, feeCents: 0 };
  expect(await read(paid.id)).toEqual({ ...paid, payment });
  expect(await read(operation.id)).toEqual({ ...paid, payment });
  expect(await read(deposit.id)).toEqual({ ...deposit, payment: null });
  await expect(read('9'.repeat(30))).rejects.toMatchObject({ status: 404 });
});

test('a movement is booked whatever another system calls its category', async () => {
  const { accountId } = await bank.newCustomer();
  const book = async (amountCents, category) => {
    const body = { amountCents, category, description: 'Carta' };
    return (
      await bank.backoffice.call(bookMovement, {
        params: { id: accountId },
        body,
      })
    ).category;
  };
  expect(await book(-100, 'SPESA')).toBe('groceries');
  expect(await book(-100, 'pets')).toBe('other');
  expect(await book(100, 'salary')).toBe('income');
});
