import { randomUUID } from 'node:crypto';
import * as api from '../../domain/auth/api';
import { findCustomer } from '../customers/customers';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { route } from '../http/route';
import type { Approval } from './approval';
import { checkPassword } from './checkPassword';
import { confirmChallenge } from './confirmChallenge';
import { issueChallenge } from './issueChallenge';
import { spendQuota } from './quota';
import { endSession, extendSession, startSession } from './sessions';

const SIGN_IN_QUOTA = { name: 'signIn', perMinute: 20 };

const signInApproval = (customerId: string, subject: string): Approval => ({
  customerId,
  purpose: 'signIn',
  subject,
  terms: [],
  action: { it: "accedere all'app", en: 'sign in to the app' },
});

async function findSignIn(db: Queries, challengeId: string) {
  const open = await db.first<{ customerId: string; subject: string }>(
    "select customer_id, subject from challenges where id = $1 and purpose = 'signIn'",
    [challengeId],
  );
  if (!open) throw new Problem('challengeInvalid');
  return signInApproval(open.customerId, open.subject);
}

export const authRoutes = [
  route(api.signIn, async ({ body }, services) => {
    const customerId = await checkPassword(services, body);
    await spendQuota(services, customerId, SIGN_IN_QUOTA);
    const approval = signInApproval(customerId, randomUUID());
    return issueChallenge(services, approval, 'code', body.language);
  }),

  route(api.resendSignInCode, async ({ body }, services) => {
    const approval = await findSignIn(services.db, body.challengeId);
    return issueChallenge(services, approval, 'code', body.language);
  }),

  route(api.verifySignIn, async ({ body }, services) => {
    const approval = await findSignIn(services.db, body.challengeId);
    return confirmChallenge(services, approval, body, {
      onApproved: async tx => ({
        ...(await startSession(tx, approval.customerId, services.clock.now())),
        customer: await findCustomer(tx, approval.customerId),
      }),
    });
  }),

  route(api.keepAlive, ({ tokenHash }, services) =>
    extendSession(services, tokenHash),
  ),

  route(api.signOut, ({ tokenHash }, { db }) => endSession(db, tokenHash)),
];
