create type artwork_name as enum (
  'class-boxing', 'class-crossfit', 'class-generic', 'class-hiit', 'class-pilates', 'class-spinning', 'class-strength',
  'class-yoga', 'shop-bottle', 'shop-class-pack', 'shop-massage', 'shop-membership', 'shop-nutrition', 'shop-protein',
  'shop-t-shirt', 'shop-towel'
);
create type plan_kind as enum ('membership', 'classPack', 'massage', 'nutrition', 'product');
create type credit_reason as enum ('purchase', 'import', 'adjustment', 'booking', 'cancellation', 'orderRefund', 'expiry');

create table plans (
  id uuid primary key default gen_random_uuid(),
  kind plan_kind not null,
  name text not null,
  description text not null default '',
  price_cents integer not null check (price_cents >= 0),
  vat_basis_points integer not null default 2100 check (vat_basis_points between 0 and 10000),
  -- Length of a membership, or validity of a class pack (null: its credits never expire).
  duration_days integer check (duration_days > 0),
  has_unlimited_classes boolean not null default false,
  credit_count integer check (credit_count > 0),
  -- Null: stock is not tracked.
  stock_count integer check (stock_count >= 0),
  artwork_name artwork_name not null,
  image_id uuid,
  archived_at timestamptz,
  check (kind <> 'membership' or duration_days is not null),
  check (kind <> 'classPack' or credit_count is not null)
);

-- One row per purchased period. A member's current and future periods are consecutive.
create table memberships (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  plan_id uuid not null references plans,
  order_item_id uuid,
  has_unlimited_classes boolean not null,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  exclude using gist (user_id with =, daterange(starts_on, ends_on, '[]') with &&) deferrable
);
create index on memberships (user_id, ends_on);
create index on memberships (ends_on);

create table membership_freezes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  exclude using gist (user_id with =, daterange(starts_on, ends_on, '[]') with &&)
);

create table credit_grants (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  order_item_id uuid,
  remaining_count integer not null check (remaining_count >= 0),
  expires_on date,
  -- Set when the order is refunded; cancelled bookings return nothing to a revoked grant.
  revoked_at timestamptz,
  created_at timestamptz not null
);
create index on credit_grants (user_id);
create index on credit_grants (expires_on) where remaining_count > 0;

create table credit_ledger_entries (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  grant_id uuid not null references credit_grants,
  booking_id uuid,
  credit_change integer not null check (credit_change <> 0),
  reason credit_reason not null,
  description text not null,
  created_at timestamptz not null
);
create index on credit_ledger_entries (user_id, sequence_number desc);
create index on credit_ledger_entries (booking_id) where booking_id is not null;
create index on credit_ledger_entries (grant_id);
