import type { InputOf } from '../../domain/api/endpoint';
import { romeDay } from '../../domain/calendar/days';
import type * as backoffice from '../../domain/proposals/backoffice';
import stringify from 'fast-json-stable-stringify';
import { findCustomer } from '../customers/customers';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import { sha256 } from '../sha256';
import { replaceDocuments, type Subject } from '../signatures/documents';
import { readUploadedPdf } from '../signatures/pages';
import { findProposal } from './proposals';

export async function publishProposal(
  { db, clock }: Services,
  { body, idempotencyKey }: InputOf<typeof backoffice.publishProposal>,
) {
  const now = clock.now();
  const createdAt = new Date(body.createdAt ?? now);
  if (createdAt > now) throw Problem.at('createdAt', 'dateInFuture');
  if (body.expiresAt < romeDay(createdAt))
    throw Problem.at('expiresAt', 'dateInPast');
  await findCustomer(db, body.customerId);
  const pdf = await readUploadedPdf('pdfBase64', body.pdfBase64);
  const requestHash = sha256(stringify(body));

  return db.transaction(async tx => {
    const added = await tx.first<Subject>(
      `insert into proposals (idempotency_key, request_hash, customer_id, title, adviser_name,
         message, created_at, expires_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8)
       on conflict (idempotency_key) do nothing returning id, customer_id`,
      [
        idempotencyKey,
        requestHash,
        body.customerId,
        body.title,
        body.adviserName,
        body.message,
        createdAt,
        body.expiresAt,
      ],
    );
    if (added)
      await replaceDocuments(tx, added, [{ title: body.title, ...pdf }]);

    const published = await tx.first<Subject>(
      'select id, customer_id from proposals where idempotency_key = $1 and request_hash = $2',
      [idempotencyKey, requestHash],
    );
    if (!published) throw new Problem('idempotencyConflict');
    return findProposal(tx, published, now);
  });
}
