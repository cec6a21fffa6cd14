import { ACCESS_CLOSE_CODE } from '@gym/contract/live';
import { createAuthSession } from '@gym/server/features/auth/authSessions';
import { publishLiveEvent, publishUserDataChange } from '@gym/server/features/live/publishLiveEvent';
import { addHours } from 'date-fns/addHours';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { callApi, getAccessToken } from '../../factories/api.ts';
import { bookSession, cancelBooking, createSession, joinWaitlist } from '../../factories/bookings.ts';
import { createChatMembers, sendChatMessage } from '../../factories/chat.ts';
import { connectDevice, openSocket, terminateListenConnections } from '../../factories/live.ts';
import { createMember, createStaff } from '../../factories/users.ts';
import { clock, database, dependencies } from '../../testServer.ts';

function publishToEveryone() {
  return publishLiveEvent(database, { type: 'dataChanged', topics: ['gym'], audience: 'everyone' });
}

test.each([
  ['text that is not JSON', 'hello'],
  ['no token', '{}'],
  ['an invalid token', '{"accessToken":"invalid"}'],
])('closes a socket whose first frame has %s', async (_description, firstFrame) => {
  const device = await openSocket(firstFrame);

  expect(await device.closeCode).toBe(ACCESS_CLOSE_CODE);
});

test('closes a socket whose token has expired', async () => {
  const accessToken = await getAccessToken(await createMember());
  clock.setTime(addHours(clock.now(), 2));

  const device = await openSocket(JSON.stringify({ accessToken }));

  expect(await device.closeCode).toBe(ACCESS_CLOSE_CODE);
});

test('closes the socket of a suspended member', async () => {
  const member = await createMember({ suspendedAt: clock.now() });

  const device = await openSocket(JSON.stringify({ accessToken: member.accessToken }));

  expect(await device.closeCode).toBe(ACCESS_CLOSE_CODE);
});

test('signing out closes the socket of that device and no other', async () => {
  const member = await createMember();
  const { accessToken } = await createAuthSession(dependencies, database, member.id);
  const signedOutDevice = await connectDevice(member);
  const otherDevice = await connectDevice({ id: member.id, authSessionId: decodeJwt(accessToken).sid });

  await callApi(null, 'POST', '/auth/sign-out', { refreshToken: member.refreshToken });
  await publishToEveryone();

  expect(await signedOutDevice.closeCode).toBe(ACCESS_CLOSE_CODE);
  expect(await otherDevice.waitForFrame('dataChanged')).toMatchObject({ topics: ['gym'] });
});

test('a data change reaches only its audience', async () => {
  const [member, otherMember] = await createChatMembers();
  const devices = await Promise.all([member, otherMember, await createStaff()].map((user) => connectDevice(user)));

  await publishUserDataChange(database, [member.id], ['orders']);
  await publishLiveEvent(database, { type: 'dataChanged', topics: ['desk'], audience: 'staff' });
  await publishToEveryone();

  const firstFrames = await Promise.all(devices.map((device) => device.waitForFrame('dataChanged')));
  expect(firstFrames.map((frame) => frame.topics)).toEqual([['orders'], ['gym'], ['desk']]);
});

test('changes to several sessions reach a device as one frame with their counts', async () => {
  const session = await createSession({ bookedCount: 3 });
  const nextSession = await createSession();
  const device = await connectDevice(await createMember());

  await database.transaction().execute(async (transaction) => {
    for (const sessionId of [session.id, nextSession.id]) {
      await publishLiveEvent(transaction, { type: 'sessionChanged', sessionId });
    }
  });

  const { sessions } = await device.waitForFrame('sessionCounts');
  expect(sessions.toSorted((a, b) => a.bookedCount - b.bookedCount)).toEqual([
    { sessionId: nextSession.id, bookedCount: 0, waitlistCount: 0 },
    { sessionId: session.id, bookedCount: 3, waitlistCount: 0 },
  ]);
});

test("another member's booking sends the counts and makes no device refetch", async () => {
  const [member, otherMember] = await createChatMembers();
  const session = await createSession();
  const device = await connectDevice(member);

  await bookSession(otherMember, session);

  await device.waitForFrame('sessionCounts');
  expect(device.frames).toEqual([
    { type: 'ready' },
    { type: 'sessionCounts', sessions: [{ sessionId: session.id, bookedCount: 1, waitlistCount: 0 }] },
  ]);
});

test("a promotion from the waitlist makes the member's device refetch its sessions", async () => {
  const [member, otherMember] = await createChatMembers();
  const session = await createSession({ capacity: 1 });
  const booking = await bookSession(otherMember, session);
  await joinWaitlist(member, session);
  const device = await connectDevice(member);

  await cancelBooking(otherMember, booking);

  await device.waitForFrame('sessionCounts');
  expect(device.frames.flatMap((frame) => frame.topics ?? [])).toContain('sessions');
});

test('a lost LISTEN connection closes the sockets, and the next socket restores it', async () => {
  const [marta, dani] = await createChatMembers();
  const firstDevice = await connectDevice(dani);

  await terminateListenConnections();
  await firstDevice.closeCode;
  const secondDevice = await connectDevice(dani);
  await sendChatMessage(marta, dani, 'Still there?');

  expect((await secondDevice.waitForFrame('message')).message.text).toBe('Still there?');
});
