import { addHours } from 'date-fns/addHours';
import { clockIn, createShift, getShiftRows } from '../../../factories/shifts.ts';
import { createTrainer } from '../../../factories/users.ts';
import { clock } from '../../../testServer.ts';
import { STAFF_ACCESS, TRAINER_ACCESS } from '../expectedAccess.ts';

/** The request names a shift of `trainer`. Staff change it through a correction only. */
const OWN_SHIFT_ACCESS = { ...TRAINER_ACCESS, anotherTrainer: 'not_found', staff: 'not_found', owner: 'not_found' };

const shiftTimes = { date: '2027-01-12', startTime: '09:00', endTime: '14:00' };

/** Clock-in opens for one shift of an employee at a time. */
async function getOrCreateShift(employee) {
  return (await getShiftRows(employee))[0] ?? createShift(employee);
}

export const shiftExamples = {
  'GET /work': { access: TRAINER_ACCESS },
  'GET /work/history': { access: TRAINER_ACCESS, createRequest: () => ({ query: { month: '2027-01' } }) },
  'POST /work/shifts/:id/clock-in': {
    access: OWN_SHIFT_ACCESS,
    createRequest: async ({ trainer }) => ({
      params: { id: (await getOrCreateShift(trainer)).id },
      body: { latitude: 40.4168, longitude: -3.7038, accuracyMeters: 10 },
    }),
  },
  'POST /work/shifts/:id/clock-out': {
    access: OWN_SHIFT_ACCESS,
    async createRequest({ trainer }) {
      const shift = await getOrCreateShift(trainer);
      await clockIn(trainer, shift);
      return { params: { id: shift.id } };
    },
  },
  'GET /shifts': { access: STAFF_ACCESS, createRequest: () => ({ query: { date: '2027-01-12' } }) },
  'GET /shifts/:id': {
    access: STAFF_ACCESS,
    createRequest: async ({ trainer }) => ({ params: { id: (await getOrCreateShift(trainer)).id } }),
  },
  'POST /shifts': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async () => ({
      body: { id: crypto.randomUUID(), userId: (await createTrainer()).id, ...shiftTimes, isWeekly: false },
    }),
  },
  'PUT /shifts/:id': {
    access: STAFF_ACCESS,
    async createRequest() {
      const employee = await createTrainer();
      return { params: { id: (await createShift(employee)).id }, body: { userId: employee.id, ...shiftTimes } };
    },
  },
  'DELETE /shifts/:id': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async () => ({
      params: { id: (await createShift(await createTrainer())).id },
      query: { scope: 'single' },
    }),
  },
  'POST /shifts/:id/corrections': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    async createRequest() {
      const shift = await createShift(await createTrainer(), { plannedStartsAt: addHours(clock.now(), -24) });
      return {
        params: { id: shift.id },
        body: {
          id: crypto.randomUUID(),
          date: '2027-01-10',
          clockInTime: '10:00',
          clockOutTime: '14:00',
          reason: 'Forgot the phone',
        },
      };
    },
  },
};
