import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { callApi } from '../../factories/api.ts';
import { bookSession, createSession } from '../../factories/bookings.ts';
import { sendChatMessage, sendInboxMessage } from '../../factories/chat.ts';
import {
  blockMember,
  createComment,
  createCommunityMember,
  createPost,
  followMember,
  likePost,
  reportPost,
} from '../../factories/community.ts';
import { createDoorVisit, issueDoorToken } from '../../factories/door.ts';
import { runQueuedJobs } from '../../factories/gym.ts';
import { uploadImage } from '../../factories/media.ts';
import { updateNotificationPreferences } from '../../factories/push.ts';
import { buyAppointment, chooseSlot, createAppointmentSlot } from '../../factories/shop.ts';
import { createStaff, updateUser } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

/** Values that occur nowhere but in this user's data. */
export const PERSONAL_DATA = {
  firstName: 'Zuriñe',
  lastName: 'Etxeberria',
  email: 'zuri@example.org',
  phone: '+34699887766',
  birthDate: '1983-09-21',
};
export const PRIVATE_TEXT = 'My knee hurts';

function insertRow(tableName, row) {
  return database.insertInto(tableName).values(row).returningAll().executeTakeFirstOrThrow();
}

async function createAccountRows(user) {
  const [userId, now] = [user.id, clock.now()];
  await insertRow('identities', {
    provider: 'apple',
    subject: 'apple-subject',
    userId,
    providerRefreshToken: 'apple-refresh-token',
    createdAt: now,
  });
  await insertRow('activationCodes', {
    codeHash: 'hash',
    userId,
    issuerId: userId,
    purpose: 'deviceMove',
    expiresAt: addDays(now, 1),
  });
  await insertRow('activationAttempts', { userId, attemptCount: 1, windowEndsAt: now });
  await insertRow('activationInvitations', { userId, requestedAt: now, sentAt: now });
  await insertRow('importedMemberKeys', { keyHash: 'hash', userId });
  await insertRow('auditEntries', {
    actorId: userId,
    subjectUserId: userId,
    category: 'account',
    summary: 'Changed the role',
    createdAt: now,
  });
  await updateNotificationPreferences(user, { arePromotionsEnabled: true });
  await callApi(user, 'PUT', '/me/avatar', { imageId: await uploadImage(user) });
}

async function createMembershipRows(user) {
  const [userId, now] = [user.id, clock.now()];
  await bookSession(user, await createSession());
  await insertRow('membershipFreezes', { userId, startsOn: '2027-06-01', endsOn: '2027-06-10' });
  await insertRow('creditAdjustments', { id: randomUUID(), userId, creditChange: 1, createdAt: now });
  await issueDoorToken(user);
  await createDoorVisit(user, now);
  await chooseSlot(user, await buyAppointment(user), await createAppointmentSlot({ startsAt: addDays(now, 3) }));
  await database.updateTable('orders').set({ withdrawalReason: PRIVATE_TEXT }).execute();
}

async function createCommunityRows(user, friend) {
  const post = await createPost(user, { imageIds: [await uploadImage(user)] });
  const friendPost = await createPost(friend);
  await createComment(user, friendPost);
  await likePost(user, friendPost);
  await reportPost(user, friendPost);
  await reportPost(friend, post);
  await followMember(user, friend);
  await followMember(friend, user);
  await blockMember(user, await createCommunityMember());
  await blockMember(await createCommunityMember(), user);
  await insertRow('acknowledgedMilestones', { userId: user.id, kind: 'streak', milestone: 4 });
}

async function createChatRows(user, friend) {
  const staff = await createStaff();
  await sendChatMessage(user, friend, PRIVATE_TEXT, { imageId: await uploadImage(user) });
  await sendChatMessage(friend, user, 'Get well soon', { imageId: await uploadImage(friend) });
  await sendChatMessage(user, 'reception', PRIVATE_TEXT);
  await sendInboxMessage(staff, user, `Hello ${user.firstName}`, { imageId: await uploadImage(staff) });
  // Participants are ordered by id: the user is second here, and first in the conversation with the friend.
  const firstUser = await createCommunityMember({ id: '00000000-0000-4000-8000-000000000001' });
  await sendChatMessage(user, firstUser, PRIVATE_TEXT);
}

async function createEmployeeRows(user, friend) {
  const [userId, now] = [user.id, clock.now()];
  await updateUser(user, { role: 'staff' });
  const { classTypeId, roomId } = await createSession({ trainerId: userId, startsAt: addDays(now, 2) });
  await insertRow('sessionSeries', {
    classTypeId,
    roomId,
    trainerId: userId,
    startTime: '10:00',
    durationMinutes: 60,
    capacity: 20,
    creditCost: 1,
  });
  await insertRow('shiftSeries', { userId, startTime: '09:00', endTime: '10:00' });
  const [startsAt, endsAt] = [subDays(now, 1), addHours(subDays(now, 1), 1)];
  const shift = await insertRow('shifts', {
    userId,
    status: 'closed',
    plannedStartsAt: startsAt,
    plannedEndsAt: endsAt,
    clockedInAt: startsAt,
    clockedOutAt: endsAt,
  });
  await insertRow('shiftCorrections', {
    shiftId: shift.id,
    actorId: userId,
    reason: 'Forgot to clock out',
    createdAt: now,
  });
  await insertRow('promotions', {
    id: randomUUID(),
    authorId: userId,
    title: 'Sale',
    body: 'Half price',
    destination: 'shop',
    pushRecipientCount: 0,
    createdAt: now,
  });
  await chooseSlot(
    friend,
    await buyAppointment(friend),
    await createAppointmentSlot({ startsAt: addDays(now, 4), provider: user }),
  );
}

/** A member with a row in every table that references users. With `isEmployee`, also in the employees' tables. */
export async function createUserInEveryTable({ isEmployee }) {
  const user = await createCommunityMember({ ...PERSONAL_DATA, creditCount: 3 });
  const friend = await createCommunityMember({ id: 'ffffffff-ffff-4fff-bfff-ffffffffffff' });
  await createAccountRows(user);
  await createMembershipRows(user);
  await createChatRows(user, friend);
  await createCommunityRows(user, friend);
  if (isEmployee) {
    await createEmployeeRows(user, friend);
  }
  await runQueuedJobs();
  return user;
}
