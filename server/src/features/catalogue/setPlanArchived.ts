import type { CataloguePlan } from '@gym/contract/catalogue';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { toCataloguePlan } from './catalogueQueries.ts';
import { recordCatalogueChange } from './recordCatalogueChange.ts';

/** Takes a plan off sale or puts it back. Plans are never deleted: orders and memberships refer to them. */
export function setPlanArchived(
  { database, clock }: Dependencies,
  actorId: string,
  planId: string,
  isArchived: boolean,
): Promise<CataloguePlan> {
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('plans')
      .selectAll()
      .where('id', '=', planId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!row) {
      throw new NotFoundError('plan', planId);
    }
    const plan = toCataloguePlan(row);

    if (plan.isArchived !== isArchived) {
      const now = clock.now();
      await transaction
        .updateTable('plans')
        .set({ archivedAt: isArchived ? now : null })
        .where('id', '=', planId)
        .execute();
      const summary = `Shop item “${plan.name}”: ${isArchived ? 'archived' : 'put back on sale'}`;
      await recordCatalogueChange(transaction, { actorId, summary, createdAt: now });
    }
    return { ...plan, isArchived };
  });
}
