import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function enterCode(code) {
  await fillField('Activation code', code);
  await press('Activate');
}

test('an imported member enters a code, finds their details filled in, and reaches Home', async () => {
  const record = await server.createUnlinkedMember({ creditCount: 7 });
  const code = await server.issueMemberCode(await server.createStaff(), record);
  await renderApp(await server.signInWithSubject('lucia'));
  await press(/^Already a member/);

  await enterCode(code);
  expect(await screen.findByDisplayValue('Muñoz')).toBeOnTheScreen();
  await fireEvent(screen.getByLabelText("I accept the gym's terms"), 'valueChange', true);
  await press('Continue');

  expect(await screen.findByText('Hi, Lucía')).toBeOnTheScreen();
});

test('a member who has finished onboarding enters a code and sees the imported credits on Home', async () => {
  const code = await server.issueMemberCode(
    await server.createStaff(),
    await server.createUnlinkedMember({ creditCount: 7 }),
  );
  await renderApp(await server.createMember(), { path: '/activation' });

  await enterCode(code);

  expect((await screen.findAllByText(/7 credits/))[0]).toBeOnTheScreen();
});

test('a wrong code is explained at the field', async () => {
  await renderApp(await server.signInWithSubject('lucia'), { path: '/activation' });

  await enterCode('AAAA-AAAA-AAAA');

  expect(await screen.findByText(/That code is wrong, used or expired/)).toBeOnTheScreen();
});

test('the owner confirms before getting a code that relinks a member', async () => {
  const member = await server.createLinkedMember('marta');
  await renderApp(await server.createOwner(), { path: `/desk/members/${member.id}` });

  await press('Get an activation code');
  await press('Relink');

  expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeOnTheScreen();
});

test.each(['/activation', '/terms'])('%s opened by a link can be closed', async (path) => {
  await renderApp(await server.createMember(), { path });

  await press('Close');

  expect(await screen.findByText('Hi, Marta')).toBeOnTheScreen();
});
