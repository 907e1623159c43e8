import { describe, expect, test } from 'vitest';
import {
  SAMPLE_VEHICLES,
  UNKNOWN_TRIBUTE,
} from '../../dev/simulator/sampleVehicles';
import { bankForTests } from '../../dev/testing/bankForTests';
import { listUpcomingPayments } from '../../domain/collections/api';
import { cancelOperation, createOperation } from '../../domain/payments/api';
import { lookUpVehicleTax } from '../../domain/taxes/api';

const bank = bankForTests({ now: '2027-06-10T09:00:00Z' });

describe('vehicle tax', () => {
  const request = ({ accountId }, plate) => ({
    accountId,
    kind: 'vehicleTax',
    amountCents: 1,
    payload: { vehicleType: 'car', plate },
  });

  test('pays what was looked up, whatever the app sends, and then nothing is due', async () => {
    const anna = await bank.newCustomer();
    const late = request(anna, 'ew 915-hb');
    expect(await anna.call(lookUpVehicleTax, { body: late.payload })).toEqual({
      region: 'Regione Veneto',
      periodStart: '2027-02-01',
      periodEnd: '2028-01-31',
      dueDate: '2027-02-28',
      taxCents: 29_670,
      penaltyCents: 927,
      interestCents: 198,
    });

    expect(await anna.pay(late)).toMatchObject({
      status: 'executed',
      amountCents: 30_795,
    });
    expect((await anna.balances()).accounting).toBe(100_000 - 30_795 - 150);
    await expect(anna.pay(late)).rejects.toMatchObject({ code: 'nothingDue' });
  });

  test.each([
    [SAMPLE_VEHICLES.unknown.plate, { code: 'plateUnknown' }],
    [SAMPLE_VEHICLES.paid.plate, { code: 'nothingDue' }],
    ['EW41275', { fields: { plate: 'plateOfOtherVehicle' } }],
  ])('has its own answer for %s', async (plate, problem) => {
    const anna = await bank.newCustomer();
    const body = { vehicleType: 'car', plate };
    await expect(anna.call(lookUpVehicleTax, { body })).rejects.toMatchObject(
      problem,
    );
  });

  test('two people cannot both pay one period', async () => {
    const [anna, luca] = [await bank.newCustomer(), await bank.newCustomer()];
    const slower = await luca.call(createOperation, {
      body: request(luca, 'AB123CD'),
    });
    await anna.pay(request(anna, 'AB123CD'));
    await expect(luca.authorise(slower)).rejects.toMatchObject({
      code: 'alreadyPaid',
    });
  });
});

describe('F24', () => {
  const irpef = {
    section: 'ER',
    code: '4001',
    year: '2026',
    debitCents: 20_000,
  };
  const request = ({ accountId }, rows, taxpayerCode = 'frrgli88d52g224s') => ({
    accountId,
    kind: 'f24',
    amountCents: 1,
    payload: {
      form: 'ordinario',
      taxpayerCode,
      taxpayerName: 'Giulia Ferri',
      rows,
    },
  });

  test('pays the total of all four sections, free of charge', async () => {
    const anna = await bank.newCustomer();
    const rows = [
      irpef,
      {
        section: 'INPS',
        code: 'AF',
        entity: '5400',
        registration: '77',
        firstMonth: '01/2027',
        debitCents: 9_001,
      },
      { ...irpef, section: 'RG', code: '3801', entity: '21' },
      {
        ...irpef,
        section: 'EL',
        code: '3918',
        entity: 'G224',
        ticks: ['advance'],
        properties: '1',
      },
    ];
    expect(await anna.pay(request(anna, rows, '04118270281'))).toMatchObject({
      status: 'executed',
      description: 'F24 · 4001, AF, 3801, 3918',
    });
    expect((await anna.balances()).accounting).toBe(100_000 - 69_001);
  });

  test.each([
    [Array(19).fill(irpef), { fields: { 'payload.rows': 'f24TooManyRows' } }],
    [[], { code: 'f24TotalNotPositive' }],
    [
      [irpef, { ...irpef, debitCents: 0, creditCents: 5 }],
      { code: 'f24OffsetNotAllowed' },
    ],
    [
      [{ ...irpef, year: '26' }],
      { fields: { 'payload.rows[0].year': 'f24Year' } },
    ],
    [[null, { section: 'constructor' }, 7], { code: 'validationFailed' }],
  ])('refuses wrong rows, case %#', async (rows, problem) => {
    const anna = await bank.newCustomer();
    await expect(anna.pay(request(anna, rows))).rejects.toMatchObject(problem);
  });

  test('gives the money back when the agency turns it down', async () => {
    const anna = await bank.newCustomer();
    expect(
      await anna.pay(request(anna, [{ ...irpef, code: UNKNOWN_TRIBUTE }])),
    ).toMatchObject({
      status: 'rejected',
      reason: 'unknownTribute',
    });
    expect((await anna.balances()).available).toBe(100_000);
  });

  test('waits for its day, and until then can be cancelled', async () => {
    const anna = await bank.newCustomer();
    const body = { ...request(anna, [irpef]), executionDate: '2027-06-16' };
    const schedule = async () =>
      anna.authorise(await anna.call(createOperation, { body }));
    const [kept, cancelled] = [await schedule(), await schedule()];
    await anna.call(cancelOperation, { params: { id: cancelled.id } });

    expect((await anna.call(listUpcomingPayments)).items).toMatchObject([
      { id: kept.id, kind: 'f24', date: '2027-06-16', amountCents: 20_000 },
    ]);
    expect((await anna.balances()).available).toBe(100_000);

    bank.clock.set('2027-06-16T00:00:01+02:00');
    await anna.signIn();
    expect(await anna.settled(kept)).toMatchObject({ status: 'executed' });
    expect((await anna.balances()).accounting).toBe(80_000);
    expect((await anna.call(listUpcomingPayments)).items).toEqual([]);
  });
});
