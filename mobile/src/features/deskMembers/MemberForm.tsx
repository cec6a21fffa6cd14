import { memberDataSchema, type MemberData } from '@gym/contract/members';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';

const optionalTextSchema = z.string().transform((text) => text.trim() || null);

const formSchema = z
  .object({
    firstName: z.string(),
    lastName: z.string(),
    phone: optionalTextSchema,
    email: optionalTextSchema,
    birthDate: optionalTextSchema,
  })
  .pipe(memberDataSchema);

interface MemberFormProps {
  member?: MemberData;
  header: ReactNode;
  submitTitle: string;
  onSubmit: (data: MemberData) => Promise<void>;
}

/** Autofill is off: it would offer the employee's own details. */
export function MemberForm({ member, header, submitTitle, onSubmit }: MemberFormProps): ReactNode {
  const form = useForm({
    initialValues: {
      firstName: member?.firstName ?? '',
      lastName: member?.lastName ?? '',
      phone: member?.phone ?? '',
      email: member?.email ?? '',
      birthDate: member?.birthDate ?? '',
    },
    schema: formSchema,
    onSubmit,
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        {header}
        <TextField label="First name" autoComplete="off" autoCapitalize="words" {...form.bindField('firstName')} />
        <TextField label="Last name" autoComplete="off" autoCapitalize="words" {...form.bindField('lastName')} />
        <TextField
          label="Phone"
          hint="Optional. A landline is fine."
          autoComplete="off"
          inputMode="tel"
          {...form.bindField('phone')}
        />
        <TextField
          label="E-mail"
          hint="Optional. For order confirmations."
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="email"
          {...form.bindField('email')}
        />
        <DateTimeField
          label="Date of birth"
          isClearable
          hint="To check the minimum age."
          mode="date"
          initialValue="1985-01-01"
          {...form.bindField('birthDate')}
        />
      </ScrollBody>
      <FormFooter form={form} title={submitTitle} />
    </>
  );
}
