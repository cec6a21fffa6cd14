import type { Post } from '@gym/contract/posts';
import { formatCount } from '../../format';
import { formatAchievement } from './achievementText';

/** The first line of a post, or what it holds instead of text, and the rest of its text on one line. */
export function summarizePost({ text, achievement, images }: Post): { headline: string; detail: string } {
  const [firstLine, ...otherLines] = text.split('\n').filter((line) => line.trim() !== '');
  const contentName = achievement ? formatAchievement(achievement) : formatCount(images.length, 'photo');
  return { headline: firstLine ?? contentName, detail: otherLines.join(' ') };
}
