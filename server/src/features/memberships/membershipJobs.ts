import { addDaysToDate, countDaysBetween, formatDate, toGymClockTime } from '../../gymTime.ts';
import type { FeatureJobs, PeriodicJob } from '../../jobs/job.ts';
import { expireCredits } from '../credits/expireCredits.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { hasNoRenewal } from './hasNoRenewal.ts';

const EARLIEST_NOTICE_TIME = '09:00';

const notifyExpiringMembershipsJob: PeriodicJob = {
  name: 'notify-expiring-memberships',
  cron: '0 * * * *',
  async run(dependencies) {
    const { database, clock } = dependencies;
    const { settings, now, today } = await getGymContext(database, clock);
    if (toGymClockTime(now, settings.timeZone) < EARLIEST_NOTICE_TIME) {
      return;
    }

    const memberships = await database
      .selectFrom('memberships')
      .select(['userId', 'endsOn'])
      .where('endsOn', 'in', [addDaysToDate(today, settings.expiringDays), addDaysToDate(today, 1)])
      .where(hasNoRenewal())
      .execute();

    await database.transaction().execute((transaction) =>
      createNotifications(
        dependencies,
        transaction,
        memberships.map(({ userId, endsOn }) => {
          const dayCount = countDaysBetween(today, endsOn);
          return {
            userId,
            workflow: 'membership-expiry',
            title: dayCount === 1 ? 'Your membership ends tomorrow' : `Your membership ends in ${dayCount} days`,
            body: `Your last day is ${formatDate(endsOn)}. Renew now and lose no days.`,
            path: '/shop?tab=memberships',
            deduplicationKey: `membership-expiry:${endsOn}:${dayCount}`,
          };
        }),
      ),
    );
  },
};

const expireCreditsJob: PeriodicJob = { name: 'expire-credits', cron: '1 * * * *', run: expireCredits };

export const membershipJobs: FeatureJobs = { queued: [], periodic: [notifyExpiringMembershipsJob, expireCreditsJob] };
