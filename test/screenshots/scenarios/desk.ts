import { failRequests, fillField, press, stallRequests } from '../../preview/support/pageActions.ts';

async function findMemberId(gym, searchText) {
  const { members } = await gym.callApi('staff', 'GET', `/desk/members?search=${searchText}`);
  return members[0].id;
}

function openMember(persona, subpath = '') {
  return async (gym) => `/desk/members/${await gym.getUserId(persona)}${subpath}`;
}

function openWithdrawal(subpath = '') {
  return async (gym) => {
    const { items } = await gym.callApi('staff', 'GET', '/desk/orders?filter=withdrawals');
    return `/desk/orders/${items[0].id}${subpath}`;
  };
}

function scrollTo(text) {
  return (page) => page.getByText(text, { exact: true }).filter({ visible: true }).last().scrollIntoViewIfNeeded();
}

const states = [
  { state: 'overview', path: '/desk', expectedText: 'Needs you' },
  { state: 'overview-manage', path: '/desk', act: scrollTo('Reports') },
  { state: 'overview-loading', path: '/desk', arrange: (_gym, page) => stallRequests(page, '**/desk/overview') },
  {
    state: 'overview-error',
    path: '/desk',
    arrange: (_gym, page) => failRequests(page, '**/desk/overview'),
    expectedText: 'Could not load',
  },
  { state: 'search-prompt', path: '/desk/members', expectedText: 'Who is at the desk?' },
  {
    state: 'search-results',
    path: '/desk/members',
    act: (page) => fillField(page, 'Name, phone or number', 'munoz'),
    expectedText: 'Hugo Muñoz',
  },
  {
    state: 'search-no-match',
    path: '/desk/members',
    act: (page) => fillField(page, 'Name, phone or number', 'zzz'),
    expectedText: 'Nobody found',
  },
  {
    state: 'member-new',
    path: '/desk/members/new',
    act: (page) => press(page, 'Add member'),
    expectedText: 'Enter the first name',
  },
  { state: 'member-detail', arrange: openMember('credits'), expectedText: 'Bookings' },
  { state: 'member-history', arrange: openMember('credits'), act: scrollTo('Credit history') },
  { state: 'member-past-classes', arrange: openMember('credits', '/past-classes'), expectedText: 'Attended' },
  {
    state: 'member-credit-history',
    arrange: openMember('credits', '/credit-history'),
    expectedText: 'Opening balance',
  },
  { state: 'member-expired', arrange: openMember('expired'), expectedText: 'Refused at the door' },
  {
    state: 'member-without-app',
    arrange: async (gym) => `/desk/members/${await findMemberId(gym, 'ibanez')}`,
    act: scrollTo('Suspend account'),
  },
  {
    state: 'member-frozen',
    async arrange(gym) {
      const path = await openMember('unlimited')(gym);
      await gym.callApi('staff', 'POST', `${path}/freezes`, {
        id: crypto.randomUUID(),
        startsOn: '2027-01-11',
        endsOn: '2027-01-24',
      });
      return path;
    },
    expectedText: '11 Jan to 24 Jan',
  },
  {
    state: 'member-suspended',
    async arrange(gym) {
      const path = await openMember('expired')(gym);
      await gym.callApi('staff', 'PUT', `${path}/suspension`, { isSuspended: true });
      return path;
    },
    expectedText: 'until they are reinstated',
  },
  { state: 'member-edit', arrange: openMember('credits', '/edit'), expectedText: 'Date of birth' },
  { state: 'member-book', arrange: openMember('credits', '/book'), expectedText: '1 credit' },
  {
    state: 'member-credits',
    arrange: openMember('credits', '/credits'),
    act: (page) => fillField(page, 'Number of credits', '2'),
  },
  {
    state: 'member-freeze',
    arrange: openMember('credits', '/freeze'),
    async act(page) {
      await press(page, 'Last day');
      await fillField(page, 'Last day picker', '2027-01-24');
    },
    expectedText: 'Freeze for 14 days',
  },
  {
    state: 'sale',
    arrange: openMember('expired', '/sale'),
    act: (page) => press(page, 'Add Unlimited'),
    expectedText: 'Take payment · €69',
  },
  { state: 'pickups', path: '/desk/pickups', expectedText: 'Hand over' },
  { state: 'withdrawals', path: '/desk/refunds', expectedText: /#\d+/ },
  { state: 'orders', path: '/desk/refunds?filter=all', expectedText: /#\d+/ },
  { state: 'order-withdrawal', arrange: openWithdrawal(), expectedText: 'Accept and refund' },
  { state: 'order-refund', arrange: openWithdrawal('/refund'), expectedText: 'Amount in euros' },
  { state: 'order-decline', arrange: openWithdrawal('/decline'), expectedText: 'Your reply' },
  { state: 'slots', path: '/desk/slots', expectedText: 'Unbooked slots' },
  { state: 'slots-publish', path: '/desk/slots/new', expectedText: 'Service' },
  { state: 'promotions', path: '/desk/promotions', expectedText: 'Recovery week' },
  {
    state: 'promotion-compose',
    path: '/desk/promotions/new',
    async act(page) {
      await fillField(page, 'Headline', 'January class packs');
      await fillField(page, 'Message', 'Ten classes to start the year, valid for three months.');
    },
  },
];

export const scenarios = states.map(({ state, ...scenario }) => ({
  name: `front-desk--${state}`,
  persona: 'staff',
  ...scenario,
}));
