import type { AddedReader } from '@gym/contract/door';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

export function ReaderKey({ reader }: { reader: AddedReader }): ReactNode {
  const { colors } = useTheme();
  const { apiUrl, fileSharer } = useDependencies();
  const runAction = useRunAction();

  function shareSettingsFile(): Promise<void> {
    const text = `API_URL=${apiUrl}\nREADER_KEY=${reader.key}\n`;
    return fileSharer.shareTextFile({ fileName: 'gym-door-reader.txt', mimeType: 'text/plain', text });
  }

  return (
    <>
      <ScrollBody>
        <Text variant="title" role="heading">
          {reader.name}
        </Text>
        <Card style={[styles.card, { backgroundColor: colors.accent }]}>
          <Text variant="label" color="ink">
            Reader key
          </Text>
          <Text variant="figure" color="ink" selectable>
            {reader.key}
          </Text>
        </Card>
        <Notice
          tone="warning"
          title="This key is shown only once"
          message="Give it to whoever installs the reader. If it is lost, revoke the reader and add it again."
        />
      </ScrollBody>
      <Footer>
        <Button title="Share settings file" icon={Share} onPress={() => runAction(shareSettingsFile)} />
        <Button title="Done" variant="ghost" onPress={() => router.dismissTo('/owner/readers')} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
