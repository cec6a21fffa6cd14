import { createDiskMediaStore } from '@gym/server/adapters/diskMediaStore';
import { createDatabase } from '@gym/server/database/database';
import { migrateDatabase } from '@gym/server/database/migrateDatabase';
import type { Dependencies } from '@gym/server/dependencies';
import { startJobQueue } from '@gym/server/jobs/jobQueue';
import { fakeIdentityVerifier } from '../fakeIdentity.ts';
import { createFakePaymentGateway, type FakePaymentGateway } from '../fakePayments.ts';
import { createLoggingServices } from './loggingServices.ts';

export interface FakeDependencies extends Dependencies {
  paymentGateway: FakePaymentGateway;
}

type Options = Pick<Dependencies, 'databaseUrl' | 'logger' | 'clock'> & { mediaDirectory: string };

/** Migrates the database and replaces every external service: pushes, mail and error reports go to the log. */
export async function createFakeDependencies({
  databaseUrl,
  logger,
  clock,
  mediaDirectory,
}: Options): Promise<FakeDependencies> {
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  return {
    databaseUrl,
    database,
    jobQueue: await startJobQueue(databaseUrl, logger),
    logger,
    clock,
    authSecret: new TextEncoder().encode('development-only-secret-of-32-characters'),
    trustedProxyCount: 0,
    identityVerifiers: { apple: fakeIdentityVerifier, google: fakeIdentityVerifier },
    paymentGateway: createFakePaymentGateway(),
    mediaStore: createDiskMediaStore(mediaDirectory),
    ...createLoggingServices(logger),
  };
}
