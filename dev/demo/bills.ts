import { addDays, addMonths } from '../../domain/calendar/days';
import { workingDayFrom } from '../../domain/calendar/workingDays';
import { revokeMandate } from '../../domain/collections/api';
import {
  collectDirectDebit,
  presentRibaBill,
  registerMandate,
} from '../../domain/collections/backoffice';
import { createOperation } from '../../domain/payments/api';
import type { Demo, DemoCustomer, DemoPart } from './demoPart';
import { DEMO_LOGINS } from './logins';

const JOINER = {
  creditor: 'Falegnameria Bortolami',
  creditorTaxCode: '04118270281',
};
const BOILERS = {
  creditor: 'Termoidraulica Euganea',
  creditorTaxCode: '03552910287',
};

const BILLS = [
  {
    ...BOILERS,
    description: 'Fattura 612, revisione caldaia',
    amountCents: 14_640,
    inDays: 4,
  },
  {
    ...JOINER,
    description: 'Fattura 88, saldo libreria',
    amountCents: 48_000,
    inDays: 18,
  },
  {
    ...BOILERS,
    description: 'Fattura 471, ricambi',
    amountCents: 3_904,
    inDays: -68,
  },
];

const MANDATES = [
  {
    creditor: 'Auto in Comune',
    creditorId: 'IT76ZZZ0000004920160282',
    mandateRef: 'AC-0048213',
    category: 'transport',
    description: 'Car sharing',
    monthlyCents: [2_690, 4_120, 1_850, 2_490],
  },
  {
    creditor: 'Mutua Sanitaria Aurora',
    creditorId: 'IT85ZZZ0000092184730288',
    mandateRef: 'SOCIO-7731',
    category: 'health',
    description: 'Quota mensile',
    monthlyCents: [1_800, 1_800, 1_800],
  },
] as const;

const presentBills = ({ bank, today }: Demo, accountId: string) =>
  BILLS.map(({ inDays, ...bill }, index) =>
    bank.backoffice.call(presentRibaBill, {
      body: {
        ...bill,
        accountId,
        number: `002748110${index}`,
        dueDate: workingDayFrom(addDays(today, inDays)),
      },
    }),
  );

const collectMandates = ({ bank, today }: Demo, accountId: string) =>
  MANDATES.map(async ({ description, monthlyCents, ...mandate }, index) => {
    const lastDebit = addDays(today, -9 - 8 * index);
    const { id } = await bank.backoffice.call(registerMandate, {
      body: {
        ...mandate,
        accountId,
        signedOn: addMonths(lastDebit, -monthlyCents.length),
      },
    });
    for (const [monthsAgo, amountCents] of monthlyCents.entries()) {
      await bank.backoffice.call(collectDirectDebit, {
        params: { id },
        body: {
          amountCents,
          description,
          bookingDate: addMonths(lastDebit, -monthsAgo),
        },
      });
    }
  });

async function leaveTheGym(
  { bank, today }: Demo,
  customer: DemoCustomer,
  accountId: string,
) {
  const { id } = await bank.backoffice.call(registerMandate, {
    body: {
      accountId,
      creditor: 'Palestra Arcella',
      creditorId: 'IT52ZZZ0000005106340283',
      mandateRef: 'ABB-20419',
      category: 'leisure',
      signedOn: addDays(today, -20),
    },
  });
  await customer.call(revokeMandate, { params: { id } });
}

async function scheduleF24(
  { today }: Demo,
  customer: DemoCustomer,
  accountId: string,
) {
  const wasteTax = {
    section: 'EL',
    entity: 'G224',
    instalment: '0101',
    year: today.slice(0, 4),
  };
  const operation = await customer.call(createOperation, {
    body: {
      accountId,
      kind: 'f24',
      amountCents: 28_600,
      executionDate: workingDayFrom(addDays(today, 21)),
      payload: {
        form: 'semplificato',
        taxpayerCode: DEMO_LOGINS.giulia.taxCode,
        taxpayerName: DEMO_LOGINS.giulia.fullName,
        rows: [
          { ...wasteTax, code: '3944', debitCents: 27_200 },
          { ...wasteTax, code: 'TEFA', debitCents: 1_400 },
        ],
      },
    },
  });
  await customer.authorise(operation);
}

export const bills: DemoPart = {
  async seed(demo) {
    const giulia = await demo.customer('giulia');
    const { id } = await giulia.mainAccount();
    await Promise.all([
      ...presentBills(demo, id),
      ...collectMandates(demo, id),
      leaveTheGym(demo, giulia, id),
      scheduleF24(demo, giulia, id),
    ]);
  },
};
