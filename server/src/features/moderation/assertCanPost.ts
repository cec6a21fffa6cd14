import type { Database } from '../../database/database.ts';
import { ForbiddenError } from '../../http/errors.ts';

/** Refuses a user whose posting staff have suspended. */
export async function assertCanPost(database: Database, userId: string): Promise<void> {
  const { postingSuspendedAt } = await database
    .selectFrom('users')
    .select('postingSuspendedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (postingSuspendedAt) {
    throw new ForbiddenError('posting_suspended', `posting is suspended for user ${userId}`);
  }
}
