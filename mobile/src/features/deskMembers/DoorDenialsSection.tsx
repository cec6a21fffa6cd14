import type { DoorDenial } from '@gym/contract/members';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { formatDayAndTime } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Row, RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';

const REASON_TITLES: Record<DoorDenial['reason'], string> = {
  membership_inactive: 'No running membership',
  gym_closed: 'The gym was closed',
  expired: 'The phone took too long',
  token_used: 'Door key already used',
  token_invalid: 'Door key not recognised',
};

export function DoorDenialsSection({ denials }: { denials: DoorDenial[] }): ReactNode {
  const { today } = useGymNow();
  if (denials.length === 0) {
    return null;
  }

  return (
    <Section title="Refused at the door">
      <RowList>
        {denials.map(({ id, reason, occurredAt, readerName }) => (
          <Row
            key={id}
            icon={DoorClosed}
            title={REASON_TITLES[reason]}
            subtitle={readerName ?? undefined}
            value={formatDayAndTime(occurredAt, today)}
          />
        ))}
      </RowList>
    </Section>
  );
}
