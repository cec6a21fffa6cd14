import type { Session } from '@gym/contract/sessions';
import type { ReactNode } from 'react';
import { Thumbnail } from '../../components/Artwork';
import { describeSpots } from '../../components/sessionText';
import { formatCount, formatDayAndTime } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Row } from '../../ui/Row';
import { MemberBookingButton } from './MemberBookingButton';

function describeStatus(session: Session): string {
  const { availability, booking, isCoveredByMembership, creditCost } = session;
  if (availability === 'booked') {
    return 'Booked';
  }
  if (availability === 'waitlisted') {
    return `Waiting #${booking?.waitlistPosition}`;
  }
  return `${describeSpots(session).text} · ${isCoveredByMembership ? 'included' : formatCount(creditCost, 'credit')}`;
}

export function MemberSessionRow({ memberId, session }: { memberId: string; session: Session }): ReactNode {
  const { today } = useGymNow();

  return (
    <Row
      leading={<Thumbnail subject={session.classType} size={56} />}
      title={session.classType.name}
      subtitle={`${formatDayAndTime(session.startsAt, today)}\n${describeStatus(session)}`}
      trailing={<MemberBookingButton memberId={memberId} session={session} />}
    />
  );
}
