import type { MembershipSummary } from '@gym/contract/memberships';
import { formatCount, formatDate } from '../../format';

/** `4 expire 2 Apr`, or undefined when no credit has an expiry. */
export function describeCreditExpiry({ nextCreditExpiry }: MembershipSummary): string | undefined {
  if (!nextCreditExpiry) {
    return undefined;
  }
  return `${formatCount(nextCreditExpiry.creditCount, 'expires', 'expire')} ${formatDate(nextCreditExpiry.expiresOn, 'd MMM')}`;
}
