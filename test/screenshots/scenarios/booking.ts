import { cancelSession } from '@gym/server/features/bookings/cancelSession';
import { failRequests, press, setControl, stallRequests, waitForText } from '../../preview/support/pageActions.ts';

async function findSession(gym, persona, availability) {
  const { sessions } = await gym.callApi(persona, 'GET', '/timetable');
  return sessions.find((session) => session.availability === availability);
}

function showSession(state, availability, expectedText, persona = 'credits') {
  return {
    name: `session-detail--${state}`,
    persona,
    expectedText,
    arrange: async (gym) => `/sessions/${(await findSession(gym, persona, availability)).id}`,
  };
}

async function setMembershipEnd(gym, endsOn) {
  await gym.database
    .updateTable('memberships')
    .set({ endsOn })
    .where('userId', '=', await gym.getUserId('credits'))
    .execute();
}

const home = [
  { name: 'home--active', persona: 'credits', expectedText: 'Next class' },
  {
    name: 'home--expiring',
    persona: 'credits',
    arrange: (gym) => setMembershipEnd(gym, '2027-01-15'),
    expectedText: 'Ends soon',
  },
  { name: 'home--expired', persona: 'expired', expectedText: 'No class booked' },
  {
    name: 'home--frozen',
    persona: 'credits',
    async arrange(gym) {
      await gym.database
        .insertInto('membershipFreezes')
        .values({ userId: await gym.getUserId('credits'), startsOn: '2027-01-08', endsOn: '2027-01-24' })
        .execute();
    },
    expectedText: 'Frozen',
  },
  {
    name: 'home--no-plan',
    persona: 'expired',
    async arrange(gym) {
      await gym.database
        .deleteFrom('memberships')
        .where('userId', '=', await gym.getUserId('expired'))
        .execute();
    },
    expectedText: 'No plan yet',
  },
  { name: 'home--trainer', persona: 'trainer', expectedText: 'No class booked' },
  { name: 'home--staff', persona: 'staff', expectedText: 'No class booked' },
  { name: 'home--owner', persona: 'owner', expectedText: 'No class booked' },
  { name: 'home--loading', persona: 'credits', arrange: (_gym, page) => stallRequests(page, '**/bookings/upcoming') },
  { name: 'home--offline', persona: 'credits', controlValues: { Network: 'Offline' }, expectedText: 'You are offline' },
];

const timetableDefaults = { persona: 'credits', path: '/timetable' };
const timetable = [
  { name: 'timetable--default', expectedText: 'Booked' },
  { name: 'timetable--booked-toast', act: (page) => press(page, 'Book: Yoga at 10:30'), expectedText: 'Booked: Yoga' },
  { name: 'timetable--filtered', act: (page) => press(page, 'Show Boxing') },
  {
    name: 'timetable--trainer-sheet',
    act: (page) => press(page, 'Filter by trainer: all'),
    expectedText: 'All trainers',
  },
  { name: 'timetable--no-filter-match', act: (page) => press(page, 'Show Strength'), expectedText: 'No classes match' },
  { name: 'timetable--not-open', act: (page) => press(page, 'Wednesday 20 January', 'tab'), expectedText: 'Opens' },
  { name: 'timetable--no-plan', persona: 'expired', expectedText: 'Get a plan' },
  {
    name: 'timetable--no-classes',
    arrange: (gym) => gym.clock.setTime('2027-01-11T22:30:00+01:00'),
    act: (page) => press(page, 'Monday 11 January', 'tab'),
    expectedText: 'No classes this day',
  },
  { name: 'timetable--loading', arrange: (gym, page) => stallRequests(page, `${gym.apiUrl}/timetable`) },
  {
    name: 'timetable--error',
    arrange: (gym, page) => failRequests(page, `${gym.apiUrl}/timetable`),
    expectedText: 'Could not load',
  },
  {
    name: 'timetable--cached-read-only',
    async act(page) {
      await waitForText(page, 'Booked');
      await setControl(page, 'Network', 'Offline');
    },
  },
  {
    name: 'timetable--retry-banner',
    async act(page, gym) {
      await waitForText(page, 'Booked');
      await stallRequests(page, `${gym.apiUrl}/timetable`);
      await page.reload();
    },
    expectedText: 'taking too long',
  },
].map((scenario) => ({ ...timetableDefaults, ...scenario }));

const sessionDetail = [
  showSession('book', 'bookable', 'You have'),
  showSession('booked', 'booked', 'Add to calendar'),
  showSession('waitlist-offer', 'full', 'Join waitlist'),
  showSession('waitlisted', 'waitlisted', 'Leave waitlist'),
  showSession('get-a-plan', 'noPlan', 'Get a plan', 'expired'),
  showSession('not-open-yet', 'notOpen', 'Not open yet'),
  showSession('own-class', 'ownClass', 'You teach this class', 'trainer'),
  {
    name: 'session-detail--late-cancel-warning',
    persona: 'credits',
    async arrange(gym) {
      gym.clock.setTime('2027-01-11T10:30:00+01:00');
      return `/sessions/${(await findSession(gym, 'credits', 'booked')).id}`;
    },
    act: (page) => press(page, 'Cancel booking'),
    expectedText: 'Cancel without a refund?',
  },
  {
    name: 'session-detail--closed',
    persona: 'credits',
    async arrange(gym) {
      gym.clock.setTime('2027-01-11T10:20:00+01:00');
      return `/sessions/${(await findSession(gym, 'credits', 'closed')).id}`;
    },
    expectedText: 'Booking has closed',
  },
  {
    name: 'session-detail--overlap',
    persona: 'credits',
    async arrange(gym) {
      const { id } = await findSession(gym, 'credits', 'bookable');
      await gym.database
        .updateTable('sessions')
        .set({ startsAt: '2027-01-11T11:30:00+01:00', endsAt: '2027-01-11T12:30:00+01:00' })
        .where('id', '=', id)
        .execute();
      return `/sessions/${id}`;
    },
    expectedText: 'Overlaps',
  },
  {
    name: 'session-detail--cancelled',
    persona: 'credits',
    async arrange(gym) {
      const { id } = await findSession(gym, 'credits', 'booked');
      await gym.database.transaction().execute((transaction) => cancelSession(gym.dependencies, transaction, id));
      return `/sessions/${id}`;
    },
    expectedText: 'This class was cancelled',
  },
  {
    name: 'session-detail--not-found',
    persona: 'credits',
    path: `/sessions/${crypto.randomUUID()}`,
    expectedText: 'Not available',
  },
];

const bookings = [
  { name: 'bookings--upcoming', persona: 'credits', path: '/bookings', expectedText: 'on the waitlist' },
  {
    name: 'bookings--options',
    persona: 'credits',
    path: '/bookings',
    act: (page) => press(page, 'Options: Spinning, Today 12:00'),
    expectedText: 'Add to calendar',
  },
  {
    name: 'bookings--swipe-to-cancel',
    persona: 'credits',
    path: '/bookings',
    async act(page) {
      await waitForText(page, 'on the waitlist');
      const { y, height } = await page.getByRole('button', { name: 'Spinning, Today 12:00, Booked' }).boundingBox();
      await page.mouse.move(300, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(150, y + height / 2, { steps: 10 });
      await page.mouse.up();
    },
  },
  { name: 'bookings--past', persona: 'credits', path: '/bookings?tab=past', expectedText: 'No-show' },
  { name: 'bookings--empty', persona: 'staff', path: '/bookings', expectedText: 'No bookings yet' },
];

export const scenarios = [...home, ...timetable, ...sessionDetail, ...bookings];
