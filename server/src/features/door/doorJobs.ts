import { subHours } from 'date-fns/subHours';
import type { FeatureJobs, PeriodicJob } from '../../jobs/job.ts';

// While its row exists, a replayed token is logged against its user.
const EXPIRED_TOKEN_RETENTION_HOURS = 24;

const deleteExpiredDoorTokensJob: PeriodicJob = {
  name: 'delete-expired-door-tokens',
  cron: '17 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('doorTokens')
      .where('expiresAt', '<', subHours(clock.now(), EXPIRED_TOKEN_RETENTION_HOURS))
      .execute();
  },
};

export const doorJobs: FeatureJobs = { queued: [], periodic: [deleteExpiredDoorTokensJob] };
