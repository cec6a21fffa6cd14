import { dependencies } from '../testServer.ts';

export function getErrorReports() {
  return dependencies.errorReporter.reports.map(({ error, role }) => ({ message: error.message, role }));
}
