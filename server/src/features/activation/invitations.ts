import type { InvitationSummary } from '@gym/contract/activation';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { VALIDITY_MINUTES } from './activationCodes.ts';
import { sendInvitationsJob } from './activationJobs.ts';
import { isLinked } from './isLinked.ts';

const INVITATIONS_PER_JOB = 25;

type InvitationState = 'withoutEmail' | 'sent' | 'queued' | 'invitable';

/** For `users` joined to `activationInvitations`. A member can be invited again once the code has expired, or a day after sending failed. */
function getInvitationState(now: Date): RawBuilder<InvitationState> {
  return sql`case
    when email is null then 'withoutEmail'
    when sent_at > ${subMinutes(now, VALIDITY_MINUTES.firstLink)} then 'sent'
    when sent_at is null and requested_at > ${subDays(now, 1)} then 'queued'
    else 'invitable' end`;
}

export async function getInvitationSummary({ database, clock }: Dependencies): Promise<InvitationSummary> {
  const members = database
    .selectFrom('users')
    .select((eb) => eb.fn.countAll<number>().as('memberCount'))
    .where('role', '=', 'member')
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null);
  const [{ memberCount }, unlinkedGroups] = await Promise.all([
    members.executeTakeFirstOrThrow(),
    members
      .leftJoin('activationInvitations', 'activationInvitations.userId', 'users.id')
      .select(getInvitationState(clock.now()).as('state'))
      .where((eb) => eb.not(isLinked()))
      .groupBy('state')
      .execute(),
  ]);

  function getCount(state: InvitationState): number {
    return unlinkedGroups.find((group) => group.state === state)?.memberCount ?? 0;
  }

  return {
    linkedCount: memberCount - unlinkedGroups.reduce((unlinkedCount, group) => unlinkedCount + group.memberCount, 0),
    invitableCount: getCount('invitable'),
    queuedCount: getCount('queued'),
    sentCount: getCount('sent'),
    withoutEmailCount: getCount('withoutEmail'),
  };
}

/** Mails a code to every member who has an address but neither a sign-in nor a valid invitation. Repeating the call sends nothing. */
export function inviteMembers(dependencies: Dependencies, actorId: string): Promise<void> {
  const now = dependencies.clock.now();

  return dependencies.database.transaction().execute(async (transaction) => {
    const invitations = await transaction
      .insertInto('activationInvitations')
      .columns(['userId', 'requestedAt'])
      .expression((eb) =>
        eb
          .selectFrom('users')
          .leftJoin('activationInvitations', 'activationInvitations.userId', 'users.id')
          .select(['users.id', sql<Date>`${now}::timestamptz`.as('requestedAt')])
          .where('role', '=', 'member')
          .where('deletedAt', 'is', null)
          .where('suspendedAt', 'is', null)
          .where(eb.not(isLinked()))
          .where(getInvitationState(now), '=', 'invitable')
          .orderBy('users.id'),
      )
      // The condition keeps a concurrent request from inviting the same members.
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet({ requestedAt: now, sentAt: null })
          .where('activationInvitations.requestedAt', '<=', subDays(now, 1)),
      )
      .returning('userId')
      .execute();
    if (invitations.length === 0) {
      return;
    }

    const payloads = [];
    for (let index = 0; index < invitations.length; index += INVITATIONS_PER_JOB) {
      payloads.push({ userIds: invitations.slice(index, index + INVITATIONS_PER_JOB).map(({ userId }) => userId) });
    }
    await enqueueJobs(dependencies, transaction, sendInvitationsJob, payloads);
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: null,
      category: 'account',
      summary: `E-mailed activation codes: ${invitations.length}`,
      createdAt: now,
    });
  });
}
