import type { CataloguePlan, SavePlanRequest } from '@gym/contract/catalogue';
import { formatPrice } from '@gym/contract/money';
import type { Insertable } from 'kysely';
import type { DB } from '../../database/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { replaceImage } from '../media/attachImages.ts';
import { toCataloguePlan, type PlanRow } from './catalogueQueries.ts';
import { describePlanChanges } from './describePlanChanges.ts';
import { recordCatalogueChange } from './recordCatalogueChange.ts';

/** Sales lower the stock while the form is open, so an edit sets it only if it is still what the editor was shown. */
function getPlanColumns(request: SavePlanRequest, storedPlan: PlanRow | undefined): Insertable<DB['plans']> {
  if (request.kind !== 'product') {
    return request;
  }
  const { previousStockCount, ...columns } = request;
  if (!storedPlan || storedPlan.stockCount === previousStockCount || storedPlan.stockCount === columns.stockCount) {
    return columns;
  }
  if (columns.stockCount === previousStockCount) {
    return { ...columns, stockCount: storedPlan.stockCount };
  }
  throw new ConflictError(
    'catalogue_stock_changed',
    `stockCount of plan ${storedPlan.id} is ${storedPlan.stockCount}, not previousStockCount ${previousStockCount}`,
    { field: 'stockCount', stockCount: storedPlan.stockCount ?? 'not tracked' },
  );
}

/** Creates the plan or edits it. Orders and memberships keep the values with which they were sold. */
export function savePlan(
  dependencies: Dependencies,
  actorId: string,
  planId: string,
  request: SavePlanRequest,
): Promise<CataloguePlan> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const storedPlan = await transaction
      .selectFrom('plans')
      .selectAll()
      .where('id', '=', planId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (storedPlan && storedPlan.kind !== request.kind) {
      throw new ConflictError(
        'catalogue_kind_fixed',
        `kind of plan ${planId} is ${storedPlan.kind}, not ${request.kind}`,
        { field: 'kind' },
      );
    }
    const columns = getPlanColumns(request, storedPlan);

    await replaceImage(dependencies, transaction, {
      uploaderId: actorId,
      purpose: 'artwork',
      previousImageId: storedPlan?.imageId ?? null,
      nextImageId: request.imageId,
    });
    const plan = await transaction
      .insertInto('plans')
      .values({ ...columns, id: planId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .returningAll()
      .executeTakeFirstOrThrow();

    const changes = storedPlan ? describePlanChanges(storedPlan, plan) : [`added at ${formatPrice(plan.priceCents)}`];
    if (changes.length > 0) {
      const summary = `Shop item “${plan.name}”: ${changes.join(', ')}`;
      await recordCatalogueChange(transaction, { actorId, summary, createdAt: dependencies.clock.now() });
    }
    return toCataloguePlan(plan);
  });
}
