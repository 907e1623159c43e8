import { setTimeout as sleep } from 'node:timers/promises';
import {
  GATEWAY_NAMES,
  GATEWAY_TIMEOUT_MS,
} from '../../server/gateways/gateway';
import { FAULT_MODES, type Fault } from '../simulator/faults';
import type { Cluster } from './cluster';
import type { Dice } from './dice';

export const FAULT_KINDS = [
  'killed process',
  'cut database',
  ...FAULT_MODES,
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const CUTS_IN_A_BURST = 3;
const PAUSE_BETWEEN_CUTS_MS = 50;

async function cutDatabase({ db }: Cluster) {
  for (let cut = 0; cut < CUTS_IN_A_BURST; cut++) {
    await db.run(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()
         and backend_type = 'client backend'`,
    );
    await sleep(PAUSE_BETWEEN_CUTS_MS);
  }
}

export async function strike(cluster: Cluster, kind: FaultKind, dice: Dice) {
  if (kind === 'killed process') return cluster.killOne();
  if (kind === 'cut database') return cutDatabase(cluster);

  const gateway = dice.pick(GATEWAY_NAMES);
  const delayMs = dice.pick([1000, GATEWAY_TIMEOUT_MS + 3000]);
  // A code that arrives after its successor would be typed as a wrong one.
  const fault: Fault = {
    mode: kind,
    times: 12,
    delayMs: gateway === 'sms' ? 1000 : delayMs,
  };
  await cluster.simulator.put(`/faults/${gateway}`, fault);
}

export const clearFaults = ({ simulator }: Cluster) =>
  Promise.all(
    GATEWAY_NAMES.map(gateway => simulator.put(`/faults/${gateway}`, {})),
  );
