import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotifications, type NewNotification } from './createNotifications.ts';

/** Sends the notification to every staff member and owner. */
export async function notifyStaff(
  dependencies: Dependencies,
  transaction: Transaction,
  notification: Omit<NewNotification, 'userId'>,
): Promise<void> {
  const staff = await transaction
    .selectFrom('users')
    .select('id')
    .where('role', 'in', ['staff', 'owner'])
    .where('deletedAt', 'is', null)
    .execute();
  await createNotifications(
    dependencies,
    transaction,
    staff.map(({ id }) => ({ ...notification, userId: id })),
  );
}
