export const MANDATE_COLUMNS = `id, account_id, creditor, creditor_id, mandate_ref, category,
  signed_on, revoked_at, case when revoked_at is null then 'active' else 'revoked' end as status`;

export const DEBIT_COLUMNS = 'id, amount_cents, description, date, refusal';
