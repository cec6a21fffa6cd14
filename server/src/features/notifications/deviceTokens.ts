import type { Device } from '@gym/contract/notifications';
import type { Database } from '../../database/database.ts';
import { UnauthenticatedError } from '../../http/errors.ts';

/** Gives the token to this auth session, taking it from any other and replacing the session's previous token. */
export function registerDevice(database: Database, authSessionId: string, device: Device): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const authSession = await transaction
      .selectFrom('authSessions')
      .select('id')
      .where('id', '=', authSessionId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!authSession) {
      throw new UnauthenticatedError(`authSession ${authSessionId} has ended`);
    }

    await transaction
      .deleteFrom('deviceTokens')
      .where('authSessionId', '=', authSessionId)
      .where('token', '<>', device.token)
      .execute();
    await transaction
      .insertInto('deviceTokens')
      .values({ ...device, authSessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ authSessionId }))
      .execute();
  });
}

export async function deleteDeviceToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('deviceTokens').where('token', '=', token).execute();
}
