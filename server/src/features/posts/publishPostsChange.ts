import type { Database } from '../../database/database.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';

/** Makes every connected device refetch its posts, so it is reserved for news and moderation. */
export function publishPostsChange(database: Database): Promise<void> {
  return publishLiveEvent(database, { type: 'dataChanged', topics: ['posts', 'comments'], audience: 'everyone' });
}
