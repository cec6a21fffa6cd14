import type { Shift } from '@gym/contract/shifts';
import type { TagTone } from '../../ui/Tag';

export const SHIFT_STATUS_TAGS: Record<Shift['status'], { title: string; tone: TagTone }> = {
  planned: { title: 'Planned', tone: 'neutral' },
  open: { title: 'On shift', tone: 'accent' },
  closed: { title: 'Done', tone: 'neutral' },
  missed: { title: 'Missed', tone: 'danger' },
};
