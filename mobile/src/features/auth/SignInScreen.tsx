import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useGetGymQuery } from '../../api/gymApi';
import { useDependencies } from '../../dependencies';
import { signIn } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompact } from '../../ui/useIsCompact';
import { PosterWall } from './PosterWall';

export function SignInScreen(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const dispatch = useAppDispatch();
  const { SignInButton } = useDependencies().identityProvider;
  const gym = useGetGymQuery().data;
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleSignIn(): Promise<void> {
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await dispatch(signIn());
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsPending(false);
  }

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.screen, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <PosterWall />
      <View style={styles.content}>
        <Text variant="label" color="success">
          {gym?.name ?? 'Welcome'}
        </Text>
        <Text variant={isCompact ? 'title' : 'hero'} role="heading">
          {'Your gym,\nin your pocket'}
        </Text>
        <Text color="textSecondary">Book classes, open the door and train with people you know.</Text>
        {errorMessage ? (
          <Notice tone="danger" message={errorMessage} action={{ title: 'Try again', onPress: handleSignIn }} />
        ) : null}
        <View style={styles.button}>
          {isPending ? (
            <ActivityIndicator aria-label="Signing in" color={colors.text} />
          ) : (
            <SignInButton onPress={handleSignIn} />
          )}
        </View>
        <Touchable role="link" label="Terms and privacy" onPress={() => router.push('/terms')} style={styles.link}>
          <Text variant="detail" color="textSecondary" align="center">
            Terms · Privacy
          </Text>
        </Touchable>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.sm },
  button: { minHeight: BUTTON_HEIGHT, justifyContent: 'center', marginTop: spacing.md },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -spacing.sm },
});
