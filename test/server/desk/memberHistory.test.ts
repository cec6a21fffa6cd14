import { PAGE_SIZE } from '@gym/contract/common';
import { subDays } from 'date-fns/subDays';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createBooking, createSession } from '../../factories/bookings.ts';
import { adjustMemberCredits } from '../../factories/desk.ts';
import { createMember, createStaff } from '../../factories/users.ts';
import { clock } from '../../testServer.ts';

async function getSecondPage(staff, path) {
  const { nextCursor } = await callApi(staff, 'GET', path);
  return callApi(staff, 'GET', `${path}?cursor=${nextCursor}`);
}

test("staff reach a member's oldest class on the second page", async () => {
  const member = await createMember();
  let oldestBooking;
  for (let dayCount = 1; dayCount <= PAGE_SIZE + 1; dayCount += 1) {
    const session = await createSession({ startsAt: subDays(clock.now(), dayCount), status: 'done' });
    oldestBooking = await createBooking(member, session, { status: 'attended' });
  }

  const page = await getSecondPage(await createStaff(), `/desk/members/${member.id}/past-bookings`);

  expect(page).toMatchObject({ items: [{ id: oldestBooking.id }], nextCursor: null });
});

test("staff reach a member's oldest credit entry on the second page", async () => {
  const staff = await createStaff();
  const member = await createMember();
  await adjustMemberCredits(staff, member, 7);
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await adjustMemberCredits(staff, member, 1);
  }

  const page = await getSecondPage(staff, `/desk/members/${member.id}/credit-entries`);

  expect(page).toMatchObject({ items: [{ creditChange: 7 }], nextCursor: null });
});
