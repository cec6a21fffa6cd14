import { isDeepStrictEqual } from 'node:util';
import { settingsSchema, type Settings, type SettingsUpdate } from '@gym/contract/settings';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymSettings } from '../gym/gymQueries.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';

export async function getSettings(database: Database): Promise<Settings> {
  return settingsSchema.parse(await getGymSettings(database));
}

function assertKnownTimeZone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new BadRequestError('time_zone_unknown', `timeZone ${timeZone} is not an IANA time zone`, {
      field: 'timeZone',
    });
  }
}

/** `booking window days from 7 to 14`, or `opening hours` for a value that is too long to quote. */
function describeChange(name: string, previousValue: unknown, nextValue: unknown): string {
  const title = name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return typeof nextValue === 'number' || typeof nextValue === 'boolean'
    ? `${title} from ${previousValue ?? 'none'} to ${nextValue}`
    : title;
}

/** Changes the given settings and keeps the others. */
export function updateSettings(
  { database, clock }: Dependencies,
  actorId: string,
  update: SettingsUpdate,
): Promise<Settings> {
  if (update.timeZone) {
    assertKnownTimeZone(update.timeZone);
  }

  return database.transaction().execute(async (transaction) => {
    const previousValues: Record<string, unknown> = await transaction
      .selectFrom('gymSettings')
      .selectAll()
      .forUpdate()
      .executeTakeFirstOrThrow();
    const changes = Object.entries(update)
      .filter(([name, value]) => !isDeepStrictEqual(value, previousValues[name]))
      .map(([name, value]) => describeChange(name, previousValues[name], value));

    if (changes.length > 0) {
      await transaction
        .updateTable('gymSettings')
        .set({ ...update, openingHours: update.openingHours && JSON.stringify(update.openingHours) })
        .execute();
      await recordAuditEntry(transaction, {
        actorId,
        subjectUserId: null,
        category: 'settings',
        summary: `Changed ${changes.join(', ')}`,
        createdAt: clock.now(),
      });
      await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['gym', 'sessions'], audience: 'everyone' });
    }
    return getSettings(transaction);
  });
}
