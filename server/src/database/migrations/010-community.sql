alter table users add posting_suspended_at timestamptz;
create index on users (posting_suspended_at) where posting_suspended_at is not null;

create type achievement_kind as enum ('pr', 'streak', 'classCount', 'other');
create type report_target_kind as enum ('post', 'comment', 'message', 'profile');
create type report_reason as enum ('spam', 'harassment', 'inappropriate', 'other');
create type moderation_status as enum ('open', 'hidden', 'closed');

create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users check (followee_id <> follower_id),
  -- False while a private profile has not answered the request.
  is_approved boolean not null,
  created_at timestamptz not null,
  primary key (follower_id, followee_id) include (is_approved)
);
create index on follows (followee_id, is_approved, follower_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users check (blocked_id <> blocker_id),
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table posts (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity unique,
  author_id uuid not null references users,
  text text not null check (char_length(text) <= 1000),
  achievement_kind achievement_kind,
  -- Classes or weeks, computed from attendance when the post is created.
  achievement_count integer,
  is_news boolean not null default false,
  is_pinned boolean not null default false check (is_news or not is_pinned),
  hidden_at timestamptz,
  -- A deleted post keeps an empty row, so that its id stays valid as a cursor and a retry cannot create it again.
  deleted_at timestamptz,
  created_at timestamptz not null
);
-- The feed chooses its page from this index alone.
create index on posts (author_id, sequence_number desc) include (is_news, is_pinned, hidden_at, deleted_at);
create index on posts (sequence_number desc) where is_news;
create index on posts (sequence_number desc) where is_pinned;

create table post_images (
  image_id uuid primary key references images on delete cascade,
  post_id uuid not null references posts,
  position integer not null check (position between 0 and 3),
  unique (post_id, position)
);

create table likes (
  post_id uuid not null references posts,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index on likes (user_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  post_id uuid not null references posts,
  author_id uuid not null references users,
  text text not null check (char_length(text) <= 300),
  hidden_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz not null
);
create index on comments (post_id, sequence_number);
create index on comments (author_id);

-- The highest milestone that a member has shared or dismissed.
create table acknowledged_milestones (
  user_id uuid not null references users,
  kind achievement_kind not null,
  milestone integer not null,
  primary key (user_id, kind)
);

-- One row per reported or filtered item. It holds a snapshot, because staff cannot read the chat of a reported message.
create table moderation_cases (
  id uuid primary key default gen_random_uuid(),
  target_kind report_target_kind not null,
  target_id uuid not null,
  author_id uuid not null references users,
  text text not null,
  message_image_id uuid references images on delete set null,
  is_flagged_by_filter boolean not null default false,
  status moderation_status not null default 'open',
  created_at timestamptz not null,
  unique (target_id, target_kind)
);
create index on moderation_cases (status, created_at, id);
create index on moderation_cases (author_id);
create index on moderation_cases (message_image_id) where message_image_id is not null;

create table content_reports (
  case_id uuid not null references moderation_cases on delete cascade,
  reporter_id uuid not null references users,
  reason report_reason not null,
  -- A resolved report no longer counts, and its row keeps the reporter from reporting the item again.
  is_resolved boolean not null default false,
  created_at timestamptz not null,
  primary key (case_id, reporter_id)
);
create index on content_reports (reporter_id);
