import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';
import type { Clock } from '../ports/Clock.ts';
import type { IdentityVerifier } from '../ports/IdentityVerifier.ts';
import { verifyProviderToken } from './verifyProviderToken.ts';

export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
  email_verified: z.boolean().default(false),
  hd: z.string().optional(),
});

/** Google is authoritative only for Gmail addresses and for verified addresses of a Workspace domain (`hd`). */
function getVerifiedEmail({ email, email_verified, hd }: z.infer<typeof claimsSchema>): string | null {
  if (email && (email.endsWith('@gmail.com') || (email_verified && hd))) {
    return email;
  }
  return null;
}

interface GoogleOptions {
  keysUrl: string;
  webClientId: string;
  clock: Clock;
}

export function createGoogleIdentityVerifier({ keysUrl, webClientId, clock }: GoogleOptions): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL(keysUrl));

  return {
    async verifyIdentityToken(identityToken) {
      const payload = await verifyProviderToken(identityToken, keys, {
        issuer: ISSUERS,
        audience: webClientId,
        currentDate: clock.now(),
      });
      const claims = claimsSchema.safeParse(payload).data;
      return claims ? { subject: claims.sub, nonce: claims.nonce, email: getVerifiedEmail(claims) } : null;
    },
  };
}
