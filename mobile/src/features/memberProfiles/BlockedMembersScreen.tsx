import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { MemberList } from './MemberList';
import { UnblockButton } from './UnblockButton';

export function BlockedMembersScreen(): ReactNode {
  return (
    <Screen title="Blocked members">
      <MemberList
        url="/me/blocks"
        renderAction={(member) => <UnblockButton member={member} size="small" />}
        empty={
          <EmptyState
            artworkName="class-boxing"
            title="Nobody is blocked"
            message="To block someone, open the menu on their profile or on one of their posts."
          />
        }
      />
    </Screen>
  );
}
