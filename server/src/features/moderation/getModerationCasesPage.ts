import type { Page } from '@gym/contract/common';
import type { ModerationCase, ModerationStatus, ReportReason } from '@gym/contract/moderation';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { toGymTime } from '../../gymTime.ts';
import type { Actor } from '../../http/server.ts';
import { buildMemberJson } from '../profiles/memberQueries.ts';

/** Newest first. */
export async function getModerationCasesPage(
  database: Database,
  viewer: Actor,
  { status, cursor }: { status: ModerationStatus; cursor?: string },
): Promise<Page<ModerationCase>> {
  const rows = await database
    .selectFrom('moderationCases as cases')
    .innerJoin('users', 'users.id', 'cases.authorId')
    .leftJoin('posts', 'posts.id', 'cases.targetId')
    .leftJoin('comments', 'comments.id', 'cases.targetId')
    .crossJoin('gymSettings')
    .select(['cases.id', 'targetKind', 'status', 'cases.text', 'isFlaggedByFilter', 'cases.createdAt', 'timeZone'])
    .select([
      buildMemberJson(viewer).as('author'),
      sql<boolean>`posting_suspended_at is not null`.as('isAuthorSuspended'),
      sql<boolean>`case target_kind when 'post' then posts.hidden_at when 'comment' then comments.hidden_at end is not null`.as(
        'isHidden',
      ),
      sql<string[]>`case target_kind
        when 'post' then array(select image_id from post_images where post_id = cases.target_id order by position)
        when 'profile' then array_remove(array[users.avatar_image_id], null)
        else array_remove(array[cases.message_image_id], null)
      end`.as('imageIds'),
      sql<
        ReportReason[]
      >`array(select reason::text from content_reports where case_id = cases.id and not is_resolved order by reason)`.as(
        'reasons',
      ),
    ])
    .where('status', '=', status)
    .$if(cursor !== undefined, (query) =>
      query.where(
        sql<boolean>`(cases.created_at, cases.id) < (select created_at, id from moderation_cases where id = ${cursor})`,
      ),
    )
    .orderBy('cases.createdAt', 'desc')
    .orderBy('cases.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(
    rows.map(({ createdAt, timeZone, ...moderationCase }) => ({
      ...moderationCase,
      createdAt: toGymTime(createdAt, timeZone),
    })),
  );
}
