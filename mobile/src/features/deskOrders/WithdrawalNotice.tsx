import type { Order } from '@gym/contract/orders';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { formatDate } from '../../format';
import { Notice } from '../../ui/Notice';

export function WithdrawalNotice({ order: { withdrawal, member } }: { order: Order }): ReactNode {
  if (!withdrawal) {
    return null;
  }
  const titles = {
    requested: `${member.firstName} asked to withdraw on ${formatDate(withdrawal.requestedAt, 'd MMM')}`,
    accepted: 'Withdrawal accepted',
    declined: 'Withdrawal declined',
  };
  const reason = withdrawal.reason ? `“${withdrawal.reason}”` : 'No reason given.';

  return (
    <Notice
      tone={withdrawal.status === 'requested' ? 'warning' : 'info'}
      icon={Undo2}
      title={titles[withdrawal.status]}
      message={withdrawal.reply ? `${reason}\nReply: ${withdrawal.reply}` : reason}
    />
  );
}
