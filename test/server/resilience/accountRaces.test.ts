import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';
import { createUnlinkedMember, issueMemberCode, issueOwnCode, redeemCode } from '../../factories/activation.ts';
import { callApi } from '../../factories/api.ts';
import { sendChatMessage } from '../../factories/chat.ts';
import { setMemberSuspension } from '../../factories/desk.ts';
import { runQueuedJobs } from '../../factories/gym.ts';
import { createNotification } from '../../factories/push.ts';
import {
  buyAppointment,
  buyPlans,
  chooseSlot,
  createAppointmentSlot,
  createClassPack,
  settleFakeCharge,
} from '../../factories/shop.ts';
import { createMember, createStaff, createTrainer, getCreditBalance } from '../../factories/users.ts';
import { clock } from '../../testServer.ts';
import { interleaveRequests } from './support/locks.ts';
import { getRows } from './support/tables.ts';
import { createWriteContext, writeRequests } from './support/writeRequests.ts';

function deleteAccount(user) {
  return callApi(user, 'POST', '/me/deletion', { isPostTextErased: true });
}

/** Sends the write when the deletion has erased the user's data and has not yet committed. Resolves to its outcome. */
async function sendDuringDeletion(user, sendWrite) {
  const [deletionOutcome, writeOutcome] = await interleaveRequests(
    'audit_entries',
    () => deleteAccount(user),
    sendWrite,
  );
  expect(deletionOutcome).toBe('succeeded');
  return writeOutcome;
}

describe('during the deletion of an account', () => {
  test.each([
    'booking',
    'card payment',
    'withdrawal',
    'image upload',
    'post',
    'comment',
    'like',
    'report',
    'follow',
    'block',
    'notification preference',
    'milestone dismissal',
    'direct message',
    'message to reception',
  ])("the user's own %s is refused", async (name) => {
    const context = await createWriteContext();
    const sendWrite = await writeRequests[name](context);

    expect(await sendDuringDeletion(context.member, sendWrite)).toBe('unauthenticated');
  });

  test.each([
    ['desk booking', 'not_found'],
    ['desk sale', 'not_found'],
    ['credit increase', 'not_found'],
    ['freeze', 'not_found'],
    ['check-in', 'not_found'],
    ['appointment slots', 'not_found'],
    ['message from reception', 'chat_former_member'],
  ])('a request of staff for the user is refused: %s', async (name, expectedCode) => {
    const context = await createWriteContext();
    const sendWrite = await writeRequests[name](context);

    expect(await sendDuringDeletion(context.member, sendWrite)).toBe(expectedCode);
  });

  test('the user gets no activation code', async () => {
    const member = await createMember();

    expect(await sendDuringDeletion(member, () => issueOwnCode(member))).toBe('unauthenticated');
  });

  test("onboarding does not restore the user's name", async () => {
    const user = await createMember({ onboardedAt: null });
    const profile = {
      firstName: 'Nora',
      lastName: 'Puig',
      phone: '+34 600 000 002',
      birthDate: '1990-05-17',
      isProfilePublic: true,
      acceptedTermsVersion: 1,
    };

    await sendDuringDeletion(user, () => callApi(user, 'POST', '/me/onboarding', profile));

    expect(await getRows('users')).toMatchObject([{ firstName: 'Former', phone: null }]);
  });

  test("a report keeps no copy of the user's message", async () => {
    const { member, peer } = await createWriteContext();
    const message = await sendChatMessage(member, peer, 'Hello');

    const outcome = await sendDuringDeletion(member, () =>
      callApi(peer, 'POST', `/messages/${message.id}/reports`, { reason: 'spam' }),
    );

    expect(outcome).toBe('not_found');
    expect(await getRows('moderation_cases')).toEqual([]);
  });

  test('a push to the user does not deadlock', async () => {
    const member = await createMember();
    await createNotification(member);

    const outcomes = await interleaveRequests('identities', () => deleteAccount(member), runQueuedJobs);

    expect(outcomes).toEqual(['succeeded', 'succeeded']);
  });

  test("choosing one of the user's appointment slots does not deadlock", async () => {
    const [member, provider] = [await createMember(), await createTrainer()];
    const appointment = await buyAppointment(member);
    const slot = await createAppointmentSlot({ startsAt: addDays(clock.now(), 2), provider });

    const outcomes = await interleaveRequests(
      'identities',
      () => deleteAccount(provider),
      () => chooseSlot(member, appointment, slot),
    );

    expect(outcomes).toEqual(['succeeded', 'not_found']);
  });
});

test.each([
  ['booking', 'account_suspended'],
  ['desk booking', 'member_is_suspended'],
])('a %s during the suspension of its member is refused', async (name, expectedCode) => {
  const context = await createWriteContext();
  const sendWrite = await writeRequests[name](context);

  const outcomes = await interleaveRequests(
    'audit_entries',
    () => setMemberSuspension(context.owner, context.member, true),
    sendWrite,
  );

  expect(outcomes).toEqual(['succeeded', expectedCode]);
});

describe('during the merge of an account into a member record', () => {
  async function prepareMerge(source) {
    const target = await createUnlinkedMember();
    const code = await issueMemberCode(await createStaff(), target);
    return { mergeAccount: () => redeemCode(source, code), mergedUser: { ...source, id: target.id } };
  }

  test("the account's payment is confirmed for the record, without a deadlock", async () => {
    const source = await createMember();
    const order = await buyPlans(source, [await createClassPack({ creditCount: 10 })], { card: 'late' });
    const { mergeAccount, mergedUser } = await prepareMerge(source);

    const outcomes = await interleaveRequests('activation_codes', mergeAccount, () => settleFakeCharge(order));

    expect(outcomes).toEqual(['succeeded', 'succeeded']);
    expect(await getCreditBalance(mergedUser)).toBe(10);
  });

  test("the account's message is refused as unauthenticated", async () => {
    const source = await createMember();
    const { mergeAccount } = await prepareMerge(source);

    const outcomes = await interleaveRequests('activation_codes', mergeAccount, () =>
      sendChatMessage(source, 'reception', 'Hello'),
    );

    expect(outcomes).toEqual(['succeeded', 'unauthenticated']);
  });
});
