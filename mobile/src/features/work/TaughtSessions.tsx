import type { StaffSession } from '@gym/contract/schedule';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffSessionRow } from '../../components/StaffSessionRow';
import { formatDay, getGymDate } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';

function describeSession({ startsAt, bookedCount, enteredCount }: StaffSession, today: string): string {
  if (getGymDate(startsAt) !== today) {
    return `${formatDay(startsAt, today)} · ${bookedCount} booked`;
  }
  return enteredCount > 0 ? `${bookedCount} booked · ${enteredCount} checked in` : `${bookedCount} booked`;
}

/** A section of classes that lead to their attendee lists; nothing when there are none. */
export function TaughtSessions({ title, sessions }: { title: string; sessions: StaffSession[] }): ReactNode {
  const { today } = useGymNow();
  if (sessions.length === 0) {
    return null;
  }

  return (
    <Section title={title}>
      <RowList>
        {sessions.map((session) => (
          <StaffSessionRow
            key={session.id}
            classType={session.classType}
            startsAt={session.startsAt}
            isCancelled={session.status === 'cancelled'}
            details={[describeSession(session, today)]}
            onPress={() => router.push(`/work/attendees/${session.id}`)}
          />
        ))}
      </RowList>
    </Section>
  );
}
