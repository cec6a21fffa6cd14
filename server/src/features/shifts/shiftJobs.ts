import type { FeatureJobs } from '../../jobs/job.ts';

export const shiftJobs: FeatureJobs = { queued: [], periodic: [] };
