import { createFakeIdentityToken } from '@gym/dev/fakeIdentity.ts';
import { decodeJwt } from 'jose';
import { clock, database, dependencies } from '../testServer.ts';
import { callApi } from './api.ts';
import { createCreditGrant, createMember, createMembership } from './users.ts';

/** Signs in through the API, and resolves to the user with the tokens of that device. */
export async function signInWithSubject(subject, provider = 'apple') {
  const { nonce } = await callApi(null, 'POST', '/auth/nonces');
  const identityToken = createFakeIdentityToken(subject, nonce);
  const { user, tokens } = await callApi(null, 'POST', '/auth/sign-in', { provider, nonce, identityToken });
  return { ...user, ...tokens, authSessionId: decodeJwt(tokens.accessToken).sid };
}

/** A member record that nobody has signed in to. It takes the options of `createMember`. */
export async function createUnlinkedMember({ creditCount = 0, membership = undefined, ...columns } = {}) {
  const record = await database
    .insertInto('users')
    .values({
      firstName: 'Lucía',
      lastName: 'Muñoz',
      phone: '+34 612 345 678',
      birthDate: '1990-05-17',
      createdAt: clock.now(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (creditCount > 0) {
    await createCreditGrant(record, { creditCount });
  }
  if (membership) {
    await createMembership(record, membership);
  }
  return record;
}

/** An onboarded member who signs in with Apple as `subject`. */
export async function createLinkedMember(subject, overrides = {}) {
  const member = await createMember(overrides);
  await database
    .insertInto('identities')
    .values({ provider: 'apple', subject, userId: member.id, createdAt: clock.now() })
    .execute();
  return member;
}

export async function issueMemberCode(employee, member, { isRelinkAccepted = false } = {}) {
  return (await callApi(employee, 'POST', `/members/${member.id}/activation-code`, { isRelinkAccepted })).code;
}

export async function issueOwnCode(user) {
  return (await callApi(user, 'POST', '/me/activation-code')).code;
}

export function redeemCode(user, code) {
  return callApi(user, 'POST', '/me/activation', { code });
}

export function findActivationCode(text) {
  return text.match(/\b\w{4}-\w{4}-\w{4}\b/)[0];
}

export function getMailedCode(address) {
  return findActivationCode(dependencies.mailer.mails.findLast((mail) => mail.to === address).text);
}

export function getAuditEntriesAbout(user) {
  return database
    .selectFrom('auditEntries')
    .selectAll()
    .where('subjectUserId', '=', user.id)
    .orderBy('sequenceNumber')
    .execute();
}
