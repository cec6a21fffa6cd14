import type { Topic } from '@gym/contract/topics';
import type { Database } from '../../database/database.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { getAudience, type ChatSide } from './chatSide.ts';

/** Tells both sides to refetch read state, deletions and badges. */
export async function publishConversationChange(database: Database, { ownerId, peerId }: ChatSide): Promise<void> {
  for (const partyId of [ownerId, peerId]) {
    const topics: Topic[] = partyId === null ? ['conversations', 'desk'] : ['conversations'];
    await publishLiveEvent(database, { type: 'dataChanged', topics, audience: getAudience(partyId) });
  }
}
