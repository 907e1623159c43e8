-- A jsonb column of words holds them in each language: {"it": "…", "en": "…"}.

create table loan_books (
  as_of date primary key,
  sectors jsonb not null
);

create table articles (
  id text primary key,
  title jsonb not null,
  summary jsonb not null,
  body jsonb not null,
  search jsonb not null,
  category text not null,
  project jsonb,
  image bytea not null,
  image_type text not null,
  image_hash text not null,
  published_at timestamptz not null
);
create index on articles (published_at, id);
create index on articles (image_hash);

create table branches (
  id text primary key,
  name text not null,
  kind text not null,
  city text not null,
  address text not null,
  phone text not null,
  lat double precision not null,
  lng double precision not null,
  hours jsonb not null
);

create table contact_list (
  only_row boolean primary key default true check (only_row),
  items jsonb not null
);

create table service_notices (
  id text primary key,
  tone text not null,
  text jsonb not null,
  starts_at timestamptz not null,
  ends_at timestamptz
);
