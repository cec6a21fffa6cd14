import type { ReactNode } from 'react';
import { useGetSuspendedAuthorsInfiniteQuery } from '../../api/moderationApi';
import { Avatar } from '../../components/Avatar';
import { PagedList } from '../../components/PagedList';
import { formatFullName } from '../../format';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { SkeletonRows } from '../../ui/Skeleton';
import { SuspensionButton } from './SuspensionButton';

export function SuspendedAuthors(): ReactNode {
  const query = useGetSuspendedAuthorsInfiniteQuery();

  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows leading="avatar" />}
      renderItem={(author) => (
        <Row
          leading={<Avatar person={author} />}
          title={formatFullName(author)}
          trailing={<SuspensionButton author={author} isSuspended />}
        />
      )}
      empty={
        <EmptyState
          artworkName="class-boxing"
          title="Nobody is suspended"
          message="Members whose posting you suspend are listed here."
        />
      }
    />
  );
}
