import { createFakeIdentityToken } from '@gym/dev/fakeIdentity.ts';
import { callApi } from '../../../factories/api.ts';
import { createMember } from '../../../factories/users.ts';
import { createUniformAccess, PUBLIC_ACCESS } from '../expectedAccess.ts';

async function createRefreshRequest() {
  return { body: { refreshToken: (await createMember()).refreshToken } };
}

export const publicExamples = {
  'GET /health': { access: PUBLIC_ACCESS },
  'GET /openapi.json': { access: PUBLIC_ACCESS },
  'GET /gym': { access: PUBLIC_ACCESS },
  'GET /gym/terms': { access: PUBLIC_ACCESS },
  'GET /terms': { access: PUBLIC_ACCESS },
  'GET /privacy': { access: PUBLIC_ACCESS },
  'GET /delete-account': { access: PUBLIC_ACCESS },
  'POST /auth/nonces': { access: PUBLIC_ACCESS },
  'POST /auth/sign-in': {
    access: PUBLIC_ACCESS,
    async createRequest() {
      const { nonce } = await callApi(null, 'POST', '/auth/nonces');
      const identityToken = createFakeIdentityToken(crypto.randomUUID(), nonce);
      return {
        body: {
          provider: 'apple',
          identityToken,
          nonce,
          authorizationCode: 'code',
          firstName: 'Nora',
          lastName: 'Blanco',
        },
      };
    },
  },
  'POST /auth/refresh': { access: PUBLIC_ACCESS, createRequest: createRefreshRequest },
  'POST /auth/sign-out': { access: PUBLIC_ACCESS, createRequest: createRefreshRequest },
  'POST /app-errors': {
    access: PUBLIC_ACCESS,
    createRequest: () => ({
      body: {
        name: 'TypeError',
        message: 'x is undefined',
        stack: 'at render',
        platform: 'ios',
        appVersion: '1.0.0',
        role: 'member',
      },
    }),
  },
  // The gateway's signature is the only credential.
  'POST /payments/webhook': {
    access: createUniformAccess('invalid_webhook'),
    createRequest: () => ({ headers: { 'content-type': 'application/json' }, body: '{"type":"chargeChanged"}' }),
  },
  // Only a WebSocket upgrade is served. socketAccess.test.ts checks who is admitted.
  'GET /live': { access: createUniformAccess('status 404') },
};
