import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { notifyStaff } from '../notifications/notifyStaff.ts';

async function hasUpcomingWork(transaction: Transaction, userId: string, now: Date): Promise<boolean> {
  const work = await transaction
    .selectFrom('sessions')
    .select('id')
    .where('trainerId', '=', userId)
    .where('status', '=', 'scheduled')
    .where('startsAt', '>', now)
    .unionAll(
      transaction
        .selectFrom('appointments')
        .select('id')
        .where('providerId', '=', userId)
        .where('status', '=', 'scheduled')
        .where('startsAt', '>', now),
    )
    .limit(1)
    .execute();
  return work.length > 0;
}

/** Removes the user's future shifts and slots. Past shifts stay, with the name. Call it before the name is erased. */
export async function endEmployment(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const now = dependencies.clock.now();
  await transaction.updateTable('shiftSeries').set({ nextDate: null }).where('userId', '=', userId).execute();
  await transaction
    .deleteFrom('shifts')
    .where('userId', '=', userId)
    .where('status', '=', 'planned')
    .where('plannedStartsAt', '>', now)
    .execute();
  await transaction.deleteFrom('appointmentSlots').where('providerId', '=', userId).execute();

  await transaction
    .insertInto('formerEmployees')
    .columns(['userId', 'firstName', 'lastName'])
    .expression(
      transaction
        .selectFrom('users')
        .select(['id', 'firstName', 'lastName'])
        .where('id', '=', userId)
        .where((eb) => eb.exists(eb.selectFrom('shifts').select('shifts.id').where('userId', '=', userId))),
    )
    .execute();

  if (await hasUpcomingWork(transaction, userId, now)) {
    await notifyStaff(dependencies, transaction, {
      workflow: 'account-update',
      title: "An employee's account was deleted",
      body: 'Their classes and appointments now show "Former member". Find a substitute or cancel them.',
      path: '/desk/timetable',
    });
  }
}
