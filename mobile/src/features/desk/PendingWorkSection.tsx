import type { DeskOverview } from '@gym/contract/desk';
import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import Package from 'lucide-react-native/icons/package';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function PendingWorkSection({ counts }: { counts: DeskOverview['pendingCounts'] }): ReactNode {
  const queues = [
    { icon: Inbox, title: 'Inbox', count: counts.conversations, suffix: 'unanswered', path: '/desk/inbox' },
    { icon: Package, title: 'Pickups', count: counts.pickups, suffix: 'waiting', path: '/desk/pickups' },
    { icon: Undo2, title: 'Withdrawals', count: counts.withdrawals, suffix: 'to settle', path: '/desk/refunds' },
    { icon: Flag, title: 'Moderation', count: counts.moderationCases, suffix: 'to review', path: '/desk/moderation' },
    { icon: ClockAlert, title: 'Shift records', count: counts.shifts, suffix: 'to correct', path: '/desk/shifts' },
  ];

  return (
    <Section title="Needs you">
      <RowGroup>
        {queues.map(({ icon, title, count, suffix, path }) => (
          <Row
            key={path}
            icon={icon}
            title={title}
            value={count > 0 ? `${count} ${suffix}` : 'All done'}
            valueColor={count > 0 ? 'text' : 'textSecondary'}
            onPress={() => router.push(path)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
