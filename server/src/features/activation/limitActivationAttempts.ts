import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';

const MAX_ATTEMPT_COUNT = 5;
const WINDOW_MINUTES = 15;

/** Counts in the database, so that the limit holds across processes, and outside the transaction that a wrong code rolls back. */
export async function limitActivationAttempts({ database, clock }: Dependencies, userId: string): Promise<void> {
  const now = clock.now();
  await database
    .deleteFrom('activationAttempts')
    .where('userId', '=', userId)
    .where('windowEndsAt', '<=', now)
    .execute();
  const { attemptCount, windowEndsAt } = await database
    .insertInto('activationAttempts')
    .values({ userId, attemptCount: 1, windowEndsAt: addMinutes(now, WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({ attemptCount: eb('activationAttempts.attemptCount', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new HttpError(
      429,
      'activation_attempts_exceeded',
      `user ${userId} exceeded ${MAX_ATTEMPT_COUNT} attempts in ${WINDOW_MINUTES} minutes`,
      {
        minuteCount: differenceInMinutes(windowEndsAt, now, { roundingMethod: 'ceil' }),
      },
    );
  }
}
