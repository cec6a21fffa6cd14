import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createRaygunErrorReporter } from '@gym/server/adapters/raygunErrorReporter';
import { expect, onTestFinished, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { dependencies } from '../../testServer.ts';

/** Reports `error` through the real client and resolves to the request that a loopback server received. */
async function captureReport(error) {
  const raygun = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => raygun.close());
  await once(raygun, 'listening');
  const endpoint = { host: '127.0.0.1', port: raygun.address().port, useSSL: false };

  createRaygunErrorReporter({ apiKey: 'api-key', logger: dependencies.logger, endpoint }).reportError(error, {
    source: 'POST /bookings',
    role: 'trainer',
  });

  const [request, response] = await once(raygun, 'request');
  const { details } = await json(request);
  response.writeHead(202).end();
  return { apiKey: request.headers['x-apikey'], details };
}

test('sends the error with its stack, role and source', async () => {
  const report = await captureReport(new TypeError('violates constraint "one_live_booking"'));

  expect(report).toMatchObject({
    apiKey: 'api-key',
    details: {
      tags: ['role:trainer', 'source:POST /bookings'],
      error: { className: 'TypeError', message: 'violates constraint "one_live_booking"' },
    },
  });
  expect(report.details.error.stackTrace[0].fileName).toContain('errorReports.test.ts');
});

test.each([
  ['an e-mail address', 'marta@example.com'],
  ['a phone number', '+34 612 345 678'],
  ['a date of birth', '1990-05-17'],
  ['a quoted value', '"Marta Vidal"'],
  ['a refresh token', 'a1'.repeat(32)],
  ['an access token', 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.signature'],
  ['a push token', 'ExponentPushToken[abc]'],
  ['a user id', '7f3a1c2e-9b4d-4e6f-8a1b-2c3d4e5f6a7b'],
])('redacts %s', async (_description, value) => {
  const { details } = await captureReport(new Error(`Failed for ${value} today`));

  expect(details.error.message).toBe('Failed for [redacted] today');
});

test("sends neither the error's properties nor its cause", async () => {
  const error = Object.assign(new Error('Insert failed', { cause: new Error('Marta') }), { detail: 'Row (Marta)' });

  expect(JSON.stringify(await captureReport(error))).not.toContain('Marta');
});

test('forwards an error from the app with its role', async () => {
  const report = { name: 'TypeError', message: 'x is undefined', stack: '    at render (index.bundle:1:20)' };

  await callApi(null, 'POST', '/app-errors', { ...report, platform: 'ios', appVersion: '1.2.0', role: 'staff' });

  expect(dependencies.errorReporter.reports).toMatchObject([{ error: report, source: 'app ios 1.2.0', role: 'staff' }]);
});
