import type { Page } from '@gym/contract/common';
import type { Post } from '@gym/contract/posts';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { toGymTime } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { buildMemberJson } from '../profiles/memberQueries.ts';
import { hasNoBlockBetween, isCommentVisibleTo, isPostVisibleTo, USER_ID } from '../profiles/visibility.ts';

const LATEST_POST_COUNT = 3;
const MAX_PINNED_POST_COUNT = 50;

/** The newest posts that meet `condition` and that the viewer may see. */
async function getPosts(
  database: Database,
  viewer: Actor,
  condition: Expression<SqlBool>,
  limit: number,
): Promise<Post[]> {
  const rows = await database
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .select([
      'posts.id',
      'text',
      'achievementKind',
      'achievementCount',
      'isNews',
      'isPinned',
      'hiddenAt',
      'posts.createdAt',
    ])
    .select((eb) => [
      buildMemberJson(viewer).as('author'),
      jsonArrayFrom(
        eb
          .selectFrom('postImages')
          .innerJoin('images', 'images.id', 'imageId')
          .select(['images.id', 'thumbhash'])
          .whereRef('postId', '=', 'posts.id')
          .orderBy('position'),
      ).as('images'),
      sql<boolean>`exists (select from likes where post_id = posts.id and user_id = ${viewer.id})`.as('isLiked'),
      sql<number>`(select count(*) from likes where post_id = posts.id)`.as('likeCount'),
      sql<number>`(select count(*) from comments where post_id = posts.id and ${isCommentVisibleTo(viewer.id)})`.as(
        'commentCount',
      ),
      sql<string>`(select name from gym_settings)`.as('gymName'),
      sql<string>`(select time_zone from gym_settings)`.as('timeZone'),
    ])
    .where(isPostVisibleTo(viewer.id))
    .where(condition)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();

  return rows.map(
    ({ author, isNews, gymName, timeZone, achievementKind, achievementCount, hiddenAt, createdAt, ...post }) => ({
      ...post,
      author: isNews ? null : author,
      authorName: isNews ? gymName : `${author.firstName} ${author.lastName}`,
      achievement: achievementKind && { kind: achievementKind, count: achievementCount },
      isHidden: hiddenAt !== null,
      createdAt: toGymTime(createdAt, timeZone),
    }),
  );
}

function isBeforeCursor(cursor: string | undefined): RawBuilder<boolean> {
  return cursor ? sql`posts.sequence_number < (select sequence_number from posts where id = ${cursor})` : sql`true`;
}

/**
 * The newest `limit` posts that meet `condition` among news and the posts of the viewer and those they follow. Reading
 * each author's newest posts from the index keeps the cost independent of how much the rest of the gym posts.
 */
function isInFeed(viewerId: string, condition: RawBuilder<boolean>, limit: number): RawBuilder<boolean> {
  const buildNewestQuery = (source: RawBuilder<boolean>): RawBuilder<unknown> => sql`(
    select sequence_number from posts
    where ${source} and ${condition} and deleted_at is null and (hidden_at is null or author_id = ${viewerId})
    order by sequence_number desc limit ${limit}
  )`;
  return sql`posts.sequence_number = any (array(
    select sequence_number from (
      select newest.* from (
        select followee_id as id from follows where follower_id = ${viewerId} and is_approved union all select ${viewerId}
      ) as authors cross join lateral ${buildNewestQuery(sql`author_id = authors.id and not is_news`)} as newest
      union all ${buildNewestQuery(sql`is_news`)}
    ) as candidates order by sequence_number desc limit ${limit}
  ))`;
}

export async function getFeedPage(database: Database, viewer: Actor, cursor?: string): Promise<Page<Post>> {
  const condition = isInFeed(viewer.id, sql`not is_pinned and ${isBeforeCursor(cursor)}`, PAGE_QUERY_LIMIT);
  return createPage(await getPosts(database, viewer, condition, PAGE_QUERY_LIMIT));
}

/** The newest items of the feed, pinned or not. */
export function getLatestPosts(database: Database, viewer: Actor): Promise<Post[]> {
  return getPosts(database, viewer, isInFeed(viewer.id, sql`hidden_at is null`, LATEST_POST_COUNT), LATEST_POST_COUNT);
}

export function getPinnedPosts(database: Database, viewer: Actor): Promise<Post[]> {
  return getPosts(database, viewer, sql`is_pinned`, MAX_PINNED_POST_COUNT);
}

export async function getDiscoverPage(database: Database, viewer: Actor, cursor?: string): Promise<Page<Post>> {
  // Given the general visibility condition alone, the planner sorts every public post instead of reading the index.
  const condition = sql<boolean>`posts.id = any (array(
    select posts.id from posts join users on users.id = posts.author_id
    where not is_news and is_profile_public and users.id <> ${viewer.id}
      and posts.deleted_at is null and hidden_at is null and ${hasNoBlockBetween(viewer.id, USER_ID)}
      and ${isBeforeCursor(cursor)}
    order by sequence_number desc limit ${PAGE_QUERY_LIMIT}
  ))`;
  return createPage(await getPosts(database, viewer, condition, PAGE_QUERY_LIMIT));
}

export async function getAuthorPostsPage(
  database: Database,
  viewer: Actor,
  authorId: string,
  cursor?: string,
): Promise<Page<Post>> {
  const condition = sql<boolean>`not is_news and author_id = ${authorId} and ${isBeforeCursor(cursor)}`;
  return createPage(await getPosts(database, viewer, condition, PAGE_QUERY_LIMIT));
}

export async function getPost(database: Database, viewer: Actor, postId: string): Promise<Post> {
  const [post] = await getPosts(database, viewer, sql`posts.id = ${postId}`, 1);
  if (!post) {
    throw new NotFoundError('post', postId);
  }
  return post;
}

/** Rejects with a 404 unless the viewer may see the post. */
export function getVisiblePostRow(
  database: Database,
  viewerId: string,
  postId: string,
): Promise<{ id: string; authorId: string; text: string }> {
  return database
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .select(['posts.id', 'authorId', 'text'])
    .where('posts.id', '=', postId)
    .where(isPostVisibleTo(viewerId))
    .executeTakeFirstOrThrow(() => new NotFoundError('post', postId));
}
