import type { Impact } from '@gym/contract/schedule';
import { formatCount } from '../../format';

/** `12 members will be notified, and 3 will be refunded.` */
export function describeImpact({ notifiedCount, refundedCount }: Impact): string {
  if (notifiedCount === 0) {
    return 'No member needs to be notified.';
  }
  const refunds = refundedCount > 0 ? `, and ${refundedCount} will be refunded` : '';
  return `${formatCount(notifiedCount, 'member')} will be notified${refunds}.`;
}

/** `this class` or `9 classes` */
export function describeSessionCount({ sessionCount }: Impact): string {
  return sessionCount > 1 ? `${sessionCount} classes` : 'this class';
}
