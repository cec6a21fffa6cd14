import type { FeatureJobs } from '../../jobs/job.ts';

export const importJobs: FeatureJobs = { queued: [], periodic: [] };
