import type { MembershipSummary } from '@gym/contract/memberships';
import type { Session } from '@gym/contract/sessions';
import { router } from 'expo-router';

/** Opens the Shop on the tab that would let the member book `session`. The Shop returns to it after the purchase. */
export function openShopForSession(session: Session, { status, hasUnlimitedClasses }: MembershipSummary): void {
  const isPackSuitable =
    status === 'frozen' || (!hasUnlimitedClasses && (status === 'active' || status === 'expiring'));
  router.dismissTo({
    pathname: '/shop',
    params: { tab: isPackSuitable ? 'packs' : 'memberships', sessionId: session.id },
  });
}
