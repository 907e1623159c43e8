import type { Account } from '../../domain/accounts/account';
import type { Day } from '../../domain/calendar/days';
import type { actAsCustomer } from '../actAsCustomer';
import type { Bank } from '../startBank';
import type { DemoCustomerName } from './logins';

export type DemoCustomer = ReturnType<typeof actAsCustomer> & {
  id: string;
  /** The account that was opened first. */
  mainAccount(): Promise<Account>;
};

export interface Demo {
  bank: Bank;
  today: Day;
  /** A demo customer, signed in. */
  customer(name: DemoCustomerName): Promise<DemoCustomer>;
}

export interface DemoPart {
  /** Runs at every start, since the simulator remembers nothing. */
  primeSimulator?(demo: Demo): Promise<void>;
  /** Runs once for each database. */
  seed?(demo: Demo): Promise<void>;
}
