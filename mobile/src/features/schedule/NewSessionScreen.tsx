import { planningDateSchema, type PlanningOptions } from '@gym/contract/planning';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useCreateSessionMutation, useGetPlanningOptionsQuery } from '../../api/scheduleApi';
import { FormFooter } from '../../components/FormFooter';
import { QueryView } from '../../components/QueryView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { EmptyState } from '../../ui/EmptyState';
import { SwitchField } from '../../ui/form/SwitchField';
import { RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { useShowToast } from '../../ui/Toast';
import { SessionFields } from './SessionFields';
import { sessionFormSchema } from './sessionForm';

const formSchema = sessionFormSchema.extend({ isWeekly: z.boolean(), isAnnounced: z.boolean() });

function NewSessionForm({ options }: { options: PlanningOptions }): ReactNode {
  const params = useLocalSearchParams<{ date?: string }>();
  const showToast = useShowToast();
  const [id] = useState(() => randomUUID());
  const [createSession] = useCreateSessionMutation();

  const form = useForm({
    initialValues: {
      classTypeId: '',
      trainerId: '',
      roomId: '',
      date: planningDateSchema.safeParse(params.date).data ?? '',
      startTime: '',
      durationMinutes: '60',
      capacity: '',
      creditCost: '1',
      isWeekly: false,
      isAnnounced: true,
    },
    schema: formSchema,
    async onSubmit(request) {
      await createSession({ id, ...request }).unwrap();
      showToast({ tone: 'success', message: request.isWeekly ? 'Weekly class added' : 'Class added' });
      router.back();
    },
  });
  useDiscardGuard(form);

  function selectRoom(roomId: string): void {
    const defaultCapacity = options.rooms.find((room) => room.id === roomId)?.defaultCapacity;
    void form.setValues((values) => ({ ...values, roomId, capacity: values.capacity || String(defaultCapacity) }));
  }

  return (
    <>
      <ScrollBody>
        <SessionFields bindField={form.bindField} options={options} onRoomChange={selectRoom} />
        <RowGroup>
          <SwitchField
            label="Repeat every week"
            hint="Kept 8 weeks ahead until you end it."
            {...form.bindField('isWeekly')}
          />
          <SwitchField
            label="Tell members"
            hint="Every member gets one notification."
            {...form.bindField('isAnnounced')}
          />
        </RowGroup>
      </ScrollBody>
      <FormFooter form={form} title="Add to timetable" />
    </>
  );
}

/** Shown on a gym that has no class type or no room yet. */
function MissingFacilities({ options }: { options: PlanningOptions }): ReactNode {
  const isOwner = useCurrentUser().role === 'owner';
  const [noun, path] =
    options.classTypes.length === 0 ? ['class type', '/owner/class-types'] : ['room', '/owner/rooms'];

  return (
    <ScrollBody>
      <EmptyState
        artworkName="class-generic"
        title={`Add a ${noun} first`}
        message={isOwner ? `Every class needs a ${noun}.` : 'The owner adds them under Gym set-up.'}
        action={isOwner ? { title: `Add a ${noun}`, onPress: () => router.push(path) } : undefined}
      />
    </ScrollBody>
  );
}

export function NewSessionScreen(): ReactNode {
  const query = useGetPlanningOptionsQuery();

  return (
    <Screen title="New class">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {(options) =>
          options.classTypes.length > 0 && options.rooms.length > 0 ? (
            <NewSessionForm options={options} />
          ) : (
            <MissingFacilities options={options} />
          )
        }
      </QueryView>
    </Screen>
  );
}
