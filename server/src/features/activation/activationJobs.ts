import type { FeatureJobs } from '../../jobs/job.ts';

export const activationJobs: FeatureJobs = { queued: [], periodic: [] };
