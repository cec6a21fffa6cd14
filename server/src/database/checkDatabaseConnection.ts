import pg from 'pg';
import { ConfigurationError } from '../configurationError.ts';

const CONNECTION_TIMEOUT_MS = 5000;

export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user "${client.user}" (${String(cause)}). ` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  await client.end();
}
