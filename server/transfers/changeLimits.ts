import type { Proof } from '../../domain/auth/challenge';
import {
  limitsInForce,
  raisesLimit,
  type InstantLimits,
} from '../../domain/transfers/instantLimits';
import { audit } from '../audit';
import { smsAmount, type Approval } from '../auth/approval';
import { confirmChallenge } from '../auth/confirmChallenge';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import type { Services } from '../services';

export function limitsApproval(
  customerId: string,
  limits: InstantLimits,
): Approval {
  const { perPaymentCents: each, perDayCents: daily } = limitsInForce(limits);
  return {
    customerId,
    purpose: 'instant limits',
    subject: customerId,
    terms: [each, daily],
    action: {
      it: `portare i limiti dei bonifici istantanei a ${smsAmount(each, 'it')} ciascuno e ${smsAmount(daily, 'it')} al giorno`,
      en: `set your instant transfer limits to ${smsAmount(each, 'en')} each and ${smsAmount(daily, 'en')} a day`,
    },
  };
}

// The empty update locks the row, so two changes at once cannot add up to a raise.
const LOCK_LIMITS = `
  insert into instant_limits (customer_id) values ($1)
  on conflict (customer_id) do update set customer_id = $1
  returning per_payment_cents, per_day_cents`;

export function changeLimits(
  services: Services,
  customerId: string,
  wanted: InstantLimits,
  proof?: Proof,
) {
  async function save(tx: Queries) {
    const current = await tx.find<InstantLimits>(LOCK_LIMITS, [customerId]);
    if (!proof && raisesLimit(current, wanted))
      throw new Problem('limitRaiseNotAuthorised');
    await tx.run(
      'update instant_limits set per_payment_cents = $2, per_day_cents = $3 where customer_id = $1',
      [customerId, wanted.perPaymentCents, wanted.perDayCents],
    );
    await audit(tx, {
      at: services.clock.now(),
      action: 'instant limits changed',
      customerId,
    });
  }

  return proof
    ? confirmChallenge(services, limitsApproval(customerId, wanted), proof, {
        onApproved: save,
      })
    : services.db.transaction(save);
}
