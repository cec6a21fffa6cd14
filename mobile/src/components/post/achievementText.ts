import type { Achievement } from '@gym/contract/achievements';
import { formatCount } from '../../format';

export function formatAchievement({ kind, count }: Achievement): string {
  switch (kind) {
    case 'pr':
      return 'Personal record';
    case 'classCount':
      return formatCount(count ?? 0, 'class', 'classes');
    case 'streak':
      return `${count ?? 0}-week streak`;
    case 'other':
      return 'Goal reached';
  }
}
