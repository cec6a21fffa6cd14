import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { DateRange } from '../../dateRange.ts';
import type { DB } from '../../database/schema.ts';

interface MembershipPeriod extends DateRange {
  planName: string;
  hasUnlimitedClasses: boolean;
}

export interface CreditGrant {
  id: string;
  remainingCount: number;
  expiresOn: string | null;
}

/** The rows from which a member's rights on any date are derived. */
export interface Entitlements {
  /** In date order. */
  periods: MembershipPeriod[];
  freezes: DateRange[];
  /** Grants with credits left, earliest expiry first. */
  grants: CreditGrant[];
}

/** One row; a caller can add columns to save a round trip. */
export function selectEntitlements(database: Database, userId: string): SelectQueryBuilder<DB, never, Entitlements> {
  return database.selectNoFrom((eb) => [
    jsonArrayFrom(
      eb
        .selectFrom('memberships')
        .innerJoin('plans', 'plans.id', 'memberships.planId')
        .select(['startsOn', 'endsOn', 'memberships.hasUnlimitedClasses', 'plans.name as planName'])
        .where('userId', '=', userId)
        .orderBy('startsOn'),
    ).as('periods'),
    jsonArrayFrom(eb.selectFrom('membershipFreezes').select(['startsOn', 'endsOn']).where('userId', '=', userId)).as(
      'freezes',
    ),
    jsonArrayFrom(
      eb
        .selectFrom('creditGrants')
        .select(['id', 'remainingCount', 'expiresOn'])
        .where('userId', '=', userId)
        .where('remainingCount', '>', 0)
        .orderBy('expiresOn')
        .orderBy('createdAt'),
    ).as('grants'),
  ]);
}

export function getEntitlements(database: Database, userId: string): Promise<Entitlements> {
  return selectEntitlements(database, userId).executeTakeFirstOrThrow();
}

export function findRangeOn<Range extends DateRange>(ranges: Range[], date: string): Range | undefined {
  return ranges.find(({ startsOn, endsOn }) => startsOn <= date && date <= endsOn);
}

export function getGrantsValidOn({ grants }: Entitlements, date: string): CreditGrant[] {
  return grants.filter(({ expiresOn }) => expiresOn === null || date <= expiresOn);
}

export function sumCredits(grants: CreditGrant[]): number {
  return grants.reduce((creditCount, grant) => creditCount + grant.remainingCount, 0);
}

export function hasUnlimitedClassesOn({ periods, freezes }: Entitlements, date: string): boolean {
  return findRangeOn(periods, date)?.hasUnlimitedClasses === true && !findRangeOn(freezes, date);
}
