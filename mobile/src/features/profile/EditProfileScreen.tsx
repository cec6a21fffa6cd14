import { profileRequestSchema } from '@gym/contract/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useUpdateProfileMutation } from '../../api/accountApi';
import { FormFooter } from '../../components/FormFooter';
import { PersonalDataFields } from '../../components/PersonalDataFields';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { AvatarEditor } from './AvatarEditor';

const formSchema = profileRequestSchema.extend({
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(profileRequestSchema.shape.email),
});

export function EditProfileScreen(): ReactNode {
  const { firstName, lastName, phone, birthDate, email } = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const showToast = useShowToast();

  const form = useForm({
    initialValues: { firstName, lastName, phone: phone ?? '', birthDate: birthDate ?? '', email: email ?? '' },
    schema: formSchema,
    async onSubmit(request) {
      await updateProfile(request).unwrap();
      showToast({ tone: 'success', message: 'Profile saved' });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen title="Edit profile">
      <ScrollBody>
        <AvatarEditor />
        <PersonalDataFields bindField={form.bindField} />
        <TextField
          label="E-mail"
          hint="Optional. Order confirmations go here."
          autoComplete="email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('email')}
        />
      </ScrollBody>
      <FormFooter form={form} title="Save" />
    </Screen>
  );
}
