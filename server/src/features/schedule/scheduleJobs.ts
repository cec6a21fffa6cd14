import type { FeatureJobs } from '../../jobs/job.ts';

export const scheduleJobs: FeatureJobs = { queued: [], periodic: [] };
