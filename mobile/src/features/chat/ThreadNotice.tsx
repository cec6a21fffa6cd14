import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionNotice, type QueryState } from '../../components/ConnectionNotice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';

/** Says why new messages may not be arriving. */
export function ThreadNotice({ query }: { query: QueryState }): ReactNode {
  const isOnline = useIsOnline();
  const isReconnecting = useAppSelector((state) => state.live.isReconnecting);

  if (!isOnline) {
    return (
      <View style={styles.notice}>
        <Notice tone="warning" icon={WifiOff} message="You are offline. Messages will send later." />
      </View>
    );
  }
  if (isReconnecting && !query.error) {
    return (
      <View style={styles.notice}>
        <Notice icon={RefreshCw} message="Reconnecting…" />
      </View>
    );
  }
  return <ConnectionNotice query={query} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
