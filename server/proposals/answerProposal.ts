import { awaitsAnswer } from '../../domain/proposals/proposal';
import { audit } from '../audit';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import type { Subject } from '../signatures/documents';
import type { SigningRules } from '../signatures/signing';
import { findProposal, type OwnedProposal } from './proposals';

async function lockUnanswered(db: Queries, subject: Subject, now: Date) {
  await db.find(
    'select from proposals where id = $1 and customer_id = $2 for update',
    [subject.id, subject.customerId],
  );
  const proposal = await findProposal(db, subject, now);
  if (proposal.status === 'expired') throw new Problem('proposalExpired');
  if (!awaitsAnswer(proposal)) throw new Problem('proposalAnswered');
  return proposal;
}

const recordAnswer = (
  tx: Queries,
  id: string,
  answer: 'accepted' | 'declined',
  now: Date,
) =>
  tx.run('update proposals set answer = $2, answered_at = $3 where id = $1', [
    id,
    answer,
    now,
  ]);

export const acceptance: SigningRules<OwnedProposal> = {
  lock: lockUnanswered,
  action: ({ title }) => ({
    it: `firmare e accettare la proposta "${title}"`,
    en: `sign and accept the proposal "${title}"`,
  }),
  onSigned: (tx, { id }, now) => recordAnswer(tx, id, 'accepted', now),
};

export const declineProposal = ({ db, clock }: Services, subject: Subject) =>
  db.transaction(async tx => {
    const at = clock.now();
    const { id, customerId } = await lockUnanswered(tx, subject, at);
    await recordAnswer(tx, id, 'declined', at);
    await audit(tx, {
      at,
      action: 'proposal declined',
      subject: id,
      customerId,
    });
    return findProposal(tx, subject, at);
  });
