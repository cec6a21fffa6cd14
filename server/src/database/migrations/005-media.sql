create type image_purpose as enum ('avatar', 'artwork', 'post', 'directMessage', 'receptionMessage');

create table images (
  id uuid primary key,
  uploader_id uuid not null references users,
  -- Null until the image is attached. It decides who may download the image.
  purpose image_purpose,
  -- For a message image: the other member of a direct chat, or the member of a reception chat.
  recipient_id uuid references users,
  thumbhash text not null,
  created_at timestamptz not null
);
create index on images (uploader_id);
create index on images (recipient_id) where recipient_id is not null;
create index on images (created_at) where purpose is null;

alter table users add foreign key (avatar_image_id) references images on delete set null;
alter table class_types add foreign key (image_id) references images on delete set null;
alter table plans add foreign key (image_id) references images on delete set null;
create index on users (avatar_image_id) where avatar_image_id is not null;
