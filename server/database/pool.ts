import { Pool, type PoolConfig } from 'pg';
import type { Log } from '../log';

const CONNECT_TIMEOUT_MS = 10_000;
// A process that hangs mid-transaction must not keep an account locked.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function createPool(config: PoolConfig, log: Log) {
  const pool = new Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...config,
  });
  // The pool replaces a cut connection, but an error with no listener ends the process.
  const noteLoss = (error: Error) =>
    log.warn({ error }, 'database connection lost');
  return pool
    .on('error', noteLoss)
    .on('connect', client => client.on('error', noteLoss));
}
