create sequence conversation_activity_numbers;

-- A null user id stands for the gym's reception, which all staff share.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  first_user_id uuid not null references users,
  second_user_id uuid references users check (second_user_id > first_user_id),
  last_sequence_number integer not null default 0,
  -- Orders conversations by their latest message; sent_at values can tie.
  activity_number bigint not null default nextval('conversation_activity_numbers'),
  -- True from a member's message to reception until staff reply or mark the conversation as answered.
  is_awaiting_reply boolean not null default false,
  unique nulls not distinct (first_user_id, second_user_id)
);
create index on conversations (second_user_id, activity_number desc);
create index on conversations (activity_number desc) where second_user_id is null;
create index on conversations (activity_number desc) where is_awaiting_reply;

-- A deleted message keeps its row without content, so that resending its id does not restore it.
create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  sequence_number integer not null,
  sender_id uuid not null references users,
  recipient_id uuid references users,
  text text not null,
  image_id uuid references images on delete set null,
  sent_at timestamptz not null,
  read_at timestamptz,
  deleted_at timestamptz,
  unique (conversation_id, sequence_number)
);
create index on messages (sender_id);
create index on messages (recipient_id) where recipient_id is not null;
create index on messages (image_id) where image_id is not null;
create index on messages (recipient_id, conversation_id) where read_at is null and deleted_at is null;
create index on messages (conversation_id) where deleted_at is not null;
