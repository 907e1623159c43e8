import type { InputOf } from '../../domain/api/endpoint';
import { DEFAULT_PAGE_SIZE } from '../../domain/api/schemas';
import { romeDay } from '../../domain/calendar/days';
import type * as backoffice from '../../domain/proposals/backoffice';
import type { Proposal } from '../../domain/proposals/proposal';
import type { Queries } from '../database/database';
import { pageById } from '../database/pageById';
import { signableColumns, type Subject } from '../signatures/documents';

// Expiry is read from the clock, which is $1, so it needs no sweep.
const PROPOSALS = `(
  select proposals.id, proposals.customer_id, proposals.title, adviser_name, message,
    created_at, expires_at, answered_at, '/v1/documents/' || pdf.id as pdf_url,
    case when answer is not null then answer
      when expires_at < $1 then 'expired'
      when exists (select from readings where document_id = pdf.id) then 'read'
      else 'new' end as status,
    ${signableColumns('proposals')}
  from proposals join documents pdf on pdf.subject_id = proposals.id) listed`;

export type OwnedProposal = Proposal & Subject;

export const findProposal = (db: Queries, subject: Subject, now: Date) =>
  db.find<OwnedProposal>(
    `select * from ${PROPOSALS} where id = $2 and customer_id = $3`,
    [romeDay(now), subject.id, subject.customerId],
  );

export const listProposals = (db: Queries, customerId: string, now: Date) =>
  db.all<OwnedProposal>(
    `select * from ${PROPOSALS} where customer_id = $2 order by created_at desc`,
    [romeDay(now), customerId],
  );

export async function followProposals(
  db: Queries,
  query: InputOf<typeof backoffice.followProposals>['query'],
  now: Date,
) {
  const { customerId, status, cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const rows = await db.unprepared<OwnedProposal>(
    `select * from ${PROPOSALS}
     where ($2::uuid is null or customer_id = $2) and ($3::text is null or status = $3)
       and ($4::uuid is null or (created_at, id) > (select created_at, id from proposals where id = $4))
     order by created_at, id limit $5`,
    [romeDay(now), customerId, status, cursor, limit + 1],
  );
  return pageById(rows, limit);
}
