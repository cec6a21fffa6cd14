-- A user without a row has DEFAULT_PREFERENCES.
create table notification_preferences (
  user_id uuid primary key references users,
  are_reminders_enabled boolean not null,
  are_new_classes_enabled boolean not null,
  are_promotions_enabled boolean not null,
  are_schedule_changes_enabled boolean not null,
  are_messages_enabled boolean not null,
  reminder_lead_minutes integer not null check (reminder_lead_minutes > 0)
);
create index on notification_preferences (user_id) where are_promotions_enabled;

-- A token belongs to whoever is signed in on the device, so it ends with the auth session.
create table device_tokens (
  token text primary key,
  auth_session_id uuid not null references auth_sessions on delete cascade,
  platform text not null
);
create index on device_tokens (auth_session_id);

-- One row per push that needs no further attempt, so that a retried job sends only the others.
create table push_deliveries (
  notification_id uuid not null references notifications on delete cascade,
  token text not null references device_tokens on delete cascade,
  -- Set until the receipt has been read.
  ticket_id text unique,
  created_at timestamptz not null,
  primary key (notification_id, token)
);
create index on push_deliveries (token);
create index on push_deliveries (created_at);

alter table notifications add sender_id uuid references users;
create index on notifications (sender_id) where sender_id is not null;
create index on notifications (user_id) where read_at is null;

-- Working-time records must name the employee, also after the account is deleted. Only shift records read this name.
create table former_employees (
  user_id uuid primary key references users,
  first_name text not null,
  last_name text not null
);
