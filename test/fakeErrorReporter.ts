export function createFakeErrorReporter() {
  const reports = [];
  return { reports, reportError: (error, context) => reports.push({ error, ...context }) };
}
