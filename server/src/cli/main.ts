import { Command } from 'commander';
import { systemClock } from '../adapters/systemClock.ts';
import { ConfigurationError, exitOnConfigurationError } from '../configurationError.ts';
import { checkDatabaseConnection } from '../database/checkDatabaseConnection.ts';
import { createDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrateDatabase.ts';
import { HttpError } from '../http/errors.ts';
import { startJobQueue } from '../jobs/jobQueue.ts';
import { createLogger } from '../logger.ts';
import type { WithDependencies } from './adminDependencies.ts';
import { registerOwnerCommands } from './ownerCommands.ts';
import { registerReaderCommands } from './readerCommands.ts';

const withDependencies: WithDependencies = async (runCommand) => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new ConfigurationError(
      "Set DATABASE_URL to the gym's database: postgres://USER:PASSWORD@HOST:PORT/DATABASE.",
    );
  }
  await checkDatabaseConnection(databaseUrl);

  const logger = createLogger('error', process.stderr);
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const jobQueue = await startJobQueue(databaseUrl, logger);
  try {
    await runCommand({ database, jobQueue, clock: systemClock });
  } finally {
    await jobQueue.stop();
    await database.destroy();
  }
};

const program = new Command('npm run admin --').description('Administers the gym in DATABASE_URL.');
registerOwnerCommands(program, withDependencies);
registerReaderCommands(program, withDependencies);

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof HttpError) {
    program.error(error.message);
  }
  exitOnConfigurationError(error);
});
