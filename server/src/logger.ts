import { pino, type DestinationStream, type Logger } from 'pino';

/** Logs hold no query strings, headers or PostgreSQL row details, since those carry tokens and personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: { method: string; url: string }) => ({
          method: request.method,
          path: request.url.split('?')[0],
        }),
      },
      redact: { paths: ['err.detail', 'err.client', 'err.raw', 'err.headers', 'err.payload'], remove: true },
    },
    destination,
  );
}
