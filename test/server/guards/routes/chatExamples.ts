import { sendChatMessage } from '../../../factories/chat.ts';
import { uploadImage } from '../../../factories/media.ts';
import { createMember } from '../../../factories/users.ts';
import { createOwnRowAccess, MEMBER_ACCESS, OWN_ROW_ACCESS, STAFF_ACCESS } from '../expectedAccess.ts';

/** Resolves to a new member who has written to `recipient`. */
async function createSenderParams(recipient) {
  const sender = await createMember({ creditCount: 1 });
  await sendChatMessage(sender, recipient, 'Hello');
  return { id: sender.id };
}

async function createMessageBody(sender) {
  return { id: crypto.randomUUID(), text: 'See you there', imageId: await uploadImage(sender) };
}

export const chatExamples = {
  'GET /chats': { access: MEMBER_ACCESS },
  // `:id` is the peer, so each caller reads their own thread with that user.
  'GET /chats/:id': {
    access: MEMBER_ACCESS,
    createRequest: async ({ caller }) => ({ params: await createSenderParams(caller) }),
  },
  'POST /chats/:id/messages': {
    access: MEMBER_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async ({ caller }) => ({
      params: await createSenderParams(caller),
      body: await createMessageBody(caller),
    }),
  },
  'POST /chats/:id/read': {
    access: createOwnRowAccess('ignored'),
    acceptedUnknownIds: ['params.id'],
    createRequest: async ({ member }) => ({ params: await createSenderParams(member), body: { sequenceNumber: 1 } }),
  },
  'DELETE /messages/:id': {
    access: OWN_ROW_ACCESS,
    createRequest: async ({ member, anotherMember }) => ({
      params: { id: (await sendChatMessage(member, anotherMember, 'Hello')).id },
    }),
  },
  'POST /messages/:id/reports': {
    access: OWN_ROW_ACCESS,
    async createRequest({ member }) {
      const message = await sendChatMessage(await createMember({ creditCount: 1 }), member, 'Buy now');
      return { params: { id: message.id }, body: { reason: 'spam' } };
    },
  },
  'GET /inbox': { access: STAFF_ACCESS },
  'GET /inbox/:id': {
    access: STAFF_ACCESS,
    createRequest: async () => ({ params: await createSenderParams('reception') }),
  },
  'POST /inbox/:id/messages': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async ({ caller }) => ({
      params: await createSenderParams('reception'),
      body: await createMessageBody(caller),
    }),
  },
  'POST /inbox/:id/read': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async () => ({ params: await createSenderParams('reception'), body: { sequenceNumber: 1 } }),
  },
  'POST /inbox/:id/answered': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async () => ({ params: await createSenderParams('reception') }),
  },
};
