import { randomInt } from 'node:crypto';
import {
  ACTIVATION_CODE_ALPHABET,
  ACTIVATION_CODE_LENGTH,
  normalizeActivationCode,
  type ActivationCode,
} from '@gym/contract/activation';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import type { Database } from '../../database/database.ts';
import type { ActivationPurpose } from '../../database/schema.ts';
import { toGymTime } from '../../gymTime.ts';
import { hashSecret } from '../../secrets.ts';
import type { GymContext } from '../gym/gymQueries.ts';

export const VALIDITY_MINUTES: Record<ActivationPurpose, number> = {
  firstLink: 14 * minutesInDay,
  relink: minutesInDay,
  deviceMove: 30,
};

interface NewCode {
  userId: string;
  purpose: ActivationPurpose;
  issuerId: string | null;
}

export function hashActivationCode(code: string): string {
  return hashSecret(normalizeActivationCode(code));
}

function generateCode(): string {
  const characters = Array.from({ length: ACTIVATION_CODE_LENGTH }, () =>
    ACTIVATION_CODE_ALPHABET.charAt(randomInt(ACTIVATION_CODE_ALPHABET.length)),
  );
  return characters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

/** Only the hash is stored. The caller holds the user's lock. */
export async function createActivationCode(
  database: Database,
  newCode: NewCode,
  { now, settings }: GymContext,
): Promise<ActivationCode> {
  const code = generateCode();
  const expiresAt = addMinutes(now, VALIDITY_MINUTES[newCode.purpose]);
  await database
    .insertInto('activationCodes')
    .values({ ...newCode, codeHash: hashActivationCode(code), expiresAt })
    .execute();
  return { code, expiresAt: toGymTime(expiresAt, settings.timeZone) };
}

export async function revokeActivationCodes(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('activationCodes')
    .where('userId', '=', userId)
    .where('redeemerAuthSessionId', 'is', null)
    .execute();
}

/** Creates a code and revokes the user's earlier ones. */
export async function replaceActivationCode(
  database: Database,
  newCode: NewCode,
  gym: GymContext,
): Promise<ActivationCode> {
  await revokeActivationCodes(database, newCode.userId);
  return createActivationCode(database, newCode, gym);
}
