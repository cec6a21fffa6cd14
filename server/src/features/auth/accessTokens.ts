import { addMinutes } from 'date-fns/addMinutes';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../http/errors.ts';

const ACCESS_TOKEN_MINUTES = 60;

export function signAccessToken(
  { authSecret, clock }: Dependencies,
  userId: string,
  authSessionId: string,
): Promise<string> {
  return new SignJWT({ sid: authSessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_MINUTES))
    .sign(authSecret);
}

/** Resolves to the token's authSessionId. */
export async function verifyAccessToken({ authSecret, clock }: Dependencies, accessToken: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, authSecret, {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new UnauthenticatedError(`Access token was rejected with ${error.code}`);
    }
    throw error;
  }
}
