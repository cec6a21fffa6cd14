import type { CreditLedgerEntry } from '@gym/contract/memberships';
import type { ReactNode } from 'react';
import { formatDay } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const REASON_TITLES: Record<CreditLedgerEntry['reason'], string> = {
  purchase: 'Bought',
  import: 'Carried over',
  adjustment: 'Adjusted by the gym',
  booking: 'Booked',
  cancellation: 'Returned',
  orderRefund: 'Order refunded',
  expiry: 'Expired',
};

export function CreditEntryRow({ entry }: { entry: CreditLedgerEntry }): ReactNode {
  const { today } = useGymNow();
  const isGain = entry.creditChange > 0;

  return (
    <Row
      title={entry.description}
      subtitle={`${REASON_TITLES[entry.reason]} · ${formatDay(entry.createdAt, today)}`}
      trailing={
        <Text variant="figure" color={isGain ? 'success' : 'text'}>
          {`${isGain ? '+' : '−'}${Math.abs(entry.creditChange)}`}
        </Text>
      }
    />
  );
}
