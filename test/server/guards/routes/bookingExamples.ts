import { bookSession, createSession } from '../../../factories/bookings.ts';
import { createCreditGrant } from '../../../factories/users.ts';
import { MEMBER_ACCESS, OWN_ROW_ACCESS } from '../expectedAccess.ts';
import { getUnusedStart } from './getUnusedStart.ts';

export const bookingExamples = {
  'GET /timetable': { access: MEMBER_ACCESS },
  'GET /sessions/:id': {
    access: MEMBER_ACCESS,
    createRequest: async () => ({ params: { id: (await createSession()).id } }),
  },
  'POST /bookings': {
    access: MEMBER_ACCESS,
    acceptedUnknownIds: ['body.id'],
    async createRequest({ caller }) {
      await createCreditGrant(caller, { creditCount: 1 });
      const session = await createSession({ startsAt: getUnusedStart() });
      return { body: { id: crypto.randomUUID(), sessionId: session.id, isWaitlistAccepted: false } };
    },
  },
  'POST /bookings/:id/cancellation': {
    access: OWN_ROW_ACCESS,
    async createRequest({ member }) {
      const booking = await bookSession(member, await createSession({ startsAt: getUnusedStart() }));
      return { params: { id: booking.id }, body: { isCreditLossAccepted: false } };
    },
  },
  'GET /bookings/upcoming': { access: MEMBER_ACCESS },
  'GET /bookings/past': { access: MEMBER_ACCESS },
  'GET /me/credits': { access: MEMBER_ACCESS },
};
