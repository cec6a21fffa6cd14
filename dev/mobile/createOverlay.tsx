import { useTheme } from '@gym/mobile/src/ui/theme';
import { radii, spacing } from '@gym/mobile/src/ui/tokens';
import { useSyncExternalStore, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Overlay {
  /** Render this once, above the app. */
  Host: ComponentType;
  /** Shows `renderContent` until it calls `close`. */
  show<Result>(renderContent: (close: (result: Result) => void) => ReactNode): Promise<Result>;
}

/** A card above the app, with which fakes stand in for system dialogs. */
export function createOverlay(): Overlay {
  const listeners = new Set<() => void>();
  let currentContent: ReactNode = null;

  function setContent(content: ReactNode): void {
    currentContent = content;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function Host(): ReactNode {
    const { colors } = useTheme();
    const content = useSyncExternalStore(subscribe, () => currentContent);

    return content ? (
      <View role="dialog" aria-modal style={styles.scrim}>
        <View style={[styles.card, { backgroundColor: colors.surface }]}>{content}</View>
      </View>
    ) : null;
  }

  return {
    Host,
    show: (renderContent) =>
      new Promise((resolve) => {
        setContent(
          renderContent((result) => {
            setContent(null);
            resolve(result);
          }),
        );
      }),
  };
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: '#000000A0',
  },
  card: { borderRadius: radii.hero, padding: spacing.gutter, gap: spacing.sm },
});
