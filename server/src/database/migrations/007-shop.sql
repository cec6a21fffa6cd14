-- 'refunding': the purchase is taken back and the gateway has not yet accepted the refund.
create type order_status as enum ('pending', 'paid', 'failed', 'refunding', 'refunded');
create type payment_method as enum ('card', 'cash', 'terminal');
create type payment_failure_reason as enum (
  'declined', 'insufficientFunds', 'expiredCard', 'incorrectCvc', 'authenticationFailed', 'cancelled', 'processingError'
);
create type refund_reason as enum ('staff', 'gateway', 'soldOut', 'wrongAmount', 'accountDeleted');
create type withdrawal_status as enum ('requested', 'accepted', 'declined');
create type fulfilment_status as enum ('pending', 'granted', 'readyForPickup', 'collected', 'cancelled');
create type service_kind as enum ('massage', 'nutrition');
create type appointment_status as enum ('unscheduled', 'scheduled', 'done', 'cancelled');

-- One row per payment attempt: its id is the gateway's idempotency key.
create table orders (
  id uuid primary key default gen_random_uuid(),
  order_number integer generated always as identity (start with 1001) unique,
  user_id uuid not null references users,
  status order_status not null,
  payment_method payment_method not null,
  total_cents integer not null check (total_cents >= 0),
  -- Kept while the order is pending, so that a repeated charge request has the same parameters.
  payment_method_token text,
  charge_id text unique,
  is_authentication_required boolean not null default false,
  failure_reason payment_failure_reason,
  paid_cents integer not null default 0,
  paid_at timestamptz,
  refund_reason refund_reason,
  -- The value that refunded_cents has to reach while the status is 'refunding'.
  refund_target_cents integer not null default 0,
  -- The sum of the order's rows in refunds.
  refunded_cents integer not null default 0,
  withdrawal_status withdrawal_status,
  withdrawal_requested_at timestamptz,
  withdrawal_reason text not null default '',
  withdrawal_reply text not null default '',
  created_at timestamptz not null,
  check ((paid_at is null) = (status in ('pending', 'failed'))),
  check (refunded_cents between 0 and paid_cents)
);
create index on orders (user_id, order_number desc);
create index on orders (created_at) where status in ('pending', 'refunding');
create index on orders (order_number) where withdrawal_status = 'requested';
create index on orders (paid_at) where paid_at is not null;

-- One row each time that money went back to the member.
create table refunds (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  amount_cents integer not null check (amount_cents > 0),
  refunded_at timestamptz not null
);
create index on refunds (refunded_at);

-- An item keeps the terms under which it was bought, whatever happens to its plan later.
create table order_items (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  line_number integer not null,
  plan_id uuid not null references plans,
  kind plan_kind not null,
  name text not null,
  quantity integer not null check (quantity > 0),
  unit_cents integer not null check (unit_cents >= 0),
  vat_basis_points integer not null,
  duration_days integer,
  credit_count integer,
  has_unlimited_classes boolean not null default false,
  fulfilment_status fulfilment_status not null default 'pending',
  collected_at timestamptz,
  unique (order_id, line_number)
);
create index on order_items (order_id) where fulfilment_status = 'readyForPickup';

alter table memberships add foreign key (order_item_id) references order_items;
alter table credit_grants add foreign key (order_item_id) references order_items;
create index on memberships (order_item_id) where order_item_id is not null;
create index on credit_grants (order_item_id) where order_item_id is not null;

-- The gateway's webhook events that have been applied.
create table payment_events (
  id text primary key,
  received_at timestamptz not null
);

-- Slots may overlap: they are the start times on offer. Appointments may not.
create table appointment_slots (
  id uuid primary key default gen_random_uuid(),
  kind service_kind not null,
  provider_id uuid not null references users,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  unique (kind, starts_at, provider_id)
);
create index on appointment_slots (starts_at);

-- One row per purchased unit of a service.
create table appointments (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  order_item_id uuid not null references order_items,
  user_id uuid not null references users,
  kind service_kind not null,
  status appointment_status not null default 'unscheduled',
  slot_id uuid references appointment_slots on delete set null,
  provider_id uuid references users,
  starts_at timestamptz,
  ends_at timestamptz,
  check (status <> 'scheduled' or (provider_id is not null and starts_at is not null and ends_at is not null)),
  exclude using gist (provider_id with =, tstzrange(starts_at, ends_at) with &&) where (status = 'scheduled'),
  exclude using gist (user_id with =, tstzrange(starts_at, ends_at) with &&) where (status = 'scheduled')
);
create index on appointments (order_item_id);
create index on appointments (user_id);
create index on appointments (slot_id);
create index on appointments (starts_at);
