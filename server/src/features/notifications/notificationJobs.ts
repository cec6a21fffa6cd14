import type { FeatureJobs } from '../../jobs/job.ts';
import { checkPushReceiptsJob } from './checkPushReceiptsJob.ts';
import { pushNotificationsJob } from './pushNotificationsJob.ts';
import { sendClassRemindersJob } from './sendClassRemindersJob.ts';

export const notificationJobs: FeatureJobs = {
  queued: [pushNotificationsJob],
  periodic: [sendClassRemindersJob, checkPushReceiptsJob],
};
