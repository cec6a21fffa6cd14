import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findActivationCode, getMailedCode, redeemCode, signInWithSubject } from '../../factories/activation.ts';
import { callApi } from '../../factories/api.ts';
import { bookSession } from '../../factories/bookings.ts';
import { addReaderAsOwner, issueDoorToken, validateDoorToken } from '../../factories/door.ts';
import { runQueuedJobs, setTime } from '../../factories/gym.ts';
import { importMemberFile, runAdminCli } from '../../factories/imports.ts';
import { clock, database } from '../../testServer.ts';

/** Undoes the test server's settings, which leaves the database as the migrations create it. */
async function resetSettings() {
  await database.deleteFrom('gymSettings').execute();
  await database.insertInto('gymSettings').defaultValues().execute();
}

async function completeOnboarding(device, { firstName, lastName, phone, birthDate }) {
  const { termsVersion } = await callApi(null, 'GET', '/gym');
  return callApi(device, 'POST', '/me/onboarding', {
    firstName,
    lastName,
    phone,
    birthDate,
    isProfilePublic: false,
    acceptedTermsVersion: termsVersion,
  });
}

async function activateFirstOwner() {
  const { stdout } = await runAdminCli('create-owner');
  const device = await signInWithSubject('jordi');
  await redeemCode(device, findActivationCode(stdout));
  const { id } = await completeOnboarding(device, {
    firstName: 'Jordi',
    lastName: 'Serra',
    phone: '+34 600 000 000',
    birthDate: '1980-01-20',
  });
  return { ...device, id };
}

async function setUpGym(owner) {
  const openingHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opensAt: '00:00', closesAt: '24:00' }));
  await callApi(owner, 'PATCH', '/settings', {
    name: 'Northline',
    address: '12 Example Street',
    latitude: 40.4,
    longitude: -3.7,
    openingHours,
  });
  await callApi(owner, 'PUT', '/settings/terms', { termsText: 'Our terms.', privacyText: 'Our privacy notice.' });
  await callApi(owner, 'PUT', `/catalogue/${randomUUID()}`, {
    kind: 'membership',
    name: 'Unlimited',
    description: '',
    priceCents: 6900,
    vatBasisPoints: 2100,
    artworkName: 'shop-membership',
    imageId: null,
    durationDays: 30,
    hasUnlimitedClasses: true,
  });
}

async function scheduleClassInTwoDays(owner) {
  const [id, roomId, classTypeId] = [randomUUID(), randomUUID(), randomUUID()];
  const date = new Date(clock.now().getTime() + 2 * 86_400_000).toISOString().slice(0, 10);
  await callApi(owner, 'PUT', `/rooms/${roomId}`, { name: 'Studio', defaultCapacity: 20, isArchived: false });
  await callApi(owner, 'PUT', `/class-types/${classTypeId}`, {
    name: 'Yoga',
    description: '',
    artworkName: 'class-yoga',
    imageId: null,
    isArchived: false,
  });
  await callApi(owner, 'POST', '/schedule/sessions', {
    id,
    roomId,
    classTypeId,
    trainerId: owner.id,
    date,
    startTime: '19:00',
    durationMinutes: 60,
    capacity: 20,
    creditCost: 1,
    isWeekly: false,
    isAnnounced: false,
  });
  return { id };
}

test('from an empty database, an imported member activates, books a class and opens the door', async () => {
  // The command line dates its code by the system's clock.
  setTime(new Date());
  await resetSettings();
  const owner = await activateFirstOwner();
  await setUpGym(owner);
  const session = await scheduleClassInTwoDays(owner);
  const reader = await addReaderAsOwner(owner);
  await importMemberFile(owner, [
    'Member no;Name;Surname;E-mail;Mobile;Date of birth;Plan;End date',
    '0042;Lucía;Muñoz;lucia@example.com;612 345 678;17/05/1990;Unlimited;31/12/2099',
  ]);
  await callApi(owner, 'POST', '/invitations');
  await runQueuedJobs();

  const phone = await signInWithSubject('lucia-apple-id');
  const member = await completeOnboarding(phone, await redeemCode(phone, getMailedCode('lucia@example.com')));
  const booking = await bookSession(phone, session);
  const doorReply = await validateDoorToken(reader, await issueDoorToken(phone));

  expect(member).toMatchObject({ memberNumber: '0042', lastName: 'Muñoz', membership: { status: 'active' } });
  expect(booking.status).toBe('booked');
  expect(doorReply).toEqual({ r: 'granted' });
});
