import type { IdentityProviderName } from '@gym/contract/auth';
import type { FeatureJobs, Job } from '../../jobs/job.ts';

export const revokeGrantJob: Job<{ provider: IdentityProviderName; providerRefreshToken: string }> = {
  name: 'revoke-grant',
  async run({ identityVerifiers }, { provider, providerRefreshToken }) {
    await identityVerifiers[provider].revokeGrant?.(providerRefreshToken);
  },
};

export const accountJobs: FeatureJobs = { queued: [revokeGrantJob], periodic: [] };
