import { RECEPTION_NAME } from '@gym/contract/chat';
import type { Person } from '@gym/contract/common';
import type { ReactNode } from 'react';
import { useGetGymQuery } from '../../api/gymApi';
import { Avatar } from '../../components/Avatar';
import { Initials } from '../../ui/Initials';
import { useTheme } from '../../ui/theme';
import { getPeerName } from './peerName';

function ReceptionAvatar({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const { data: gym } = useGetGymQuery(undefined, { refetchOnMountOrArgChange: false });
  return <Initials name={gym?.name ?? RECEPTION_NAME} size={size} color={colors.accent} />;
}

export function PeerAvatar({ peer, size }: { peer: Person | null; size: number }): ReactNode {
  if (!peer) {
    return <ReceptionAvatar size={size} />;
  }
  return peer.firstName ? <Avatar person={peer} size={size} /> : <Initials name={getPeerName(peer)} size={size} />;
}
