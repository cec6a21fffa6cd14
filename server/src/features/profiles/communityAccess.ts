import { hasRole } from '@gym/contract/roles';
import type { Database } from '../../database/database.ts';
import { ForbiddenError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';

/** Discover, member search and starting a direct chat need an employee role, or a present or past membership or pack. */
export async function hasCommunityAccess(database: Database, actor: Pick<Actor, 'id' | 'role'>): Promise<boolean> {
  if (hasRole(actor.role, 'trainer')) {
    return true;
  }
  const purchase = await database
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', actor.id)
    .unionAll((eb) =>
      eb.selectFrom('creditGrants').select('id').where('userId', '=', actor.id).where('revokedAt', 'is', null),
    )
    .limit(1)
    .executeTakeFirst();
  return purchase !== undefined;
}

export async function assertCommunityAccess(database: Database, actor: Pick<Actor, 'id' | 'role'>): Promise<void> {
  if (!(await hasCommunityAccess(database, actor))) {
    throw new ForbiddenError('community_access_required', `user ${actor.id} has never had a membership or class pack`);
  }
}
