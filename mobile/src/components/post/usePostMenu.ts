import type { Post } from '@gym/contract/posts';
import { hasRole } from '@gym/contract/roles';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useDeletePostMutation, useSetPostPinnedMutation } from '../../api/postApi';
import { useBlockMember } from '../../hooks/useBlockMember';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useReportContent } from '../../hooks/useReportContent';
import { useRunAction } from '../../hooks/useRunAction';
import { useChooseOption, type Option } from '../../ui/optionSheet';

type PostAction = 'pin' | 'delete' | 'report' | 'block';

const DELETE_OPTION: Option<PostAction> = { value: 'delete', title: 'Delete post', icon: Trash, isDestructive: true };
const REPORT_OPTION: Option<PostAction> = { value: 'report', title: 'Report post', icon: Flag };

/** Returns the function that opens a post's menu and runs the chosen action. */
export function usePostMenu(post: Post, onDeleted?: () => void): () => Promise<void> {
  const user = useCurrentUser();
  const chooseOption = useChooseOption();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const reportContent = useReportContent();
  const blockMember = useBlockMember();
  const [deletePost] = useDeletePostMutation();
  const [setPostPinned] = useSetPostPinnedMutation();
  const { author, isPinned } = post;

  function getOptions(): Option<PostAction>[] {
    if (author?.id === user.id) {
      return [DELETE_OPTION];
    }
    if (!author && hasRole(user.role, 'staff')) {
      return [
        { value: 'pin', title: isPinned ? 'Unpin' : 'Pin to the top', icon: isPinned ? PinOff : Pin },
        DELETE_OPTION,
      ];
    }
    if (!author || author.isFormerMember) {
      return [REPORT_OPTION];
    }
    return [REPORT_OPTION, { value: 'block', title: `Block ${author.firstName}`, icon: Ban, isDestructive: true }];
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this post?',
      message: 'Its photos, likes and comments are deleted with it.',
      confirmTitle: 'Delete',
      cancelTitle: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await deletePost(post.id).unwrap();
        onDeleted?.();
        return 'Post deleted';
      });
    }
  }

  async function togglePin(): Promise<string> {
    await setPostPinned({ postId: post.id, isPinned: !isPinned }).unwrap();
    return isPinned ? 'Unpinned' : 'Pinned to the top of the feed';
  }

  return async function openMenu() {
    const action = await chooseOption({ title: 'Post', options: getOptions() });
    if (action === 'pin') {
      await runAction(togglePin);
    } else if (action === 'delete') {
      await confirmDeletion();
    } else if (action === 'report') {
      await reportContent('post', post.id);
    } else if (action === 'block' && author) {
      await blockMember(author);
    }
  };
}
