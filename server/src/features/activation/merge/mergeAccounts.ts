import { hasRole } from '@gym/contract/roles';
import type { Selectable, Updateable } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { DB } from '../../../database/schema.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { GymContext } from '../../gym/gymQueries.ts';
import { deleteImages } from '../../media/deleteImages.ts';
import { assertNoWorkConflict } from './assertNoWorkConflict.ts';
import { mergeConversations } from './mergeConversations.ts';
import { mergeMemberships } from './mergeMemberships.ts';
import { reassignRows } from './reassignRows.ts';
import { resolveAppointmentConflicts, resolveBookingConflicts } from './resolveScheduleConflicts.ts';

export type UserRow = Selectable<DB['users']>;

/** What a user confirmed in onboarding outranks what the gym recorded; otherwise the target's values win. */
function mergeProfiles(source: UserRow, target: UserRow): Updateable<DB['users']> {
  const [primary, secondary] = source.onboardedAt && !target.onboardedAt ? [source, target] : [target, source];
  return {
    // The nameless record of create-owner has a number that nobody knows.
    memberNumber: target.firstName ? target.memberNumber : source.memberNumber,
    role: hasRole(target.role, source.role) ? target.role : source.role,
    firstName: primary.firstName || secondary.firstName,
    lastName: primary.lastName || secondary.lastName,
    email: primary.email ?? secondary.email,
    phone: primary.phone ?? secondary.phone,
    birthDate: primary.birthDate ?? secondary.birthDate,
    avatarImageId: target.avatarImageId ?? source.avatarImageId,
    isProfilePublic: primary.isProfilePublic && (secondary.isProfilePublic || !secondary.onboardedAt),
    acceptedTermsVersion: primary.acceptedTermsVersion,
    onboardedAt: primary.onboardedAt,
    postingSuspendedAt: target.postingSuspendedAt ?? source.postingSuspendedAt,
  };
}

/** Moves everything of `source`, its sign-ins and signed-in devices included, to `target` and deletes `source`. The caller holds both locks. */
export async function mergeAccounts(
  dependencies: Dependencies,
  transaction: Transaction,
  source: UserRow,
  target: UserRow,
  gym: GymContext,
): Promise<void> {
  const pair = { sourceId: source.id, targetId: target.id };
  await assertNoWorkConflict(transaction, pair);
  await resolveBookingConflicts(transaction, pair, gym.now);
  await resolveAppointmentConflicts(transaction, pair);
  await mergeMemberships(transaction, pair, gym.today);
  await mergeConversations(transaction, pair);
  await reassignRows(transaction, pair);

  await transaction.deleteFrom('users').where('id', '=', source.id).execute();
  await transaction.updateTable('users').set(mergeProfiles(source, target)).where('id', '=', target.id).execute();
  if (source.avatarImageId && target.avatarImageId) {
    await deleteImages(dependencies, transaction, [source.avatarImageId]);
  }
}
