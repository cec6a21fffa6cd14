import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { DarkStatusBar } from '../../ui/DarkStatusBar';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useIsCompact } from '../../ui/useIsCompact';
import { AccentFlood } from './AccentFlood';
import { describeDoorState } from './describeDoorState';
import { DoorActions } from './DoorActions';
import { DoorProgress } from './DoorProgress';
import { DoorRings } from './DoorRings';
import { useDoor } from './useDoor';

/** The height that the close button, the text and two buttons need, at the default text size. */
const CONTENT_HEIGHT = 400;
/** A longer title would wrap at the hero size and push the message against the buttons. */
const MAX_HERO_TITLE_LENGTH = 13;
const MIN_RINGS_DIAMETER = 140;

function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function DoorScreen(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const user = useCurrentUser();
  const { state, startAttempt, requestPermission } = useDoor(user.id);
  const { tone, icon, title, message, actionNames } = describeDoorState(state, user.firstName);

  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`), [title, message]);

  const isOpened = state.type === 'opened';
  const freeHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT * fontScale;
  const ringsDiameter = Math.max(MIN_RINGS_DIAMETER, Math.min(width - 2 * spacing.gutter, freeHeight));

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + spacing.sm,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      {isOpened && <AccentFlood />}
      <DarkStatusBar isEnabled={isOpened} />
      <IconButton
        icon={X}
        label="Close"
        variant={isOpened ? 'ink' : 'elevated'}
        onPress={closeScreen}
        style={styles.close}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <DoorRings
          diameter={ringsDiameter}
          tone={tone}
          icon={icon}
          isPulsing={state.type === 'searching' || state.type === 'sending'}
        />
        <Text
          variant={isCompact || title.length > MAX_HERO_TITLE_LENGTH ? 'title' : 'hero'}
          role="heading"
          align="center"
          color={isOpened ? 'ink' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
        <Text align="center" color={isOpened ? 'ink' : 'textSecondary'} style={styles.message}>
          {message}
        </Text>
      </ScrollView>
      <View style={styles.footer}>
        {state.type === 'searching' || state.type === 'sending' || state.type === 'opened' ? (
          <DoorProgress currentStep={state.type} />
        ) : (
          <DoorActions
            actionNames={actionNames}
            onStartAttempt={startAttempt}
            onRequestPermission={requestPermission}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  close: { alignSelf: 'flex-end', marginRight: spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  title: { marginTop: spacing.xxl },
  message: { marginTop: spacing.sm, fontSize: 17, lineHeight: 24 },
  footer: { paddingHorizontal: spacing.gutter },
});
