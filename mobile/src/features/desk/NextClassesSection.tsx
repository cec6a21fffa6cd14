import type { DeskOverview } from '@gym/contract/desk';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffSessionRow } from '../../components/StaffSessionRow';
import { useGymNow } from '../../hooks/useGymNow';
import { RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';

const MAX_SESSION_COUNT = 3;

/** The running and next classes of today, each leading to its attendee list. */
export function NextClassesSection({ sessions }: { sessions: DeskOverview['sessions'] }): ReactNode {
  const { now } = useGymNow();
  const nextSessions = sessions.filter((session) => new Date(session.endsAt) > now).slice(0, MAX_SESSION_COUNT);
  if (nextSessions.length === 0) {
    return null;
  }

  return (
    <Section title="Next classes">
      <RowList>
        {nextSessions.map(({ id, className, artworkName, imageId, startsAt, bookedCount, capacity, waitlistCount }) => (
          <StaffSessionRow
            key={id}
            classType={{ name: className, artworkName, imageId }}
            startsAt={startsAt}
            details={[`${bookedCount} of ${capacity} booked${waitlistCount > 0 ? ` · ${waitlistCount} waiting` : ''}`]}
            onPress={() => router.push(`/work/attendees/${id}`)}
          />
        ))}
      </RowList>
    </Section>
  );
}
