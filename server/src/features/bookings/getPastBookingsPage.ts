import type { PastBooking } from '@gym/contract/bookings';
import type { Page } from '@gym/contract/common';
import { sql } from 'kysely';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { OPEN_STATUSES } from './bookingQueries.ts';

/** Bookings that are settled or whose class has ended, latest class first. */
export async function getPastBookingsPage(
  { database, clock }: Dependencies,
  userId: string,
  cursor?: string,
): Promise<Page<PastBooking>> {
  const { settings, now } = await getGymContext(database, clock);
  let query = database
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .innerJoin('users as trainers', 'trainers.id', 'sessions.trainerId')
    .select(['bookings.id', 'bookings.status', 'creditCount', 'cancellationReason', 'sessionId', 'startsAt'])
    .select(['classTypeId', 'name', 'description', 'artworkName', 'imageId', 'trainers.firstName as trainerFirstName'])
    .where('userId', '=', userId)
    .where((eb) => eb('bookings.status', 'not in', OPEN_STATUSES).or('endsAt', '<=', now))
    .orderBy('startsAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    query = query.where(sql<boolean>`(starts_at, sequence_number) < (
      select starts_at, sequence_number from bookings join sessions on sessions.id = session_id where bookings.id = ${cursor}
    )`);
  }

  const rows = await query.execute();
  return createPage(
    rows.map(({ classTypeId, name, description, artworkName, imageId, startsAt, ...booking }) => ({
      ...booking,
      classType: { id: classTypeId, name, description, artworkName, imageId },
      startsAt: toGymTime(startsAt, settings.timeZone),
    })),
  );
}
