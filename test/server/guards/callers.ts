import { createReader } from '../../factories/door.ts';
import { createMember, createOwner, createStaff, createTrainer } from '../../factories/users.ts';
import { clock } from '../../testServer.ts';

// `notOnboarded` and `suspended` have the highest role, so that only their state can explain a refusal.
const callerFactories = {
  anonymous: async () => ({}),
  reader: async () => ({ accessToken: (await createReader()).key }),
  notOnboarded: () => createOwner({ onboardedAt: null }),
  suspended: () => createOwner({ suspendedAt: clock.now() }),
  member: () => createMember({ membership: {} }),
  anotherMember: () => createMember({ membership: {} }),
  trainer: () => createTrainer(),
  anotherTrainer: () => createTrainer(),
  staff: () => createStaff(),
  owner: () => createOwner(),
};

/** One caller per key of a route's `access`. */
export async function createCallers() {
  const callers = {};
  for (const [name, createCaller] of Object.entries(callerFactories)) {
    callers[name] = await createCaller();
  }
  return callers;
}

/** The first allowed caller of `access`, trying the ordinary users before the others. */
export function getAllowedCallerName(access) {
  return ['member', 'trainer', 'staff', 'owner', ...Object.keys(access)].find((name) => access[name] === 'allowed');
}
