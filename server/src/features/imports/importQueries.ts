import type { Database } from '../../database/database.ts';
import type { PlanKind } from '../../database/schema.ts';
import { toComparisonKey } from './cellText.ts';

export interface ImportablePlan {
  id: string;
  kind: PlanKind;
  name: string;
  hasUnlimitedClasses: boolean;
}

export interface NumberHolder {
  id: string;
  firstName: string;
  lastName: string;
  isImported: boolean;
}

/** By the comparison key of the name. Archived plans count, for members on a plan that is no longer sold. */
export async function getImportablePlans(database: Database): Promise<Map<string, ImportablePlan>> {
  const plans = await database
    .selectFrom('plans')
    .select(['id', 'kind', 'name', 'hasUnlimitedClasses'])
    .where('kind', 'in', ['membership', 'classPack'])
    // Of two plans with one name the map keeps the later, and a null sorts last.
    .orderBy('archivedAt')
    .execute();
  return new Map(plans.map((plan) => [toComparisonKey(plan.name), plan]));
}

export async function getImportedKeys(database: Database, keyHashes: string[]): Promise<Set<string>> {
  const rows = await database
    .selectFrom('importedMemberKeys')
    .select('keyHash')
    .where((eb) => eb('keyHash', '=', eb.fn.any(eb.val(keyHashes))))
    .execute();
  return new Set(rows.map((row) => row.keyHash));
}

/** By member number. */
export async function getNumberHolders(
  database: Database,
  memberNumbers: string[],
): Promise<Map<string, NumberHolder>> {
  const users = await database
    .selectFrom('users')
    .select((eb) => [
      'id',
      'memberNumber',
      'firstName',
      'lastName',
      eb
        .exists(eb.selectFrom('importedMemberKeys').select('userId').whereRef('userId', '=', 'users.id'))
        .$castTo<boolean>()
        .as('isImported'),
    ])
    .where((eb) => eb('memberNumber', '=', eb.fn.any(eb.val(memberNumbers))))
    .execute();
  return new Map(users.map((user) => [user.memberNumber, user]));
}
