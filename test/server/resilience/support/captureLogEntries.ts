import { captureLog } from '../../../testServer.ts';

/** Returns a function that lists the entries logged since this call. */
export function captureLogEntries() {
  const logLines = captureLog();
  return () => logLines.map((line) => JSON.parse(line));
}
