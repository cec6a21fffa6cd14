create table terms_versions (
  version integer primary key,
  terms_text text not null,
  privacy_text text not null,
  published_at timestamptz not null default now()
);

insert into terms_versions (version, terms_text, privacy_text) values (
  1,
  'Your membership and credits are personal. Follow the instructions of trainers and staff, and train within your limits.

Cancel classes that you cannot attend. The app shows until when cancelling is free.

Harassment and objectionable content are not tolerated in posts, comments or messages. The gym removes such content and may suspend its author.',
  'The gym stores your name, contact details, date of birth, bookings, purchases, door entries, posts and messages to run your membership. For employees it also stores the location at clock-in.

Card details go to the payment provider and never reach the gym.

You can export your data or delete your account under Profile. Orders and working-time records are kept for as long as the law requires.'
);

create table gym_settings (
  is_singleton boolean primary key default true check (is_singleton),
  name text not null default 'Your gym',
  time_zone text not null default 'Europe/Madrid',
  latitude double precision,
  longitude double precision,
  address text not null default '',
  phone text not null default '',
  email text not null default '',
  opening_hours jsonb not null default '[]',
  terms_version integer not null default 1 references terms_versions,
  minimum_age integer not null default 16,
  minimum_app_version text not null default '1.0.0',
  booking_window_days integer not null default 7,
  booking_close_minutes integer not null default 15,
  free_cancellation_minutes integer not null default 120,
  late_promotion_hours integer not null default 12,
  no_show_minutes integer not null default 30,
  attendance_correction_hours integer not null default 48,
  expiring_days integer not null default 7,
  refunded_credit_days integer not null default 14,
  access_token_seconds integer not null default 30,
  minimum_reader_rssi integer not null default -75,
  is_booking_access_enabled boolean not null default false,
  booking_access_minutes integer not null default 30,
  clock_in_early_minutes integer not null default 15,
  clock_in_radius_meters integer not null default 200,
  missed_shift_minutes integer not null default 30,
  reschedule_hours integer not null default 24,
  withdrawal_days integer not null default 14,
  report_threshold integer not null default 3
);

insert into gym_settings default values;
