import { capacitySchema, saveRoomRequestSchema, type Facilities } from '@gym/contract/facilities';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSaveRoomMutation } from '../../api/facilityApi';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { wholeNumberTextSchema } from '../../ui/form/wholeNumberTextSchema';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { ArchiveSwitch } from './ArchiveSwitch';
import { FacilityEditor } from './FacilityEditor';

const formSchema = saveRoomRequestSchema.extend({ defaultCapacity: wholeNumberTextSchema.pipe(capacitySchema) });

function RoomForm({ room }: { room: Facilities['rooms'][number] | undefined }): ReactNode {
  const [id] = useState(() => room?.id ?? randomUUID());
  const showToast = useShowToast();
  const [saveRoom] = useSaveRoomMutation();

  const form = useForm({
    initialValues: {
      name: room?.name ?? '',
      defaultCapacity: String(room?.defaultCapacity ?? 20),
      isArchived: room?.isArchived ?? false,
    },
    schema: formSchema,
    async onSubmit(request) {
      await saveRoom({ id, ...request }).unwrap();
      showToast({ tone: 'success', message: `${request.name} is saved` });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        <Text variant="title" role="heading">
          {form.values.name.trim() || 'Where classes run'}
        </Text>
        <TextField label="Name" placeholder="Studio 1" autoCapitalize="words" {...form.bindField('name')} />
        <TextField
          label="Spots"
          inputMode="numeric"
          hint="Suggested for each new class in this room."
          {...form.bindField('defaultCapacity')}
        />
        {room && <ArchiveSwitch {...form.bindField('isArchived')} />}
      </ScrollBody>
      <FormFooter form={form} title="Save" />
    </>
  );
}

export function RoomScreen(): ReactNode {
  return (
    <FacilityEditor noun="room" selectAll={({ rooms }) => rooms}>
      {(room) => <RoomForm room={room} />}
    </FacilityEditor>
  );
}
