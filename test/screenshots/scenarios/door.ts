import { press, stallRequests } from '../../preview/support/pageActions.ts';

function showDoor(state, expectedText, overrides = {}) {
  return {
    name: `door--${state}`,
    persona: 'credits',
    path: '/door',
    act: (page) => press(page, 'Open door'),
    expectedText,
    ...overrides,
  };
}

function withBluetooth(value) {
  return { controlValues: { Bluetooth: value } };
}

function withReader(value) {
  return { controlValues: { 'Door reader': value } };
}

async function freezeMembership(gym) {
  await gym.database
    .insertInto('membershipFreezes')
    .values({ userId: await gym.getUserId('credits'), startsOn: '2027-01-08', endsOn: '2027-01-24' })
    .execute();
}

async function closeGymOnMonday(gym) {
  const openingHours = JSON.stringify([{ weekday: 2, opensAt: '06:00', closesAt: '23:00' }]);
  await gym.database.updateTable('gymSettings').set({ openingHours }).execute();
}

async function endMembership(gym) {
  await gym.database
    .updateTable('memberships')
    .set({ endsOn: '2027-01-03' })
    .where('userId', '=', await gym.getUserId('credits'))
    .execute();
}

export const scenarios = [
  showDoor('deep-link', 'Ready', { act: undefined }),
  showDoor('permission-request', 'Your phone is the key', withBluetooth('Not asked yet')),
  showDoor('permission-denied', 'Allow Bluetooth', withBluetooth('Permission denied')),
  showDoor('bluetooth-off', 'Bluetooth off', withBluetooth('Off')),
  showDoor('location-off', 'Location off', withBluetooth('Location off')),
  showDoor('offline', 'Connect to the internet to open the door', { controlValues: { Network: 'Offline' } }),
  showDoor('searching', 'Hold your phone', withReader('Absent')),
  showDoor('reader-not-found', 'No reader found', withReader('Too far')),
  showDoor('sending', 'Keep your phone there', { arrange: (_gym, page) => stallRequests(page, '**/door/validations') }),
  showDoor('opened', 'Welcome in', { path: '/' }),
  showDoor('connection-failed', 'No connection', withReader('Refuses connections')),
  showDoor('connection-lost', 'Connection lost', withReader('Drops after write')),
  showDoor('denied-membership-ended', 'Your membership ended', { persona: 'expired' }),
  showDoor('denied-frozen', 'frozen until', { arrange: freezeMembership }),
  showDoor('denied-booking-only', 'check in at reception', { arrange: endMembership }),
  showDoor('denied-gym-closed', 'The gym is closed', { arrange: closeGymOnMonday }),
  showDoor('denied-expired', 'ran out', withReader('Reports expired')),
  showDoor('denied-token-used', 'already used', withReader('Replays token')),
  showDoor('denied-token-invalid', 'did not recognise', withReader('Garbles token')),
  showDoor('denied-server-unreachable', 'could not check', withReader('No internet')),
];
