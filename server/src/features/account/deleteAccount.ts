import type { DeletionRequest } from '@gym/contract/account';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { signOutAllDevices } from '../auth/authSessions.ts';
import { enqueueEntitlementChecks } from '../bookings/cancelIneligibleBooking.ts';
import { eraseUserMessages } from '../chat/eraseUserMessages.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { deleteImages, deleteUserImages } from '../media/deleteImages.ts';
import { eraseCommunityData } from '../posts/communityAccountData.ts';
import { lockUserAndOwners } from '../team/lockUserAndOwners.ts';
import { deleteIdentities } from './deleteIdentities.ts';
import { endEmployment } from './endEmployment.ts';

/** Tables whose rows are deleted by their userId, each before the tables that it references. */
const ERASED_TABLES = [
  'notifications',
  'notificationPreferences',
  'memberships',
  'membershipFreezes',
  'creditLedgerEntries',
  'creditGrants',
  'creditAdjustments',
  'doorTokens',
  'activationCodes',
  'activationAttempts',
  'activationInvitations',
] as const;

/** The users row stays, because orders, shifts, past bookings and posts reference it. */
const ANONYMOUS_COLUMNS = {
  firstName: 'Former',
  lastName: 'member',
  role: 'member',
  email: null,
  phone: null,
  birthDate: null,
} as const;

interface AccountDeletion extends DeletionRequest {
  userId: string;
  /** The user, or an owner who acts on their request. */
  actorId: string;
}

async function eraseMessagesAndPhotos(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await eraseUserMessages(transaction, userId);
  await transaction.deleteFrom('notifications').where('senderId', '=', userId).execute();
  await deleteUserImages(dependencies, transaction, userId);
  const receptionImages = await transaction
    .selectFrom('images')
    .select('id')
    .where('recipientId', '=', userId)
    .where('purpose', '=', 'receptionMessage')
    .execute();
  await deleteImages(
    dependencies,
    transaction,
    receptionImages.map((image) => image.id),
  );
}

async function cancelAppointments(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('appointments')
    .set({ status: 'cancelled' })
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('status', '=', 'unscheduled'), eb('status', '=', 'scheduled').and('startsAt', '>', now)]))
    .execute();
}

/** docs/privacy.md lists what is erased and what is kept. Repeating the request changes nothing. */
export function deleteAccount(
  dependencies: Dependencies,
  { userId, actorId, isPostTextErased }: AccountDeletion,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // Comes first, because orders are locked before users.
    await transaction
      .updateTable('orders')
      .set({ withdrawalReason: '', withdrawalReply: '' })
      .where('userId', '=', userId)
      .execute();
    const { isDeleted, isLastOwner } = await lockUserAndOwners(transaction, userId);
    if (isDeleted) {
      return;
    }
    if (isLastOwner) {
      throw new ConflictError('last_owner_undeletable', `user ${userId} is the last owner`);
    }
    const now = dependencies.clock.now();

    await signOutAllDevices(transaction, userId);
    await deleteIdentities(dependencies, transaction, userId);
    await enqueueEntitlementChecks(dependencies, transaction, userId);
    await cancelAppointments(transaction, userId, now);
    await endEmployment(dependencies, transaction, userId);

    await eraseCommunityData(transaction, userId, { isTextErased: isPostTextErased, now });
    await eraseMessagesAndPhotos(dependencies, transaction, userId);
    for (const table of ERASED_TABLES) {
      await transaction.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await transaction.updateTable('accessEvents').set({ userId: null }).where('userId', '=', userId).execute();
    await transaction
      .updateTable('users')
      .set({ ...ANONYMOUS_COLUMNS, deletedAt: now })
      .where('id', '=', userId)
      .execute();

    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: userId,
      category: 'account',
      summary: 'Deleted the account',
      createdAt: now,
    });
    await publishLiveEvent(transaction, {
      type: 'dataChanged',
      topics: ['members', 'team', 'slots', 'shifts', 'desk'],
      audience: 'staff',
    });
  });
}
