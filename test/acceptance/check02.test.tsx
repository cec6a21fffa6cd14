import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

test('a member joins the waitlist of a full class at position 1, and is booked and notified when another member cancels', async () => {
  const member = await server.createMember({ creditCount: 5 });
  const otherMember = await server.createMember({ creditCount: 5 });
  const session = await server.createSession({ capacity: 20, bookedCount: 19 });
  const otherBooking = await server.bookSession(otherMember, session);
  await renderApp(member, { path: `/sessions/${session.id}` });

  await press('Join waitlist');
  await screen.findByRole('button', { name: 'Leave waitlist' });
  expect(screen.getAllByText('You are number 1 on the waitlist')).not.toHaveLength(0);

  await server.cancelBooking(otherMember, otherBooking);
  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(await server.getPushMessages(member)).toMatchObject([{ workflow: 'waitlist-promoted' }]);
});
