import { addHours } from 'date-fns/addHours';
import { createRoom, createSession, joinWaitlist } from '../../../factories/bookings.ts';
import { createClassPack, createProduct } from '../../../factories/shop.ts';
import { createMember, createPlan, createStaff, createTrainer } from '../../../factories/users.ts';
import { clock } from '../../../testServer.ts';

export const MEMBER_COUNT = 6;
export const SESSION_COUNT = 20;
export const INITIAL_STOCK_COUNT = 3;
/** Most commands go to this many sessions, which start out full and with a waitlist. */
export const POPULAR_SESSION_COUNT = 4;

/** Pairs of simultaneous sessions of 2 spots, every 6 hours. The latest come first, so the popular ones stay open longest. */
async function createSessions() {
  const assignments = [
    { trainerId: (await createTrainer()).id, roomId: (await createRoom()).id },
    { trainerId: (await createTrainer()).id, roomId: (await createRoom({ name: 'Studio 2' })).id },
  ];
  const sessions = [];
  for (let index = 0; index < SESSION_COUNT; index += 1) {
    const startsAt = addHours(clock.now(), 57 - 6 * Math.floor(index / 2));
    sessions.push(await createSession({ ...assignments[index % 2], startsAt, capacity: 2 }));
  }
  return sessions;
}

/** Half of the members pay with credits and half have unlimited classes. */
export async function createContendedGym() {
  const members = [];
  for (let index = 0; index < MEMBER_COUNT; index += 1) {
    members.push(await createMember(index < MEMBER_COUNT / 2 ? { creditCount: 3 } : { membership: {} }));
  }
  const sessions = await createSessions();
  for (const [sessionIndex, session] of sessions.slice(0, POPULAR_SESSION_COUNT).entries()) {
    for (const member of members.filter((_, memberIndex) => memberIndex % 2 === sessionIndex % 2)) {
      await joinWaitlist(member, session);
    }
  }
  const plans = [
    await createClassPack({ creditCount: 3, durationDays: 2 }),
    await createPlan({ hasUnlimitedClasses: true }),
    await createProduct({ stockCount: INITIAL_STOCK_COUNT }),
  ];
  return { staff: await createStaff(), members, sessions, plans };
}
