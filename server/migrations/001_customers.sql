create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table customers (
  id uuid primary key default gen_random_uuid(),
  customer_code text not null unique,
  password_hash text not null,
  full_name text not null,
  tax_code text not null,
  phone text not null,
  email text not null,
  language text not null default 'it',
  theme text not null default 'system',
  accent text not null default 'blue',
  blocked boolean not null default false,
  created_at timestamptz not null
);

-- By code and not by customer, so that an unknown code locks just as a real one does.
create table lockouts (
  customer_code text primary key,
  failures integer not null default 0,
  locked_until timestamptz,
  last_failure_at timestamptz
);

create table sessions (
  token_hash bytea primary key,
  customer_id uuid not null references customers,
  expires_at timestamptz not null,
  ends_at timestamptz not null
);
create index on sessions (customer_id);

create table challenges (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  purpose text not null,
  subject text not null,
  terms_hash bytea not null,
  code_hash bytea,
  code_expires_at timestamptz,
  text_to_sign text,
  text_expires_at timestamptz,
  codes_sent integer not null,
  wrong_tries integer not null default 0,
  unique (customer_id, purpose, subject)
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  name text not null,
  -- RSA, as SPKI DER.
  public_key bytea not null,
  created_at timestamptz not null
);
create index on devices (customer_id);

create table quotas (
  customer_id uuid not null,
  name text not null,
  used_at timestamptz[] not null,
  primary key (customer_id, name)
);

create table audit_events (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  action text not null,
  subject text,
  customer_id uuid
);
create index on audit_events (customer_id);
create trigger append_only before update or delete or truncate on audit_events
  execute function refuse_change();
