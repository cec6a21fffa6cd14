import type { Logger } from 'pino';
import { Client } from 'raygun';
import type { ErrorReporter } from '../ports/ErrorReporter.ts';

const SENSITIVE_PATTERNS = [
  // Quoted values, except snake_case names such as those of tables and constraints.
  /"(?![a-z]+(_[a-z]+)+")[^"]*"/g,
  // Addresses, and URLs with credentials or a query.
  /[^\s@]*@\S+|\?\S+/g,
  // Ids, secrets, push tokens and the parts of a JWT.
  /Expo(nent)?PushToken\[[^\]]*\]|eyJ[\w.-]+|(?=[\w-]*\d)[\w-]{20,}/g,
  // Phone numbers and dates.
  /\+?\d([ ().-]*\d){5,}/g,
];
const MAX_MESSAGE_LENGTH = 1000;
const ACCEPTED_STATUS = 202;

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text.slice(0, MAX_MESSAGE_LENGTH),
  );
}

/** Copies the name, the redacted message and the stack frames, and nothing else that the error holds. */
function redactError(error: unknown): Error {
  const original = error instanceof Error ? error : new Error(String(error));
  const redacted = new Error(redactText(original.message));
  const frames = (original.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  redacted.name = redactText(original.name);
  redacted.stack = [redacted.name, ...frames].join('\n');
  return redacted;
}

interface RaygunOptions {
  /** Without a key nothing is sent, and errors reach only the log. */
  apiKey: string | undefined;
  logger: Logger;
  /** Replaces Raygun's API. */
  endpoint?: { host: string; port: number; useSSL: boolean };
}

export function createRaygunErrorReporter({ apiKey, logger, endpoint }: RaygunOptions): ErrorReporter {
  const client = apiKey ? new Client().init({ apiKey, reportColumnNumbers: true, ...endpoint }) : null;

  return {
    reportError(error, { source, role }) {
      // When the request fails, send resolves to the error and does not reject.
      void client
        ?.send(redactError(error), { tags: [`role:${role ?? 'none'}`, `source:${source}`] })
        .then((response) => {
          if (response?.statusCode !== ACCEPTED_STATUS) {
            logger.warn({ statusCode: response?.statusCode }, 'Raygun did not accept an error report');
          }
        });
    },
  };
}
