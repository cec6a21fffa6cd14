import type { AuthTokens } from '@gym/contract/auth';
import { addDays } from 'date-fns/addDays';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import { generateSecret, hashSecret } from '../../secrets.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { signAccessToken } from './accessTokens.ts';

const IDLE_EXPIRY_DAYS = 180;

function hasRefreshToken(refreshToken: string): Expression<SqlBool> {
  const tokenHash = hashSecret(refreshToken);
  return sql`(refresh_token_hash = ${tokenHash} or previous_refresh_token_hash = ${tokenHash})`;
}

export async function createAuthSession(
  dependencies: Dependencies,
  database: Database,
  userId: string,
): Promise<AuthTokens> {
  const now = dependencies.clock.now();
  const refreshToken = generateSecret();
  const authSession = await database
    .insertInto('authSessions')
    .values({
      userId,
      refreshTokenHash: hashSecret(refreshToken),
      expiresAt: addDays(now, IDLE_EXPIRY_DAYS),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { accessToken: await signAccessToken(dependencies, userId, authSession.id), refreshToken };
}

export async function findRefreshTokenUserId(database: Database, refreshToken: string): Promise<string | undefined> {
  const authSession = await database
    .selectFrom('authSessions')
    .select('userId')
    .where(hasRefreshToken(refreshToken))
    .executeTakeFirst();
  return authSession?.userId;
}

/** The presented token stays valid until its successor is used, so a lost response does not sign the device out. */
export async function rotateRefreshToken(dependencies: Dependencies, presentedToken: string): Promise<AuthTokens> {
  const now = dependencies.clock.now();
  const refreshToken = generateSecret();
  const authSession = await dependencies.database
    .updateTable('authSessions')
    .set({
      refreshTokenHash: hashSecret(refreshToken),
      previousRefreshTokenHash: hashSecret(presentedToken),
      expiresAt: addDays(now, IDLE_EXPIRY_DAYS),
    })
    .where(hasRefreshToken(presentedToken))
    .where('expiresAt', '>', now)
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!authSession) {
    throw new UnauthenticatedError('refreshToken is unknown, replaced or expired');
  }
  return { accessToken: await signAccessToken(dependencies, authSession.userId, authSession.id), refreshToken };
}

/** Takes the refresh token, so that a device can sign out after its access token has expired. */
export async function signOutDevice(database: Database, refreshToken: string): Promise<void> {
  const authSession = await database
    .deleteFrom('authSessions')
    .where(hasRefreshToken(refreshToken))
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (authSession) {
    await publishLiveEvent(database, {
      type: 'accessChanged',
      userId: authSession.userId,
      authSessionId: authSession.id,
    });
  }
}

export async function signOutAllDevices(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('authSessions').where('userId', '=', userId).execute();
  await publishLiveEvent(database, { type: 'accessChanged', userId });
}
