import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pickDateTime, press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

test('staff move a session by one hour: its member is notified and sees the new time on the timetable', async () => {
  const member = await server.createMember({ creditCount: 5 });
  const session = await server.createSession({ startsAt: '2027-01-11T18:00:00+01:00' });
  await server.bookSession(member, session);
  await renderApp(await server.createStaff(), { path: '/desk/timetable' });

  await press(/^Yoga at 18:00, Ana · Studio 1/);
  await press('Edit class');
  await pickDateTime('Start', '19:00');
  await press('Save');
  await screen.findByText('1 member will be notified.');
  await press('Confirm change');
  await screen.findByText('Timetable updated');

  expect(await server.getPushMessages(member)).toMatchObject([
    { title: 'Class moved', body: 'Yoga, Mon 11 Jan at 18:00 is now on Mon 11 Jan at 19:00.' },
  ]);
  await screen.unmount();
  await renderApp(member, { path: '/timetable' });
  expect(await screen.findByRole('button', { name: /^Yoga at 19:00/ })).toBeOnTheScreen();
});
