import type { MemberData } from '@gym/contract/members';
import type { Dependencies } from '../../dependencies.ts';
import type { Actor } from '../../http/server.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { assertMinimumAge } from '../users/assertMinimumAge.ts';
import { assertCanManageAccount, lockMember, publishMemberChange } from './memberQueries.ts';

const EDITABLE_FIELDS = ['firstName', 'lastName', 'phone', 'email', 'birthDate'] as const;

/** Creates a member record with no sign-in; an activation code can link one later. Repeating the request changes nothing. */
export function createMember(
  { database, clock }: Dependencies,
  actorId: string,
  member: MemberData & { id: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const gym = await getGymContext(transaction, clock);
    if (member.birthDate) {
      assertMinimumAge(member.birthDate, gym);
    }

    const createdUser = await transaction
      .insertInto('users')
      .values({ ...member, createdAt: gym.now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (createdUser) {
      await recordAuditEntry(transaction, {
        actorId,
        subjectUserId: member.id,
        category: 'account',
        summary: 'Added the member at the desk',
        createdAt: gym.now,
      });
    }
  });
}

export function updateMember(
  { database, clock }: Dependencies,
  actor: Actor,
  userId: string,
  data: MemberData,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const member = await lockMember(transaction, userId);
    assertCanManageAccount(actor, member);
    if (EDITABLE_FIELDS.every((field) => member[field] === data[field])) {
      return;
    }

    const gym = await getGymContext(transaction, clock);
    // An imported member, or one who joined before minimumAge was raised, keeps their date of birth.
    if (data.birthDate && data.birthDate !== member.birthDate) {
      assertMinimumAge(data.birthDate, gym);
    }
    await transaction.updateTable('users').set(data).where('id', '=', userId).execute();
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      subjectUserId: userId,
      category: 'account',
      summary: 'Edited the personal details',
      createdAt: gym.now,
    });
    await publishMemberChange(transaction, userId);
  });
}
