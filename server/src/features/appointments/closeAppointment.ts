import type { AppointmentOutcomeRequest } from '@gym/contract/appointments';
import type { Dependencies } from '../../dependencies.ts';
import { formatDayAndTime } from '../../gymTime.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { getAppointmentRow, publishAppointmentChange } from './appointmentQueries.ts';

/** Staff mark a scheduled appointment done or cancelled. Repeating the request changes nothing. */
export function closeAppointment(
  dependencies: Dependencies,
  actorId: string,
  appointmentId: string,
  outcome: AppointmentOutcomeRequest,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const { userId } = await getAppointmentRow(transaction, appointmentId);
    await lockUsers(transaction, [userId]);
    const { status, startsAt, name, kind, orderId, orderItemId } = await getAppointmentRow(transaction, appointmentId);
    if (status === outcome.status) {
      return;
    }
    if (status === 'done' || status === 'cancelled') {
      throw new ConflictError('appointment_closed', `appointment ${appointmentId} has status ${status}`);
    }
    const { settings, now } = await getGymContext(transaction, dependencies.clock);
    if (!startsAt || (outcome.status === 'done' && now < startsAt)) {
      throw new ConflictError('appointment_not_started', `appointment ${appointmentId} has not started`);
    }

    await transaction
      .updateTable('appointments')
      .set({ status: outcome.status })
      .where('id', '=', appointmentId)
      .execute();
    const description = `${name} on ${formatDayAndTime(startsAt, settings.timeZone)}`;
    let summary = `Marked ${description} as ${outcome.status}`;

    if (outcome.status === 'cancelled') {
      if (outcome.isReplaced) {
        await transaction.insertInto('appointments').values({ orderItemId, userId, kind }).execute();
        summary += ', with a replacement';
      }
      await createNotifications(dependencies, transaction, [
        {
          userId,
          workflow: 'order-update',
          title: 'Your appointment was cancelled',
          body: `${description} is cancelled. ${outcome.isReplaced ? 'Choose a new time at no cost.' : 'Write to reception if you have a question.'}`,
          path: `/orders/${orderId}`,
        },
      ]);
    }
    await recordAuditEntry(transaction, { actorId, subjectUserId: userId, category: 'money', summary, createdAt: now });
    await publishAppointmentChange(transaction, userId);
  });
}
