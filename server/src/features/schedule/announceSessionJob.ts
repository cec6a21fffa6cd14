import { formatDayAndTime } from '../../gymTime.ts';
import { enqueueJobs, type Job } from '../../jobs/job.ts';
import { getGymSettings } from '../gym/gymQueries.ts';
import { notifyUserBatch, type BroadcastNotification } from '../notifications/notifyUserBatch.ts';

/** Sends every member one `new-class` notification about a session, or about the series that it starts. */
export const announceSessionJob: Job<{ sessionId: string; afterUserId?: string }> = {
  name: 'announce-session',
  async run(dependencies, { sessionId, afterUserId }) {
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
    const notification: BroadcastNotification = {
      senderId: session.trainerId,
      workflow: 'new-class',
      title: `New class: ${session.name}`,
      body: `With ${session.firstName}, ${session.seriesId ? 'every week from' : 'on'} ${start}.`,
      path: `/sessions/${sessionId}`,
      deduplicationKey: `new-class:${sessionId}`,
      expiresAt: session.startsAt,
    };

    await database.transaction().execute(async (transaction) => {
      const lastUserId = await notifyUserBatch(dependencies, transaction, notification, afterUserId);
      if (lastUserId) {
        await enqueueJobs(dependencies, transaction, announceSessionJob, [{ sessionId, afterUserId: lastUserId }]);
      }
    });
  },
};
