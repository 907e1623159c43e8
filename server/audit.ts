import type { Queries } from './database/database';

export interface AuditEvent {
  at: Date;
  action: string;
  /** An id or a path; never a name or an amount. */
  subject?: string;
  customerId?: string;
}

export async function audit(db: Queries, event: AuditEvent) {
  await db.run(
    'insert into audit_events (at, action, subject, customer_id) values ($1, $2, $3, $4)',
    [event.at, event.action, event.subject, event.customerId],
  );
}
