import { timingSafeEqual, verify } from 'node:crypto';
import type { Proof } from '../../domain/auth/challenge';
import { TRIES_PER_CHALLENGE } from '../../domain/auth/rules';
import { audit } from '../audit';
import type { Queries } from '../database/database';
import { together } from '../database/together';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import { hashCode, hashTerms, type Approval } from './approval';
import { countFailure, lockProblem, type Lockout } from './lockout';

interface OpenChallenge extends Lockout {
  id: string;
  blocked: boolean;
  codeHash: Buffer | null;
  codeExpiresAt: string | null;
  textToSign: string | null;
  textExpiresAt: string | null;
  wrongTries: number;
}

interface Consequences<Result> {
  /** Commits with the challenge's use. If it throws, the code stays good. */
  onApproved(tx: Queries): Promise<Result>;
  /** Runs on the last wrong try, to cancel what was to be approved. */
  onExhausted?(tx: Queries): Promise<unknown>;
}

// Locking the lockout row makes all of one customer's approvals take turns.
const LOCK_CHALLENGE = `
  select challenges.id, customer_code, failures, locked_until, blocked,
    code_hash, code_expires_at, text_to_sign, text_expires_at, wrong_tries
  from lockouts join customers using (customer_code)
  join challenges on challenges.customer_id = customers.id
  where challenges.id = $1 and terms_hash = $2
  for update of lockouts, challenges`;

async function lockChallenge(
  tx: Queries,
  approval: Approval,
  proof: Proof,
  now: Date,
) {
  const challenge = await tx.first<OpenChallenge>(LOCK_CHALLENGE, [
    proof.challengeId,
    hashTerms(approval),
  ]);
  if (!challenge) throw new Problem('challengeInvalid');
  if (challenge.blocked) throw new Problem('accessBlocked');
  const lock = lockProblem(challenge, now);
  if (lock) throw lock;

  const expiresAt = proof.signature
    ? challenge.textToSign && challenge.textExpiresAt
    : challenge.codeExpiresAt;
  if (!expiresAt) throw new Problem('challengeInvalid');
  if (new Date(expiresAt) <= now) throw new Problem('challengeExpired');
  return challenge;
}

async function signedByEnrolledPhone(
  tx: Queries,
  customerId: string,
  { text, signature }: { text: string; signature: string },
) {
  const devices = await tx.all<{ publicKey: Buffer }>(
    'select public_key from devices where customer_id = $1',
    [customerId],
  );
  return devices.some(({ publicKey }) =>
    verify(
      'sha256',
      Buffer.from(text),
      { key: publicKey, format: 'der', type: 'spki' },
      Buffer.from(signature, 'base64'),
    ),
  );
}

async function countWrongTry(
  tx: Queries,
  challenge: OpenChallenge,
  now: Date,
  onExhausted: Consequences<unknown>['onExhausted'],
) {
  const overall = await countFailure(tx, challenge, now);
  const triesLeft = Math.min(
    overall.triesLeft,
    TRIES_PER_CHALLENGE - challenge.wrongTries - 1,
  );
  if (triesLeft > 0) {
    await tx.run(
      'update challenges set wrong_tries = wrong_tries + 1 where id = $1',
      [challenge.id],
    );
  } else {
    await tx.run('delete from challenges where id = $1', [challenge.id]);
    await onExhausted?.(tx);
  }
  return { triesLeft, lock: overall.lock };
}

const useUp = (tx: Queries, challenge: OpenChallenge) =>
  tx.run(
    `with used as (delete from challenges where id = $1)
     update lockouts set failures = 0 where customer_code = $2 and failures > 0`,
    [challenge.id, challenge.customerCode],
  );

/** Checks a code or a signature and, in the same transaction, does what it approves. */
export async function confirmChallenge<Result>(
  { db, clock, settings }: Services,
  approval: Approval,
  proof: Proof,
  { onApproved, onExhausted }: Consequences<Result>,
): Promise<Result> {
  const { customerId, purpose, subject } = approval;
  const { code = '', signature } = proof;

  // A wrong try is returned and not thrown, so that its count commits.
  const verdict = await db.transaction(async tx => {
    const now = clock.now();
    const challenge = await lockChallenge(tx, approval, proof, now);
    const { codeHash, textToSign: text } = challenge;
    const right = signature
      ? text &&
        (await signedByEnrolledPhone(tx, customerId, { text, signature }))
      : codeHash &&
        timingSafeEqual(codeHash, hashCode(settings, approval, code));

    const action = `${purpose} ${right ? 'approved' : 'refused'} by ${signature ? 'signature' : 'code'}`;
    const event = { at: now, action, subject, customerId };
    if (right) {
      const [, , result] = await together(
        () => audit(tx, event),
        () => useUp(tx, challenge),
        () => onApproved(tx),
      );
      return result;
    }

    await audit(tx, event);
    const { lock, triesLeft } = await countWrongTry(
      tx,
      challenge,
      now,
      onExhausted,
    );
    if (triesLeft === 0) return lock ?? new Problem('tooManyWrongCodes');
    return signature
      ? new Problem('wrongSignature', { triesLeft })
      : Problem.at('code', 'wrongCode', { triesLeft });
  });
  if (verdict instanceof Problem) throw verdict;
  return verdict;
}
