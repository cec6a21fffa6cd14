import { formatPrice } from '@gym/contract/money';
import type { DeskSaleRequest } from '@gym/contract/orders';
import type { Dependencies } from '../../dependencies.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { markItemsCollected } from './collectItems.ts';
import { createOrder, findRepeatedOrder } from './createOrder.ts';
import { fulfilOrder } from './fulfilOrder.ts';
import { assertBuyerExists, getOrderItems, lockPlans, updateOrder } from './orderQueries.ts';

/** Staff confirm the payment in place of the gateway. Repeating the request changes nothing. */
export function sellAtDesk(
  dependencies: Dependencies,
  actorId: string,
  { lines, ...sale }: DeskSaleRequest,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const plans = await lockPlans(transaction, lines);
    await lockUsers(transaction, [sale.userId]);
    await assertBuyerExists(transaction, sale.userId);
    const now = dependencies.clock.now();
    const newOrder = { ...sale, paymentMethodToken: null, createdAt: now };
    if (await findRepeatedOrder(transaction, newOrder)) {
      return;
    }

    const { id, totalCents } = await createOrder(transaction, newOrder, lines, plans);
    const order = await updateOrder(transaction, id, { status: 'paid', paidCents: totalCents, paidAt: now });
    await fulfilOrder(dependencies, transaction, order);
    await markItemsCollected(transaction, await getOrderItems(transaction, id), now);
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: order.userId,
      category: 'money',
      summary: `Sold order #${order.orderNumber} for ${formatPrice(totalCents)} (${order.paymentMethod})`,
      createdAt: now,
    });
  });
}
