import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import type { Transaction } from '../../database/database.ts';
import { publishModerationChange, setTargetHiddenAt, type ModeratedContent } from './moderationCases.ts';

const wordFilter = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Hides a new post or comment that the word filter flags, and sends it to Moderation. */
export async function holdIfFlagged(transaction: Transaction, content: ModeratedContent, now: Date): Promise<void> {
  if (wordFilter.hasMatch(content.text)) {
    await transaction
      .insertInto('moderationCases')
      .values({ ...content, isFlaggedByFilter: true, createdAt: now })
      .execute();
    await setTargetHiddenAt(transaction, content, now);
    await publishModerationChange(transaction);
  }
}
