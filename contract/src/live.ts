import { z } from 'zod';
import { chatAddressSchema, messageSchema } from './chat.ts';
import { idSchema } from './common.ts';
import { topicSchema } from './topics.ts';

export const LIVE_PATH = '/live';

/** The server sends a `heartbeat` frame this often. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** The token was rejected or the user's access changed. The app reloads its user before it reconnects. */
export const ACCESS_CLOSE_CODE = 4401;

/** The only frame that a device sends. A token in the URL would end up in access logs. */
export const authenticationFrameSchema = z.object({ accessToken: z.string() });

const sessionCountsSchema = z.object({ sessionId: idSchema, bookedCount: z.int(), waitlistCount: z.int() });
export type SessionCounts = z.infer<typeof sessionCountsSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  /** No later event is lost while the socket stays open. The device fetches what it missed before. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('dataChanged'), topics: z.array(topicSchema) }),
  z.object({ type: z.literal('sessionCounts'), sessions: z.array(sessionCountsSchema) }),
  z.object({ type: z.literal('message'), address: chatAddressSchema, message: messageSchema }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
