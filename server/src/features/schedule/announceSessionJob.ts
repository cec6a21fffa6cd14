import { formatDayAndTime } from '../../gymTime.ts';
import type { Job } from '../../jobs/job.ts';
import { getGymSettings } from '../gym/gymQueries.ts';
import { createNotifications } from '../notifications/createNotifications.ts';

/** Sends every member one `new-class` notification about a session, or about the series that it starts. */
export const announceSessionJob: Job<{ sessionId: string }> = {
  name: 'announce-session',
  async run(dependencies, { sessionId }) {
    const { database } = dependencies;
    const session = await database
      .selectFrom('sessions')
      .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
      .innerJoin('users', 'users.id', 'sessions.trainerId')
      .select(['name', 'firstName', 'startsAt', 'seriesId', 'trainerId'])
      .where('sessions.id', '=', sessionId)
      .where('status', '=', 'scheduled')
      .executeTakeFirst();
    if (!session) {
      return;
    }

    const start = formatDayAndTime(session.startsAt, (await getGymSettings(database)).timeZone);
    const recipients = await database
      .selectFrom('users')
      .select('id')
      .where('onboardedAt', 'is not', null)
      .where('suspendedAt', 'is', null)
      .where('deletedAt', 'is', null)
      .execute();
    await database.transaction().execute((transaction) =>
      createNotifications(
        dependencies,
        transaction,
        recipients.map(({ id }) => ({
          userId: id,
          senderId: session.trainerId,
          workflow: 'new-class',
          title: `New class: ${session.name}`,
          body: `With ${session.firstName}, ${session.seriesId ? 'every week from' : 'on'} ${start}.`,
          path: `/sessions/${sessionId}`,
          deduplicationKey: `new-class:${sessionId}`,
          expiresAt: session.startsAt,
        })),
      ),
    );
  },
};
