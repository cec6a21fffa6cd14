import type { Dependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import { hashSecret } from '../../secrets.ts';

/** Resolves to the id of the reader whose key is the bearer token, and records its contact. */
export async function authenticateReader(
  { database, clock }: Dependencies,
  authorization: string | undefined,
): Promise<string> {
  const key = authorization?.match(/^Bearer (\S+)$/)?.[1];
  if (!key) {
    throw new UnauthenticatedError('Authorization header has no reader key');
  }

  const reader = await database
    .updateTable('readers')
    .set({ lastContactAt: clock.now() })
    .where('keyHash', '=', hashSecret(key))
    .where('revokedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!reader) {
    throw new UnauthenticatedError('Reader key is unknown or revoked');
  }
  return reader.id;
}
