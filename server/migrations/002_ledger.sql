create sequence account_numbers start 14821;

create table accounts (
  id uuid primary key default gen_random_uuid(),
  number bigint not null unique,
  customer_id uuid not null references customers,
  iban text not null unique,
  type text not null,
  custom_name text,
  colour text,
  hidden boolean not null default false,
  overdraft_cents bigint not null default 0 check (overdraft_cents >= 0),
  balance_cents bigint not null default 0,
  held_cents bigint not null default 0 check (held_cents >= 0),
  opened_at timestamptz not null
) with (fillfactor = 80);
create index on accounts (customer_id);

-- An entry on a customer's account is a movement. The bank's own accounts are only
-- names: with no balance row to update, payments do not queue behind one another.
create table entries (
  id bigint generated always as identity primary key,
  posting_key text not null,
  leg smallint not null,
  account_id uuid references accounts,
  bank_account text,
  amount_cents bigint not null check (amount_cents <> 0),
  booking_date date not null,
  value_date date not null,
  description text,
  counterparty text,
  category text,
  operation_id uuid,
  search text,
  recorded_at timestamptz not null,
  unique (posting_key, leg),
  check ((account_id is null) <> (bank_account is null))
) with (autovacuum_vacuum_insert_scale_factor = 0.01);

create index movements_by_day on entries (account_id, booking_date, id)
  include (amount_cents, category, search) where account_id is not null;

create function refuse_unbalanced_posting() returns trigger language plpgsql as $$
begin
  if exists (select from added group by posting_key having sum(amount_cents) <> 0) then
    raise exception 'the entries of a posting must sum to zero';
  end if;
  return null;
end $$;

create trigger balanced after insert on entries referencing new table as added
  execute function refuse_unbalanced_posting();
create trigger append_only before update or delete or truncate on entries
  execute function refuse_change();

-- A hold has the id of the payment, order or application that it is for.
create table holds (
  id uuid primary key,
  account_id uuid not null references accounts,
  amount_cents bigint not null check (amount_cents > 0),
  description text not null,
  counterparty text,
  category text not null,
  operation_id uuid,
  search text not null,
  placed_on date not null,
  placed_at timestamptz not null
);
create index on holds (account_id);
