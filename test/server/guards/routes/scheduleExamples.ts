import { addMinutes } from 'date-fns/addMinutes';
import { callApi } from '../../../factories/api.ts';
import { createBooking, createClassType, createRoom, createSession } from '../../../factories/bookings.ts';
import { createSessionEdit, planSession } from '../../../factories/schedule.ts';
import { createMember, createTrainer } from '../../../factories/users.ts';
import { clock } from '../../../testServer.ts';
import { STAFF_ACCESS, TRAINER_ACCESS } from '../expectedAccess.ts';

/** The request names a session that `trainer` teaches. */
const OWN_SESSION_ACCESS = { ...TRAINER_ACCESS, anotherTrainer: 'forbidden' };

const closure = { startsOn: '2027-02-01', endsOn: '2027-02-02', reason: 'Holiday' };

function createStartedSession(trainer) {
  return createSession({ trainerId: trainer.id, startsAt: addMinutes(clock.now(), -5) });
}

async function createEditRequest({ staff }) {
  const session = await planSession(staff);
  return { params: { id: session.id }, body: await createSessionEdit(staff, session, { startTime: '20:00' }) };
}

async function createCancellationRequest() {
  return { params: { id: (await createSession()).id }, body: { scope: 'single' } };
}

export const scheduleExamples = {
  'GET /schedule': { access: STAFF_ACCESS, createRequest: () => ({ query: { date: '2027-01-12' } }) },
  'GET /schedule/options': { access: STAFF_ACCESS },
  'GET /schedule/sessions/:id': {
    access: STAFF_ACCESS,
    createRequest: async () => ({ params: { id: (await createSession()).id } }),
  },
  'POST /schedule/sessions': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async () => ({
      body: {
        id: crypto.randomUUID(),
        classTypeId: (await createClassType()).id,
        roomId: (await createRoom()).id,
        trainerId: (await createTrainer()).id,
        date: '2027-01-18',
        startTime: '19:00',
        durationMinutes: 60,
        capacity: 20,
        creditCost: 1,
        isWeekly: false,
        isAnnounced: false,
      },
    }),
  },
  'POST /schedule/sessions/:id/update-preview': { access: STAFF_ACCESS, createRequest: createEditRequest },
  'PUT /schedule/sessions/:id': { access: STAFF_ACCESS, createRequest: createEditRequest },
  'POST /schedule/sessions/:id/cancellation-preview': {
    access: STAFF_ACCESS,
    createRequest: createCancellationRequest,
  },
  'POST /schedule/sessions/:id/cancellation': { access: STAFF_ACCESS, createRequest: createCancellationRequest },
  'GET /schedule/closures': { access: STAFF_ACCESS },
  'POST /schedule/closure-preview': { access: STAFF_ACCESS, createRequest: () => ({ body: closure }) },
  'PUT /schedule/closures/:id': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: () => ({ params: { id: crypto.randomUUID() }, body: closure }),
  },
  'DELETE /schedule/closures/:id': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.id'],
    async createRequest({ staff }) {
      const id = crypto.randomUUID();
      await callApi(staff, 'PUT', `/schedule/closures/${id}`, closure);
      return { params: { id } };
    },
  },
  'GET /sessions/:id/attendance': {
    access: OWN_SESSION_ACCESS,
    createRequest: async ({ trainer }) => ({ params: { id: (await createStartedSession(trainer)).id } }),
  },
  'PUT /sessions/:id/attendance': {
    access: OWN_SESSION_ACCESS,
    acceptedUnknownIds: ['body.bookingIds.0'],
    async createRequest({ trainer }) {
      const session = await createStartedSession(trainer);
      const booking = await createBooking(await createMember(), session);
      return { params: { id: session.id }, body: { bookingIds: [booking.id], isPresent: true } };
    },
  },
  'POST /sessions/:id/walk-ins': {
    access: OWN_SESSION_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async ({ trainer }) => ({
      params: { id: (await createStartedSession(trainer)).id },
      body: { id: crypto.randomUUID(), userId: (await createMember({ creditCount: 1 })).id },
    }),
  },
  'GET /walk-in-candidates': { access: TRAINER_ACCESS, createRequest: () => ({ query: { search: 'Marta' } }) },
};
