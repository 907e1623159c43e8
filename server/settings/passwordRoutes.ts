import { createHmac } from 'node:crypto';
import * as api from '../../domain/settings/api';
import type { Approval } from '../auth/approval';
import { checkPassword } from '../auth/checkPassword';
import { confirmChallenge } from '../auth/confirmChallenge';
import { issueChallenge } from '../auth/issueChallenge';
import { hashPassword } from '../auth/passwords';
import { spendQuota } from '../auth/quota';
import { endSessions } from '../auth/sessions';
import { findCustomer } from '../customers/customers';
import { Problem } from '../http/Problem';
import { route } from '../http/route';
import type { Services } from '../services';

// Each of these calls costs a password hash.
const PASSWORD_QUOTA = { name: 'password', perMinute: 20 };

const passwordApproval = (
  { settings }: Services,
  customerId: string,
  newPassword: string,
): Approval => ({
  customerId,
  purpose: 'password',
  subject: customerId,
  // Terms are stored as a fast hash, against which a bare password could be guessed.
  terms: [
    createHmac('sha256', settings.CODE_KEY).update(newPassword).digest('hex'),
  ],
  action: { it: 'cambiare la password', en: 'change your password' },
});

async function checkCurrentPassword(
  services: Services,
  customerId: string,
  password: string,
) {
  const { customerCode } = await findCustomer(services.db, customerId);
  try {
    await checkPassword(services, { customerCode, password });
  } catch (error) {
    // Sign-in's refusal is a 401, which here would read as a dead token.
    throw error instanceof Problem && error.code === 'wrongCredentials'
      ? Problem.at('currentPassword', 'wrongPassword', error.facts)
      : error;
  }
}

export const passwordRoutes = [
  route(api.challengePasswordChange, async ({ customerId, body }, services) => {
    await spendQuota(services, customerId, PASSWORD_QUOTA);
    await checkCurrentPassword(services, customerId, body.currentPassword);
    const approval = passwordApproval(services, customerId, body.newPassword);
    return issueChallenge(services, approval, 'code');
  }),

  route(
    api.changePassword,
    async ({ customerId, tokenHash, body }, services) => {
      const { newPassword } = body;
      await spendQuota(services, customerId, PASSWORD_QUOTA);
      const passwordHash = await hashPassword(newPassword);
      const approval = passwordApproval(services, customerId, newPassword);
      await confirmChallenge(services, approval, body, {
        async onApproved(tx) {
          await endSessions(tx, customerId, tokenHash);
          await tx.run(
            'update customers set password_hash = $2 where id = $1',
            [customerId, passwordHash],
          );
        },
      });
    },
  ),
];
