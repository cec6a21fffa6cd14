import type { Profile } from '@gym/contract/profiles';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useBlockMember } from '../../hooks/useBlockMember';
import { useReportContent } from '../../hooks/useReportContent';
import { IconButton } from '../../ui/IconButton';
import { useChooseOption, type Option } from '../../ui/optionSheet';

export function ProfileMenuButton({ profile }: { profile: Profile }): ReactNode {
  const chooseOption = useChooseOption();
  const reportContent = useReportContent();
  const blockMember = useBlockMember();

  async function openMenu(): Promise<void> {
    const options: Option<'report' | 'block'>[] = [{ value: 'report', title: 'Report profile', icon: Flag }];
    if (!profile.isBlocked) {
      options.push({ value: 'block', title: `Block ${profile.firstName}`, icon: Ban, isDestructive: true });
    }
    const action = await chooseOption({ title: 'Profile', options });
    if (action === 'report') {
      await reportContent('profile', profile.id);
    } else if (action === 'block') {
      await blockMember(profile);
    }
  }

  return <IconButton icon={Ellipsis} label="Profile options" variant="ghost" onPress={openMenu} />;
}
