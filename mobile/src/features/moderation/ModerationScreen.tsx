import type { ModerationStatus } from '@gym/contract/moderation';
import { useState, type ReactNode } from 'react';
import { ChipTabs } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { ModerationCases } from './ModerationCases';
import { SuspendedAuthors } from './SuspendedAuthors';

type ModerationTab = ModerationStatus | 'suspended';

const TABS: { value: ModerationTab; title: string }[] = [
  { value: 'open', title: 'To review' },
  { value: 'hidden', title: 'Hidden' },
  { value: 'closed', title: 'Allowed' },
  { value: 'suspended', title: 'Suspended' },
];

export function ModerationScreen(): ReactNode {
  const [tab, setTab] = useState<ModerationTab>('open');

  return (
    <Screen title="Moderation">
      <ChipTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'suspended' ? <SuspendedAuthors /> : <ModerationCases key={tab} status={tab} />}
    </Screen>
  );
}
