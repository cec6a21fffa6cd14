import { MAX_REMINDER_LEAD_MINUTES } from '@gym/contract/notifications';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { formatDayAndTime } from '../../gymTime.ts';
import type { PeriodicJob } from '../../jobs/job.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { createNotifications } from './createNotifications.ts';
import { DEFAULT_PREFERENCES } from './preferences.ts';

const leadMinutes = sql`coalesce(reminder_lead_minutes, ${DEFAULT_PREFERENCES.reminderLeadMinutes})`;
const dueAt = sql<Date>`sessions.starts_at - make_interval(mins => ${leadMinutes})`;
const deduplicationKey = sql<string>`concat('class-reminder:', bookings.id, ':', extract(epoch from sessions.starts_at))`;

/** Decides each reminder when it is due, once per booking and start time. */
export const sendClassRemindersJob: PeriodicJob = {
  name: 'send-class-reminders',
  cron: '* * * * *',
  run(dependencies) {
    return dependencies.database.transaction().execute(async (transaction) => {
      const { settings, now } = await getGymContext(transaction, dependencies.clock);
      const bookings = await transaction
        .selectFrom('sessions')
        .innerJoin('bookings', 'bookings.sessionId', 'sessions.id')
        .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
        .innerJoin('rooms', 'rooms.id', 'sessions.roomId')
        .leftJoin('notificationPreferences', 'notificationPreferences.userId', 'bookings.userId')
        .leftJoin('notifications', (join) =>
          join
            .onRef('notifications.userId', '=', 'bookings.userId')
            .on('notifications.deduplicationKey', '=', deduplicationKey),
        )
        .select([
          'bookings.userId',
          'bookings.sessionId',
          'sessions.startsAt',
          'classTypes.name as className',
          'rooms.name as roomName',
          deduplicationKey.as('deduplicationKey'),
        ])
        .where('sessions.status', '=', 'scheduled')
        .where('sessions.startsAt', '>', now)
        // Implied by dueAt, but lets the query use the index on startsAt.
        .where('sessions.startsAt', '<=', addMinutes(now, MAX_REMINDER_LEAD_MINUTES))
        .where('bookings.status', '=', 'booked')
        .where(dueAt, '<=', now)
        .where('notifications.id', 'is', null)
        .execute();

      await createNotifications(
        dependencies,
        transaction,
        bookings.map((booking) => ({
          userId: booking.userId,
          workflow: 'class-reminder',
          title: `${booking.className} is coming up`,
          body: `${formatDayAndTime(booking.startsAt, settings.timeZone)} in ${booking.roomName}.`,
          path: `/sessions/${booking.sessionId}`,
          deduplicationKey: booking.deduplicationKey,
          expiresAt: booking.startsAt,
        })),
      );
    });
  },
};
