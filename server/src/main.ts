import { APPLE_ISSUER, createAppleIdentityVerifier } from './adapters/appleIdentityVerifier.ts';
import { createDiskMediaStore } from './adapters/diskMediaStore.ts';
import { createExpoNotifier } from './adapters/expoNotifier.ts';
import { createGoogleIdentityVerifier, GOOGLE_KEYS_URL } from './adapters/googleIdentityVerifier.ts';
import { createRaygunErrorReporter } from './adapters/raygunErrorReporter.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { createStripePaymentGateway } from './adapters/stripePaymentGateway.ts';
import { systemClock as clock } from './adapters/systemClock.ts';
import { buildServer } from './buildServer.ts';
import { parseConfiguration } from './configuration.ts';
import { exitOnConfigurationError } from './configurationError.ts';
import { checkDatabaseConnection } from './database/checkDatabaseConnection.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobQueue } from './jobs/jobQueue.ts';
import { createLogger } from './logger.ts';
import { runServer } from './runServer.ts';

async function startProductionServer(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const databaseUrl = configuration.DATABASE_URL;
  await checkDatabaseConnection(databaseUrl);

  const logger = createLogger(configuration.LOG_LEVEL);
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const dependencies: Dependencies = {
    databaseUrl,
    database,
    jobQueue: await startJobQueue(databaseUrl, logger),
    logger,
    clock,
    authSecret: new TextEncoder().encode(configuration.AUTH_SECRET),
    trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
    identityVerifiers: {
      apple: createAppleIdentityVerifier({
        baseUrl: APPLE_ISSUER,
        bundleId: configuration.APPLE_BUNDLE_ID,
        teamId: configuration.APPLE_TEAM_ID,
        keyId: configuration.APPLE_KEY_ID,
        privateKeyPem: configuration.APPLE_PRIVATE_KEY,
        clock,
      }),
      google: createGoogleIdentityVerifier({
        keysUrl: GOOGLE_KEYS_URL,
        webClientId: configuration.GOOGLE_WEB_CLIENT_ID,
        clock,
      }),
    },
    paymentGateway: createStripePaymentGateway({
      secretKey: configuration.STRIPE_SECRET_KEY,
      webhookSecret: configuration.STRIPE_WEBHOOK_SECRET,
      logger,
    }),
    notifier: createExpoNotifier(configuration.EXPO_ACCESS_TOKEN),
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    mediaStore: createDiskMediaStore(configuration.MEDIA_DIRECTORY),
    errorReporter: createRaygunErrorReporter({ apiKey: configuration.RAYGUN_API_KEY, logger }),
  };
  await runServer(await buildServer(dependencies), dependencies, {
    host: configuration.HOST,
    port: configuration.PORT,
  });
}

await startProductionServer().catch(exitOnConfigurationError);
