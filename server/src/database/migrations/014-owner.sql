create type activation_purpose as enum ('firstLink', 'deviceMove', 'relink');

create table activation_codes (
  code_hash text primary key,
  user_id uuid not null references users,
  purpose activation_purpose not null,
  -- Null for the command line and for e-mailed codes.
  issuer_id uuid references users,
  -- Set on redemption, so that the same device can repeat its request after a lost response.
  redeemer_auth_session_id uuid,
  expires_at timestamptz not null
);
create index on activation_codes (user_id);

-- Redeeming a code merges two accounts, which looks up every reference to a user.
create index on activation_codes (issuer_id);
create index on audit_entries (actor_id);
create index on appointments (provider_id);
create index on appointment_slots (provider_id);

create table activation_attempts (
  user_id uuid primary key references users,
  attempt_count integer not null,
  window_ends_at timestamptz not null
);

create table activation_invitations (
  user_id uuid primary key references users,
  requested_at timestamptz not null,
  sent_at timestamptz
);

create type member_import_status as enum ('uploaded', 'running', 'done', 'failed');

create table member_imports (
  id uuid primary key,
  -- Erased when the import is done.
  content bytea,
  status member_import_status not null default 'uploaded',
  total_count integer not null default 0,
  created_count integer not null default 0,
  created_at timestamptz not null
);

-- Hashes of what a file said about each member. They outlive profile edits and account deletion, so that importing the
-- file again creates no second record.
create table imported_member_keys (
  key_hash text primary key,
  user_id uuid not null references users
);
create index on imported_member_keys (user_id);
