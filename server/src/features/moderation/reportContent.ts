import type { ReportReason } from '@gym/contract/moderation';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishPostsChange } from '../posts/publishPostsChange.ts';
import { lockActor } from '../users/lockUsers.ts';
import { publishModerationChange, setTargetHiddenAt, type ModeratedContent } from './moderationCases.ts';

interface Report {
  reporterId: string;
  reason: ReportReason;
  /** Rejects unless the reporter can see the item. */
  getContent: (database: Database) => Promise<ModeratedContent>;
}

/** Counts each reporter once per item, ever. A post or comment is hidden at the gym's `reportThreshold`. */
export async function reportContent(
  { database, clock }: Dependencies,
  { reporterId, reason, getContent }: Report,
): Promise<void> {
  const { authorId, targetKind, targetId } = await getContent(database);
  if (authorId === reporterId) {
    throw new BadRequestError('invalid_request', `${targetKind} ${targetId} is the reporter's own`, {
      field: 'id',
    });
  }
  const { settings, now } = await getGymContext(database, clock);

  await database.transaction().execute(async (transaction) => {
    await lockActor(transaction, reporterId, [authorId]);
    // Read again under the author's lock, so that the case keeps no copy of what an account deletion has erased.
    const content = await getContent(transaction);

    // The update locks an existing case, so that concurrent reports are counted one after another.
    const { id: caseId } = await transaction
      .insertInto('moderationCases')
      .values({ ...content, createdAt: now })
      .onConflict((conflict) => conflict.columns(['targetId', 'targetKind']).doUpdateSet({ text: content.text }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const createdReport = await transaction
      .insertInto('contentReports')
      .values({ caseId, reporterId, reason, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('caseId')
      .executeTakeFirst();
    if (!createdReport) {
      return;
    }

    await transaction
      .updateTable('moderationCases')
      .set({ status: 'open' })
      .where('id', '=', caseId)
      .where('status', '=', 'closed')
      .execute();
    const { reportCount } = await transaction
      .selectFrom('contentReports')
      .select((eb) => eb.fn.countAll<number>().as('reportCount'))
      .where('caseId', '=', caseId)
      .where('isResolved', '=', false)
      .executeTakeFirstOrThrow();
    if (reportCount >= settings.reportThreshold) {
      await setTargetHiddenAt(transaction, content, now);
      await publishPostsChange(transaction);
    }
    await publishModerationChange(transaction);
  });
}
