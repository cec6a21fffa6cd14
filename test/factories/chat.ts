import { randomUUID } from 'node:crypto';
import { callApi } from './api.ts';
import { createMember } from './users.ts';

/** The API path of the thread with `peer`, a user or 'reception'. */
export function getChatUrl(peer) {
  return `/chats/${peer.id ?? peer}`;
}

/** Two members with public profiles and a class pack, who may message each other. */
export async function createChatMembers() {
  return [
    await createMember({ creditCount: 1 }),
    await createMember({ creditCount: 1, firstName: 'Dani', lastName: 'Kovac' }),
  ];
}

export function sendChatMessage(sender, peer, text, overrides = {}) {
  return callApi(sender, 'POST', `${getChatUrl(peer)}/messages`, {
    id: randomUUID(),
    text,
    imageId: null,
    ...overrides,
  });
}

export function sendInboxMessage(staff, member, text, overrides = {}) {
  return callApi(staff, 'POST', `/inbox/${member.id}/messages`, {
    id: randomUUID(),
    text,
    imageId: null,
    ...overrides,
  });
}

/** The texts of the latest messages that `user` sees in the thread with `peer`, oldest first. */
export async function getChatTexts(user, peer) {
  return (await callApi(user, 'GET', getChatUrl(peer))).messages.map((message) => message.text);
}
