import { saveClassTypeRequestSchema, type Facilities, type SaveClassTypeRequest } from '@gym/contract/facilities';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSaveClassTypeMutation } from '../../api/facilityApi';
import { ArtworkField } from '../../components/ArtworkField';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { ArchiveSwitch } from './ArchiveSwitch';
import { FacilityEditor } from './FacilityEditor';

const NEW_CLASS_TYPE: SaveClassTypeRequest = {
  name: '',
  description: '',
  artworkName: 'class-generic',
  imageId: null,
  isArchived: false,
};

function ClassTypeForm({ classType }: { classType: Facilities['classTypes'][number] | undefined }): ReactNode {
  const [id] = useState(() => classType?.id ?? randomUUID());
  const showToast = useShowToast();
  const [saveClassType] = useSaveClassTypeMutation();

  const form = useForm<SaveClassTypeRequest, SaveClassTypeRequest>({
    initialValues: classType ?? NEW_CLASS_TYPE,
    schema: saveClassTypeRequestSchema,
    async onSubmit(request) {
      await saveClassType({ id, ...request }).unwrap();
      showToast({ tone: 'success', message: `${request.name} is saved` });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        <ArtworkField
          label="Picture"
          category="class"
          value={form.values}
          onChange={({ artworkName, imageId }) =>
            void form.setValues((values) => ({ ...values, artworkName, imageId }))
          }
        />
        <TextField label="Name" placeholder="Yoga" autoCapitalize="words" {...form.bindField('name')} />
        <TextField
          label="Description"
          multiline
          hint="Members read this before they book."
          {...form.bindField('description')}
        />
        {classType && <ArchiveSwitch {...form.bindField('isArchived')} />}
      </ScrollBody>
      <FormFooter form={form} title="Save" />
    </>
  );
}

export function ClassTypeScreen(): ReactNode {
  return (
    <FacilityEditor noun="class type" selectAll={({ classTypes }) => classTypes}>
      {(classType) => <ClassTypeForm classType={classType} />}
    </FacilityEditor>
  );
}
