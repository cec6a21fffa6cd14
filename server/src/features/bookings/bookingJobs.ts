import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../dependencies.ts';
import type { FeatureJobs, PeriodicJob } from '../../jobs/job.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { lockSession } from './bookingQueries.ts';
import { getBookingClosesAt } from './bookingRules.ts';
import { cancelIneligibleBookingJob } from './cancelIneligibleBooking.ts';

function settleSession({ database, clock }: Dependencies, sessionId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const session = await lockSession(transaction, sessionId);
    const { settings, now } = await getGymContext(transaction, clock);
    // Staff may have moved or cancelled the session since it was selected.
    if (session.status !== 'scheduled' || now < getBookingClosesAt(session.startsAt, settings)) {
      return;
    }

    const bookingUpdate = transaction.updateTable('bookings').where('sessionId', '=', sessionId);
    const expiredEntries = await bookingUpdate
      .set({ status: 'expired' })
      .where('status', '=', 'waitlisted')
      .returning('userId')
      .execute();
    await publishUserDataChange(
      transaction,
      expiredEntries.map((entry) => entry.userId),
      ['sessions', 'bookings'],
    );

    if (now >= addMinutes(session.endsAt, settings.noShowMinutes)) {
      await bookingUpdate.set({ status: 'noShow' }).where('status', '=', 'booked').execute();
      await transaction.updateTable('sessions').set({ status: 'done' }).where('id', '=', sessionId).execute();
    }
  });
}

/** Expires waitlists once booking has closed; after the class, marks no-shows and the session as done. */
const settleSessionsJob: PeriodicJob = {
  name: 'settle-sessions',
  cron: '* * * * *',
  async run(dependencies) {
    const { settings, now } = await getGymContext(dependencies.database, dependencies.clock);
    const sessions = await dependencies.database
      .selectFrom('sessions')
      .select('id')
      .where('status', '=', 'scheduled')
      .where('startsAt', '<=', addMinutes(now, settings.bookingCloseMinutes))
      .where((eb) =>
        eb.or([
          eb('endsAt', '<=', subMinutes(now, settings.noShowMinutes)),
          eb.exists(
            eb
              .selectFrom('bookings')
              .select('id')
              .whereRef('sessionId', '=', 'sessions.id')
              .where('bookings.status', '=', 'waitlisted'),
          ),
        ]),
      )
      .execute();
    for (const session of sessions) {
      await settleSession(dependencies, session.id);
    }
  },
};

export const bookingJobs: FeatureJobs = { queued: [cancelIneligibleBookingJob], periodic: [settleSessionsJob] };
