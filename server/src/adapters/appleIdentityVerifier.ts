import { createPrivateKey } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { createRemoteJWKSet, SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../ports/Clock.ts';
import type { IdentityVerifier } from '../ports/IdentityVerifier.ts';
import { verifyProviderToken } from './verifyProviderToken.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
  // Apple sends either a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

interface AppleOptions {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKeyPem: string;
  clock: Clock;
}

export function createAppleIdentityVerifier(options: AppleOptions): Required<IdentityVerifier> {
  const { baseUrl, bundleId, clock } = options;
  const keys = createRemoteJWKSet(new URL('/auth/keys', baseUrl));
  const privateKey = createPrivateKey(options.privateKeyPem);

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(clock.now())
      .setExpirationTime(addMinutes(clock.now(), 5))
      .sign(privateKey);
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`Apple ${path} returned status ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  return {
    async verifyIdentityToken(identityToken) {
      const payload = await verifyProviderToken(identityToken, keys, {
        issuer: APPLE_ISSUER,
        audience: bundleId,
        currentDate: clock.now(),
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (!claims) {
        return null;
      }
      return { subject: claims.sub, nonce: claims.nonce, email: claims.email_verified ? (claims.email ?? null) : null };
    },

    async exchangeAuthorizationCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },

    async revokeGrant(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
