import type { BookingStatus } from '@gym/contract/sessions';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ArtworkName, CancellationReason, DB } from '../../database/schema.ts';
import { SPOT_STATUSES } from '../bookings/bookingQueries.ts';
import type { ScheduledSession } from '../bookings/bookingRules.ts';

export interface SessionRow extends ScheduledSession {
  classTypeId: string;
  description: string;
  artworkName: ArtworkName;
  imageId: string | null;
  trainerFirstName: string;
  trainerLastName: string;
  trainerAvatarImageId: string | null;
  roomName: string;
  bookedCount: number;
  waitlistCount: number;
  bookingId: string | null;
  bookingStatus: BookingStatus | null;
  bookingCreditCount: number | null;
  isBookingCoveredByMembership: boolean | null;
  promotedAt: Date | null;
  isSessionMoved: boolean | null;
  cancellationReason: CancellationReason | null;
  waitlistPosition: number;
}

export type SessionFilter = (eb: ExpressionBuilder<DB, 'sessions'>) => Expression<SqlBool>;

/** The sessions that match `filter` in start order, each with its counts and the latest booking of `userId`. */
export function getSessionRows(database: Database, userId: string, filter: SessionFilter): Promise<SessionRow[]> {
  return database
    .selectFrom('sessions')
    .where(filter)
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .innerJoin('users as trainers', 'trainers.id', 'sessions.trainerId')
    .innerJoin('rooms', 'rooms.id', 'sessions.roomId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('bookings')
          .selectAll('bookings')
          .where('userId', '=', userId)
          .whereRef('sessionId', '=', 'sessions.id')
          .orderBy('sequenceNumber', 'desc')
          .limit(1)
          .as('booking'),
      (join) => join.onTrue(),
    )
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('bookings')
        .whereRef('bookings.sessionId', '=', 'sessions.id')
        .select(({ fn }) => [
          fn.countAll<number>().filterWhere('bookings.status', 'in', SPOT_STATUSES).as('bookedCount'),
          fn.countAll<number>().filterWhere('bookings.status', '=', 'waitlisted').as('waitlistCount'),
          fn
            .countAll<number>()
            .filterWhere(
              sql<boolean>`bookings.status = 'waitlisted' and bookings.sequence_number <= booking.sequence_number`,
            )
            .as('waitlistPosition'),
        ])
        .as('counts'),
    )
    .select([
      'sessions.id',
      'sessions.status',
      'startsAt',
      'endsAt',
      'capacity',
      'creditCost',
      'rooms.name as roomName',
    ])
    .select(['classTypeId', 'classTypes.name as className', 'description', 'artworkName', 'imageId'])
    .select([
      'trainerId',
      'firstName as trainerFirstName',
      'lastName as trainerLastName',
      'avatarImageId as trainerAvatarImageId',
    ])
    .select(['bookedCount', 'waitlistCount', 'waitlistPosition'])
    .select([
      'booking.id as bookingId',
      'booking.status as bookingStatus',
      'booking.creditCount as bookingCreditCount',
      'booking.isCoveredByMembership as isBookingCoveredByMembership',
      'booking.promotedAt',
      'booking.isSessionMoved',
      'booking.cancellationReason',
    ])
    .orderBy('startsAt')
    .orderBy('className')
    .execute();
}
