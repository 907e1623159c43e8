import type { InputOf } from '../../domain/api/endpoint';
import { DEFAULT_PAGE_SIZE } from '../../domain/api/schemas';
import type { Language } from '../../domain/language';
import type { Application } from '../../domain/products/application';
import type { reviewApplications } from '../../domain/products/backoffice';
import type { Queries } from '../database/database';
import { pageById } from '../database/pageById';
import { signableColumns, type Subject } from '../signatures/documents';

export type OwnedApplication = Application & Subject & { language: Language };

const SELECT_APPLICATIONS = `
  select id, reference, customer_id, product, params, conditions, language,
    created_at, signed_at, decided_at, decision_note,
    case when status = 'draft' and not exists (
        select from documents left join readings on document_id = documents.id
        where subject_id = applications.id and opened_at is null
      ) then 'awaitingSignature' else status end as status,
    status = 'draft' and conditions is distinct from
      (select conditions from offers where product = applications.product) as outdated,
    (select json_build_object('id', id, 'iban', iban)
      from accounts where id = opened_account_id) as opened_account,
    (select json_build_object('maturesOn', matures_on, 'repaid', repaid_at is not null)
      from deposits where application_id = applications.id) as deposit,
    (select json_build_object(
        'paidInstalments', count(paid_at),
        'remainingCents', coalesce(sum(principal_cents) filter (where paid_at is null), 0),
        'nextDueOn', min(due_on) filter (where paid_at is null)
      ) from instalments where application_id = applications.id having count(*) > 0) as loan,
    ${signableColumns('applications')}
  from applications`;

export const findApplication = (db: Queries, { id, customerId }: Subject) =>
  db.find<OwnedApplication>(
    `${SELECT_APPLICATIONS} where id = $1 and customer_id = $2`,
    [id, customerId],
  );

/** Locks first and reads afterwards, so that the documents read are the latest too. */
export async function lockApplication(tx: Queries, subject: Subject) {
  await tx.find(
    'select from applications where id = $1 and customer_id = $2 for no key update',
    [subject.id, subject.customerId],
  );
  return findApplication(tx, subject);
}

export const listApplications = (db: Queries, customerId: string) =>
  db.all<OwnedApplication>(
    `${SELECT_APPLICATIONS} where customer_id = $1 order by created_at desc`,
    [customerId],
  );

export async function listForReview(
  db: Queries,
  query: InputOf<typeof reviewApplications>['query'],
) {
  const { status = 'underReview', cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const rows = await db.unprepared<OwnedApplication>(
    `${SELECT_APPLICATIONS} where status = $1
       and ($2::uuid is null or (signed_at, id) > (select signed_at, id from applications where id = $2))
     order by signed_at, id limit $3`,
    [status, cursor, limit + 1],
  );
  return pageById(rows, limit);
}
