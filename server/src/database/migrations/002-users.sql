create extension btree_gist;

create type user_role as enum ('member', 'trainer', 'staff', 'owner');
create type identity_provider as enum ('apple', 'google');

create table users (
  id uuid primary key default gen_random_uuid(),
  member_number text not null unique,
  role user_role not null default 'member',
  first_name text not null default '',
  last_name text not null default '',
  email text,
  phone text,
  birth_date date,
  avatar_image_id uuid,
  is_profile_public boolean not null default false,
  accepted_terms_version integer references terms_versions,
  onboarded_at timestamptz,
  suspended_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz not null
);
create index on users (role) where role <> 'member';
create index on users (id) include (suspended_at) where role = 'member' and deleted_at is null;
create index on users (id) where suspended_at is not null;

create sequence member_numbers start 1001;

-- Imported members bring their own numbers, so the sequence skips those in use.
create function generate_member_number() returns text language plpgsql as $$
declare
  candidate text;
begin
  loop
    candidate := nextval('member_numbers');
    exit when not exists (select from users where member_number = candidate);
  end loop;
  return candidate;
end $$;

alter table users alter member_number set default generate_member_number();

create table identities (
  provider identity_provider not null,
  subject text not null,
  user_id uuid not null references users,
  provider_refresh_token text,
  created_at timestamptz not null,
  primary key (provider, subject)
);
create index on identities (user_id);

create table auth_nonces (
  nonce text primary key,
  expires_at timestamptz not null
);

create table auth_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  refresh_token_hash text not null unique,
  previous_refresh_token_hash text unique,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index on auth_sessions (user_id);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  workflow text not null,
  title text not null,
  body text not null,
  path text not null,
  deduplication_key text,
  expires_at timestamptz,
  read_at timestamptz,
  created_at timestamptz not null,
  unique (user_id, deduplication_key)
);
create index on notifications (user_id, sequence_number desc);

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity unique,
  actor_id uuid references users,
  subject_user_id uuid references users,
  category text not null,
  summary text not null,
  created_at timestamptz not null
);
create index on audit_entries (subject_user_id);
