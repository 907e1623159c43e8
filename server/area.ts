import type { Route } from './http/route';
import type { Job } from './jobs/job';
import type { Sweep } from './jobs/sweeps';

/** What one part of the bank adds to the server. */
export interface Area {
  routes: Route[];
  jobs?: Job[];
  sweeps?: Sweep[];
  /** What must always hold, each with SQL that selects the `id` of whatever breaks it. The time is `(select now from clock)`. */
  invariants?: Record<string, string>;
}
