import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { revokeGrantJob } from './accountJobs.ts';

/** Deletes the user's sign-ins. Jobs revoke the grants that their providers hold. */
export async function deleteIdentities(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const identities = await transaction
    .deleteFrom('identities')
    .where('userId', '=', userId)
    .returning(['provider', 'providerRefreshToken'])
    .execute();
  const grants = identities.flatMap(({ provider, providerRefreshToken }) =>
    providerRefreshToken ? [{ provider, providerRefreshToken }] : [],
  );
  await enqueueJobs(dependencies, transaction, revokeGrantJob, grants);
}
