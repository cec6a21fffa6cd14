import { z } from 'zod';
import { createTextSchema, gymTimeSchema, idSchema, personSchema } from './common.ts';

export const MAX_MESSAGE_LENGTH = 2000;
export const RECEPTION_ID = 'reception';
export const RECEPTION_NAME = 'Gym reception';

export const peerIdSchema = z.union([idSchema, z.literal(RECEPTION_ID)]);

/**
 * A conversation as one of its two sides names it. `chats` is the user's own mailbox, and `inbox` is reception's, which
 * staff share. No address names a conversation of two other users.
 */
export const chatAddressSchema = z.object({ mailbox: z.enum(['chats', 'inbox']), peerId: peerIdSchema });
export type ChatAddress = z.infer<typeof chatAddressSchema>;
export type Mailbox = ChatAddress['mailbox'];

/** The app route of a thread, which is also the path of its notifications. */
export function getThreadPath({ mailbox, peerId }: ChatAddress): string {
  return mailbox === 'inbox' ? `/desk/chats/${peerId}` : `/chats/${peerId}`;
}

export const messageSchema = z.object({
  id: idSchema,
  /** Consecutive from 1 within a conversation, in commit order. */
  sequenceNumber: z.int(),
  /** True when the reader's side sent it; in the inbox that includes colleagues. */
  isOutgoing: z.boolean(),
  senderId: idSchema,
  /** The first name of the employee who wrote for reception. */
  staffName: z.string().nullable(),
  text: z.string(),
  imageId: idSchema.nullable(),
  sentAt: gymTimeSchema,
});
export type Message = z.infer<typeof messageSchema>;

const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const sendMessageRequestSchema = z
  .object({ id: idSchema, text: messageTextSchema, imageId: idSchema.nullable() })
  .refine(({ text, imageId }) => text !== '' || imageId !== null, { path: ['text'], error: 'Write a message' });
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

export const markMessagesReadRequestSchema = z.object({ sequenceNumber: z.int32().min(1) });

/** Why the reader cannot write to the peer. Each is also the error code of a refused message. */
const messagingRestrictionSchema = z.enum([
  'chat_blocked',
  'chat_former_member',
  'chat_mutual_follow_required',
  'community_access_required',
  'posting_suspended',
]);
export type MessagingRestriction = z.infer<typeof messagingRestrictionSchema>;

const sequenceNumberParamSchema = z.coerce.number().pipe(z.int32().min(0)).optional();

/** With neither parameter, the response holds the latest messages. */
export const threadQuerySchema = z
  .object({ after: sequenceNumberParamSchema, before: sequenceNumberParamSchema })
  .refine(({ after, before }) => after === undefined || before === undefined, {
    path: ['before'],
    error: 'before cannot be combined with after',
  });
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const threadPageSchema = z.object({
  /** Null for reception. */
  peer: personSchema.nullable(),
  restriction: messagingRestrictionSchema.nullable(),
  /** Oldest first, without deleted messages. */
  messages: z.array(messageSchema),
  /** The page holds every message from `fromSequenceNumber` to `toSequenceNumber`, both inclusive. */
  fromSequenceNumber: z.int(),
  toSequenceNumber: z.int(),
  lastSequenceNumber: z.int(),
  /** The latest incoming message that the reader's side has read, and the latest outgoing one that the peer has. */
  readSequenceNumber: z.int(),
  peerReadSequenceNumber: z.int(),
  /** Lets a device drop messages that it fetched before their deletion. */
  deletedSequenceNumbers: z.array(z.int()),
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

const conversationSchema = z.object({
  /** The peer's id. */
  id: peerIdSchema,
  peer: personSchema.nullable(),
  lastMessage: messageSchema.pick({ isOutgoing: true, text: true, sentAt: true }).nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationPageSchema = z.object({
  items: z.array(conversationSchema),
  nextCursor: idSchema.nullable(),
  /** Unread messages in the whole mailbox. */
  unreadCount: z.int(),
});
export type ConversationPage = z.infer<typeof conversationPageSchema>;

const inboxFilterSchema = z.enum(['unanswered', 'all']);
export type InboxFilter = z.infer<typeof inboxFilterSchema>;

export const inboxQuerySchema = z.object({ cursor: idSchema.optional(), filter: inboxFilterSchema.default('all') });
