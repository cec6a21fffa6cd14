import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function openDesk(path) {
  await renderApp(await server.createStaff(), { path });
}

test('staff find a member without typing accents and check them in', async () => {
  await server.createMember({ firstName: 'Inés', lastName: 'Muñoz', membership: {} });
  await openDesk('/desk/members');

  await fillField('Name, phone or number', 'munoz');
  await press(/^Inés Muñoz/);
  await press('Check in');

  expect(await screen.findByText('Last came in at 10:00 today')).toBeOnTheScreen();
});

test('staff add a member by name alone and land on their page', async () => {
  await openDesk('/desk/members/new');

  await fillField('First name', 'Rosa');
  await fillField('Last name', 'Ferrer');
  await press('Add member');

  expect(await screen.findByRole('heading', { name: 'Rosa Ferrer' })).toBeOnTheScreen();
});

test('a removal above the balance is refused and keeps what was typed', async () => {
  const member = await server.createMember({ creditCount: 2 });
  await openDesk(`/desk/members/${member.id}/credits`);

  await press('Remove', 'tab');
  await fillField('Number of credits', '3');
  await fillField('Reason', 'Added twice');
  await press('Remove credits');

  expect(await screen.findByText('The balance is only 2 credits.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Added twice');
});

test("a freeze moves the end date on the member's page", async () => {
  const member = await server.createMember({ membership: { endsOn: '2027-01-31' } });
  await openDesk(`/desk/members/${member.id}`);

  await press('Freeze membership');
  await pickDateTime('Last day', '2027-01-20');
  await press('Freeze for 10 days');

  expect(await screen.findByText('11 Jan to 20 Jan')).toBeOnTheScreen();
  expect(screen.getByText('10 Feb 2027')).toBeOnTheScreen();
});

test('cancelling late for a member warns before the credit is lost', async () => {
  const member = await server.createMember({ creditCount: 5 });
  await server.bookSession(member, await server.createSession({ startsAt: '2027-01-11T11:00:00+01:00' }));
  await openDesk(`/desk/members/${member.id}`);

  await press('Cancel: Yoga at 11:00');
  await press('Cancel booking');

  expect(await screen.findByText(/the member loses 1 credit/)).toBeOnTheScreen();
});

test('a cash sale of a class pack gives the member its credits', async () => {
  const member = await server.createMember();
  const pack = await server.createClassPack({ creditCount: 10 });
  await openDesk(`/desk/members/${member.id}/sale`);

  await press('Class packs', 'tab');
  await press(`Add ${pack.name}`);
  await press(/^Take payment/);
  await press('Paid in cash');

  await screen.findByText(/^Order #\d+ sold/);
  expect(await server.getCreditBalance(member)).toBe(10);
});

test('a pickup leaves the list once it is handed over', async () => {
  await server.buyPlans(await server.createMember(), [await server.createProduct()]);
  await openDesk('/desk/pickups');

  await press(/^Hand over/);
  await press('Mark as collected');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

test('a partial refund shows its amount on the order', async () => {
  const order = await server.buyPlans(await server.createMember(), [
    await server.createClassPack({ priceCents: 8900 }),
  ]);
  await openDesk(`/desk/orders/${order.id}`);

  await press('Refund');
  await fillField('Amount in euros', '40,5');
  await press('Refund order');
  await press('Refund now');

  expect(await screen.findByText(/€40\.50 refunded/)).toBeOnTheScreen();
});

test('an appointment that has started can be marked as done', async () => {
  const member = await server.createMember();
  await server.chooseSlot(
    member,
    await server.buyAppointment(member),
    await server.createAppointmentSlot({ startsAt: '2027-01-11T12:00:00+01:00' }),
  );
  await server.setTime('2027-01-11T13:00:00+01:00');
  await openDesk('/desk/slots');

  await press('Update the appointment of Marta Vidal');
  await press('Mark as done');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

test("published slots appear in the day's list", async () => {
  await openDesk('/desk/slots');
  await screen.findByText('Monday 11 Jan');

  await press('Publish slots');
  await press('With');
  await press('Carla Mendes');
  await press('Publish');

  expect(await screen.findByText('3 slots')).toBeOnTheScreen();
});

test('a sent promotion appears in the history', async () => {
  await openDesk('/desk/promotions');

  await press(/^Send a promotion/);
  await fillField('Headline', 'Winter offer');
  await fillField('Message', 'Class packs cost less until Sunday.');
  await press('Send promotion');
  await press('Send now');

  expect(await screen.findByText('Today 10:00 · Carla · pushed to 0 members')).toBeOnTheScreen();
});

test('a declined withdrawal shows its reply on the order', async () => {
  const member = await server.createMember();
  const order = await server.buyPlans(member, [await server.createClassPack()]);
  await server.callApi(member, 'POST', `/orders/${order.id}/withdrawal`, { reason: 'Moving away' });
  await openDesk('/desk/refunds');

  await press(/^Order \d+, Marta Vidal/);
  await press('Decline');
  await fillField('Your reply', 'The pack is used up.');
  await press('Decline request');

  expect(await screen.findByText(/Reply: The pack is used up/)).toBeOnTheScreen();
});

test("a removed slot leaves the day's list", async () => {
  await server.createAppointmentSlot({ startsAt: '2027-01-11T12:00:00+01:00' });
  await openDesk('/desk/slots');

  await press("Remove Ana's massage slot at 12:00");

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});
