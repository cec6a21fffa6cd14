import type { IdentityProviderName } from '@gym/contract/auth';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './database/database.ts';
import type { Clock } from './ports/Clock.ts';
import type { ErrorReporter } from './ports/ErrorReporter.ts';
import type { IdentityVerifier } from './ports/IdentityVerifier.ts';
import type { Mailer } from './ports/Mailer.ts';
import type { MediaStore } from './ports/MediaStore.ts';
import type { Notifier } from './ports/Notifier.ts';
import type { PaymentGateway } from './ports/PaymentGateway.ts';

/** Everything the server takes from outside. An entry point builds it once. */
export interface Dependencies {
  databaseUrl: string;
  database: Database;
  jobQueue: PgBoss;
  logger: Logger;
  clock: Clock;
  /** HMAC key of the access tokens. */
  authSecret: Uint8Array;
  /** Number of reverse proxies in front of the server whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  identityVerifiers: Record<IdentityProviderName, IdentityVerifier>;
  paymentGateway: PaymentGateway;
  notifier: Notifier;
  mailer: Mailer;
  mediaStore: MediaStore;
  errorReporter: ErrorReporter;
}
