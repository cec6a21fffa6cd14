import type { ServerFrame } from '@gym/contract/live';
import type { Database } from '../../database/database.ts';
import type { Audience } from '../live/publishLiveEvent.ts';
import { getAudience, getOppositeSide, toChatAddress } from './chatSide.ts';
import { findMessageRow, getSenderSide, toMessage } from './messageQueries.ts';

/** One frame for the devices of each side; none if the message was deleted in the meantime. */
export async function getMessageFrames(
  database: Database,
  messageId: string,
): Promise<{ audience: Audience; frame: ServerFrame }[]> {
  const row = await findMessageRow(database, messageId);
  if (!row || row.deletedAt) {
    return [];
  }

  const senderSide = getSenderSide(row);
  return [getOppositeSide(senderSide), senderSide].map((side) => ({
    audience: getAudience(side.ownerId),
    frame: { type: 'message', address: toChatAddress(side), message: toMessage(row, side.ownerId) },
  }));
}
