import type { Queries } from '../database/database';
import type { Services } from '../services';

/** Work that follows a commit. It can run twice, or in any process. */
export interface Job<Payload = unknown> {
  name: string;
  run(payload: Payload, services: Services): Promise<void>;
}

/** The job exists only if the caller's transaction commits. */
export async function enqueue<Payload>(
  tx: Queries,
  job: Job<Payload>,
  payload: Payload,
) {
  await tx.run('select from graphile_worker.add_job($1, $2)', [
    job.name,
    JSON.stringify(payload),
  ]);
}
