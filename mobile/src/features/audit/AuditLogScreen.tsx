import type { AuditCategory, AuditLogEntry } from '@gym/contract/audit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useGetAuditLogInfiniteQuery } from '../../api/reportApi';
import { Avatar } from '../../components/Avatar';
import { PagedList } from '../../components/PagedList';
import { formatDayAndTime, formatFullName } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { ChipTabs } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Initials } from '../../ui/Initials';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

type Filter = AuditCategory | 'all';

const FILTERS: { value: Filter; title: string }[] = [
  { value: 'all', title: 'All' },
  { value: 'money', title: 'Money' },
  { value: 'credits', title: 'Credits' },
  { value: 'membership', title: 'Memberships' },
  { value: 'account', title: 'Accounts' },
  { value: 'shift', title: 'Shifts' },
  { value: 'settings', title: 'Settings' },
];

function formatPersonName(person: AuditLogEntry['actor']): string {
  if (!person) {
    return 'System';
  }
  return person.isDeleted ? 'Former member' : formatFullName(person);
}

function AuditRow({ entry: { actor, subject, summary, createdAt } }: { entry: AuditLogEntry }): ReactNode {
  const { today } = useGymNow();
  const actorName = formatPersonName(actor);
  const people = subject && subject.id !== actor?.id ? `${actorName} for ${formatPersonName(subject)}` : actorName;

  return (
    <Row
      leading={actor && !actor.isDeleted ? <Avatar person={actor} /> : <Initials name={actorName} size={40} />}
      title={summary}
      subtitle={`${people}\n${formatDayAndTime(createdAt, today)}`}
      onPress={subject && !subject.isDeleted ? () => router.push(`/desk/members/${subject.id}`) : undefined}
    />
  );
}

export function AuditLogScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>('all');
  const query = useGetAuditLogInfiniteQuery(filter === 'all' ? null : filter);

  return (
    <Screen title="Audit log">
      <ChipTabs tabs={FILTERS} value={filter} onChange={setFilter} />
      <PagedList
        query={{ ...query, data: query.currentData }}
        skeleton={<SkeletonRows leading="avatar" />}
        renderItem={(entry) => <AuditRow entry={entry} />}
        empty={
          <EmptyState
            artworkName="class-generic"
            title="Nothing logged yet"
            message="What staff change in money, credits, memberships, accounts, shifts and settings appears here."
          />
        }
      />
    </Screen>
  );
}
