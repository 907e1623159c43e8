import type { Proof } from '../../domain/auth/challenge';
import { romeDay } from '../../domain/calendar/days';
import type { Bilingual } from '../../domain/language';
import { allOpened, type Signable } from '../../domain/signatures/signature';
import { hashTerms, type Approval } from '../auth/approval';
import { confirmChallenge } from '../auth/confirmChallenge';
import { issueChallenge } from '../auth/issueChallenge';
import { findCustomer } from '../customers/customers';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { newReference } from '../reference';
import type { Services } from '../services';
import { forgetOpenings, type Subject } from './documents';
import { makeSignedCopy, type OpenedDocument } from './signedCopy';

/** What a kind of subject supplies in order to be signed. */
export interface SigningRules<Signed extends Signable> {
  /** Reads the subject with its row locked, and refuses if it can no longer be signed. */
  lock(db: Queries, subject: Subject, now: Date): Promise<Signed>;
  /** Completes "the code to …" in the SMS. */
  action(signed: Signed): Bilingual;
  /** Commits with the signature. */
  onSigned(tx: Queries, signed: Signed, now: Date): Promise<unknown>;
}

async function prepare<Signed extends Signable>(
  db: Queries,
  rules: SigningRules<Signed>,
  subject: Subject,
  now: Date,
) {
  const signed = await rules.lock(db, subject, now);
  if (!allOpened(signed)) throw new Problem('documentsNotOpened');
  const approval: Approval = {
    customerId: subject.customerId,
    purpose: 'signature',
    subject: subject.id,
    terms: signed.documents.map(document => document.sha256),
    action: rules.action(signed),
  };
  return { signed, approval };
}

async function recordSignature(
  tx: Queries,
  { settings }: Services,
  subject: Subject,
  { challengeId, signedAt }: { challengeId: string; signedAt: Date },
) {
  const signer = await findCustomer(tx, subject.customerId);
  const reference = newReference(romeDay(signedAt), 'FRM');
  await tx.run(
    `insert into signatures
       (subject_id, reference, customer_id, signer_name, tax_code, phone, challenge_id, signed_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      subject.id,
      reference,
      signer.id,
      signer.fullName,
      signer.taxCode,
      signer.phone,
      challengeId,
      signedAt,
    ],
  );

  const documents = await tx.all<OpenedDocument>(
    `select id, title, page_count, content, sha256, opened_at
     from documents join readings on document_id = id where subject_id = $1`,
    [subject.id],
  );
  for (const document of documents) {
    const copy = await makeSignedCopy(settings, document, {
      reference,
      signer,
      signedAt,
    });
    await tx.run(
      `insert into signed_copies (document_id, subject_id, signed_sha256, opened_at, sealed_content)
       values ($1, $2, $3, $4, $5)`,
      [document.id, subject.id, document.sha256, document.openedAt, copy],
    );
  }
}

export async function sendSigningCode<Signed extends Signable>(
  services: Services,
  rules: SigningRules<Signed>,
  subject: Subject,
) {
  const { approval } = await prepare(
    services.db,
    rules,
    subject,
    services.clock.now(),
  );
  return issueChallenge(services, approval, 'code');
}

export async function sign<Signed extends Signable>(
  services: Services,
  rules: SigningRules<Signed>,
  subject: Subject,
  proof: Proof,
) {
  const { db, clock } = services;
  const { approval } = await prepare(db, rules, subject, clock.now());
  await confirmChallenge(services, approval, proof, {
    async onApproved(tx) {
      const signedAt = clock.now();
      // The terms may have changed between the first look and this lock.
      const locked = await prepare(tx, rules, subject, signedAt);
      if (!hashTerms(locked.approval).equals(hashTerms(approval)))
        throw new Problem('challengeInvalid');
      await recordSignature(tx, services, subject, {
        challengeId: proof.challengeId,
        signedAt,
      });
      await rules.onSigned(tx, locked.signed, signedAt);
    },
    onExhausted: tx => forgetOpenings(tx, subject.id),
  });
}
