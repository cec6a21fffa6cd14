import type { FeatureJobs } from '../../jobs/job.ts';
import { pushNotificationsJob } from './pushNotificationsJob.ts';

export const notificationJobs: FeatureJobs = { queued: [pushNotificationsJob], periodic: [] };
