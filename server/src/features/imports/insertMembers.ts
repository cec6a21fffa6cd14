import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/database.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import type { NewMember } from './prepareImport.ts';

type IdentifiedMember = NewMember & { userId: string };

async function insertMemberships(transaction: Transaction, members: IdentifiedMember[], today: string): Promise<void> {
  const memberships = members.flatMap(({ userId, plan, endsOn }) =>
    plan?.kind === 'membership' && endsOn
      ? {
          userId,
          planId: plan.id,
          hasUnlimitedClasses: plan.hasUnlimitedClasses,
          startsOn: endsOn < today ? endsOn : today,
          endsOn,
        }
      : [],
  );
  if (memberships.length > 0) {
    await transaction.insertInto('memberships').values(memberships).execute();
  }
}

/** Writes each grant together with its opening ledger row, as `grantCredits` does for a single one. */
async function insertCredits(transaction: Transaction, members: IdentifiedMember[], createdAt: Date): Promise<void> {
  const grants = members
    .filter((member) => member.creditCount > 0)
    .map(({ userId, creditCount, plan, endsOn }) => ({
      id: randomUUID(),
      userId,
      remainingCount: creditCount,
      expiresOn: plan?.kind === 'classPack' ? endsOn : null,
      createdAt,
    }));
  if (grants.length > 0) {
    await transaction.insertInto('creditGrants').values(grants).execute();
    await transaction
      .insertInto('creditLedgerEntries')
      .values(
        grants.map(({ id, userId, remainingCount }) => ({
          userId,
          grantId: id,
          creditChange: remainingCount,
          reason: 'import',
          description: 'Credits carried over',
          createdAt,
        })),
      )
      .execute();
  }
}

/** Creates one batch with a fixed number of statements. A member without a number gets their id as a placeholder. */
export async function insertMembers(
  transaction: Transaction,
  newMembers: NewMember[],
  { now, today }: GymContext,
): Promise<void> {
  const members = newMembers.map((member) => ({ ...member, userId: randomUUID() }));
  await transaction
    .insertInto('users')
    .values(
      members.map(({ userId, memberNumber, firstName, lastName, email, phone, birthDate }) => ({
        id: userId,
        memberNumber: memberNumber ?? userId,
        firstName,
        lastName,
        email,
        phone,
        birthDate,
        createdAt: now,
      })),
    )
    .execute();
  await transaction
    .insertInto('importedMemberKeys')
    .values(members.flatMap(({ userId, keyHashes }) => keyHashes.map((keyHash) => ({ keyHash, userId }))))
    // Members with different numbers can share a key.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await insertMemberships(transaction, members, today);
  await insertCredits(transaction, members, now);
}
