create type shift_status as enum ('planned', 'open', 'closed', 'missed');

-- The template from which a job creates one shift a week. Times are gym-local (09:00).
create table shift_series (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  start_time text not null,
  end_time text not null,
  -- The first date that has no shift yet. Null: the series has ended.
  next_date date
);

create table shifts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  series_id uuid references shift_series,
  planned_starts_at timestamptz not null,
  planned_ends_at timestamptz not null check (planned_ends_at > planned_starts_at),
  status shift_status not null default 'planned',
  clocked_in_at timestamptz,
  clocked_out_at timestamptz check (clocked_out_at >= clocked_in_at),
  clock_in_latitude double precision,
  clock_in_longitude double precision,
  check ((status in ('open', 'closed')) = (clocked_in_at is not null)),
  check ((status = 'closed') = (clocked_out_at is not null))
);
create unique index one_open_shift on shifts (user_id) where status = 'open';
create index on shifts (user_id, planned_starts_at);
create index on shifts (user_id, planned_ends_at);
create index on shifts (planned_starts_at);
create index on shifts (planned_starts_at) where status = 'planned';
create index on shifts (series_id) where series_id is not null;

-- Keeps the values that each correction replaced.
create table shift_corrections (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  shift_id uuid not null references shifts,
  actor_id uuid not null references users,
  reason text not null,
  previous_clocked_in_at timestamptz,
  previous_clocked_out_at timestamptz,
  created_at timestamptz not null
);
create index on shift_corrections (shift_id);
