import { listAccounts } from '../../domain/accounts/api';
import { romeDay } from '../../domain/calendar/days';
import { actAsCustomer } from '../actAsCustomer';
import type { Bank } from '../startBank';
import { accounts } from './accounts';
import { accountsToday } from './accountsToday';
import { bills } from './bills';
import { content } from './content';
import { customers } from './customers';
import type { Demo, DemoCustomer } from './demoPart';
import { investments } from './investments';
import { DEMO_LOGINS, type DemoCustomerName } from './logins';
import { products } from './products';
import { topUps } from './topUps';
import { transfers } from './transfers';

// The bank dates every payment today, so Home shows those of the last parts.
const PARTS = {
  customers,
  accounts,
  content,
  investments,
  products,
  bills,
  topUps,
  transfers,
  accountsToday,
};

async function signInAs(
  bank: Bank,
  name: DemoCustomerName,
): Promise<DemoCustomer> {
  const actor = actAsCustomer(bank, DEMO_LOGINS[name]);
  const { customer } = await actor.signIn();
  return {
    ...actor,
    id: customer.id,
    async mainAccount() {
      const [account] = (await actor.call(listAccounts)).items;
      if (!account) throw new Error(`${name} has no account yet`);
      return account;
    },
  };
}

export async function loadDemo(bank: Bank) {
  const signedIn: Partial<Record<DemoCustomerName, Promise<DemoCustomer>>> = {};
  const demo: Demo = {
    bank,
    today: romeDay(bank.services.clock.now()),
    customer: name => (signedIn[name] ??= signInAs(bank, name)),
  };

  await bank.db.unprepared(
    'create table if not exists demo_parts (name text primary key)',
  );
  for (const [name, part] of Object.entries(PARTS)) {
    await part.primeSimulator?.(demo);
    if (await bank.db.run('select from demo_parts where name = $1', [name]))
      continue;
    await part.seed?.(demo);
    await bank.db.run('insert into demo_parts values ($1)', [name]);
  }
  await bank.simulator.send('DELETE', '/sms');
}
