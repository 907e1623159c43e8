create table operations (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  account_id uuid not null references accounts,
  idempotency_key text not null,
  request_hash bytea not null,
  reference text not null unique,
  kind text not null,
  payload jsonb not null,
  details jsonb not null,
  payee text not null,
  description text not null,
  destination text,
  claim text,
  amount_cents bigint not null check (amount_cents > 0),
  fee_cents bigint not null check (fee_cents >= 0),
  execution_date date not null,
  future_dated boolean not null,
  status text not null default 'awaitingAuth',
  funds text not null default 'untouched',
  reason text,
  provider_reference text,
  vop_result text,
  vop_suggested_name text,
  warning_acknowledged boolean not null,
  similar_payment_at timestamptz,
  created_at timestamptz not null,
  authorised_at timestamptz,
  settled_at timestamptz,
  returned_at timestamptz,
  return_reason text,
  attempts integer not null default 0,
  next_attempt_at timestamptz,
  release_hold_at timestamptz,
  unique (customer_id, idempotency_key),
  constraint funds_follow_status check (
    (status, funds) in (
      ('awaitingAuth', 'untouched'),
      ('pending', 'untouched'), ('pending', 'held'), ('pending', 'released'),
      ('executed', 'booked'),
      ('rejected', 'untouched'), ('rejected', 'released'),
      ('failed', 'untouched')
    )
  )
);

create index on operations (customer_id, authorised_at) where authorised_at is not null;
-- For the sweeps. Without "is not null", a look-up by id and status may read all of one instead.
create index on operations (next_attempt_at, authorised_at)
  where status = 'pending' and next_attempt_at is not null;
create index on operations (release_hold_at, authorised_at)
  where funds = 'held' and release_hold_at is not null;
create index on operations (created_at) where status = 'awaitingAuth' and created_at is not null;
-- What can be paid only once, such as a notice, is claimed by one payment at a time.
create unique index one_payment_per_claim on operations (claim)
  where claim is not null and status in ('pending', 'executed');
