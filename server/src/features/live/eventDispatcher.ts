import { Mutex } from 'async-mutex';
import type { Database } from '../../database/database.ts';
import { getMessageFrames } from '../chat/getMessageFrames.ts';
import { getSessionCounts } from './liveQueries.ts';
import type { LiveEvent } from './publishLiveEvent.ts';
import type { SocketRegistry } from './socketRegistry.ts';

const SESSION_COUNTS_DELAY_MS = 500;

export interface EventDispatcher {
  dispatchEvent(event: LiveEvent): void;
  stop(): Promise<void>;
}

/** Turns events into frames. `onFailure` is called when an event could not be delivered. */
export function createEventDispatcher(
  database: Database,
  registry: SocketRegistry,
  onFailure: (error: unknown) => void,
): EventDispatcher {
  // Deliveries that read the database run one at a time, so that their frames leave in commit order.
  const deliveryMutex = new Mutex();
  const changedSessionIds = new Set<string>();
  let sessionCountsTimer: NodeJS.Timeout | undefined;

  function enqueueDelivery(deliver: () => Promise<void>): void {
    deliveryMutex.runExclusive(deliver).catch(onFailure);
  }

  async function deliverMessage(messageId: string): Promise<void> {
    for (const { audience, frame } of await getMessageFrames(database, messageId)) {
      registry.sendFrame(audience, frame);
    }
  }

  async function deliverSessionCounts(): Promise<void> {
    const sessionIds = [...changedSessionIds];
    changedSessionIds.clear();
    sessionCountsTimer = undefined;
    registry.sendFrame('everyone', { type: 'sessionCounts', sessions: await getSessionCounts(database, sessionIds) });
  }

  return {
    dispatchEvent(event) {
      switch (event.type) {
        case 'dataChanged':
          registry.sendFrame(event.audience, { type: 'dataChanged', topics: event.topics });
          break;
        case 'accessChanged':
          registry.closeUserSockets(event.userId, event.authSessionId);
          break;
        case 'messageSent':
          enqueueDelivery(() => deliverMessage(event.messageId));
          break;
        case 'sessionChanged':
          // A burst of bookings costs one statement and one frame per delay.
          changedSessionIds.add(event.sessionId);
          sessionCountsTimer ??= setTimeout(() => enqueueDelivery(deliverSessionCounts), SESSION_COUNTS_DELAY_MS);
          break;
      }
    },

    async stop() {
      clearTimeout(sessionCountsTimer);
      await deliveryMutex.waitForUnlock();
    },
  };
}
