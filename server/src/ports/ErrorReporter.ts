import type { Role } from '@gym/contract/roles';

interface ErrorContext {
  /** A route pattern or a job name, never a URL with its values. */
  source: string;
  role: Role | null;
}

export interface ErrorReporter {
  /** Never throws and never blocks the caller. */
  reportError(error: unknown, context: ErrorContext): void;
}
