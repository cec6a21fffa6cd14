import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ExportDataRow } from '../../components/ExportDataRow';
import { MoveAccountRow } from '../../components/MoveAccountRow';
import { useDependencies } from '../../dependencies';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { signOut } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function AccountScreen(): ReactNode {
  const { appVersion } = useDependencies();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out of this phone?',
      message: 'It stops opening the door and getting reminders. Your cart and unsent messages are removed.',
      confirmTitle: 'Yes, sign out',
      cancelTitle: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => dispatch(signOut()));
    }
  }

  return (
    <Screen title="Account">
      <ScrollBody>
        <Section title="The gym">
          <RowGroup>
            <Row icon={MapPin} title="Contact and opening hours" onPress={() => router.push('/account/gym')} />
            <Row icon={FileText} title="Terms and privacy" onPress={() => router.push('/terms')} />
          </RowGroup>
        </Section>
        <Section title="Sign-in">
          <RowGroup>
            <MoveAccountRow />
            <Row icon={LogOut} title="Sign out" onPress={confirmSignOut} />
          </RowGroup>
        </Section>
        <Section title="Your data">
          <RowGroup>
            <ExportDataRow />
            <Row icon={Trash} title="Delete account" isDestructive onPress={() => router.push('/delete-account')} />
          </RowGroup>
        </Section>
        <Text variant="detail" color="textSecondary" align="center">
          App version {appVersion}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
