import type { FeatureJobs } from '../../jobs/job.ts';

export const accountJobs: FeatureJobs = { queued: [], periodic: [] };
