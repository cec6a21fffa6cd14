import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { updateSettings } from '../../factories/gym.ts';
import { database } from '../../testServer.ts';

async function publishTerms(termsText, privacyText) {
  await database.insertInto('termsVersions').values({ version: 2, termsText, privacyText }).execute();
  await updateSettings({ termsVersion: 2 });
}

test.each([
  ['/terms', '<p>Bring a towel.</p>'],
  ['/privacy', '<p>We store your name.</p>'],
])('%s shows the current text without sign-in', async (url, expectedHtml) => {
  await publishTerms('Bring a towel.', 'We store your name.');

  expect(await callApi(null, 'GET', url)).toContain(expectedHtml);
});

test("the deletion page links to the gym's e-mail address", async () => {
  await updateSettings({ email: 'desk@example.com' });

  expect(await callApi(null, 'GET', '/delete-account')).toContain('href="mailto:desk@example.com"');
});

test("the owner's text is never markup", async () => {
  await publishTerms('<script>alert(1)</script>', '');
  await updateSettings({ name: '<script>', address: '<script>' });

  expect(await callApi(null, 'GET', '/terms')).not.toContain('<script>');
});
