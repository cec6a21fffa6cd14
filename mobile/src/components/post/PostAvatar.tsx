import type { Post } from '@gym/contract/posts';
import type { ReactNode } from 'react';
import { Initials } from '../../ui/Initials';
import { useTheme } from '../../ui/theme';
import { Avatar } from '../Avatar';

/** The author's avatar, or the gym's initials for news. */
export function PostAvatar({ post }: { post: Post }): ReactNode {
  const { colors } = useTheme();
  return post.author ? (
    <Avatar person={post.author} />
  ) : (
    <Initials name={post.authorName} size={40} color={colors.accent} />
  );
}
