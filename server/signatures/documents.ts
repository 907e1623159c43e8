import { foldText } from '../../domain/text';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';

export interface NewDocument {
  title: string;
  pageCount: number;
  content: Buffer;
}

/** The proposal or application that documents belong to. */
export interface Subject {
  id: string;
  customerId: string;
}

export const subjectOf = (call: {
  customerId: string;
  params: { id: string };
}): Subject => ({ id: call.params.id, customerId: call.customerId });

interface StoredFile {
  content: Buffer;
  fileName: string;
}

/** The `documents` and `signature` of each row of a table of subjects. */
export const signableColumns = (table: string) => `
  (select json_agg(json_build_object(
      'id', documents.id, 'title', documents.title, 'fileName', file_name,
      'pageCount', page_count, 'sha256', encode(sha256, 'hex'), 'opened', opened_at is not null
    ) order by position)
    from documents left join readings on document_id = documents.id
    where subject_id = ${table}.id) as documents,
  (select json_build_object(
      'reference', signatures.reference, 'signerName', signer_name,
      'signedAt', to_char(signatures.signed_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) from signatures where subject_id = ${table}.id) as signature`;

const fileNameOf = (title: string) =>
  `${['limpida', ...(foldText(title).match(/[a-z\d]+/g) ?? [])].join('-')}.pdf`;

/** Gives a subject new documents, none of them opened. Its row must be locked. */
export async function replaceDocuments(
  tx: Queries,
  subject: Subject,
  documents: NewDocument[],
) {
  await tx.run('delete from documents where subject_id = $1', [subject.id]);
  for (const [position, { title, pageCount, content }] of documents.entries()) {
    await tx.run(
      `insert into documents (customer_id, subject_id, position, title, file_name, page_count, content)
       values ($1, $2, $3, $4, $5, $6, $7)`,
      [
        subject.customerId,
        subject.id,
        position,
        title,
        fileNameOf(title),
        pageCount,
        content,
      ],
    );
  }
}

export const deliverDocument = (db: Queries, customerId: string, id: string) =>
  db.find<StoredFile>(
    `with own as (
       select id, content, file_name from documents where id = $1 and customer_id = $2 for key share
     ), noted as (
       insert into readings (document_id) select id from own on conflict do nothing
     )
     select content, file_name from own`,
    [id, customerId],
  );

export async function markOpened(
  db: Queries,
  customerId: string,
  id: string,
  now: Date,
) {
  await db.find('select from documents where id = $1 and customer_id = $2', [
    id,
    customerId,
  ]);
  const fetched = await db.run(
    'update readings set opened_at = coalesce(opened_at, $2) where document_id = $1',
    [id, now],
  );
  if (!fetched) throw new Problem('documentsNotOpened');
}

export const forgetOpenings = (db: Queries, subjectId: string) =>
  db.run(
    `update readings set opened_at = null
     from documents where document_id = id and subject_id = $1`,
    [subjectId],
  );

/** The back office, which may see any customer's, passes no customer. */
export const findSignedCopy = (
  db: Queries,
  customerId: string | null,
  id: string,
) =>
  db.find<StoredFile>(
    `select sealed_content as content, file_name
     from signed_copies join documents on id = document_id
     where id = $1 and customer_id = coalesce($2, customer_id)`,
    [id, customerId],
  );
