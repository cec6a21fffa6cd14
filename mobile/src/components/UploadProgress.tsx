import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

/** Covers its parent, the photo being uploaded. `progress` runs from 0 to 1. */
export function UploadProgress({ progress }: { progress: number }): ReactNode {
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Text variant="figure" color="onInk">
        {percentage}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(17, 19, 22, 0.7)' },
});
