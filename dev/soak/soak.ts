import { setTimeout as sleep } from 'node:timers/promises';
import { keepAlive } from '../../domain/auth/api';
import { prepareDeployment } from '../testing/deployment';
import { newCustomer, type TestCustomer } from '../testing/newCustomer';
import { newInstrument } from '../testing/newInstrument';
import { createTestClock } from '../testing/testClock';
import { audit, compareBooks, countEndings, countOpen } from './audit';
import { startCluster, type Cluster } from './cluster';
import { newDice } from './dice';
import { runErrand } from './errands';
import { clearFaults, FAULT_KINDS, strike, type FaultKind } from './faults';
import { insist } from './insist';

export interface SoakPlan {
  seed: string;
  /** Payments and orders to authorise. */
  payments: number;
  faults: number;
}

const CUSTOMERS_AT_ONCE = 16;
// Few enough that nobody runs into the limit of 30 payee checks a minute.
const PAYMENTS_PER_CUSTOMER = 40;
const A_WORKING_MORNING = '2027-03-10T08:00:00Z';
const DRAIN_SECONDS = 90;

async function openForBusiness(cluster: Cluster, plan: SoakPlan) {
  const instruments = [];
  for (const listing of [
    {},
    { fillAfterMs: 300 },
    { outcome: 'reject' as const },
  ]) {
    const instrument = await newInstrument(cluster, { price: '12.347' });
    await instrument.setMarket(listing);
    instruments.push(instrument);
  }

  const customers: TestCustomer[] = [];
  while (
    customers.length <
    Math.max(CUSTOMERS_AT_ONCE, plan.payments / PAYMENTS_PER_CUSTOMER)
  ) {
    const customer = await newCustomer(cluster, { balanceCents: 2_000_000 });
    for (const instrument of instruments)
      await instrument.giveTo(customer, '1000');
    customers.push(customer);
  }
  return { customers, isins: instruments.map(({ isin }) => isin) };
}

async function trade(cluster: Cluster, plan: SoakPlan) {
  const { customers, isins } = await openForBusiness(cluster, plan);
  const waiting = [...customers];
  const authorised = new Set<string>();
  const faults: FaultKind[] = [];
  let striking = Promise.resolve();
  let errands = 0;

  // Faults are spread evenly over the work and strike while other customers carry on.
  async function strikeIfDue() {
    if (faults.length >= (plan.faults * authorised.size) / plan.payments)
      return;
    const kind = FAULT_KINDS[faults.length % FAULT_KINDS.length] as FaultKind;
    const dice = newDice(`${plan.seed}:fault:${faults.push(kind)}`);
    await (striking = striking.then(() => strike(cluster, kind, dice)));
  }

  async function serveQueue() {
    while (authorised.size < plan.payments) {
      await strikeIfDue();
      const customer = waiting.shift() as TestCustomer;
      const dice = newDice(`${plan.seed}:errand:${errands++}`);
      const neighbour = dice.pick(
        customers.filter(other => other !== customer),
      );
      await insist(() => customer.call(keepAlive));
      const made = await runErrand({
        cluster,
        customer,
        neighbour,
        isins,
        dice,
      });
      if (made) authorised.add(made.id);
      waiting.push(customer);
    }
  }

  await Promise.all(Array.from({ length: CUSTOMERS_AT_ONCE }, serveQueue));
  return { authorised, faults };
}

export async function soak(plan: SoakPlan) {
  const deployment = await prepareDeployment(
    createTestClock(A_WORKING_MORNING),
  );
  const cluster = await startCluster(deployment);
  try {
    const { authorised, faults } = await trade(cluster, plan);
    await clearFaults(cluster);
    for (let second = 0; second < DRAIN_SECONDS; second++) {
      if ((await insist(() => countOpen(cluster))) === 0) break;
      await sleep(1000);
    }
    return {
      authorised: authorised.size,
      faults,
      endings: await countEndings(cluster),
      books: await compareBooks(cluster),
      findings: [...(await audit(cluster, authorised)), ...cluster.errorLines],
    };
  } finally {
    await cluster.stop();
    await deployment.remove();
  }
}
