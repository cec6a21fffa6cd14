import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import { formatDate } from '../../gymTime.ts';
import type { Job } from '../../jobs/job.ts';
import { getGymSettings, type GymSettings } from '../gym/gymQueries.ts';
import { getOrder } from './getOrders.ts';

function formatConfirmation(order: Order, settings: GymSettings): string {
  const lines = [
    `Hello ${order.member.firstName},`,
    '',
    `Thank you for order #${order.orderNumber} of ${formatDate(order.createdAt.slice(0, 10))}.`,
    '',
    ...order.items.map((item) => `${item.quantity} × ${item.name}: ${formatPrice(item.quantity * item.unitCents)}`),
    `Total: ${formatPrice(order.totalCents)} (includes ${formatPrice(order.vatCents)} VAT)`,
    '',
  ];
  if (order.items.some((item) => item.fulfilmentStatus === 'readyForPickup')) {
    lines.push('Your products are ready for pickup at reception.');
  }
  if (order.appointments.some((appointment) => appointment.status === 'unscheduled')) {
    lines.push('Choose a time for your appointment under Orders in the app.');
  }
  if (order.withdrawableUntil) {
    lines.push(`You can ask to withdraw from this order in the app until ${formatDate(order.withdrawableUntil)}.`);
  }
  return [...lines, '', settings.name, settings.address].join('\n');
}

export const sendOrderConfirmationJob: Job<{ orderId: string }> = {
  name: 'send-order-confirmation',
  async run(dependencies, { orderId }) {
    const { database, mailer } = dependencies;
    const order = await getOrder(dependencies, orderId);
    const { email } = await database
      .selectFrom('users')
      .select('email')
      .where('id', '=', order.member.id)
      .executeTakeFirstOrThrow();
    if (!email || order.status !== 'paid') {
      return;
    }

    const settings = await getGymSettings(database);
    await mailer.sendMail({
      to: email,
      senderName: settings.name,
      subject: `Order confirmation #${order.orderNumber}`,
      text: formatConfirmation(order, settings),
    });
  },
};
