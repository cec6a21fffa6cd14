import type { FeatureJobs } from '../../jobs/job.ts';

export const mediaJobs: FeatureJobs = { queued: [], periodic: [] };
