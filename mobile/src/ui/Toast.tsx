import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { playOutcomeHaptic } from './haptics';
import { Text } from './Text';
import { useTheme } from './theme';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

const DURATION_MS = { success: 3500, error: 8000 };

interface Toast {
  tone: 'success' | 'error';
  message: string;
  action?: { title: string; onPress: () => void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider');
});

/** Shows, announces and plays the haptic of an outcome. */
export function useShowToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { tone, message, action } = toast;
  const Icon = tone === 'success' ? Check : CircleAlert;

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  const view = (
    <Animated.View
      entering={FadeInUp}
      style={[
        styles.toast,
        { top: insets.top + spacing.sm, backgroundColor: colors.text, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Icon size={20} color={colors.background} />
      <View accessible role="alert" style={styles.message}>
        <Text variant="bodyStrong" color="background">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable label={action.title} onPress={handleActionPress} style={styles.action}>
          <Text variant="bodyStrong" color="background" style={styles.actionTitle}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );

  // iOS presents modal screens above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{view}</FullWindowOverlay>
  ) : (
    view
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback((nextToast: Toast) => {
    playOutcomeHaptic(nextToast.tone);
    AccessibilityInfo.announceForAccessibility(nextToast.message);
    setToast(nextToast);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionTitle: { textDecorationLine: 'underline' },
});
