import { ConfigurationError } from '@gym/server/configurationError';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(configuredPath) {
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const executablePath = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new ConfigurationError(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
