import type { FeatureJobs, Job, PeriodicJob } from '../../jobs/job.ts';
import { getGymSettings } from '../gym/gymQueries.ts';
import { sendInvitation } from './sendInvitation.ts';

export const RELINK_NOTICE = {
  title: 'Your account was moved to a new sign-in',
  body: 'The gym linked your account to a new sign-in and signed out your other devices. If you did not ask for this, contact reception.',
};

/** One refused address does not hold back the others, and a retry skips those already sent. */
export const sendInvitationsJob: Job<{ userIds: string[] }> = {
  name: 'send-activation-invitations',
  async run(dependencies, { userIds }) {
    const errors: unknown[] = [];
    for (const userId of userIds) {
      await sendInvitation(dependencies, userId).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, `${errors.length} of ${userIds.length} invitations were not sent`);
    }
  },
};

/** By mail, because the user's devices are signed out and get no push. */
export const sendRelinkNoticeJob: Job<{ email: string }> = {
  name: 'send-relink-notice',
  async run({ database, mailer }, { email }) {
    const { name } = await getGymSettings(database);
    await mailer.sendMail({ to: email, senderName: name, subject: RELINK_NOTICE.title, text: RELINK_NOTICE.body });
  },
};

const deleteExpiredCodesJob: PeriodicJob = {
  name: 'delete-expired-activation-codes',
  cron: '13 * * * *',
  async run({ database, clock }) {
    await database.deleteFrom('activationCodes').where('expiresAt', '<=', clock.now()).execute();
    await database.deleteFrom('activationAttempts').where('windowEndsAt', '<=', clock.now()).execute();
  },
};

export const activationJobs: FeatureJobs = {
  queued: [sendInvitationsJob, sendRelinkNoticeJob],
  periodic: [deleteExpiredCodesJob],
};
