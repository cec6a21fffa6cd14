import * as fc from 'fast-check';
import { MEMBER_COUNT, POPULAR_SESSION_COUNT, SESSION_COUNT } from './contendedGym.ts';

const memberIndex = fc.nat(MEMBER_COUNT - 1);
const sessionIndex = fc.oneof(
  { weight: 2, arbitrary: fc.nat(POPULAR_SESSION_COUNT - 1) },
  { weight: 1, arbitrary: fc.nat(SESSION_COUNT - 1) },
);
/** Selects one of the rows that exist when the command runs. */
const rowIndex = fc.nat(50);
const planIndexes = fc.shuffledSubarray([0, 1, 2], { minLength: 1 });

function defineCommand(name, weight, fields) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) };
}

/** Each name is a key of `commands`. */
const command = fc.oneof(
  defineCommand('bookSession', 24, { memberIndex, sessionIndex }),
  defineCommand('cancelBooking', 12, { rowIndex }),
  defineCommand('changeCapacity', 4, { sessionIndex, capacity: fc.integer({ min: 1, max: 4 }) }),
  defineCommand('moveSession', 3, {
    sessionIndex,
    dayOffset: fc.nat(3),
    startTime: fc.constantFrom('08:30', '15:00', '21:00'),
  }),
  defineCommand('cancelSession', 1, { sessionIndex }),
  defineCommand('buyPlans', 8, { memberIndex, planIndexes, card: fc.constantFrom('approved', 'late', 'declined') }),
  defineCommand('settleCharge', 3, { rowIndex }),
  defineCommand('sellAtDesk', 3, { memberIndex, planIndexes }),
  defineCommand('refundOrder', 6, { rowIndex, amountCents: fc.constantFrom(undefined, 500) }),
  defineCommand('freezeMembership', 4, { memberIndex, dayOffset: fc.nat(3) }),
  defineCommand('deleteAccount', 1, { memberIndex }),
);

/** A round advances the clock, and runs its commands and the jobs. */
export const roundsArbitrary = fc.array(
  fc.record({
    clockAdvanceMinutes: fc.constantFrom(0, 2, 20, 170, 600, 1440),
    commands: fc.array(command, { minLength: 1, maxLength: 20, size: 'max' }),
  }),
  { minLength: 1, maxLength: 8, size: 'max' },
);
