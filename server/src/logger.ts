import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

/** Values that external services quote in their error messages. */
const SENSITIVE_PATTERNS = [
  /Expo(nent)?PushToken\[[^\]]*\]/g,
  // Stripe's payment methods, keys and client secrets.
  /\b(pm|card|tok|sk|rk|whsec)_[\w*]+|\w+_secret_\w+/g,
  // E-mail addresses and the credentials of a URL.
  /[\w.+:%-]+@[\w.-]+/g,
];

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);
}

/** Copies named properties only: libraries attach rows, requests and whole API objects to their errors. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: redactText(String(error)) };
  }
  const { type, message, stack, code, statusCode } = stdSerializers.err(error);
  return { type, message: redactText(message), stack: redactText(stack), code, statusCode };
}

/** Logs hold no query strings, headers or PostgreSQL row details, since those carry tokens and personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: serializeError,
        req: (request: { method: string; url: string }) => ({
          method: request.method,
          path: request.url.split('?')[0],
        }),
      },
    },
    destination,
  );
}
