-- The template from which a job creates one session a week.
create table session_series (
  id uuid primary key default gen_random_uuid(),
  class_type_id uuid not null references class_types,
  trainer_id uuid not null references users,
  room_id uuid not null references rooms,
  -- Gym-local (19:00), so that a daylight-saving change does not move the class.
  start_time text not null,
  duration_minutes integer not null check (duration_minutes > 0),
  capacity integer not null check (capacity > 0),
  credit_cost integer not null check (credit_cost >= 0),
  -- The first date that has no session yet. Null: the series has ended.
  next_date date
);

alter table sessions
  add column series_id uuid references session_series,
  -- Incremented by each edit, which must name the version that it is based on.
  add column version integer not null default 1;
create index on sessions (series_id, starts_at) where series_id is not null;

-- Gym-local dates, inclusive, on which no class runs.
create table closures (
  id uuid primary key default gen_random_uuid(),
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  reason text not null
);
