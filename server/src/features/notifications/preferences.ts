import type { Preferences, PreferenceSwitch, Workflow } from '@gym/contract/notifications';
import type { Database } from '../../database/database.ts';
import { lockActor } from '../users/lockUsers.ts';

export const DEFAULT_PREFERENCES: Preferences = {
  areRemindersEnabled: true,
  areNewClassesEnabled: true,
  arePromotionsEnabled: false,
  areScheduleChangesEnabled: true,
  areMessagesEnabled: true,
  reminderLeadMinutes: 60,
};

/** A workflow that is not listed is always pushed. */
const SWITCHES = new Map<string, PreferenceSwitch>([
  ['class-reminder', 'areRemindersEnabled'],
  ['new-class', 'areNewClassesEnabled'],
  ['promotion', 'arePromotionsEnabled'],
  ['schedule-change', 'areScheduleChangesEnabled'],
  ['new-message', 'areMessagesEnabled'],
] satisfies [Workflow, PreferenceSwitch][]);

/** `switches` are the columns of a left join, which are null for a user who changed no preference. */
export function isPushEnabled(workflow: string, switches: Record<PreferenceSwitch, boolean | null>): boolean {
  const switchName = SWITCHES.get(workflow);
  return switchName === undefined || (switches[switchName] ?? DEFAULT_PREFERENCES[switchName]);
}

export async function getPreferences(database: Database, userId: string): Promise<Preferences> {
  const preferences = await database
    .selectFrom('notificationPreferences')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return preferences ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(
  database: Database,
  userId: string,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, userId);
    return transaction
      .insertInto('notificationPreferences')
      .values({ ...DEFAULT_PREFERENCES, ...changes, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ ...changes, userId }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
