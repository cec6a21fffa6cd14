import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

/** The time is 10:00. The member is left with 4 of 5 credits. */
async function openBookedSession(startTime) {
  const member = await server.createMember({ creditCount: 5 });
  const session = await server.createSession({ startsAt: `2027-01-11T${startTime}:00+01:00` });
  await server.bookSession(member, session);
  await renderApp(member, { path: `/sessions/${session.id}` });
  await screen.findByText('Booked');
  return { member, session };
}

test('cancelling 3 hours before start refunds the credit', async () => {
  await openBookedSession('13:00');

  await press('Cancel booking');

  expect(await screen.findByText('You have 5')).toBeOnTheScreen();
});

test('cancelling 1 hour before start warns first and keeps the credit', async () => {
  const { member } = await openBookedSession('11:00');

  await press('Cancel booking');
  await screen.findByText(/you lose 1 credit/);
  await press('Cancel anyway');

  expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  expect(await server.getCreditBalance(member)).toBe(4);
});

test('declining the warning keeps the booking', async () => {
  const { member, session } = await openBookedSession('11:00');

  await press('Cancel booking');
  await press('Keep booking');

  expect(await server.getBooking(member, session)).toMatchObject({ status: 'booked' });
});

test('the warning comes when the deadline passes while the screen is open', async () => {
  await openBookedSession('13:00');
  await server.setTime('2027-01-11T11:01:00+01:00');

  await press('Cancel booking');

  expect(await screen.findByText('Cancel without a refund?')).toBeOnTheScreen();
});
