-- A bill's status is read from these columns and the day, so nothing has to expire it.
create table riba_bills (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  account_id uuid not null references accounts,
  number text not null,
  creditor text not null,
  creditor_tax_code text not null,
  description text not null,
  amount_cents bigint not null check (amount_cents > 0),
  due_date date not null,
  operation_id uuid references operations,
  refused_at timestamptz,
  unique (customer_id, due_date, creditor_tax_code, number),
  constraint paid_or_refused check (operation_id is null or refused_at is null)
);

create table mandates (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  account_id uuid not null references accounts,
  creditor text not null,
  creditor_id text not null,
  mandate_ref text not null,
  category text not null,
  signed_on date not null,
  revoked_at timestamptz,
  unique (customer_id, creditor_id, mandate_ref)
);

create table direct_debits (
  id uuid primary key,
  mandate_id uuid not null references mandates,
  idempotency_key text not null,
  amount_cents bigint not null check (amount_cents > 0),
  description text not null,
  date date not null,
  refusal text,
  presented_at timestamptz not null,
  unique (mandate_id, idempotency_key)
);
create trigger append_only before update or delete or truncate on direct_debits
  execute function refuse_change();

create index scheduled_operations on operations (customer_id)
  where status = 'pending' and funds = 'untouched';
