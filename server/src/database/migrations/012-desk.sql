create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- unaccent() is only stable; naming its dictionary makes the result safe to store and index.
create function normalize_search_text(search_text text) returns text language sql immutable parallel safe
return lower(public.unaccent('public.unaccent'::regdictionary, search_text));

-- A space precedes every word of search_name, so '% an%' matches the start of any of them.
alter table users
  add column search_name text not null generated always as (normalize_search_text(' ' || first_name || ' ' || last_name)) stored,
  add column phone_digits text generated always as (regexp_replace(phone, '\D', '', 'g')) stored;
-- No b-tree on search_name: the planner would walk it in order, which is slow for matches late in the alphabet.
create index on users using gin (search_name gin_trgm_ops) with (fastupdate = off);
create index on users using gin (phone_digits gin_trgm_ops) with (fastupdate = off);
create index on users (lower(member_number));

-- The id makes an adjustment safe to retry; one adjustment can write a ledger row for each of several grants.
create table credit_adjustments (
  id uuid primary key,
  user_id uuid not null references users,
  credit_change integer not null check (credit_change <> 0),
  created_at timestamptz not null
);
create index on credit_adjustments (user_id);

create table promotions (
  id uuid primary key,
  sequence_number bigint generated always as identity unique,
  author_id uuid not null references users,
  title text not null,
  body text not null,
  destination text not null,
  -- Members who had opted in to the push when it was sent.
  push_recipient_count integer not null,
  created_at timestamptz not null
);
