create table instruments (
  isin text primary key,
  instrument_type text not null,
  name text not null,
  description jsonb not null,
  risk_level smallint not null,
  tradable boolean not null,
  bond jsonb
);

create table prices (
  isin text not null references instruments,
  day date not null,
  price numeric not null check (price > 0),
  primary key (isin, day) include (price)
);

create view priced_instruments as
  select instruments.*, latest.price as last_price, latest.day as price_date
  from instruments,
    lateral (select price, day from prices where isin = instruments.isin order by day desc limit 1) latest;

create table positions (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  isin text not null references instruments,
  quantity numeric not null default 0,
  -- What open sales hold.
  held_quantity numeric not null default 0,
  avg_price numeric not null default 0,
  unique (customer_id, isin),
  check (held_quantity between 0 and quantity)
);

-- Units that came or went with no order.
create table position_transfers (
  customer_id uuid not null references customers,
  idempotency_key text not null,
  isin text not null references instruments,
  -- Negative for units that went.
  quantity numeric not null check (quantity <> 0),
  price numeric not null,
  recorded_at timestamptz not null,
  primary key (customer_id, idempotency_key)
);
create trigger append_only before update or delete or truncate on position_transfers
  execute function refuse_change();

create table orders (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  account_id uuid not null references accounts,
  idempotency_key text not null,
  request_hash bytea not null,
  reference text not null unique,
  isin text not null references instruments,
  side text not null,
  quantity numeric not null check (quantity > 0),
  status text not null default 'awaitingAuth',
  reason text,
  price numeric not null,
  value_cents bigint not null,
  accrued_cents bigint not null,
  fee_cents bigint not null,
  total_cents bigint not null check (total_cents >= 0),
  limit_price numeric,
  max_cents bigint,
  settlement_date date not null,
  created_at timestamptz not null,
  submitted_at timestamptz,
  cancel_requested_at timestamptz,
  ended_at timestamptz,
  next_attempt_at timestamptz,
  unique (customer_id, idempotency_key),
  constraint only_purchases_have_limits
    check (num_nonnulls(limit_price, max_cents) = case side when 'buy' then 2 else 0 end),
  constraint fills_within_limits check (price <= limit_price and total_cents <= max_cents)
);
create index on orders (created_at) where status = 'awaitingAuth' and created_at is not null;
create index on orders (customer_id, submitted_at, id) where submitted_at is not null;
-- The second condition keeps a look-up by id and status from walking this whole index.
create index on orders (next_attempt_at) where status = 'submitted' and next_attempt_at is not null;

create table pension_funds (
  customer_id uuid primary key references customers,
  statement jsonb not null
);
