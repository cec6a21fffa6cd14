import type { Topic } from '@gym/contract/topics';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export const LIVE_CHANNEL = 'live_events';

export type Audience = 'everyone' | 'staff' | { userIds: string[] };

/** Events carry ids only: a NOTIFY payload is limited to 8,000 bytes. */
export type LiveEvent =
  | { type: 'sessionChanged'; sessionId: string }
  | { type: 'dataChanged'; topics: Topic[]; audience: Audience }
  | { type: 'messageSent'; messageId: string }
  /** Closes the user's sockets, or only those of `authSessionId`. */
  | { type: 'accessChanged'; userId: string; authSessionId?: string };

/** Inside a transaction, PostgreSQL delivers the event on commit. */
export async function publishLiveEvent(database: Database, event: LiveEvent): Promise<void> {
  await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(event)})`.execute(database);
}

const USER_IDS_PER_EVENT = 150;

/** Tells the devices of `userIds` to refetch `topics`. */
export async function publishUserDataChange(database: Database, userIds: string[], topics: Topic[]): Promise<void> {
  for (let index = 0; index < userIds.length; index += USER_IDS_PER_EVENT) {
    const audience = { userIds: userIds.slice(index, index + USER_IDS_PER_EVENT) };
    await publishLiveEvent(database, { type: 'dataChanged', topics, audience });
  }
}
