import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../dependencies.ts';
import type { FeatureJobs, PeriodicJob } from '../../jobs/job.ts';
import { recordCharge } from './applyCharge.ts';
import type { OrderRow } from './orderQueries.ts';
import { refundChargeJob } from './refundChargeJob.ts';
import { sendOrderConfirmationJob } from './sendOrderConfirmationJob.ts';

// Younger orders may still have their charge request in flight.
const MINIMUM_AGE_MINUTES = 1;
const ABANDONMENT_MINUTES = 15;

async function reconcilePayment(dependencies: Dependencies, order: OrderRow): Promise<void> {
  const { paymentGateway, clock } = dependencies;
  const isAbandoned = order.createdAt <= subMinutes(clock.now(), ABANDONMENT_MINUTES);
  const charge = await paymentGateway.getChargeStatus(order.id, order.chargeId);

  if (charge?.status === 'requiresAuthentication' && isAbandoned) {
    await recordCharge(dependencies, await paymentGateway.cancelCharge(order.id, charge.id));
  } else if (charge) {
    await recordCharge(dependencies, charge);
  } else if (isAbandoned) {
    await recordCharge(dependencies, {
      status: 'failed',
      id: null,
      orderId: order.id,
      failureReason: 'processingError',
    });
  }
}

/** Settles orders whose webhook never came, and repeats refunds that the gateway has not accepted. */
const reconcileOrdersJob: PeriodicJob = {
  name: 'reconcile-orders',
  cron: '* * * * *',
  async run(dependencies) {
    const orders = await dependencies.database
      .selectFrom('orders')
      .selectAll()
      .where('status', 'in', ['pending', 'refunding'])
      .where('createdAt', '<=', subMinutes(dependencies.clock.now(), MINIMUM_AGE_MINUTES))
      .orderBy('createdAt')
      .execute();

    for (const order of orders) {
      try {
        await (order.status === 'pending'
          ? reconcilePayment(dependencies, order)
          : refundChargeJob.run(dependencies, { orderId: order.id }));
      } catch (error) {
        dependencies.logger.error({ err: error, orderId: order.id }, 'Order reconciliation failed');
      }
    }
  },
};

export const orderJobs: FeatureJobs = {
  queued: [refundChargeJob, sendOrderConfirmationJob],
  periodic: [reconcileOrdersJob],
};
