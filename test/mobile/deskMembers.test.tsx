import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

function openMember(employee, member) {
  return renderApp(employee, { path: `/desk/members/${member.id}` });
}

test("an edited name shows on the member's page", async () => {
  await openMember(await server.createStaff(), await server.createMember());

  await press('Edit details');
  await fillField('Last name', 'Vidal Roca');
  await press('Save');

  await screen.findByText('Details saved');
  expect(await screen.findByRole('heading', { name: 'Marta Vidal Roca' })).toBeOnTheScreen();
});

test("booking for a member spends the member's credit", async () => {
  const member = await server.createMember({ creditCount: 5 });
  await server.createSession({ startsAt: '2027-01-11T19:00:00+01:00' });
  await openMember(await server.createStaff(), member);

  await press('Book a class');
  await press('Book: Yoga at 19:00');

  expect(await screen.findByRole('button', { name: 'Cancel: Yoga at 19:00' })).toBeOnTheScreen();
  expect(await server.getCreditBalance(member)).toBe(4);
});

test('a suspended member can no longer be checked in', async () => {
  await openMember(await server.createStaff(), await server.createMember({ membership: {} }));

  await press('Suspend account');
  await press('Suspend');

  expect(await screen.findByRole('button', { name: 'Reinstate account' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test('a reinstated member can be checked in again', async () => {
  const [staff, member] = [await server.createStaff(), await server.createMember({ membership: {} })];
  await server.setMemberSuspension(staff, member, true);
  await openMember(staff, member);

  await press('Reinstate account');

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('ending a freeze on its first day restores the end date', async () => {
  const [staff, member] = [
    await server.createStaff(),
    await server.createMember({ membership: { endsOn: '2027-01-31' } }),
  ];
  await server.freezeAtDesk(staff, member, '2027-01-11', '2027-01-20');
  await openMember(staff, member);

  await press('End the freeze from 11 Jan to 20 Jan');
  await press('End freeze');

  expect(await screen.findByText('31 Jan 2027')).toBeOnTheScreen();
});

test('"See all" lists the credit entries that the member\'s page leaves out', async () => {
  const [staff, member] = [await server.createStaff(), await server.createMember()];
  for (const description of ['Paper card', 'Referral', 'Birthday', 'Broken bike']) {
    await server.adjustMemberCredits(staff, member, 1, { description });
  }
  await openMember(staff, member);

  await press('See all: Credit history');

  expect(await screen.findByText('Paper card')).toBeOnTheScreen();
});

test("the owner shares a member's data as a file", async () => {
  await openMember(await server.createOwner(), await server.createMember());

  await press('Export their data');

  expect(await screen.findByText('Share gym-data.json')).toBeOnTheScreen();
});

test('a member whom the owner deletes leaves the search results', async () => {
  await server.createMember();
  await renderApp(await server.createOwner(), { path: '/desk/members' });
  await fillField('Name, phone or number', 'marta');
  await press(/^Marta Vidal/);

  await press('Delete their account');
  await press('Delete for good');

  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
});
