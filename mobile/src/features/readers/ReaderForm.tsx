import { addReaderRequestSchema, type AddedReader } from '@gym/contract/door';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useAddReaderMutation } from '../../api/doorApi';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';

export function ReaderForm({ onAdded }: { onAdded: (reader: AddedReader) => void }): ReactNode {
  const [id] = useState(randomUUID);
  const [addReader] = useAddReaderMutation();
  const form = useForm({
    initialValues: { id, name: '' },
    schema: addReaderRequestSchema,
    onSubmit: async (request) => onAdded(await addReader(request).unwrap()),
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        <Text variant="title" role="heading">
          Which door?
        </Text>
        <Text color="textSecondary">
          Each reader gets its own key, so you can revoke one without touching the others.
        </Text>
        <TextField
          label="Name"
          placeholder="Main entrance"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={form.submit}
          {...form.bindField('name')}
        />
      </ScrollBody>
      <FormFooter form={form} title="Create key" />
    </>
  );
}
