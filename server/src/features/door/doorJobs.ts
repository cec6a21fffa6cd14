import type { FeatureJobs } from '../../jobs/job.ts';

export const doorJobs: FeatureJobs = { queued: [], periodic: [] };
