import { getThreadPath, RECEPTION_NAME } from '@gym/contract/chat';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { getOppositeSide, toChatAddress, type ChatSide } from './chatSide.ts';

const MAX_PREVIEW_LENGTH = 140;

function formatPreview(text: string): string {
  const characters = Array.from(text);
  if (characters.length === 0) {
    return 'Sent a photo';
  }
  return characters.length > MAX_PREVIEW_LENGTH ? `${characters.slice(0, MAX_PREVIEW_LENGTH).join('')}…` : text;
}

/** The users who read the mailbox of `partyId`. */
async function getReaderIds(transaction: Transaction, partyId: string | null): Promise<string[]> {
  if (partyId !== null) {
    return [partyId];
  }
  const staff = await transaction
    .selectFrom('users')
    .select('id')
    .where('role', 'in', ['staff', 'owner'])
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  return staff.map((user) => user.id);
}

/** A thread's notification uses the thread's path as its deduplicationKey, so each user has at most one. */
async function deleteNotifications(transaction: Transaction, userIds: string[], path: string): Promise<string[]> {
  if (userIds.length === 0) {
    return [];
  }
  const rows = await transaction
    .deleteFrom('notifications')
    .where('userId', 'in', userIds)
    .where('deduplicationKey', '=', path)
    .returning('userId')
    .execute();
  return rows.map((row) => row.userId);
}

/** Removes the notification of the thread's latest message from the users who read `side`. */
export async function withdrawMessageNotification(transaction: Transaction, side: ChatSide): Promise<void> {
  const readerIds = await getReaderIds(transaction, side.ownerId);
  const userIds = await deleteNotifications(transaction, readerIds, getThreadPath(toChatAddress(side)));
  await publishUserDataChange(transaction, userIds, ['notifications']);
}

/** Replaces the notification of the thread's previous message. */
export async function notifyRecipient(
  dependencies: Dependencies,
  transaction: Transaction,
  senderSide: ChatSide,
  { senderId, text }: { senderId: string; text: string },
): Promise<void> {
  const path = getThreadPath(toChatAddress(getOppositeSide(senderSide)));
  const userIds = (await getReaderIds(transaction, senderSide.peerId)).filter((userId) => userId !== senderId);
  const sender = await transaction
    .selectFrom('users')
    .select(['firstName', 'lastName'])
    .where('id', '=', senderId)
    .executeTakeFirstOrThrow();
  const title = senderSide.ownerId === null ? RECEPTION_NAME : `${sender.firstName} ${sender.lastName}`;

  await deleteNotifications(transaction, userIds, path);
  await createNotifications(
    dependencies,
    transaction,
    userIds.map((userId) => ({
      userId,
      senderId,
      workflow: 'new-message',
      title,
      body: formatPreview(text),
      path,
      deduplicationKey: path,
    })),
  );
}
