import type { ServiceKind } from '@gym/contract/appointments';
import type { ShopPlan } from '@gym/contract/shop';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useGetSlotsQuery } from '../../api/appointmentApi';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { describePlan } from '../../components/orderText';
import { formatClockTime, formatCount, formatDate, formatDay, getGymDate } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Notice } from '../../ui/Notice';
import { Row, RowGroup } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';

const PREVIEW_DAY_COUNT = 4;

function FreeTimes({ kind }: { kind: ServiceKind }): ReactNode {
  const query = useGetSlotsQuery(kind);
  const { today } = useGymNow();
  if (!query.data) {
    return query.error ? <ConnectionNotice query={query} /> : <SkeletonRows rowCount={2} leading="none" />;
  }

  const startTimes = [...new Set(query.data.slots.map((slot) => slot.startsAt))];
  const dates = [...new Set(startTimes.map(getGymDate))].slice(0, PREVIEW_DAY_COUNT);
  if (dates.length === 0) {
    return (
      <Notice
        tone="warning"
        title="No free times yet"
        message="You can buy it now and choose a time when the gym publishes more."
      />
    );
  }
  return (
    <Section title="Free times" detail="Choose after paying">
      <RowGroup>
        {dates.map((date) => (
          <Row
            key={date}
            icon={CalendarClock}
            title={formatDay(date, today)}
            subtitle={startTimes
              .filter((startsAt) => getGymDate(startsAt) === date)
              .map(formatClockTime)
              .join(' · ')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** What the member gets, by the kind of plan. */
export function PlanFacts({ plan }: { plan: ShopPlan }): ReactNode {
  const { today } = useGymNow();
  const { kind, period, creditCount, hasUnlimitedClasses } = plan;

  if (kind === 'massage' || kind === 'nutrition') {
    return <FreeTimes kind={kind} />;
  }
  if (period) {
    return (
      <RowGroup>
        <Row
          icon={CalendarCheck}
          title={`Your new end date is ${formatDate(period.endsOn)}`}
          subtitle={
            period.startsOn === today
              ? 'Starts today'
              : `Starts on ${formatDate(period.startsOn)}, after your current plan`
          }
        />
        <Row
          icon={Dumbbell}
          title={hasUnlimitedClasses ? 'Every class is included' : 'Classes take credits'}
          subtitle="One payment, with no automatic renewal"
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {creditCount ? (
        <Row
          icon={Ticket}
          title={`${formatCount(creditCount, 'credit')} as soon as you pay`}
          subtitle={describePlan(plan)}
        />
      ) : (
        <Row icon={MapPin} title={describePlan(plan)} subtitle="Give your name or order number" />
      )}
    </RowGroup>
  );
}
