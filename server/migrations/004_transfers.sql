create table payee_checks (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  name text not null,
  iban text not null,
  result text not null,
  suggested_name text,
  instant_reachable boolean not null,
  bank_name text,
  checked_at timestamptz not null
);

create table instant_limits (
  customer_id uuid primary key references customers,
  per_payment_cents bigint check (per_payment_cents > 0),
  per_day_cents bigint check (per_day_cents > 0)
);

create index unanswered_instant_transfers on operations (customer_id)
  where status = 'pending' and kind = 'instantTransfer';

-- The one answer given for each transfer from another bank: credited, or the reason why not.
create table incoming_transfers (
  payer_bic text not null,
  transaction_id text not null,
  -- Both are null for a transfer that was asked about and has not arrived.
  payee_iban text,
  amount_cents bigint,
  reject_reason text,
  decided_at timestamptz not null,
  primary key (payer_bic, transaction_id)
);
