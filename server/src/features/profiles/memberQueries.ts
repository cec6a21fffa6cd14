import { PAGE_SIZE, type Page } from '@gym/contract/common';
import type { Member } from '@gym/contract/profiles';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import type { DB } from '../../database/schema.ts';
import type { Actor } from '../../http/server.ts';
import { matchesMemberName } from '../members/memberSearchConditions.ts';
import { hasNoBlockBetween, isAvatarVisibleTo, isFollowing, USER_ID } from './visibility.ts';

const SUGGESTION_COUNT = 12;
const SUGGESTION_SAMPLE_SIZE = 200;

/** The enclosing query's `users` row as `viewer` sees it. */
export function buildMemberJson(viewer: Actor): RawBuilder<Member> {
  return sql`json_build_object(
    'id', users.id,
    'first_name', case when users.deleted_at is null then users.first_name else 'Former' end,
    'last_name', case when users.deleted_at is null then users.last_name else 'member' end,
    'avatar_image_id', case when users.avatar_image_id is not null and ${isAvatarVisibleTo(viewer)} then users.avatar_image_id end,
    'is_private', not users.is_profile_public,
    'is_former_member', users.deleted_at is not null,
    'follow_status', coalesce((
      select case when viewer_follows.is_approved then 'following' else 'requested' end from follows as viewer_follows
      where viewer_follows.follower_id = ${viewer.id} and viewer_follows.followee_id = users.id
    ), 'none')
  )`;
}

type MemberQuery = SelectQueryBuilder<DB, 'users', { member: Member }>;

function selectMembers(database: Database, viewer: Actor): MemberQuery {
  return database.selectFrom('users').select(buildMemberJson(viewer).as('member')).where('users.deletedAt', 'is', null);
}

/** Other users of the app whom the viewer may come across. */
function selectListedMembers(database: Database, viewer: Actor): MemberQuery {
  return selectMembers(database, viewer)
    .where('users.id', '<>', viewer.id)
    .where('onboardedAt', 'is not', null)
    .where('suspendedAt', 'is', null)
    .where(hasNoBlockBetween(viewer.id, USER_ID));
}

async function getMembers(query: MemberQuery): Promise<Member[]> {
  return (await query.execute()).map((row) => row.member);
}

/** The members who meet `condition`, by name. */
export async function getMembersPage(
  database: Database,
  viewer: Actor,
  condition: Expression<SqlBool>,
  cursor?: string,
): Promise<Page<Member>> {
  const query = selectMembers(database, viewer)
    .where(condition)
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(search_name, id) > (select search_name, id from users where id = ${cursor})`),
    )
    .orderBy('searchName')
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT);
  return createPage(await getMembers(query));
}

/** Matches names only. A private profile is found too, so that it can be asked for a follow. */
export function searchMembers(database: Database, viewer: Actor, name: string): Promise<Member[]> {
  return getMembers(
    selectListedMembers(database, viewer).where(matchesMemberName(name)).orderBy('searchName').limit(PAGE_SIZE),
  );
}

/** Public profiles that the viewer does not follow: recent authors and trainers, the most active first. */
export async function getSuggestedMembers(database: Database, viewer: Actor): Promise<Member[]> {
  const candidates = sql<{ userId: string; score: number }>`(
    select user_id, count(*) as score from (
      (select author_id as user_id from posts where not is_news and deleted_at is null and hidden_at is null
       order by sequence_number desc limit ${SUGGESTION_SAMPLE_SIZE})
      union all
      select id from users where role = 'trainer'
    ) as mentions group by user_id
  )`;
  const rows = await selectListedMembers(database, viewer)
    .innerJoin(candidates.as('candidates'), 'candidates.userId', 'users.id')
    .where('isProfilePublic', '=', true)
    .where((eb) => eb.not(isFollowing(viewer.id, USER_ID)))
    .orderBy('score', 'desc')
    .orderBy('searchName')
    .limit(SUGGESTION_COUNT)
    .execute();
  return rows.map((row) => row.member);
}

/** The viewer's mutual follows who have a spot in the session. */
export function getMutualFollowsInSession(database: Database, viewer: Actor, sessionId: string): Promise<Member[]> {
  const attendeeIds = database
    .selectFrom('bookings')
    .select('userId')
    .where('sessionId', '=', sessionId)
    .where('status', 'in', ['booked', 'attended']);
  return getMembers(
    selectMembers(database, viewer)
      .where('users.id', 'in', attendeeIds)
      .where(isFollowing(viewer.id, USER_ID))
      .where(isFollowing(USER_ID, viewer.id))
      .orderBy('searchName'),
  );
}
