import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getErrorMessage } from '../api/getErrorMessage';
import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from '../ui/Notice';

/** The part of an RTK Query hook's result that the loading and error views read. */
export interface QueryState {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Says that the data on screen may be out of date: the phone is offline, or the last refetch failed. */
export function ConnectionNotice({ query, style }: { query: QueryState; style?: StyleProp<ViewStyle> }): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !query.error) {
    return null;
  }

  return (
    <View style={style}>
      {isOnline ? (
        <Notice
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ title: 'Retry', onPress: query.refetch, isPending: query.isFetching }}
        />
      ) : (
        <Notice tone="warning" icon={WifiOff} message="You are offline. This is what was last saved." />
      )}
    </View>
  );
}
