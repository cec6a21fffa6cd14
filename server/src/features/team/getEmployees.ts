import type { Person } from '@gym/contract/common';
import type { Database } from '../../database/database.ts';

/** Everyone who can be given a class, a shift or a slot, by name. */
export function getEmployees(database: Database): Promise<Person[]> {
  return database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'avatarImageId'])
    .where('role', '<>', 'member')
    .where('deletedAt', 'is', null)
    .orderBy('searchName')
    .execute();
}
