import type { Terms } from '@gym/contract/gym';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';
import { toGymDate } from '../../gymTime.ts';
import type { Clock } from '../../ports/Clock.ts';

export type GymSettings = Selectable<DB['gymSettings']>;

/** The inputs that every time-dependent rule shares. */
export interface GymContext {
  settings: GymSettings;
  now: Date;
  today: string;
}

export function getGymSettings(database: Database): Promise<GymSettings> {
  return database.selectFrom('gymSettings').selectAll().executeTakeFirstOrThrow();
}

export async function getGymContext(database: Database, clock: Clock): Promise<GymContext> {
  const settings = await getGymSettings(database);
  const now = clock.now();
  return { settings, now, today: toGymDate(now, settings.timeZone) };
}

export function getCurrentTerms(database: Database): Promise<Terms> {
  return database
    .selectFrom('gymSettings')
    .innerJoin('termsVersions', 'termsVersions.version', 'gymSettings.termsVersion')
    .select(['version', 'termsText', 'privacyText'])
    .executeTakeFirstOrThrow();
}
