import * as backoffice from '../../domain/settings/backoffice';
import { hashPassword } from '../auth/passwords';
import { endSessions } from '../auth/sessions';
import { route } from '../http/route';
import type { Services } from '../services';

interface AccessChange {
  passwordHash?: string;
  phone?: string;
  blocked?: boolean;
}

/** Whoever had the old password, number or phone is left with nothing. */
const changeAccess = (
  { db }: Services,
  customerId: string,
  change: AccessChange,
) =>
  db.transaction(async tx => {
    // The bank has identified the caller, so a lock is lifted. Its row also
    // holds off any sign-in or enrolment that is being confirmed right now.
    await tx.find(
      `update lockouts set failures = 0, locked_until = null from customers
       where customers.id = $1 and lockouts.customer_code = customers.customer_code
       returning customers.id`,
      [customerId],
    );
    await endSessions(tx, customerId);
    await tx.run('delete from devices where customer_id = $1', [customerId]);
    await tx.run(
      `update customers set password_hash = coalesce($2, password_hash),
         phone = coalesce($3, phone), blocked = coalesce($4, blocked)
       where id = $1`,
      [customerId, change.passwordHash, change.phone, change.blocked],
    );
  });

export const backofficeRoutes = [
  route(backoffice.resetPassword, async ({ params, body }, services) =>
    changeAccess(services, params.id, {
      passwordHash: await hashPassword(body.password),
    }),
  ),

  route(backoffice.changeSmsNumber, ({ params, body }, services) =>
    changeAccess(services, params.id, { phone: body.phone }),
  ),

  route(backoffice.setAccess, ({ params, body }, services) =>
    changeAccess(services, params.id, { blocked: body.blocked }),
  ),
];
