import type { Job } from '../../jobs/job.ts';

export const pushNotificationsJob: Job<{ notificationIds: string[] }> = {
  name: 'push-notifications',
  async run({ database, notifier }, { notificationIds }) {
    const messages = await database
      .selectFrom('notifications')
      .select(['userId', 'workflow', 'title', 'body', 'path', 'expiresAt'])
      .where('id', 'in', notificationIds)
      .execute();
    await notifier.sendMessages(messages);
  },
};
