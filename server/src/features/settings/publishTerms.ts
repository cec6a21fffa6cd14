import type { Terms } from '@gym/contract/gym';
import type { TermsUpdate } from '@gym/contract/settings';
import type { Dependencies } from '../../dependencies.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getCurrentTerms } from '../gym/gymQueries.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';

/** Adds a version, so that the text each member accepted stays on record. Unchanged text adds none. */
export function publishTerms({ database, clock }: Dependencies, actorId: string, update: TermsUpdate): Promise<Terms> {
  return database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('gymSettings').select('termsVersion').forUpdate().execute();
    const currentTerms = await getCurrentTerms(transaction);
    if (update.termsText === currentTerms.termsText && update.privacyText === currentTerms.privacyText) {
      return currentTerms;
    }

    const terms = { ...update, version: currentTerms.version + 1 };
    await transaction
      .insertInto('termsVersions')
      .values({ ...terms, publishedAt: clock.now() })
      .execute();
    await transaction.updateTable('gymSettings').set({ termsVersion: terms.version }).execute();
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: null,
      category: 'settings',
      summary: `Published version ${terms.version} of the terms`,
      createdAt: clock.now(),
    });
    await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['gym'], audience: 'everyone' });
    return terms;
  });
}
