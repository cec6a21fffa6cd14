import {
  conversationPageSchema,
  inboxQuerySchema,
  markMessagesReadRequestSchema,
  messageSchema,
  peerIdSchema,
  sendMessageRequestSchema,
  threadPageSchema,
  threadQuerySchema,
  type Mailbox,
} from '@gym/contract/chat';
import { idParamsSchema, idSchema, pageQuerySchema } from '@gym/contract/common';
import { reportRequestSchema } from '@gym/contract/moderation';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Access, Server } from '../../http/server.ts';
import { toChatSide } from './chatSide.ts';
import { deleteMessage } from './deleteMessage.ts';
import { getChatsPage, getInboxPage } from './getConversationPage.ts';
import { getThreadPage } from './getThreadPage.ts';
import { markConversationAnswered } from './markConversationAnswered.ts';
import { markMessagesRead } from './markMessagesRead.ts';
import { reportMessage } from './reportMessage.ts';
import { sendMessage } from './sendMessage.ts';

/** `:id` is the peer: a user id, or `reception` in the user's own mailbox. */
function registerThreadRoutes(server: Server, dependencies: Dependencies, mailbox: Mailbox, access: Access): void {
  const config = { access };
  const params = z.object({ id: mailbox === 'chats' ? peerIdSchema : idSchema });

  server.get(
    `/${mailbox}/:id`,
    { config, schema: { params, querystring: threadQuerySchema, response: { 200: threadPageSchema } } },
    ({ actor, params, query }) =>
      getThreadPage(dependencies.database, actor, toChatSide(actor.id, mailbox, params.id), query),
  );

  server.post(
    `/${mailbox}/:id/messages`,
    { config, schema: { params, body: sendMessageRequestSchema, response: { 200: messageSchema } } },
    ({ actor, params, body }) => sendMessage(dependencies, actor, toChatSide(actor.id, mailbox, params.id), body),
  );

  server.post(
    `/${mailbox}/:id/read`,
    { config, schema: { params, body: markMessagesReadRequestSchema } },
    async ({ actor, params, body }, reply) => {
      await markMessagesRead(dependencies, toChatSide(actor.id, mailbox, params.id), body.sequenceNumber);
      return reply.status(204).send();
    },
  );
}

export function registerChatRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;
  registerThreadRoutes(server, dependencies, 'chats', 'member');
  registerThreadRoutes(server, dependencies, 'inbox', 'staff');

  server.get(
    '/chats',
    { schema: { querystring: pageQuerySchema, response: { 200: conversationPageSchema } } },
    ({ actor, query }) => getChatsPage(database, actor.id, query.cursor),
  );

  server.get(
    '/inbox',
    {
      config: { access: 'staff' },
      schema: { querystring: inboxQuerySchema, response: { 200: conversationPageSchema } },
    },
    ({ query }) => getInboxPage(database, query.filter, query.cursor),
  );

  server.post(
    '/inbox/:id/answered',
    { config: { access: 'staff' }, schema: { params: idParamsSchema } },
    async ({ actor, params }, reply) => {
      await markConversationAnswered(database, toChatSide(actor.id, 'inbox', params.id));
      return reply.status(204).send();
    },
  );

  server.delete('/messages/:id', { schema: { params: idParamsSchema } }, async ({ actor, params }, reply) => {
    await deleteMessage(dependencies, actor.id, params.id);
    return reply.status(204).send();
  });

  server.post(
    '/messages/:id/reports',
    { schema: { params: idParamsSchema, body: reportRequestSchema } },
    async ({ actor, params, body }, reply) => {
      await reportMessage(dependencies, actor, params.id, body.reason);
      return reply.status(204).send();
    },
  );
}
