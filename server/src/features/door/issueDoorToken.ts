import type { DoorToken } from '@gym/contract/door';
import { addSeconds } from 'date-fns/addSeconds';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { generateSecret, hashSecret } from '../../secrets.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { recordAccessAttempt } from './accessEvents.ts';
import { getEntrant, getUpcomingClosures } from './entryQueries.ts';
import { findEntryRefusal, toDenialReason } from './entryRules.ts';

const TOKEN_BYTE_COUNT = 16;

export async function issueDoorToken({ database, clock }: Dependencies, userId: string): Promise<DoorToken> {
  const gym = await getGymContext(database, clock);
  const entrant = await getEntrant(database, userId, gym);
  if (!entrant.onboardedAt) {
    throw new ForbiddenError('onboarding_required', `user ${userId} has not finished onboarding`);
  }
  const refusal = findEntryRefusal(entrant, gym, await getUpcomingClosures(database, gym.today));
  if (refusal) {
    await recordAccessAttempt(database, {
      userId,
      readerId: null,
      denialReason: toDenialReason(refusal),
      occurredAt: gym.now,
    });
    throw refusal;
  }

  const { accessTokenSeconds, minimumReaderRssi, timeZone } = gym.settings;
  const token = generateSecret(TOKEN_BYTE_COUNT);
  await database
    .insertInto('doorTokens')
    .values({ tokenHash: hashSecret(token), userId, expiresAt: addSeconds(gym.now, accessTokenSeconds) })
    .execute();

  const { nextClass } = entrant;
  return {
    token,
    minimumRssi: minimumReaderRssi,
    nextClass: nextClass ? { ...nextClass, startsAt: toGymTime(nextClass.startsAt, timeZone) } : null,
  };
}
