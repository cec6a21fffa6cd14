import type { CataloguePlan } from '@gym/contract/catalogue';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';

export type PlanRow = Selectable<DB['plans']>;

export function toCataloguePlan({ archivedAt, ...plan }: PlanRow): CataloguePlan {
  return { ...plan, isArchived: archivedAt !== null };
}

export async function getCataloguePlans(database: Database): Promise<CataloguePlan[]> {
  const rows = await database
    .selectFrom('plans')
    .selectAll()
    .orderBy('kind')
    .orderBy('priceCents')
    .orderBy('name')
    .execute();
  return rows.map(toCataloguePlan);
}
