import type { Dependencies } from '../../dependencies.ts';
import type { Actor } from '../../http/server.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { enqueueEntitlementChecks } from '../bookings/cancelIneligibleBooking.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { assertCanManageAccount, lockMember, publishMemberChange } from './memberQueries.ts';

/** Suspending closes the member's sockets and cancels their future bookings with a refund. */
export function setSuspension(
  dependencies: Dependencies,
  actor: Actor,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const member = await lockMember(transaction, userId);
    assertCanManageAccount(actor, member);
    if ((member.suspendedAt !== null) === isSuspended) {
      return;
    }

    const now = dependencies.clock.now();
    await transaction
      .updateTable('users')
      .set({ suspendedAt: isSuspended ? now : null })
      .where('id', '=', userId)
      .execute();
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      subjectUserId: userId,
      category: 'account',
      summary: isSuspended ? 'Suspended the account' : 'Reinstated the account',
      createdAt: now,
    });
    await publishMemberChange(transaction, userId);
    if (isSuspended) {
      await enqueueEntitlementChecks(dependencies, transaction, userId);
      await publishLiveEvent(transaction, { type: 'accessChanged', userId });
    }
  });
}
