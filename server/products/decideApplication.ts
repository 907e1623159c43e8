import type { InputOf } from '../../domain/api/endpoint';
import type * as backoffice from '../../domain/products/backoffice';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import type { Subject } from '../signatures/documents';
import { findApplication, lockApplication } from './applications';
import { releaseHold } from '../ledger/holds';
import { PRODUCT_HANDLERS } from './handlers';

/** The decision and its effect commit together, under the application's lock, so each happens once. */
export const decideApplication = (
  services: Services,
  {
    params: { id },
    body: { decision, note },
  }: InputOf<typeof backoffice.decideApplication>,
) =>
  services.db.transaction(async tx => {
    const subject = await tx.find<Subject>(
      'select id, customer_id from applications where id = $1',
      [id],
    );
    const application = await lockApplication(tx, subject);
    if (application.status === decision) return application;
    if (application.status !== 'underReview')
      throw new Problem('applicationNotUnderReview');

    const handler = PRODUCT_HANDLERS[application.product];
    if (decision === 'rejected') await releaseHold(tx, id);
    const openedAccountId =
      decision === 'approved'
        ? await handler.onApproved?.(tx, application, services)
        : null;
    await tx.run(
      `update applications set status = $2, decided_at = $3, decision_note = $4, opened_account_id = $5
       where id = $1`,
      [id, decision, services.clock.now(), note, openedAccountId],
    );
    return findApplication(tx, subject);
  });
