import type { Appointment, ServiceKind } from '@gym/contract/appointments';
import type { Order, OrderItem } from '@gym/contract/orders';
import type { ShopPlan } from '@gym/contract/shop';
import { formatCount, formatDate, formatDayAndTime } from '../format';
import type { TagTone } from '../ui/Tag';

export const serviceKindLabels: Record<ServiceKind, string> = { massage: 'Massage', nutrition: 'Nutrition' };

/** One line on what buying the plan gives. */
export function describePlan({ kind, period, durationDays }: ShopPlan): string {
  if (period) {
    return `Until ${formatDate(period.endsOn)}`;
  }
  if (kind === 'classPack') {
    return durationDays ? `Valid for ${formatCount(durationDays, 'day')}` : 'Never expires';
  }
  return kind === 'product' ? 'Pick up at reception' : 'Choose a time after paying';
}

/** The props of the Tag that shows what matters most about an order now. */
export function getOrderStatusTag({ status, withdrawal, items, appointments }: Order): {
  title: string;
  tone: TagTone;
} {
  if (status === 'pending') {
    return { title: 'Pending', tone: 'warning' };
  }
  if (status === 'failed') {
    return { title: 'Failed', tone: 'danger' };
  }
  if (status !== 'paid') {
    return { title: status === 'refunded' ? 'Refunded' : 'Refunding', tone: 'neutral' };
  }
  if (withdrawal?.status === 'requested') {
    return { title: 'Withdrawal requested', tone: 'warning' };
  }
  if (items.some((item) => item.fulfilmentStatus === 'readyForPickup')) {
    return { title: 'Ready for pickup', tone: 'accent' };
  }
  if (appointments.some((appointment) => appointment.status === 'unscheduled')) {
    return { title: 'Needs a time', tone: 'accent' };
  }
  return {
    title: items.every((item) => item.fulfilmentStatus === 'collected') ? 'Collected' : 'Paid',
    tone: 'neutral',
  };
}

/** `2 × Gym towel`, or the name alone for one. */
export function formatItemName({ quantity, name }: Pick<OrderItem, 'quantity' | 'name'>): string {
  return quantity > 1 ? `${quantity} × ${name}` : name;
}

export function summarizeOrderItems({ items }: Order): string {
  return items.map(formatItemName).join(', ');
}

function describeGrant({ kind, quantity, creditCount, remainingCreditCount, validUntil }: OrderItem): string {
  if (kind === 'classPack') {
    const balance = `${remainingCreditCount} of ${formatCount(quantity * (creditCount ?? 0), 'credit')} left`;
    return validUntil && remainingCreditCount > 0 ? `${balance}\nUntil ${formatDate(validUntil)}` : balance;
  }
  if (kind === 'membership') {
    return validUntil ? `Until ${formatDate(validUntil)}` : 'Added to the membership';
  }
  return formatCount(quantity, 'appointment');
}

export function describeOrderItem(item: OrderItem): string {
  const descriptions = {
    pending: 'Payment not confirmed',
    granted: describeGrant(item),
    readyForPickup: 'Ready for pickup at reception',
    collected: 'Collected',
    cancelled: 'Cancelled',
  };
  return descriptions[item.fulfilmentStatus];
}

/** `Tomorrow 10:00 · Ana`, or that no time is set. */
export function describeAppointmentTime({ slot }: Appointment, today: string): string {
  return slot ? `${formatDayAndTime(slot.startsAt, today)} · ${slot.provider.firstName}` : 'No time chosen';
}
