import { personaliseAccount } from '../../domain/accounts/api';
import { bookMovement, createAccount } from '../../domain/accounts/backoffice';
import type { InputOf } from '../../domain/api/endpoint';
import { addDays } from '../../domain/calendar/days';
import { HOUSEHOLD, TRAVEL, yearOf } from './accountHabits';
import type { Demo, DemoPart } from './demoPart';
import type { DemoCustomerName } from './logins';

async function open(
  { bank, customer }: Demo,
  name: DemoCustomerName,
  movements: InputOf<typeof bookMovement>['body'][],
  looks: InputOf<typeof personaliseAccount>['body'] = {},
) {
  const owner = await customer(name);
  const { id } = await bank.backoffice.call(createAccount, {
    body: { customerId: owner.id, type: 'current' },
  });
  await owner.call(personaliseAccount, { params: { id }, body: looks });
  for (const body of movements) {
    await bank.backoffice.call(bookMovement, { params: { id }, body });
  }
}

export const accounts: DemoPart = {
  async seed(demo) {
    const firstDeposit = (amountCents: number, daysAgo: number) => ({
      amountCents,
      description: 'Primo versamento',
      bookingDate: addDays(demo.today, -daysAgo),
    });

    await open(
      demo,
      'giulia',
      [firstDeposit(120_000, 366), ...yearOf(HOUSEHOLD, demo.today)],
      { customName: 'Casa', colour: 'teal' },
    );
    await open(
      demo,
      'giulia',
      [firstDeposit(110_000, 366), ...yearOf(TRAVEL, demo.today)],
      { customName: 'Viaggi', colour: 'violet' },
    );
    await open(demo, 'marco', [firstDeposit(10_000, 3)]);
    await open(demo, 'sara', []);
  },
};
