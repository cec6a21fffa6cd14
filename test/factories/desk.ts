import { randomUUID } from 'node:crypto';
import { database } from '../testServer.ts';
import { callApi } from './api.ts';

export async function searchDeskMembers(staff, searchText) {
  return (await callApi(staff, 'GET', `/desk/members?search=${encodeURIComponent(searchText)}`)).members;
}

export function getMemberDetail(staff, member) {
  return callApi(staff, 'GET', `/desk/members/${member.id}`);
}

export async function addMemberAtDesk(staff, overrides = {}) {
  const member = {
    id: randomUUID(),
    firstName: 'Rosa',
    lastName: 'Ferrer',
    phone: null,
    email: null,
    birthDate: null,
    ...overrides,
  };
  await callApi(staff, 'POST', '/desk/members', member);
  return member;
}

export function editMemberAtDesk(staff, member, changes) {
  const { firstName, lastName, phone, email, birthDate } = member;
  return callApi(staff, 'PUT', `/desk/members/${member.id}`, {
    firstName,
    lastName,
    phone,
    email,
    birthDate,
    ...changes,
  });
}

export function setMemberSuspension(staff, member, isSuspended) {
  return callApi(staff, 'PUT', `/desk/members/${member.id}/suspension`, { isSuspended });
}

export function checkInAtDesk(staff, member, id = randomUUID()) {
  return callApi(staff, 'POST', `/desk/members/${member.id}/check-ins`, { id });
}

export function adjustMemberCredits(staff, member, creditChange, overrides = {}) {
  const adjustment = { id: randomUUID(), creditChange, expiresOn: null, description: 'Goodwill', ...overrides };
  return callApi(staff, 'POST', `/desk/members/${member.id}/credit-adjustments`, adjustment);
}

export async function freezeAtDesk(staff, member, startsOn, endsOn, id = randomUUID()) {
  const freeze = { id, startsOn, endsOn };
  await callApi(staff, 'POST', `/desk/members/${member.id}/freezes`, freeze);
  return freeze;
}

export function endFreezeAtDesk(staff, member, freeze) {
  return callApi(staff, 'DELETE', `/desk/members/${member.id}/freezes/${freeze.id}`);
}

export async function bookAtDesk(staff, member, session, overrides = {}) {
  const body = { id: randomUUID(), sessionId: session.id, isWaitlistAccepted: false, ...overrides };
  return (await callApi(staff, 'POST', `/desk/members/${member.id}/bookings`, body)).booking;
}

export function cancelAtDesk(staff, member, booking, { isCreditLossAccepted = false } = {}) {
  return callApi(staff, 'POST', `/desk/members/${member.id}/bookings/${booking.id}/cancellation`, {
    isCreditLossAccepted,
  });
}

export function getDeskOverview(staff) {
  return callApi(staff, 'GET', '/desk/overview');
}

export function sendDeskPromotion(staff, overrides = {}) {
  const promotion = {
    id: randomUUID(),
    title: 'Winter offer',
    body: 'Class packs cost less until Sunday.',
    destination: 'packs',
    ...overrides,
  };
  return callApi(staff, 'POST', '/desk/promotions', promotion);
}

/** The summaries of the audit entries about `member`, oldest first. */
export async function getMemberAuditSummaries(member) {
  const entries = await database
    .selectFrom('auditEntries')
    .select('summary')
    .where('subjectUserId', '=', member.id)
    .orderBy('sequenceNumber')
    .execute();
  return entries.map((entry) => entry.summary);
}
