import type { ModerationStatus } from '@gym/contract/moderation';
import type { ReactNode } from 'react';
import { useGetModerationCasesInfiniteQuery } from '../../api/moderationApi';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../ui/EmptyState';
import { ModerationCaseRow } from './ModerationCaseRow';

const EMPTY_TEXTS: Record<ModerationStatus, { title: string; message: string }> = {
  open: { title: 'Nothing to review', message: 'What members report and what the word filter holds shows up here.' },
  hidden: { title: 'Nothing hidden', message: 'Posts and comments that you hide stay here, so you can restore them.' },
  closed: { title: 'Nothing allowed yet', message: 'What you restore or dismiss stays here.' },
};

export function ModerationCases({ status }: { status: ModerationStatus }): ReactNode {
  const query = useGetModerationCasesInfiniteQuery(status);

  return (
    <PagedList
      query={query}
      skeleton={<PostSkeleton postCount={3} />}
      renderItem={(moderationCase) => <ModerationCaseRow moderationCase={moderationCase} />}
      estimatedItemSize={240}
      empty={<EmptyState artworkName="class-yoga" {...EMPTY_TEXTS[status]} />}
    />
  );
}
