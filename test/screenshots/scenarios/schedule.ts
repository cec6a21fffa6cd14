import { fillField, press } from '../../preview/support/pageActions.ts';

async function findSessionId(gym, clockTime) {
  const { sessions } = await gym.callApi('staff', 'GET', '/schedule?date=2027-01-11');
  return sessions.find((session) => session.startsAt.includes(`T${clockTime}`)).id;
}

async function updateTrainerShift(gym, columns) {
  const { shifts } = await gym.callApi('trainer', 'GET', '/work');
  await gym.database
    .updateTable('shifts')
    .set(columns)
    .where('id', '=', shifts.find((shift) => shift.status === 'planned').id)
    .execute();
}

/** Moves the 10:30 class to 09:45, so that its attendance can be taken, and lets five of its members in. */
async function arrangeStartingSession(gym) {
  const sessionId = await findSessionId(gym, '10:30');
  await gym.database
    .updateTable('sessions')
    .set({ startsAt: new Date('2027-01-11T09:45:00+01:00') })
    .where('id', '=', sessionId)
    .execute();
  const { attendees } = await gym.callApi('trainer', 'GET', `/sessions/${sessionId}/attendance`);
  const entries = attendees.slice(0, 5).map(({ member }, index) => ({
    userId: member.id,
    result: 'granted',
    occurredAt: new Date(`2027-01-11T09:3${index}:00+01:00`),
  }));
  await gym.database.insertInto('accessEvents').values(entries).execute();
  await gym.callApi('trainer', 'PUT', `/sessions/${sessionId}/attendance`, {
    bookingIds: attendees.slice(0, 3).map(({ id }) => id),
    isPresent: true,
  });
  return sessionId;
}

const PLANNED_TIMES = {
  plannedStartsAt: new Date('2027-01-11T09:00:00+01:00'),
  plannedEndsAt: new Date('2027-01-11T14:00:00+01:00'),
};
const CLOCKED_IN_AT = new Date('2027-01-11T08:52:00+01:00');

function showClockInFailure(state, location, expectedText) {
  return {
    name: `shifts--${state}`,
    controlValues: { Location: location },
    async act(page) {
      await press(page, 'Clock in');
      await press(page, 'Continue');
    },
    expectedText,
  };
}

const shifts = [
  { name: 'shifts--ready', expectedText: 'Clock in by' },
  { name: 'shifts--location-notice', act: (page) => press(page, 'Clock in'), expectedText: 'never tracked' },
  {
    name: 'shifts--too-early',
    arrange: (gym) => updateTrainerShift(gym, { plannedStartsAt: new Date('2027-01-11T12:00:00+01:00') }),
    expectedText: 'You can clock in from',
  },
  showClockInFailure('too-far', '1 km away', 'You must be at the gym'),
  showClockInFailure('location-denied', 'Permission denied', 'Allow location access'),
  showClockInFailure('location-imprecise', 'Imprecise', 'not precise enough'),
  {
    name: 'shifts--open',
    arrange: (gym) => updateTrainerShift(gym, { ...PLANNED_TIMES, status: 'open', clockedInAt: CLOCKED_IN_AT }),
    expectedText: 'On shift since',
  },
  {
    name: 'shifts--closed',
    arrange: (gym) =>
      updateTrainerShift(gym, {
        ...PLANNED_TIMES,
        status: 'closed',
        clockedInAt: CLOCKED_IN_AT,
        clockedOutAt: new Date('2027-01-11T09:40:00+01:00'),
      }),
    expectedText: '08:52–09:40',
  },
  { name: 'shifts--missed', arrange: (gym) => updateTrainerShift(gym, PLANNED_TIMES), expectedText: 'Missed shift' },
  { name: 'shifts--history', path: '/work/history', expectedText: 'worked in' },
  {
    name: 'attendees--not-open',
    arrange: async (gym) => `/work/attendees/${await findSessionId(gym, '10:30')}`,
    expectedText: 'You can take attendance from',
  },
  {
    name: 'attendees--marking',
    arrange: async (gym) => `/work/attendees/${await arrangeStartingSession(gym)}`,
    expectedText: 'Mark all present',
  },
  {
    name: 'attendees--walk-in',
    arrange: async (gym) => `/work/walk-in/${await arrangeStartingSession(gym)}`,
    act: (page) => page.getByRole('searchbox').fill('munoz'),
    expectedText: 'Muñoz',
  },
].map((scenario) => ({ persona: 'trainer', path: '/work/shifts', ...scenario }));

async function saveStartTime(page, startTime) {
  await page.getByRole('button', { name: /^Start, / }).click();
  await fillField(page, 'Start picker', startTime);
  await press(page, 'Save');
  await press(page, 'Only this class');
}

const editSessionPath = async (gym) => `/desk/timetable/${await findSessionId(gym, '10:30')}/edit`;

const frontDesk = [
  { name: 'timetable-editor--day', path: '/desk/timetable', expectedText: 'Crossfit' },
  {
    name: 'timetable-editor--session',
    arrange: async (gym) => `/desk/timetable/${await findSessionId(gym, '18:00')}`,
    expectedText: 'Substitute trainer',
  },
  { name: 'timetable-editor--new', path: '/desk/timetable/new?date=2027-01-12', expectedText: 'Minutes' },
  {
    name: 'timetable-editor--impact',
    arrange: editSessionPath,
    act: (page) => saveStartTime(page, '11:30'),
    expectedText: 'will be notified',
  },
  {
    name: 'timetable-editor--conflict',
    arrange: editSessionPath,
    act: (page) => saveStartTime(page, '14:00'),
    expectedText: 'This room is taken',
  },
  { name: 'timetable-editor--closures', path: '/desk/timetable/closures', expectedText: 'New flooring' },
  { name: 'timetable-editor--new-closure', path: '/desk/timetable/closures/new', expectedText: 'First day' },
  { name: 'shift-planner--day', path: '/desk/shifts', expectedText: 'To correct' },
  { name: 'shift-planner--new', path: '/desk/shifts/new?date=2027-01-12', expectedText: 'Employee' },
  {
    name: 'shift-planner--planned',
    arrange: async (gym) =>
      `/desk/shifts/${(await gym.callApi('staff', 'GET', '/shifts?date=2027-01-12')).shifts[0].id}`,
    expectedText: 'Employee',
  },
  {
    name: 'shift-planner--correction',
    arrange: async (gym) =>
      `/desk/shifts/${(await gym.callApi('staff', 'GET', '/shifts?date=2027-01-11')).shiftsToCorrect[0].id}`,
    expectedText: 'Reason',
  },
].map((scenario) => ({ persona: 'staff', ...scenario }));

const facilities = [
  { name: 'facilities--rooms', path: '/owner/rooms', expectedText: 'Studio 1' },
  {
    name: 'facilities--room',
    path: '/owner/rooms',
    act: (page) => page.getByRole('button', { name: /^Studio 1/ }).click(),
    expectedText: 'Archived',
  },
  { name: 'facilities--class-types', path: '/owner/class-types', expectedText: 'Boxing' },
  {
    name: 'facilities--class-type',
    path: '/owner/class-types',
    act: (page) => page.getByRole('button', { name: /^Boxing/ }).click(),
    expectedText: 'Upload a photo',
  },
].map((scenario) => ({ persona: 'owner', ...scenario }));

export const scenarios = [...shifts, ...frontDesk, ...facilities];
