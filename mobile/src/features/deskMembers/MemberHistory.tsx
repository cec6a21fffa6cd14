import type { MemberDetail } from '@gym/contract/members';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CreditEntryRow } from '../../components/CreditEntryRow';
import { OrderRow } from '../../components/OrderRow';
import { PastBookingRow } from '../../components/PastBookingRow';
import { RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MemberSessionRow } from './MemberSessionRow';

const COLLAPSED_ROW_COUNT = 3;

interface HistorySectionProps {
  title: string;
  rows: ReactNode[];
  emptyText: string;
  /** Opens a screen with every row, in place of expanding the section. */
  onSeeAll?: () => void;
}

function HistorySection({ title, rows, emptyText, onSeeAll }: HistorySectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const link = onSeeAll
    ? { detail: 'See all', onPressDetail: onSeeAll }
    : { detail: isExpanded ? 'Show less' : 'Show more', onPressDetail: () => setIsExpanded(!isExpanded) };

  return (
    <Section title={title} {...(rows.length > COLLAPSED_ROW_COUNT && link)}>
      {rows.length > 0 ? (
        <RowList>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</RowList>
      ) : (
        <Text color="textSecondary">{emptyText}</Text>
      )}
    </Section>
  );
}

export function MemberHistory({ member }: { member: MemberDetail }): ReactNode {
  return (
    <>
      <HistorySection
        title="Bookings"
        emptyText="No class booked."
        rows={member.upcomingSessions.map((session) => (
          <MemberSessionRow key={session.id} memberId={member.id} session={session} />
        ))}
      />
      <HistorySection
        title="Orders"
        emptyText="Nothing bought yet."
        onSeeAll={() => router.push(`/desk/members/${member.id}/orders`)}
        rows={member.orders.map((order) => (
          <OrderRow key={order.id} order={order} basePath="/desk/orders" />
        ))}
      />
      <HistorySection
        title="Credit history"
        emptyText="No credits yet."
        onSeeAll={() => router.push(`/desk/members/${member.id}/credit-history`)}
        rows={member.creditEntries.items.map((entry) => (
          <CreditEntryRow key={entry.id} entry={entry} />
        ))}
      />
      <HistorySection
        title="Past classes"
        emptyText="No class taken yet."
        onSeeAll={() => router.push(`/desk/members/${member.id}/past-classes`)}
        rows={member.pastBookings.items.map((booking) => (
          <PastBookingRow key={booking.id} booking={booking} basePath="/desk/timetable" />
        ))}
      />
    </>
  );
}
