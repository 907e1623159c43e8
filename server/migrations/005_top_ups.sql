create table phone_operators (
  id text primary key,
  name text not null,
  rank integer not null,
  in_service boolean not null default true
);

insert into phone_operators (id, name, rank) values
  ('tim', 'TIM', 10),
  ('vodafone', 'Vodafone', 20),
  ('windtre', 'WindTre', 30),
  ('iliad', 'Iliad', 40),
  ('fastweb', 'Fastweb', 50),
  ('coopvoce', 'CoopVoce', 100),
  ('digi', 'Digi Mobil', 100),
  ('ho', 'ho. Mobile', 100),
  ('kena', 'Kena Mobile', 100),
  ('lycamobile', 'Lycamobile', 100),
  ('postemobile', 'PosteMobile', 100),
  ('spusu', 'Spusu', 100),
  ('tiscali', 'Tiscali', 100),
  ('very', 'Very Mobile', 100);

-- Each number that a customer has topped up, with the last top-up that reached it.
create table top_up_numbers (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  phone text not null,
  name text,
  operator text not null,
  amount_cents bigint not null,
  topped_up_at timestamptz not null,
  unique (customer_id, phone)
);

create table quick_repeats (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  account_id uuid not null references accounts,
  fingerprint bytea not null,
  destination text,
  label text not null,
  kind text not null,
  payload jsonb not null,
  payee text not null,
  amount_cents bigint not null,
  use_count integer not null default 1,
  last_used_at timestamptz not null,
  unique (customer_id, fingerprint)
);
