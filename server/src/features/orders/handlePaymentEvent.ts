import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PaymentEvent } from '../../ports/PaymentGateway.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { applyCharge } from './applyCharge.ts';
import { findOrder } from './orderQueries.ts';

const PROBLEMS = {
  refundFailed: {
    subject: 'A refund failed',
    advice: 'The bank returned the money to the gym. Pay the member another way.',
  },
  disputeOpened: { subject: 'A payment is disputed', advice: "Answer the dispute in the gateway's dashboard." },
};

/** These need a person's decision, so they change no order. */
async function reportProblem(
  dependencies: Dependencies,
  transaction: Transaction,
  type: keyof typeof PROBLEMS,
  chargeId: string,
): Promise<void> {
  const order = await transaction.selectFrom('orders').selectAll().where('chargeId', '=', chargeId).executeTakeFirst();
  if (!order) {
    return;
  }

  const title = `${PROBLEMS[type].subject}: order #${order.orderNumber}`;
  await recordAuditEntry(transaction, {
    actorId: null,
    subjectUserId: order.userId,
    category: 'money',
    summary: title,
    createdAt: dependencies.clock.now(),
  });
  const owners = await transaction
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'owner')
    .where('deletedAt', 'is', null)
    .execute();
  await createNotifications(
    dependencies,
    transaction,
    owners.map(({ id }) => ({
      userId: id,
      workflow: 'order-update',
      title,
      body: PROBLEMS[type].advice,
      path: `/desk/members/${order.userId}`,
    })),
  );
}

/** Applies an event once, however often the gateway sends it. */
export async function handlePaymentEvent(dependencies: Dependencies, event: PaymentEvent): Promise<void> {
  if (event.type === 'irrelevant') {
    return;
  }

  await dependencies.database.transaction().execute(async (transaction) => {
    const newEvent = await transaction
      .insertInto('paymentEvents')
      .values({ id: event.id, receivedAt: dependencies.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!newEvent) {
      return;
    }

    if (event.type !== 'chargeChanged') {
      await reportProblem(dependencies, transaction, event.type, event.chargeId);
    } else if (await findOrder(transaction, event.charge.orderId)) {
      await applyCharge(dependencies, transaction, event.charge);
    } else {
      dependencies.logger.warn(
        { eventId: event.id, orderId: event.charge.orderId },
        'Payment event names an unknown order',
      );
    }
  });
}
