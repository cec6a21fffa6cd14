import type { Reader } from '@gym/contract/door';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRevokeReaderMutation } from '../../api/doorApi';
import { formatDeadline } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useGymNow } from '../../hooks/useGymNow';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { useTheme, type ColorName } from '../../ui/theme';
import { radii } from '../../ui/tokens';

const STATUSES: Record<Reader['status'], { title: string; fill: ColorName; iconColor: ColorName }> = {
  online: { title: 'Online', fill: 'accent', iconColor: 'ink' },
  offline: { title: 'Offline', fill: 'dangerSurface', iconColor: 'danger' },
  neverConnected: { title: 'Waiting for its first contact', fill: 'warningSurface', iconColor: 'warning' },
  revoked: { title: 'Revoked', fill: 'surfaceElevated', iconColor: 'textSecondary' },
};

export function ReaderRow({ reader }: { reader: Reader }): ReactNode {
  const { colors } = useTheme();
  const { today } = useGymNow();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [revokeReader, { isLoading: isRevoking }] = useRevokeReaderMutation();
  const { title, fill, iconColor } = STATUSES[reader.status];

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke ${reader.name}?`,
      message: 'It stops opening the door at once. To use it again, add it as a new reader.',
      confirmTitle: 'Revoke',
      cancelTitle: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await revokeReader(reader.id).unwrap();
        return `${reader.name} is revoked`;
      });
    }
  }

  return (
    <Row
      leading={
        <View style={[styles.icon, { backgroundColor: colors[fill] }]}>
          <RadioTower size={24} color={colors[iconColor]} />
        </View>
      }
      title={reader.name}
      subtitle={reader.lastContactAt ? `${title}\nLast contact ${formatDeadline(reader.lastContactAt, today)}` : title}
      trailing={
        reader.status !== 'revoked' && (
          <Button
            title="Revoke"
            label={`Revoke ${reader.name}`}
            variant="secondary"
            size="small"
            isPending={isRevoking}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: 52, height: 52, borderRadius: radii.field, alignItems: 'center', justifyContent: 'center' },
});
