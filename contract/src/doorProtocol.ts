import { z } from 'zod';
import { idSchema } from './common.ts';

export const DOOR_SERVICE_UUID = '7a1f0001-5c3e-4b8a-9d26-0e4f6b7c8d90';
/** The phone writes a `DoorRequest` here, with response. */
export const REQUEST_CHARACTERISTIC_UUID = '7a1f0002-5c3e-4b8a-9d26-0e4f6b7c8d90';
/** The reader notifies a `DoorReply` here. It is readable too, because a notification is cut to the MTU. */
export const REPLY_CHARACTERISTIC_UUID = '7a1f0003-5c3e-4b8a-9d26-0e4f6b7c8d90';

export const doorTokenValueSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** `t` is the token. `u` is the user id, which no decision uses: the token names its user. */
const doorRequestSchema = z.object({ t: doorTokenValueSchema, u: idSchema });
export type DoorRequest = z.infer<typeof doorRequestSchema>;

const denialReasonSchema = z.enum([
  'expired',
  'token_used',
  'token_invalid',
  'membership_inactive',
  'gym_closed',
  'server_unreachable',
]);
export type DenialReason = z.infer<typeof denialReasonSchema>;

export const doorReplySchema = z.discriminatedUnion('r', [
  z.object({ r: z.literal('granted') }),
  z.object({ r: z.literal('denied'), why: denialReasonSchema }),
]);
export type DoorReply = z.infer<typeof doorReplySchema>;

function parsePayload<Message>(schema: z.ZodType<Message>, payload: string): Message | null {
  try {
    return schema.parse(JSON.parse(payload));
  } catch {
    return null;
  }
}

/** Returns null for a truncated or malformed payload. */
export function parseDoorRequest(payload: string): DoorRequest | null {
  return parsePayload(doorRequestSchema, payload);
}

/** Returns null for a truncated or malformed payload. */
export function parseDoorReply(payload: string): DoorReply | null {
  return parsePayload(doorReplySchema, payload);
}
