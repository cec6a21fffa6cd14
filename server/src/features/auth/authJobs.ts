import type { IdentityProviderName } from '@gym/contract/auth';
import type { FeatureJobs, Job, PeriodicJob } from '../../jobs/job.ts';

/** Stores the provider's refresh token, which `revokeGrantJob` needs. */
export const exchangeAuthorizationCodeJob: Job<{
  provider: IdentityProviderName;
  subject: string;
  authorizationCode: string;
}> = {
  name: 'exchange-authorization-code',
  async run({ database, identityVerifiers }, { provider, subject, authorizationCode }) {
    const providerRefreshToken = await identityVerifiers[provider].exchangeAuthorizationCode?.(authorizationCode);
    if (providerRefreshToken) {
      await database
        .updateTable('identities')
        .set({ providerRefreshToken })
        .where('provider', '=', provider)
        .where('subject', '=', subject)
        .execute();
    }
  },
};

const deleteExpiredCredentialsJob: PeriodicJob = {
  name: 'delete-expired-credentials',
  cron: '7 * * * *',
  async run({ database, clock }) {
    await database.deleteFrom('authNonces').where('expiresAt', '<=', clock.now()).execute();
    await database.deleteFrom('authSessions').where('expiresAt', '<=', clock.now()).execute();
  },
};

export const authJobs: FeatureJobs = {
  queued: [exchangeAuthorizationCodeJob],
  periodic: [deleteExpiredCredentialsJob],
};
