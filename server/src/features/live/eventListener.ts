import pg from 'pg';
import { LIVE_CHANNEL, type LiveEvent } from './publishLiveEvent.ts';

export const LISTENER_APPLICATION_NAME = 'gym-live-listener';
const TIMEOUT_MS = 8000;

interface EventListenerOptions {
  databaseUrl: string;
  onEvent: (event: LiveEvent) => void;
  /** Events may have been lost. The next `connect` opens a new connection. */
  onFailure: (error: unknown) => void;
}

export interface EventListener {
  /** Resolves once LISTEN is in effect. Callers share one connection. */
  connect(): Promise<void>;
  /** Detects a connection that the network dropped without closing it. */
  checkConnection(): Promise<void>;
  disconnect(): Promise<void>;
}

/** LISTEN holds its connection, so it uses one outside the pool. */
export function createEventListener({ databaseUrl, onEvent, onFailure }: EventListenerOptions): EventListener {
  let connection: { client: pg.Client; listening: Promise<unknown> } | undefined;

  async function disconnect(): Promise<void> {
    const client = connection?.client;
    connection = undefined;
    await client?.end();
  }

  function handleError(client: pg.Client, error: unknown): void {
    if (connection?.client === client) {
      void disconnect();
      onFailure(error);
    }
  }

  function openConnection(): NonNullable<typeof connection> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', (error) => handleError(client, error));
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload)));
    const listening = client.connect().then(() => client.query(`listen ${LIVE_CHANNEL}`));
    listening.catch((error) => handleError(client, error));
    return { client, listening };
  }

  return {
    disconnect,

    async connect() {
      connection ??= openConnection();
      await connection.listening;
    },

    async checkConnection() {
      const client = connection?.client;
      await client?.query('select 1').catch((error) => handleError(client, error));
    },
  };
}
