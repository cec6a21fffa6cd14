import { createUnlinkedMember } from '../../../factories/activation.ts';
import { bookSession, createSession } from '../../../factories/bookings.ts';
import { freezeAtDesk } from '../../../factories/desk.ts';
import { createMember } from '../../../factories/users.ts';
import { STAFF_ACCESS } from '../expectedAccess.ts';
import { getUnusedStart } from './getUnusedStart.ts';

const memberData = {
  firstName: 'Rosa',
  lastName: 'Ferrer',
  phone: '+34 612 345 678',
  email: 'rosa@example.com',
  birthDate: '1990-05-17',
};
const period = { startsOn: '2027-02-01', endsOn: '2027-02-14' };

/** Names `member`, who is refused their own record too. */
function createMemberRequest({ member }) {
  return { params: { id: member.id } };
}

async function createMemberParams() {
  return { id: (await createUnlinkedMember({ membership: {} })).id };
}

export const deskExamples = {
  'GET /desk/overview': { access: STAFF_ACCESS },
  'GET /desk/members': { access: STAFF_ACCESS, createRequest: () => ({ query: { search: 'Marta' } }) },
  'POST /desk/members': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: () => ({ body: { id: crypto.randomUUID(), ...memberData } }),
  },
  'GET /desk/members/:id': { access: STAFF_ACCESS, createRequest: createMemberRequest },
  'GET /desk/members/:id/timetable': { access: STAFF_ACCESS, createRequest: createMemberRequest },
  'GET /desk/members/:id/orders': { access: STAFF_ACCESS, createRequest: createMemberRequest },
  'GET /desk/members/:id/past-bookings': { access: STAFF_ACCESS, createRequest: createMemberRequest },
  'GET /desk/members/:id/credit-entries': { access: STAFF_ACCESS, createRequest: createMemberRequest },
  'GET /desk/members/:id/shop': { access: STAFF_ACCESS, createRequest: createMemberRequest },
  'PUT /desk/members/:id': {
    access: STAFF_ACCESS,
    createRequest: async () => ({ params: await createMemberParams(), body: memberData }),
  },
  'PUT /desk/members/:id/suspension': {
    access: STAFF_ACCESS,
    createRequest: async () => ({ params: await createMemberParams(), body: { isSuspended: true } }),
  },
  'POST /desk/members/:id/check-ins': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async () => ({ params: await createMemberParams(), body: { id: crypto.randomUUID() } }),
  },
  'POST /desk/members/:id/bookings': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async () => ({
      params: await createMemberParams(),
      body: { id: crypto.randomUUID(), sessionId: (await createSession()).id, isWaitlistAccepted: false },
    }),
  },
  'POST /desk/members/:id/bookings/:bookingId/cancellation': {
    access: STAFF_ACCESS,
    async createRequest({ member }) {
      const booking = await bookSession(member, await createSession({ startsAt: getUnusedStart() }));
      return { params: { id: member.id, bookingId: booking.id }, body: { isCreditLossAccepted: false } };
    },
  },
  'POST /desk/members/:id/credit-adjustments': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: ({ member }) => ({
      params: { id: member.id },
      body: { id: crypto.randomUUID(), creditChange: 2, expiresOn: '2027-06-30', description: 'Goodwill' },
    }),
  },
  'POST /desk/members/:id/freezes': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async () => ({ params: await createMemberParams(), body: { id: crypto.randomUUID(), ...period } }),
  },
  'DELETE /desk/members/:id/freezes/:freezeId': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.freezeId'],
    async createRequest({ staff }) {
      const member = await createMember({ membership: {} });
      const freeze = await freezeAtDesk(staff, member, period.startsOn, period.endsOn);
      return { params: { id: member.id, freezeId: freeze.id } };
    },
  },
  'POST /members/:id/activation-code': {
    access: STAFF_ACCESS,
    createRequest: async () => ({ params: await createMemberParams(), body: { isRelinkAccepted: false } }),
  },
  'GET /desk/promotions': { access: STAFF_ACCESS },
  'GET /desk/promotions/audience': { access: STAFF_ACCESS },
  'POST /desk/promotions': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: () => ({
      body: {
        id: crypto.randomUUID(),
        title: 'Winter offer',
        body: 'Packs cost less until Sunday.',
        destination: 'packs',
      },
    }),
  },
  'GET /reports': { access: STAFF_ACCESS, createRequest: () => ({ query: period }) },
};
