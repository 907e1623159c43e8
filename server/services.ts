import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Gateways } from './gateways/gateway';
import type { FollowUps } from './jobs/followUps';
import type { Log } from './log';
import type { Settings } from './environment';

/** What every route, job and sweep is handed. */
export interface Services {
  db: Database;
  clock: Clock;
  log: Log;
  settings: Settings;
  gateways: Gateways;
  followUps: FollowUps;
}
