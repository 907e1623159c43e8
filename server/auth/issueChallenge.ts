import { randomBytes, randomInt } from 'node:crypto';
import type { Challenge, ChallengeMethod } from '../../domain/auth/challenge';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  CODES_PER_CHALLENGE,
} from '../../domain/auth/rules';
import type { Language } from '../../domain/language';
import { tidyText } from '../../domain/text';
import { later } from '../clock';
import { sendSms } from '../gateways/sms';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import { hashCode, hashTerms, type Approval } from './approval';
import { lockProblem } from './lockout';

interface Recipient {
  phone: string;
  language: Language;
  blocked: boolean;
  lockedUntil: string | null;
  enrolled: boolean;
}

// The code comes first, so that nothing a customer typed can pass for it.
const smsText = (code: string, action: string) => ({
  it: `Limpida: ${code} è il codice per ${action}. Non comunicarlo a nessuno.`,
  en: `Limpida: ${code} is your code to ${action}. Never share it.`,
});

const newCode = () =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

// Asking again keeps the tries, and keeps the other method's secret while the terms stand.
const SAVE_CHALLENGE = `
  insert into challenges as earlier (customer_id, purpose, subject, terms_hash,
    code_hash, code_expires_at, text_to_sign, text_expires_at, codes_sent)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
  on conflict (customer_id, purpose, subject) do update set
    terms_hash = $4,
    code_hash = coalesce($5, earlier.code_hash),
    code_expires_at = coalesce($6, earlier.code_expires_at),
    text_to_sign = coalesce($7, case when earlier.terms_hash = $4 then earlier.text_to_sign end),
    text_expires_at = coalesce($8, earlier.text_expires_at),
    codes_sent = $9 + case when earlier.code_expires_at > $10 then earlier.codes_sent else 0 end
  where earlier.codes_sent + $9 <= $11 or earlier.code_expires_at <= $10
  returning id`;

async function findRecipient({ db, clock }: Services, customerId: string) {
  const recipient = await db.lookUps.find<Recipient>(
    `select phone, language, blocked, locked_until,
       exists (select from devices where customer_id = $1) as enrolled
     from customers join lockouts using (customer_code) where id = $1`,
    [customerId],
  );
  if (recipient.blocked) throw new Problem('accessBlocked');
  const lock = lockProblem(recipient, clock.now());
  if (lock) throw lock;
  return recipient;
}

/** Sends a code by SMS, or gives a text for the phone's key to sign. */
export async function issueChallenge(
  services: Services,
  approval: Approval,
  method: ChallengeMethod,
  chosenLanguage?: Language,
): Promise<Challenge> {
  const recipient = await findRecipient(services, approval.customerId);
  if (method === 'biometric' && !recipient.enrolled)
    throw new Problem('biometricsNotEnrolled');

  const now = services.clock.now();
  const expiresAt = later(now, CODE_LIFETIME_MS).toISOString();
  const language = chosenLanguage ?? recipient.language;
  const action = tidyText(approval.action[language]).replace(/\.$/, '');
  const code = method === 'code' ? newCode() : undefined;
  const textToSign = code
    ? undefined
    : `Limpida: ${action} [${randomBytes(16).toString('hex')}]`;

  const saved = await services.db.first<{ id: string }>(SAVE_CHALLENGE, [
    approval.customerId,
    approval.purpose,
    approval.subject,
    hashTerms(approval),
    code && hashCode(services.settings, approval, code),
    code && expiresAt,
    textToSign,
    textToSign && expiresAt,
    code ? 1 : 0,
    now,
    CODES_PER_CHALLENGE,
  ]);
  if (!saved)
    throw new Problem('tooManyCodes', {
      retryAfterSeconds: CODE_LIFETIME_MS / 1000,
    });
  if (!code) return { challengeId: saved.id, expiresAt, textToSign };

  await sendSms(services.gateways.sms, {
    to: recipient.phone,
    text: smsText(code, action)[language],
  });
  return {
    challengeId: saved.id,
    expiresAt,
    phoneEnding: recipient.phone.slice(-4),
  };
}
