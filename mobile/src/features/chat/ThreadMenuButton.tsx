import type { Mailbox } from '@gym/contract/chat';
import type { Person } from '@gym/contract/common';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useMarkConversationAnsweredMutation } from '../../api/chatApi';
import { useBlockMember } from '../../hooks/useBlockMember';
import { useRunAction } from '../../hooks/useRunAction';
import { IconButton } from '../../ui/IconButton';
import { useChooseOption, type Option } from '../../ui/optionSheet';
import { getPeerName } from './peerName';

type MenuAction = 'profile' | 'block' | 'memberDetail' | 'markAnswered';

const MENUS: Record<Mailbox, Option<MenuAction>[]> = {
  chats: [
    { value: 'profile', title: 'View profile', icon: User },
    { value: 'block', title: 'Block', icon: Ban, isDestructive: true },
  ],
  inbox: [
    { value: 'memberDetail', title: 'Member details', icon: User },
    { value: 'markAnswered', title: 'Mark as answered', subtitle: 'For a message that needs no reply', icon: Check },
  ],
};

export function ThreadMenuButton({ mailbox, peer }: { mailbox: Mailbox; peer: Person }): ReactNode {
  const chooseOption = useChooseOption();
  const blockMember = useBlockMember();
  const runAction = useRunAction();
  const [markConversationAnswered] = useMarkConversationAnsweredMutation();

  async function openMenu(): Promise<void> {
    switch (await chooseOption({ title: getPeerName(peer), options: MENUS[mailbox] })) {
      case 'profile':
        return router.push(`/members/${peer.id}`);
      case 'block':
        return blockMember(peer);
      case 'memberDetail':
        return router.push(`/desk/members/${peer.id}`);
      case 'markAnswered':
        return runAction(async () => {
          await markConversationAnswered({ mailbox, peerId: peer.id }).unwrap();
          return 'Marked as answered';
        });
    }
  }

  return <IconButton icon={Ellipsis} label="Chat options" onPress={openMenu} />;
}
