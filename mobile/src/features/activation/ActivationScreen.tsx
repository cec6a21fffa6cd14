import { activationRequestSchema } from '@gym/contract/activation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRedeemActivationCodeMutation } from '../../api/activationApi';
import { api } from '../../api/api';
import { FormFooter } from '../../components/FormFooter';
import { useExitButton } from '../../hooks/useExitButton';
import { useForm } from '../../hooks/useForm';
import { signedIn } from '../../store/authSlice';
import { useAppDispatch } from '../../store/hooks';
import { TextField } from '../../ui/form/TextField';
import { Poster } from '../../ui/Poster';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { radii } from '../../ui/tokens';

export function ActivationScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const exitButton = useExitButton();
  const [redeemCode] = useRedeemActivationCodeMutation();

  const form = useForm({
    initialValues: { code: '' },
    schema: activationRequestSchema,
    async onSubmit(request) {
      const user = await redeemCode(request).unwrap();
      dispatch(signedIn(user));
      // Everything cached belongs to the account that was merged away.
      dispatch(api.util.resetApiState());
      showToast({
        tone: 'success',
        message: user.isOnboarded ? 'Your account is linked' : 'Code accepted. Check your details.',
      });
      router.dismissTo(user.isOnboarded ? '/' : '/onboarding');
    },
  });

  return (
    <Screen title="" headerRight={exitButton}>
      <ScrollBody>
        <Poster name="shop-membership" style={styles.poster} />
        <Text variant="title" role="heading">
          Enter your code
        </Text>
        <Text color="textSecondary">
          It links this sign-in to your membership, credits and bookings. Anything you have bought here comes with you.
        </Text>
        <TextField
          label="Activation code"
          hint="From the gym's e-mail, from reception, or from Account on your other phone."
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...form.bindField('code')}
        />
      </ScrollBody>
      <FormFooter form={form} title="Activate" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: { height: 160, borderRadius: radii.hero },
});
