import type { Person } from '@gym/contract/common';
import { ENDING_MEMBERSHIP_DAYS } from '@gym/contract/reports';
import { addDaysToDate } from '../../gymTime.ts';
import { hasNoRenewal } from '../memberships/hasNoRenewal.ts';
import type { ReportScope } from './reportScope.ts';

interface EndingMembership extends Person {
  memberNumber: string;
  email: string | null;
  phone: string | null;
  planName: string;
  endsOn: string;
  /** The number of rows without `limit`. */
  totalCount: number;
}

/** Memberships that end soon and have not been renewed, the first to end first. A null `limit` returns all. */
export function getEndingMemberships(
  { database, today }: ReportScope,
  limit: number | null,
): Promise<EndingMembership[]> {
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('plans', 'plans.id', 'memberships.planId')
    .select(({ fn }) => [
      'users.id',
      'memberNumber',
      'firstName',
      'lastName',
      'avatarImageId',
      'email',
      'phone',
      'plans.name as planName',
      'memberships.endsOn',
      fn.countAll<number>().over().as('totalCount'),
    ])
    .where('memberships.endsOn', '>=', today)
    .where('memberships.endsOn', '<=', addDaysToDate(today, ENDING_MEMBERSHIP_DAYS))
    .where('users.deletedAt', 'is', null)
    .where(hasNoRenewal())
    .orderBy('memberships.endsOn')
    .orderBy('memberNumber')
    .limit(limit)
    .execute();
}
