create type access_result as enum ('granted', 'denied');
create type access_denial_reason as enum ('expired', 'token_used', 'token_invalid', 'membership_inactive', 'gym_closed');

create table readers (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  key_hash text not null unique,
  last_contact_at timestamptz,
  revoked_at timestamptz,
  created_at timestamptz not null
);

create table door_tokens (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null,
  used_at timestamptz
);
create index on door_tokens (user_id);

create table access_events (
  id uuid primary key default gen_random_uuid(),
  -- Null when the token is unknown.
  user_id uuid references users,
  -- Null for a manual check-in, and when the server refused to issue a token.
  reader_id uuid references readers,
  is_manual boolean not null default false,
  result access_result not null,
  denial_reason access_denial_reason,
  occurred_at timestamptz not null,
  check ((result = 'denied') = (denial_reason is not null))
);
create index on access_events (occurred_at) include (user_id) where result = 'granted';
create index on access_events (user_id, occurred_at desc);

create index on audit_entries (category, sequence_number desc);
