import { READER_HEARTBEAT_INTERVAL_MS, type AddedReader, type AddReaderRequest, type Reader } from '@gym/contract/door';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import { generateSecret, hashSecret } from '../../secrets.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';

type ReaderDependencies = Pick<Dependencies, 'database' | 'clock'>;

const OFFLINE_AFTER_MS = 3 * READER_HEARTBEAT_INTERVAL_MS;

function getReaderStatus(
  { revokedAt, lastContactAt }: { revokedAt: Date | null; lastContactAt: Date | null },
  now: Date,
): Reader['status'] {
  if (revokedAt) {
    return 'revoked';
  }
  if (!lastContactAt) {
    return 'neverConnected';
  }
  return differenceInMilliseconds(now, lastContactAt) < OFFLINE_AFTER_MS ? 'online' : 'offline';
}

/** Revoked readers come last. */
export async function getReaders({ database, clock }: ReaderDependencies): Promise<Reader[]> {
  const { settings, now } = await getGymContext(database, clock);
  const readers = await database
    .selectFrom('readers')
    .select(['id', 'name', 'lastContactAt', 'revokedAt'])
    .orderBy('revokedAt', (order) => order.desc().nullsFirst())
    .orderBy('name')
    .execute();

  return readers.map((reader) => ({
    id: reader.id,
    name: reader.name,
    status: getReaderStatus(reader, now),
    lastContactAt: reader.lastContactAt && toGymTime(reader.lastContactAt, settings.timeZone),
  }));
}

/** Only the key's hash is stored, so a retry gets a new key, provided that the first was never used. */
export function addReader(
  { database, clock }: ReaderDependencies,
  actorId: string | null,
  { id, name }: AddReaderRequest,
): Promise<AddedReader> {
  const key = generateSecret();
  const keyHash = hashSecret(key);

  return database.transaction().execute(async (transaction) => {
    const existingReader = await transaction
      .updateTable('readers')
      .set({ name, keyHash })
      .where('id', '=', id)
      .where('lastContactAt', 'is', null)
      .where('revokedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!existingReader) {
      const createdAt = clock.now();
      await transaction.insertInto('readers').values({ id, name, keyHash, createdAt }).execute();
      await recordAuditEntry(transaction, {
        actorId,
        subjectUserId: null,
        category: 'settings',
        summary: `Added the door reader "${name}"`,
        createdAt,
      });
    }
    return { id, name, key };
  });
}

export function revokeReader(
  { database, clock }: ReaderDependencies,
  actorId: string | null,
  id: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const reader = await transaction
      .selectFrom('readers')
      .select(['name', 'revokedAt'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!reader) {
      throw new NotFoundError('reader', id);
    }
    if (reader.revokedAt) {
      return;
    }

    const now = clock.now();
    await transaction.updateTable('readers').set({ revokedAt: now }).where('id', '=', id).execute();
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: null,
      category: 'settings',
      summary: `Revoked the door reader "${reader.name}"`,
      createdAt: now,
    });
  });
}
