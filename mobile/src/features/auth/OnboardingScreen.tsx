import { personalDataSchema, type CurrentUser } from '@gym/contract/users';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useCompleteOnboardingMutation } from '../../api/authApi';
import { useGetGymQuery } from '../../api/gymApi';
import { FormFooter } from '../../components/FormFooter';
import { PersonalDataFields } from '../../components/PersonalDataFields';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useForm } from '../../hooks/useForm';
import { signOut } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { SwitchField } from '../../ui/form/SwitchField';
import { Poster } from '../../ui/Poster';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';

const formSchema = personalDataSchema.extend({
  isProfilePublic: z.boolean(),
  areTermsAccepted: z.literal(true, 'Accept the terms to continue'),
});

function OnboardingForm({ user }: { user: CurrentUser }): ReactNode {
  const dispatch = useAppDispatch();
  const gymQuery = useGetGymQuery();
  const [completeOnboarding] = useCompleteOnboardingMutation();

  const form = useForm({
    initialValues: {
      firstName: user.firstName,
      lastName: user.lastName,
      phone: user.phone ?? '',
      birthDate: user.birthDate ?? '',
      isProfilePublic: false,
      areTermsAccepted: false,
    },
    schema: formSchema,
    async onSubmit({ areTermsAccepted: _areTermsAccepted, ...fields }) {
      const { termsVersion } = gymQuery.data ?? (await gymQuery.refetch().unwrap());
      await completeOnboarding({ ...fields, acceptedTermsVersion: termsVersion }).unwrap();
    },
  });

  const termsField = form.bindField('areTermsAccepted');
  // On most phones the switch and its error are below the visible area.
  const submitError = termsField.error ? 'Accept the terms at the end of the form.' : form.submitError;

  return (
    <Screen
      title=""
      headerRight={<Button title="Sign out" variant="ghost" size="small" onPress={() => dispatch(signOut())} />}
    >
      <ScrollBody>
        <View style={styles.header}>
          <View style={styles.heading}>
            <Text variant="label" color="success">
              {gymQuery.data ? `Welcome to ${gymQuery.data.name}` : 'Welcome'}
            </Text>
            <Text variant="title" role="heading">
              About you
            </Text>
          </View>
          <Poster name="shop-membership" style={styles.poster} />
        </View>
        <RowGroup>
          <Row
            icon={KeyRound}
            title="Already a member?"
            subtitle="Enter your activation code instead"
            onPress={() => router.push('/activation')}
          />
        </RowGroup>
        <PersonalDataFields bindField={form.bindField} />
        <RowGroup>
          <SwitchField
            label="Profile visible to members"
            hint="When off, you approve who follows you."
            {...form.bindField('isProfilePublic')}
          />
          <Row icon={FileText} title="Read the terms and privacy notice" onPress={() => router.push('/terms')} />
          <SwitchField label="I accept the gym's terms" {...termsField} />
        </RowGroup>
      </ScrollBody>
      <FormFooter form={{ ...form, submitError }} title="Continue" />
    </Screen>
  );
}

export function OnboardingScreen(): ReactNode {
  const user = useCurrentUser();
  // An activation code switches the user, and the form starts again from that record.
  return <OnboardingForm key={user.id} user={user} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  heading: { flex: 1, gap: spacing.xs },
  poster: { width: 84, height: 64, borderRadius: radii.field, transform: [{ rotate: '-6deg' }] },
});
