create type session_status as enum ('scheduled', 'cancelled', 'done');
create type booking_status as enum ('booked', 'waitlisted', 'cancelled', 'attended', 'noShow', 'expired');
create type cancellation_reason as enum ('member', 'gym', 'ineligible');

create table rooms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  default_capacity integer not null default 20 check (default_capacity > 0),
  archived_at timestamptz
);

create table class_types (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  description text not null default '',
  artwork_name artwork_name not null,
  image_id uuid,
  archived_at timestamptz
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  class_type_id uuid not null references class_types,
  trainer_id uuid not null references users,
  room_id uuid not null references rooms,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  capacity integer not null check (capacity > 0),
  credit_cost integer not null check (credit_cost >= 0),
  status session_status not null default 'scheduled'
);
create index on sessions (starts_at);
create index on sessions (trainer_id, starts_at);
create index on sessions (trainer_id, ends_at);
create index on sessions (ends_at) where status = 'scheduled';

create table bookings (
  id uuid primary key default gen_random_uuid(),
  -- Orders the waitlist; created_at values can tie.
  sequence_number bigint generated always as identity,
  session_id uuid not null references sessions,
  user_id uuid not null references users,
  status booking_status not null,
  credit_count integer not null default 0 check (credit_count >= 0),
  is_covered_by_membership boolean not null default false,
  promoted_at timestamptz,
  is_session_moved boolean not null default false,
  cancellation_reason cancellation_reason,
  cancelled_at timestamptz,
  created_at timestamptz not null,
  check ((status = 'cancelled') = (cancellation_reason is not null))
);
create unique index one_live_booking on bookings (session_id, user_id) where status not in ('cancelled', 'expired');
create index on bookings (session_id, status, sequence_number);
create index on bookings (user_id, session_id, sequence_number) include (status);
create index on bookings (user_id) where status in ('booked', 'waitlisted');

alter table credit_ledger_entries add foreign key (booking_id) references bookings;
