import type { DoorReply } from '@gym/contract/doorProtocol';
import type { Transaction } from '../../database/database.ts';
import type { AccessDenialReason } from '../../database/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashSecret } from '../../secrets.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { recordAccessAttempt } from './accessEvents.ts';
import { getEntrant, getUpcomingClosures } from './entryQueries.ts';
import { findEntryRefusal, toDenialReason } from './entryRules.ts';

interface Decision {
  userId: string | null;
  denialReason: AccessDenialReason | null;
}

async function consumeToken(transaction: Transaction, tokenHash: string, gym: GymContext): Promise<Decision> {
  // The lock makes a second reader wait, and then see usedAt.
  const token = await transaction
    .selectFrom('doorTokens')
    .select(['userId', 'expiresAt', 'usedAt'])
    .where('tokenHash', '=', tokenHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!token) {
    return { userId: null, denialReason: 'token_invalid' };
  }

  const { userId } = token;
  if (token.usedAt) {
    return { userId, denialReason: 'token_used' };
  }
  if (gym.now >= token.expiresAt) {
    return { userId, denialReason: 'expired' };
  }

  await transaction.updateTable('doorTokens').set({ usedAt: gym.now }).where('tokenHash', '=', tokenHash).execute();
  const entrant = await getEntrant(transaction, userId, gym);
  const refusal = findEntryRefusal(entrant, gym, await getUpcomingClosures(transaction, gym.today));
  return { userId, denialReason: refusal && toDenialReason(refusal) };
}

export function validateDoorToken(
  { database, clock }: Dependencies,
  readerId: string,
  token: string,
): Promise<DoorReply> {
  return database.transaction().execute(async (transaction) => {
    const gym = await getGymContext(transaction, clock);
    const { userId, denialReason } = await consumeToken(transaction, hashSecret(token), gym);
    await recordAccessAttempt(transaction, { userId, readerId, denialReason, occurredAt: gym.now });
    return denialReason ? { r: 'denied', why: denialReason } : { r: 'granted' };
  });
}
