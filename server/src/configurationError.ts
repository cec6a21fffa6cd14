/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

export function exitOnConfigurationError(error: unknown): never {
  if (!(error instanceof ConfigurationError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
