import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { api } from '../../api/api';
import { saveErrorReport, sendSavedErrorReport } from '../../store/errorReportThunks';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

/** Replaces the root layout, and so has none of its providers. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(saveErrorReport(error)).then(() => dispatch(sendSavedErrorReport()));
  }, [dispatch, error]);

  function restartApp(): Promise<void> {
    // Cached data that caused the error would cause it again.
    dispatch(api.util.resetApiState());
    return retry();
  }

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        artworkName="class-boxing"
        title="Something went wrong"
        message="The app hit a problem. Your bookings and purchases are safe."
        action={{ title: 'Restart the app', onPress: restartApp }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
