import type { StaffSession } from '@gym/contract/schedule';
import type { ReactNode } from 'react';
import { formatDayAndTime } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import { PosterCard } from './PosterCard';

interface StaffSessionCardProps {
  session: StaffSession;
  figure: string;
  figureLabel: string;
}

export function StaffSessionCard({ session, figure, figureLabel }: StaffSessionCardProps): ReactNode {
  const { today } = useGymNow();

  return (
    <PosterCard
      subject={session.classType}
      title={session.classType.name}
      detail={`${formatDayAndTime(session.startsAt, today)} · ${session.roomName} · ${session.trainer.firstName}`}
      figure={figure}
      figureLabel={figureLabel}
    />
  );
}
