import type { Session, Timetable } from '@gym/contract/sessions';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getNextChangeTime } from '../../components/sessionText';
import { WeekStrip } from '../../components/WeekStrip';
import { formatDate, getGymDate } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { useRefetchAt } from '../../hooks/useRefetchAt';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { SessionRow } from './SessionRow';
import { matchesFilters, NO_FILTERS, TimetableFilters } from './TimetableFilters';

/** The first day with a class that can be booked, else with one that is still to start. */
function findInitialDate(sessions: Session[]): string | undefined {
  const session =
    sessions.find(({ availability }) => availability === 'bookable') ??
    sessions.find(({ availability }) => !['started', 'closed', 'cancelled'].includes(availability));
  return session && getGymDate(session.startsAt);
}

export function TimetableBody({ timetable, refetch }: { timetable: Timetable; refetch: () => unknown }): ReactNode {
  const { now, today } = useGymNow();
  // A cached timetable can be days old.
  const dates = timetable.dates.filter((date) => date >= today);
  const sessions = timetable.sessions.filter((session) => new Date(session.endsAt) > now);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [chosenDate, setChosenDate] = useState(() => findInitialDate(sessions));
  useRefetchAt(sessions.map(getNextChangeTime), refetch);

  const selectedDate = chosenDate && dates.includes(chosenDate) ? chosenDate : (findInitialDate(sessions) ?? today);
  const daySessions = sessions.filter((session) => getGymDate(session.startsAt) === selectedDate);
  const bookedDates = new Set(
    sessions.filter((session) => session.booking?.status === 'booked').map((session) => getGymDate(session.startsAt)),
  );

  function renderEmptyState(): ReactElement {
    if (daySessions.length > 0) {
      return (
        <EmptyState
          artworkName="class-strength"
          title="No classes match"
          message="Try another day, or see every class."
          action={{ title: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
        />
      );
    }
    const nextDate = sessions.map((session) => getGymDate(session.startsAt)).find((date) => date > selectedDate);
    return (
      <EmptyState
        artworkName="class-yoga"
        title="No classes this day"
        message={nextDate ? 'A good day to rest.' : 'New classes appear here as soon as the gym plans them.'}
        action={
          nextDate
            ? { title: `See ${formatDate(nextDate, 'EEEE')}`, onPress: () => setChosenDate(nextDate) }
            : { title: 'Check again', onPress: refetch }
        }
      />
    );
  }

  return (
    <>
      <WeekStrip
        dates={dates}
        selectedDate={selectedDate}
        onSelect={setChosenDate}
        markedDates={bookedDates}
        markLabel="class booked"
      />
      {sessions.length > 0 && <TimetableFilters sessions={sessions} filters={filters} onChange={setFilters} />}
      <List
        key={selectedDate}
        items={daySessions.filter((session) => matchesFilters(session, filters))}
        renderItem={(session) => <SessionRow session={session} />}
        empty={renderEmptyState()}
        onRefresh={refetch}
      />
    </>
  );
}
