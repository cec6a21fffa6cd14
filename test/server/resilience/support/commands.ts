import { randomUUID } from 'node:crypto';
import { addDaysToDate, toGymDate } from '@gym/server/gymTime';
import { createSessionEdit } from '../../../factories/schedule.ts';
import { settleFakeCharge, toOrderLines } from '../../../factories/shop.ts';
import { clock, database } from '../../../testServer.ts';

function getDateFromToday(dayOffset) {
  return addDaysToDate(toGymDate(clock.now(), 'Europe/Madrid'), dayOffset);
}

function selectRow(rows, rowIndex) {
  return rows[rowIndex % rows.length];
}

async function findOrder(status, rowIndex) {
  const query = database.selectFrom('orders').select('id').where('status', '=', status).orderBy('orderNumber');
  return selectRow(await query.execute(), rowIndex);
}

async function editSession({ staff, sessions, sendRequest }, sessionIndex, changes) {
  const session = sessions[sessionIndex];
  return sendRequest(
    staff,
    'PUT',
    `/schedule/sessions/${session.id}`,
    await createSessionEdit(staff, session, changes),
  );
}

/** A command takes the gym with the `sendRequest` of one server process. It resolves to its response, if it sends a request. */
export const commands = {
  bookSession({ members, sessions, sendRequest }, { memberIndex, sessionIndex }) {
    const body = { id: randomUUID(), sessionId: sessions[sessionIndex].id, isWaitlistAccepted: true };
    return sendRequest(members[memberIndex], 'POST', '/bookings', body);
  },

  async cancelBooking({ members, sendRequest }, { rowIndex }) {
    const bookings = await database
      .selectFrom('bookings')
      .select(['id', 'userId'])
      .where('status', 'in', ['booked', 'waitlisted'])
      .orderBy('sequenceNumber')
      .execute();
    const booking = selectRow(bookings, rowIndex);
    const member = members.find(({ id }) => id === booking?.userId);
    return (
      booking && sendRequest(member, 'POST', `/bookings/${booking.id}/cancellation`, { isCreditLossAccepted: true })
    );
  },

  changeCapacity(gym, { sessionIndex, capacity }) {
    return editSession(gym, sessionIndex, { capacity });
  },

  moveSession(gym, { sessionIndex, dayOffset, startTime }) {
    return editSession(gym, sessionIndex, { date: getDateFromToday(dayOffset), startTime });
  },

  cancelSession({ staff, sessions, sendRequest }, { sessionIndex }) {
    return sendRequest(staff, 'POST', `/schedule/sessions/${sessions[sessionIndex].id}/cancellation`, {
      scope: 'single',
    });
  },

  buyPlans({ members, plans, sendRequest }, { memberIndex, planIndexes, card }) {
    const lines = toOrderLines(planIndexes.map((planIndex) => plans[planIndex]));
    return sendRequest(members[memberIndex], 'POST', '/orders', { id: randomUUID(), lines, paymentMethodToken: card });
  },

  async settleCharge(_gym, { rowIndex }) {
    const order = await findOrder('pending', rowIndex);
    if (order) {
      await settleFakeCharge(order);
    }
  },

  sellAtDesk({ staff, members, plans, sendRequest }, { memberIndex, planIndexes }) {
    const lines = toOrderLines(planIndexes.map((planIndex) => plans[planIndex]));
    return sendRequest(staff, 'POST', '/desk/sales', {
      id: randomUUID(),
      userId: members[memberIndex].id,
      paymentMethod: 'cash',
      lines,
    });
  },

  async refundOrder({ staff, sendRequest }, { rowIndex, amountCents }) {
    const order = await findOrder('paid', rowIndex);
    return order && sendRequest(staff, 'POST', `/desk/orders/${order.id}/refund`, { amountCents });
  },

  freezeMembership({ staff, members, sendRequest }, { memberIndex, dayOffset }) {
    const freeze = { id: randomUUID(), startsOn: getDateFromToday(dayOffset), endsOn: getDateFromToday(dayOffset + 1) };
    return sendRequest(staff, 'POST', `/desk/members/${members[memberIndex].id}/freezes`, freeze);
  },

  deleteAccount({ members, sendRequest }, { memberIndex }) {
    return sendRequest(members[memberIndex], 'POST', '/me/deletion', { isPostTextErased: true });
  },
};
