import type { FeatureJobs } from '../../jobs/job.ts';

export const orderJobs: FeatureJobs = { queued: [], periodic: [] };
