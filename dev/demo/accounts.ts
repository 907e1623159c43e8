import { listAccounts, personaliseAccount } from '../../domain/accounts/api';
import { bookMovement, createAccount } from '../../domain/accounts/backoffice';
import type { InputOf } from '../../domain/api/endpoint';
import { addDays } from '../../domain/calendar/days';
import { HOUSEHOLD, SAVINGS, yearOf } from './accountHabits';
import type { Demo, DemoCustomer, DemoPart } from './demoPart';
import type { DemoCustomerName } from './logins';

const SAVINGS_ACCOUNT = 'Risparmi';

/** Giulia invests from here, which leaves her first account to everyday life. */
export async function savingsAccountOf(giulia: DemoCustomer) {
  const { items } = await giulia.call(listAccounts);
  const account = items.find(each => each.customName === SAVINGS_ACCOUNT);
  if (!account) throw new Error('Giulia has no savings account yet');
  return account;
}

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
      [firstDeposit(110_000, 366), ...yearOf(SAVINGS, demo.today)],
      { customName: SAVINGS_ACCOUNT, colour: 'violet' },
    );
    await open(demo, 'marco', [firstDeposit(10_000, 3)]);
    await open(demo, 'sara', []);
  },
};
