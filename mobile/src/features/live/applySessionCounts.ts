import type { SessionCounts } from '@gym/contract/live';
import type { Session } from '@gym/contract/sessions';
import { api } from '../../api/api';
import { bookingApi } from '../../api/bookingApi';
import { timetableApi } from '../../api/timetableApi';
import type { AppDispatch } from '../../store/createAppStore';

/** Writes the counts into every cached copy of their sessions, so that other members' bookings cause no request. */
export function applySessionCounts(dispatch: AppDispatch, changes: SessionCounts[]): void {
  let isWaitlistPositionStale = false;

  function updateSession(session: Session): void {
    const counts = changes.find(({ sessionId }) => sessionId === session.id);
    if (!counts) {
      return;
    }
    isWaitlistPositionStale ||= session.availability === 'waitlisted' && counts.waitlistCount < session.waitlistCount;
    session.bookedCount = counts.bookedCount;
    session.waitlistCount = counts.waitlistCount;
    if (session.availability === 'bookable' || session.availability === 'full') {
      session.availability = counts.bookedCount < session.capacity ? 'bookable' : 'full';
    }
  }

  dispatch(
    timetableApi.util.updateQueryData('getTimetable', undefined, ({ sessions }) => sessions.forEach(updateSession)),
  );
  dispatch(
    bookingApi.util.updateQueryData('getUpcomingBookings', undefined, ({ sessions }) =>
      sessions.forEach(updateSession),
    ),
  );
  for (const { sessionId } of changes) {
    dispatch(timetableApi.util.updateQueryData('getSession', sessionId, updateSession));
  }
  if (isWaitlistPositionStale) {
    dispatch(api.util.invalidateTags(['sessions']));
  }
}
