import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { callApi } from '../../../factories/api.ts';
import { bookSession, cancelBooking, createClassType, createRoom, createSession } from '../../../factories/bookings.ts';
import { sendChatMessage, sendInboxMessage } from '../../../factories/chat.ts';
import {
  blockMember,
  createComment,
  createPost,
  likePost,
  reportPost,
  requestFollow,
} from '../../../factories/community.ts';
import {
  addMemberAtDesk,
  adjustMemberCredits,
  bookAtDesk,
  checkInAtDesk,
  endFreezeAtDesk,
  freezeAtDesk,
  sendDeskPromotion,
  setMemberSuspension,
} from '../../../factories/desk.ts';
import { createJpeg, sendFileUpload } from '../../../factories/media.ts';
import { cancelSessionAsStaff, createSessionEdit, planSession } from '../../../factories/schedule.ts';
import { clockIn, clockOut, createShift, planShift } from '../../../factories/shifts.ts';
import {
  buyAppointment,
  buyPlans,
  chooseSlot,
  createAppointmentSlot,
  createClassPack,
  createProduct,
  refundAsStaff,
  toOrderLines,
} from '../../../factories/shop.ts';
import { createMember, createOwner, createTrainer, updateUser } from '../../../factories/users.ts';
import { clock } from '../../../testServer.ts';

/** What every request below can use. `id` is the id that the client generates. */
export async function createWriteContext() {
  return {
    id: crypto.randomUUID(),
    member: await createMember({ creditCount: 5, membership: { hasUnlimitedClasses: false } }),
    peer: await createMember({ creditCount: 5, firstName: 'Dani' }),
    owner: await createOwner(),
  };
}

async function createBookedSession(member) {
  const session = await createSession();
  return { session, booking: await bookSession(member, session) };
}

/** Each function arranges the rows for one kind of write, and resolves to a function that sends the same request each time. */
export const writeRequests = {
  async booking({ id, member }) {
    const session = await createSession();
    return () => bookSession(member, session, { id });
  },
  async 'booking cancellation'({ member }) {
    const { booking } = await createBookedSession(member);
    return () => cancelBooking(member, booking);
  },
  async 'desk booking'({ id, member, owner }) {
    const session = await createSession();
    return () => bookAtDesk(owner, member, session, { id });
  },
  async 'walk-in'({ id, member, owner }) {
    const session = await createSession({ startsAt: addMinutes(clock.now(), -5) });
    return () => callApi(owner, 'POST', `/sessions/${session.id}/walk-ins`, { id, userId: member.id });
  },

  async 'card payment'({ id, member }) {
    const plans = [await createClassPack(), await createProduct({ stockCount: 1 })];
    return () => buyPlans(member, plans, { id });
  },
  async 'desk sale'({ id, member, owner }) {
    const lines = toOrderLines([await createClassPack(), await createProduct({ stockCount: 1 })]);
    return () => callApi(owner, 'POST', '/desk/sales', { id, userId: member.id, paymentMethod: 'cash', lines });
  },
  async refund({ member, owner }) {
    const order = await buyPlans(member, [await createClassPack(), await createProduct()]);
    return () => refundAsStaff(owner, order, { amountCents: 1000 });
  },
  async withdrawal({ member }) {
    const order = await buyPlans(member, [await createClassPack()]);
    return () => callApi(member, 'POST', `/orders/${order.id}/withdrawal`, { reason: 'I am moving away' });
  },
  async pickup({ member, owner }) {
    const order = await buyPlans(member, [await createProduct()]);
    return () => callApi(owner, 'POST', `/desk/orders/${order.id}/collection`, { itemIds: [order.items[0].id] });
  },
  async 'appointment time'({ member }) {
    const appointment = await buyAppointment(member);
    const slot = await createAppointmentSlot({ startsAt: addDays(clock.now(), 2) });
    return () => chooseSlot(member, appointment, slot);
  },
  async 'appointment slots'({ member, owner }) {
    await updateUser(member, { role: 'trainer' });
    const request = {
      kind: 'massage',
      providerId: member.id,
      date: '2027-01-12',
      startTime: '10:00',
      endTime: '12:00',
      durationMinutes: 60,
      intervalMinutes: 60,
      weekCount: 1,
    };
    return () => callApi(owner, 'POST', '/desk/slots', request);
  },

  'credit increase'({ id, member, owner }) {
    return () => adjustMemberCredits(owner, member, 2, { id });
  },
  'credit decrease'({ id, member, owner }) {
    return () => adjustMemberCredits(owner, member, -2, { id });
  },
  freeze({ id, member, owner }) {
    return () => freezeAtDesk(owner, member, '2027-01-12', '2027-01-20', id);
  },
  async 'end of a freeze'({ member, owner }) {
    const freeze = await freezeAtDesk(owner, member, '2027-01-12', '2027-01-20');
    return () => endFreezeAtDesk(owner, member, freeze);
  },
  'new member'({ id, owner }) {
    return () => addMemberAtDesk(owner, { id });
  },
  'check-in'({ id, member, owner }) {
    return () => checkInAtDesk(owner, member, id);
  },
  suspension({ member, owner }) {
    return () => setMemberSuspension(owner, member, true);
  },
  promotion({ id, owner }) {
    return () => sendDeskPromotion(owner, { id });
  },
  'account deletion by the owner'({ member, owner }) {
    return () => callApi(owner, 'POST', `/users/${member.id}/deletion`, { isPostTextErased: true });
  },

  async 'image upload'({ id, member }) {
    const content = await createJpeg();
    return async () => {
      const { status, body } = await sendFileUpload(member, `/images/${id}`, content);
      return status === 200 ? body : Promise.reject(Object.assign(new Error(body.message), body));
    };
  },
  post({ id, member }) {
    return () => createPost(member, { id });
  },
  async 'post deletion'({ member }) {
    const post = await createPost(member);
    return () => callApi(member, 'DELETE', `/posts/${post.id}`);
  },
  async comment({ id, member, peer }) {
    const post = await createPost(peer);
    return () => createComment(member, post, { id });
  },
  async 'comment deletion'({ member, peer }) {
    const comment = await createComment(member, await createPost(peer));
    return () => callApi(member, 'DELETE', `/comments/${comment.id}`);
  },
  async like({ member, peer }) {
    const post = await createPost(peer);
    return () => likePost(member, post);
  },
  async report({ member, peer }) {
    const post = await createPost(peer);
    return () => reportPost(member, post);
  },
  follow({ member, peer }) {
    return () => requestFollow(member, peer);
  },
  block({ member, peer }) {
    return () => blockMember(member, peer);
  },
  'notification preference'({ member }) {
    return () => callApi(member, 'PATCH', '/me/notification-preferences', { arePromotionsEnabled: true });
  },
  'milestone dismissal'({ member }) {
    return () => callApi(member, 'DELETE', '/me/achievement-offer/classCount');
  },

  'direct message'({ id, member, peer }) {
    return () => sendChatMessage(member, peer, 'Hello', { id });
  },
  'message to reception'({ id, member }) {
    return () => sendChatMessage(member, 'reception', 'Hello', { id });
  },
  'message from reception'({ id, member, owner }) {
    return () => sendInboxMessage(owner, member, 'Hello', { id });
  },
  async 'message deletion'({ member, peer }) {
    const message = await sendChatMessage(member, peer, 'Hello');
    return () => callApi(member, 'DELETE', `/messages/${message.id}`);
  },

  async 'weekly session'({ id, owner }) {
    const assignment = {
      classTypeId: (await createClassType()).id,
      roomId: (await createRoom()).id,
      trainerId: (await createTrainer()).id,
    };
    return () => planSession(owner, { id, ...assignment, isWeekly: true, isAnnounced: true });
  },
  async 'session edit'({ member, owner }) {
    const { session } = await createBookedSession(member);
    const edit = await createSessionEdit(owner, session, { startTime: '18:00' });
    return () => callApi(owner, 'PUT', `/schedule/sessions/${session.id}`, edit);
  },
  async 'session cancellation'({ member, owner }) {
    const { session } = await createBookedSession(member);
    return () => cancelSessionAsStaff(owner, session);
  },
  async closure({ id, member, owner }) {
    await createBookedSession(member);
    return () =>
      callApi(owner, 'PUT', `/schedule/closures/${id}`, {
        startsOn: '2027-01-11',
        endsOn: '2027-01-11',
        reason: 'Holiday',
      });
  },

  'weekly shift'({ id, owner }) {
    return () => planShift(owner, owner, { id, isWeekly: true });
  },
  async 'clock-in'({ owner }) {
    const shift = await createShift(owner);
    return () => clockIn(owner, shift);
  },
  async 'clock-out'({ owner }) {
    const shift = await createShift(owner);
    await clockIn(owner, shift);
    clock.setTime(addMinutes(clock.now(), 30));
    return () => clockOut(owner, shift);
  },
  terms({ owner }) {
    return () =>
      callApi(owner, 'PUT', '/settings/terms', { termsText: 'Wipe the bench.', privacyText: 'We keep your bookings.' });
  },
};
