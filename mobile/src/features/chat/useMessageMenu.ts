import type { Message } from '@gym/contract/chat';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteMessageMutation } from '../../api/chatApi';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useReportContent } from '../../hooks/useReportContent';
import { useRunAction } from '../../hooks/useRunAction';
import { playSelectionHaptic } from '../../ui/haptics';
import { useChooseOption } from '../../ui/optionSheet';

/** Offers to delete the user's own message, or to report a received one. A colleague's reply has no menu. */
export function useMessageMenu(message: Message): (() => Promise<void>) | undefined {
  const isOwn = useCurrentUser().id === message.senderId;
  const chooseOption = useChooseOption();
  const runAction = useRunAction();
  const reportContent = useReportContent();
  const [deleteMessage] = useDeleteMessageMutation();

  async function offerDeletion(): Promise<void> {
    playSelectionHaptic();
    const options = [{ value: 'delete', title: 'Delete for everyone', icon: Trash, isDestructive: true }];
    if (await chooseOption({ title: 'Your message', options })) {
      await runAction(async () => {
        await deleteMessage(message.id).unwrap();
        return 'Message deleted';
      });
    }
  }

  async function offerReport(): Promise<void> {
    playSelectionHaptic();
    const options = [{ value: 'report', title: 'Report message', subtitle: 'Staff see only this message', icon: Flag }];
    if (await chooseOption({ title: 'Message', options })) {
      await reportContent('message', message.id);
    }
  }

  if (isOwn) {
    return offerDeletion;
  }
  return message.isOutgoing ? undefined : offerReport;
}
