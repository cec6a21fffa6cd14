import { createFakeIdentityToken } from '@gym/dev/fakeIdentity.ts';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { runQueuedJobs, setTime } from '../../factories/gym.ts';
import { createMember, updateUser } from '../../factories/users.ts';
import { clock, database, dependencies, server } from '../../testServer.ts';

const ONBOARDING = {
  firstName: 'Nora',
  lastName: 'Blanco',
  phone: '+34 612 345 678',
  birthDate: '1990-05-17',
  isProfilePublic: true,
  acceptedTermsVersion: 1,
};

async function createSignInRequest(overrides = {}) {
  const { nonce } = await callApi(null, 'POST', '/auth/nonces');
  return { provider: 'apple', identityToken: createFakeIdentityToken('nora', nonce), nonce, ...overrides };
}

async function signIn(overrides) {
  return callApi(null, 'POST', '/auth/sign-in', await createSignInRequest(overrides));
}

function sendWithToken(accessToken, url = '/me') {
  return server.inject({ url, headers: { authorization: `Bearer ${accessToken}` } });
}

function refreshTokens(refreshToken) {
  return callApi(null, 'POST', '/auth/refresh', { refreshToken });
}

describe('sign-in', () => {
  test("creates a user with the provider's name and verified e-mail address", async () => {
    const { user } = await signIn({ firstName: 'Nora', lastName: 'Blanco' });

    expect(user).toMatchObject({
      firstName: 'Nora',
      lastName: 'Blanco',
      email: 'nora@example.com',
      isOnboarded: false,
    });
  });

  test('creates one user for two simultaneous first sign-ins', async () => {
    const [first, second] = await Promise.all([signIn(), signIn()]);

    expect(second.user.id).toBe(first.user.id);
  });

  test('does not merge identities that share an e-mail address', async () => {
    const [appleSignIn, googleSignIn] = [await signIn({ provider: 'apple' }), await signIn({ provider: 'google' })];

    expect(googleSignIn.user.id).not.toBe(appleSignIn.user.id);
  });

  test('refuses a replayed request', async () => {
    const request = await createSignInRequest();
    await callApi(null, 'POST', '/auth/sign-in', request);

    await expect(callApi(null, 'POST', '/auth/sign-in', request)).rejects.toMatchObject({
      code: 'invalid_identity_token',
    });
  });

  test('refuses an expired nonce', async () => {
    const request = await createSignInRequest();
    setTime(addMinutes(clock.now(), 15));

    await expect(callApi(null, 'POST', '/auth/sign-in', request)).rejects.toMatchObject({
      code: 'invalid_identity_token',
    });
  });

  test('refuses a token that was issued for another nonce', async () => {
    const { identityToken } = await createSignInRequest();

    await expect(signIn({ identityToken })).rejects.toMatchObject({ code: 'invalid_identity_token' });
  });

  test("answers 503 when the provider's keys cannot be fetched", async () => {
    dependencies.identityVerifiers = {
      apple: { verifyIdentityToken: () => Promise.reject(new Error('fetch failed')) },
    };

    await expect(signIn()).rejects.toMatchObject({ status: 503 });
  });

  test("stores the provider's refresh token from a job", async () => {
    const apple = {
      ...dependencies.identityVerifiers.apple,
      exchangeAuthorizationCode: async (code) => `refresh-${code}`,
    };
    dependencies.identityVerifiers = { apple };
    await signIn({ authorizationCode: 'code' });

    await runQueuedJobs();

    expect(await database.selectFrom('identities').select('providerRefreshToken').execute()).toEqual([
      { providerRefreshToken: 'refresh-code' },
    ]);
  });
});

describe('onboarding', () => {
  function completeOnboarding(user, overrides = {}) {
    return callApi(user, 'POST', '/me/onboarding', { ...ONBOARDING, ...overrides });
  }

  test('is required before the timetable', async () => {
    const user = await createMember({ onboardedAt: null });

    await expect(callApi(user, 'GET', '/timetable')).rejects.toMatchObject({ code: 'onboarding_required' });
  });

  test('accepts a member on their 16th birthday', async () => {
    const user = await createMember({ onboardedAt: null });

    expect(await completeOnboarding(user, { birthDate: '2011-01-11' })).toMatchObject({
      isOnboarded: true,
      firstName: 'Nora',
    });
  });

  test('refuses a member on the day before their 16th birthday', async () => {
    const user = await createMember({ onboardedAt: null });

    await expect(completeOnboarding(user, { birthDate: '2011-01-12' })).rejects.toMatchObject({
      code: 'below_minimum_age',
      details: { field: 'birthDate', minimumAge: 16 },
    });
  });

  test('refuses another version of the terms', async () => {
    const user = await createMember({ onboardedAt: null });

    await expect(completeOnboarding(user, { acceptedTermsVersion: 2 })).rejects.toMatchObject({
      code: 'terms_outdated',
    });
  });
});

describe('tokens', () => {
  test('an access token expires after an hour', async () => {
    const { tokens } = await signIn();

    setTime(addMinutes(clock.now(), 60));

    expect((await sendWithToken(tokens.accessToken)).statusCode).toBe(401);
  });

  test('a refresh survives a lost response', async () => {
    const { tokens } = await signIn();
    await refreshTokens(tokens.refreshToken);

    const retriedTokens = await refreshTokens(tokens.refreshToken);

    expect((await sendWithToken(retriedTokens.accessToken)).statusCode).toBe(200);
  });

  test('a refresh token ends when its successor is used', async () => {
    const { tokens } = await signIn();
    await refreshTokens((await refreshTokens(tokens.refreshToken)).refreshToken);

    await expect(refreshTokens(tokens.refreshToken)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a refresh token ends after 180 idle days', async () => {
    const { tokens } = await signIn();

    setTime(addDays(clock.now(), 180));

    await expect(refreshTokens(tokens.refreshToken)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a refresh token is not stored in clear text', async () => {
    const { tokens } = await signIn();

    expect(JSON.stringify(await database.selectFrom('authSessions').selectAll().execute())).not.toContain(
      tokens.refreshToken,
    );
  });

  test('sign-out ends the access token at once', async () => {
    const { tokens } = await signIn();

    await callApi(null, 'POST', '/auth/sign-out', { refreshToken: tokens.refreshToken });

    expect((await sendWithToken(tokens.accessToken)).statusCode).toBe(401);
  });

  test('suspension applies to the next request', async () => {
    const member = await createMember();

    await updateUser(member, { suspendedAt: clock.now() });

    expect(await sendRequest(member, 'GET', '/timetable')).toMatchObject({
      status: 403,
      body: { code: 'account_suspended' },
    });
  });
});
