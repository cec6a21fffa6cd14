import { createOwner as createOwnerRecord } from '@gym/server/features/team/createOwner';
import { describe, expect, test } from 'vitest';
import {
  createLinkedMember,
  createUnlinkedMember,
  getAuditEntriesAbout,
  getMailedCode,
  issueMemberCode,
  issueOwnCode,
  redeemCode,
  signInWithSubject,
} from '../../factories/activation.ts';
import { callApi, sendRequest } from '../../factories/api.ts';
import { getNotifications, runQueuedJobs, setTime } from '../../factories/gym.ts';
import { getMemberRecords } from '../../factories/imports.ts';
import { createMember, createOwner, createStaff } from '../../factories/users.ts';
import { clock, database, dependencies } from '../../testServer.ts';

const WRONG_CODE = 'AAAA-AAAA-AAAA';
const INVALID_CODE_ERROR = { code: 'activation_code_invalid' };

async function createRecordWithCode(overrides = {}) {
  const record = await createUnlinkedMember(overrides);
  return { record, code: await issueMemberCode(await createStaff(), record) };
}

describe('first link', () => {
  test('makes later sign-ins reach the record', async () => {
    const { record, code } = await createRecordWithCode();

    await redeemCode(await signInWithSubject('lucia'), code);

    expect((await signInWithSubject('lucia')).id).toBe(record.id);
  });

  test('leaves one account', async () => {
    const { record, code } = await createRecordWithCode();

    await redeemCode(await signInWithSubject('lucia'), code);

    expect(await getMemberRecords()).toMatchObject([{ id: record.id }]);
  });

  test("leaves onboarding to do, with the record's details", async () => {
    const { code } = await createRecordWithCode();

    const user = await redeemCode(await signInWithSubject('lucia'), code);

    expect(user).toMatchObject({
      isOnboarded: false,
      firstName: 'Lucía',
      phone: '+34 612 345 678',
      birthDate: '1990-05-17',
    });
  });

  test('accepts a code in lower case with spaces', async () => {
    const { record, code } = await createRecordWithCode();

    const user = await redeemCode(await signInWithSubject('lucia'), code.toLowerCase().replaceAll('-', ' '));

    expect(user.id).toBe(record.id);
  });

  test('answers a retry from the same device with the linked user', async () => {
    const { record, code } = await createRecordWithCode();
    const device = await signInWithSubject('lucia');
    await redeemCode(device, code);

    expect((await redeemCode(device, code)).id).toBe(record.id);
  });

  test('links one of two sign-ins that enter a code at once', async () => {
    const { code } = await createRecordWithCode();
    const devices = [await signInWithSubject('first'), await signInWithSubject('second')];

    const responses = await Promise.all(
      devices.map((device) => sendRequest(device, 'POST', '/me/activation', { code })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  test('refuses a code after 14 days', async () => {
    const { code } = await createRecordWithCode();
    setTime('2027-01-25T10:00:00+01:00');

    await expect(redeemCode(await signInWithSubject('lucia'), code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  test('refuses a code that a newer one replaced', async () => {
    const { record, code } = await createRecordWithCode();
    await issueMemberCode(await createStaff(), record);

    await expect(redeemCode(await signInWithSubject('lucia'), code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  test('refuses a code that was issued before the record got a role', async () => {
    const { record, code } = await createRecordWithCode();
    await callApi(await createOwner(), 'PUT', `/team/${record.id}`, { role: 'owner' });

    await expect(redeemCode(await signInWithSubject('lucia'), code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  test('refuses a suspended user, who could otherwise shed the suspension', async () => {
    const { code } = await createRecordWithCode();

    await expect(redeemCode(await createMember({ suspendedAt: clock.now() }), code)).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });

  test('stores no code in plain text', async () => {
    const { code } = await createRecordWithCode();

    const storedText = JSON.stringify(await database.selectFrom('activationCodes').selectAll().execute());

    expect(storedText.replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
  });

  test('makes a member an owner with the code of create-owner, and keeps their name and number', async () => {
    const member = await createMember();

    const user = await redeemCode(member, (await createOwnerRecord(dependencies)).code);

    expect(user).toMatchObject({
      role: 'owner',
      firstName: member.firstName,
      memberNumber: member.memberNumber,
      isOnboarded: true,
    });
  });
});

describe('rate limit', () => {
  async function signInAndFailFiveTimes() {
    const device = await signInWithSubject('lucia');
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await sendRequest(device, 'POST', '/me/activation', { code: WRONG_CODE });
    }
    return device;
  }

  test('refuses the sixth attempt, even with the right code', async () => {
    const { code } = await createRecordWithCode();
    const device = await signInAndFailFiveTimes();

    await expect(redeemCode(device, code)).rejects.toMatchObject({ status: 429, details: { minuteCount: 15 } });
  });

  test('allows attempts again after 15 minutes', async () => {
    const { record, code } = await createRecordWithCode();
    const device = await signInAndFailFiveTimes();
    setTime('2027-01-11T10:15:00+01:00');

    expect((await redeemCode(device, code)).id).toBe(record.id);
  });
});

describe('who can issue a code', () => {
  test('not a member, for someone else', async () => {
    await expect(issueMemberCode(await createMember(), await createUnlinkedMember())).rejects.toMatchObject({
      status: 403,
    });
  });

  test('not staff, for a linked record', async () => {
    const request = issueMemberCode(await createStaff(), await createLinkedMember('marta'), { isRelinkAccepted: true });

    await expect(request).rejects.toMatchObject({ code: 'member_already_linked' });
  });

  test("not staff, for an owner's unlinked record", async () => {
    await expect(
      issueMemberCode(await createStaff(), await createUnlinkedMember({ role: 'owner' })),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('not the owner, for a linked record, without accepting the relink', async () => {
    await expect(issueMemberCode(await createOwner(), await createLinkedMember('marta'))).rejects.toMatchObject({
      code: 'member_already_linked',
    });
  });
});

describe('move to another phone', () => {
  test('lets both sign-ins reach the account', async () => {
    const member = await createLinkedMember('iphone');

    await redeemCode(await signInWithSubject('android', 'google'), await issueOwnCode(member));

    const users = [await signInWithSubject('iphone'), await signInWithSubject('android', 'google')];
    expect(users.map((user) => user.id)).toEqual([member.id, member.id]);
  });

  test('keeps the first phone signed in', async () => {
    const member = await createLinkedMember('iphone');

    await redeemCode(await signInWithSubject('android', 'google'), await issueOwnCode(member));

    expect((await sendRequest(member, 'GET', '/me')).status).toBe(200);
  });

  test('refuses the code on the account that issued it', async () => {
    const member = await createLinkedMember('iphone');

    await expect(redeemCode(member, await issueOwnCode(member))).rejects.toMatchObject({ code: 'activation_code_own' });
  });

  test("refuses to merge an owner into a member's account", async () => {
    const code = await issueOwnCode(await createLinkedMember('iphone'));

    await expect(redeemCode(await createOwner(), code)).rejects.toMatchObject({ code: 'activation_role_conflict' });
  });
});

describe('relink by the owner', () => {
  async function relinkMember() {
    const owner = await createOwner();
    const member = await createLinkedMember('lost-phone', { email: 'marta@example.com' });
    await redeemCode(
      await signInWithSubject('new-phone'),
      await issueMemberCode(owner, member, { isRelinkAccepted: true }),
    );
    return { owner, member };
  }

  test('signs out the old devices', async () => {
    const { member } = await relinkMember();

    expect((await sendRequest(member, 'GET', '/me')).status).toBe(401);
  });

  test('replaces the old sign-in with the new one', async () => {
    const { member } = await relinkMember();

    expect((await signInWithSubject('new-phone')).id).toBe(member.id);
    expect((await signInWithSubject('lost-phone')).id).not.toBe(member.id);
  });

  test('revokes the Apple grant of the old sign-in', async () => {
    const member = await createLinkedMember('lost-phone');
    await database.updateTable('identities').set({ providerRefreshToken: 'grant' }).execute();
    const newUser = await signInWithSubject('new-phone');
    const revokedGrants = [];
    dependencies.identityVerifiers = { apple: { revokeGrant: async (token) => revokedGrants.push(token) } };

    await redeemCode(newUser, await issueMemberCode(await createOwner(), member, { isRelinkAccepted: true }));
    await runQueuedJobs();

    expect(revokedGrants).toEqual(['grant']);
  });

  test('notifies the member in the app and by e-mail', async () => {
    const { member } = await relinkMember();
    await runQueuedJobs();

    expect(await getNotifications(member)).toMatchObject([{ workflow: 'account-update' }]);
    expect(dependencies.mailer.mails).toMatchObject([
      { to: 'marta@example.com', subject: 'Your account was moved to a new sign-in' },
    ]);
  });

  test("is audited in the owner's name", async () => {
    const { owner, member } = await relinkMember();

    expect((await getAuditEntriesAbout(member)).at(-1)).toMatchObject({
      actorId: owner.id,
      summary: expect.stringContaining('Relinked'),
    });
  });
});

describe('invitations', () => {
  async function inviteMembers(owner) {
    await callApi(owner, 'POST', '/invitations');
    await runQueuedJobs();
  }

  test('mail a code that links the record', async () => {
    const record = await createUnlinkedMember({ email: 'lucia@example.com' });

    await inviteMembers(await createOwner());

    expect((await redeemCode(await signInWithSubject('lucia'), getMailedCode('lucia@example.com'))).id).toBe(record.id);
  });

  test('leave out members who are linked or have no address', async () => {
    await createLinkedMember('marta', { email: 'marta@example.com' });
    await createUnlinkedMember();

    const summary = await callApi(await createOwner(), 'POST', '/invitations');

    expect(summary).toEqual({ linkedCount: 1, withoutEmailCount: 1, invitableCount: 0, queuedCount: 0, sentCount: 0 });
  });

  test('are sent once when the request is repeated', async () => {
    const owner = await createOwner();
    await createUnlinkedMember({ email: 'lucia@example.com' });
    await inviteMembers(owner);

    await inviteMembers(owner);

    expect(dependencies.mailer.mails).toHaveLength(1);
  });

  test('can be sent again once the code has expired', async () => {
    const owner = await createOwner();
    await createUnlinkedMember({ email: 'lucia@example.com' });
    await inviteMembers(owner);
    setTime('2027-01-25T10:00:00+01:00');

    await inviteMembers(owner);

    expect(dependencies.mailer.mails).toHaveLength(2);
  });

  test('are sent when the mail server is back', async () => {
    await createUnlinkedMember({ email: 'lucia@example.com' });
    dependencies.mailer.isDown = true;
    await expect(inviteMembers(await createOwner())).rejects.toThrow('1 of 1 invitations were not sent');
    dependencies.mailer.isDown = false;

    await runQueuedJobs();

    expect(dependencies.mailer.mails).toMatchObject([{ to: 'lucia@example.com' }]);
  });
});
