-- A subject is the proposal or application that documents belong to.
create table documents (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  subject_id uuid not null,
  position smallint not null,
  title text not null,
  file_name text not null,
  page_count integer not null,
  content bytea not null,
  sha256 bytea not null generated always as (sha256(content)) stored,
  unique (subject_id, position)
);
create trigger unchanging before update or truncate on documents
  execute function refuse_change();

-- A row says that the customer fetched the document; opened_at, that the app then drew it.
create table readings (
  document_id uuid primary key references documents on delete cascade,
  opened_at timestamptz
);

create table signatures (
  subject_id uuid primary key,
  reference text not null unique,
  customer_id uuid not null references customers,
  signer_name text not null,
  tax_code text not null,
  phone text not null,
  challenge_id uuid not null,
  signed_at timestamptz not null
);
create trigger append_only before update or delete or truncate on signatures
  execute function refuse_change();

-- Its reference to the document also keeps the original from being deleted.
create table signed_copies (
  document_id uuid primary key references documents,
  subject_id uuid not null references signatures,
  signed_sha256 bytea not null,
  opened_at timestamptz not null,
  sealed_content bytea not null
);
create trigger append_only before update or delete or truncate on signed_copies
  execute function refuse_change();

create table proposals (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  idempotency_key text not null unique,
  request_hash bytea not null,
  title text not null,
  adviser_name text not null,
  message text,
  created_at timestamptz not null,
  expires_at date not null,
  answer text check (answer in ('accepted', 'declined')),
  answered_at timestamptz
);
create index on proposals (customer_id);
create index on proposals (created_at, id);

create table offers (
  product text primary key,
  conditions jsonb not null
);

create table applications (
  id uuid primary key default gen_random_uuid(),
  reference text not null unique,
  customer_id uuid not null references customers,
  product text not null,
  params jsonb not null,
  conditions jsonb not null,
  language text not null,
  status text not null default 'draft'
    check (status in ('draft', 'underReview', 'approved', 'rejected')),
  created_at timestamptz not null,
  signed_at timestamptz,
  decided_at timestamptz,
  decision_note text,
  opened_account_id uuid unique references accounts
);
create index on applications (customer_id);
create index on applications (status, signed_at, id);
create unique index one_draft_per_product on applications (customer_id, product)
  where status = 'draft';

create table deposits (
  application_id uuid primary key references applications,
  account_id uuid not null references accounts,
  linked_account_id uuid not null references accounts,
  principal_cents bigint not null,
  gross_cents bigint not null,
  withholding_cents bigint not null,
  stamp_duty_cents bigint not null,
  matures_on date not null,
  repaid_at timestamptz
);
create index on deposits (matures_on) where repaid_at is null;

create table instalments (
  application_id uuid not null references applications,
  number smallint not null,
  account_id uuid not null references accounts,
  principal_cents bigint not null,
  interest_cents bigint not null,
  fee_cents bigint not null,
  due_on date not null,
  paid_at timestamptz,
  primary key (application_id, number)
);
create index on instalments (due_on) where paid_at is null;
