import type { AuditLogEntry, AuditQuery } from '@gym/contract/audit';
import type { Page } from '@gym/contract/common';
import type { Expression, RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { createPage, isAfterCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { toGymTime } from '../../gymTime.ts';
import { getGymSettings } from '../gym/gymQueries.ts';

function selectPerson(database: Database, userId: Expression<string | null>): RawBuilder<AuditLogEntry['actor']> {
  return jsonObjectFrom(
    database
      .selectFrom('users')
      .select((eb) => [
        'users.id',
        'firstName',
        'lastName',
        'avatarImageId',
        eb('deletedAt', 'is not', null).$castTo<boolean>().as('isDeleted'),
      ])
      .where('users.id', '=', userId),
  );
}

/** Newest first. */
export async function getAuditPage(database: Database, { category, cursor }: AuditQuery): Promise<Page<AuditLogEntry>> {
  let query = database
    .selectFrom('auditEntries')
    .select((eb) => [
      'id',
      'summary',
      'createdAt',
      selectPerson(database, eb.ref('auditEntries.actorId')).as('actor'),
      selectPerson(database, eb.ref('auditEntries.subjectUserId')).as('subject'),
    ])
    .where(isAfterCursor('auditEntries', cursor))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (category) {
    query = query.where('category', '=', category);
  }

  const [{ timeZone }, entries] = await Promise.all([getGymSettings(database), query.execute()]);
  return createPage(entries.map((entry) => ({ ...entry, createdAt: toGymTime(entry.createdAt, timeZone) })));
}
