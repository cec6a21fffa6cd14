import type { Team } from '@gym/contract/team';
import type { Database } from '../../database/database.ts';

export async function getTeam(database: Database): Promise<Team> {
  const employees = await database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'avatarImageId', 'role', 'memberNumber'])
    .where('role', '<>', 'member')
    .where('deletedAt', 'is', null)
    .orderBy('searchName')
    .execute();
  return { employees };
}
