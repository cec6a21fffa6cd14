import { publishSlotsRequestSchema, serviceKindSchema } from '@gym/contract/appointments';
import { gymDateSchema, type Person } from '@gym/contract/common';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useGetSlotDayQuery, usePublishSlotsMutation } from '../../api/deskSlotApi';
import { FormFooter } from '../../components/FormFooter';
import { serviceKindLabels } from '../../components/orderText';
import { PosterCard } from '../../components/PosterCard';
import { QueryView } from '../../components/QueryView';
import { formatCount, formatDate, formatFullName } from '../../format';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGymNow } from '../../hooks/useGymNow';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { SelectField } from '../../ui/form/SelectField';
import { wholeNumberTextSchema } from '../../ui/form/wholeNumberTextSchema';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { useShowToast } from '../../ui/Toast';

const KIND_OPTIONS = serviceKindSchema.options.map((kind) => ({ value: kind, title: serviceKindLabels[kind] }));
const MINUTE_OPTIONS = [15, 30, 45, 60, 75, 90, 120].map((minutes) => ({
  value: String(minutes),
  title: `${minutes} min`,
}));
const WEEK_OPTIONS = [1, 2, 4, 8].map((weekCount) => ({
  value: String(weekCount),
  title: weekCount === 1 ? 'This day only' : `Weekly for ${weekCount} weeks`,
}));

const formSchema = z
  .object({
    kind: serviceKindSchema,
    providerId: z.string(),
    date: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    durationMinutes: wholeNumberTextSchema,
    intervalMinutes: wholeNumberTextSchema,
    weekCount: wholeNumberTextSchema,
  })
  .pipe(publishSlotsRequestSchema);

function PublishSlotsForm({ date, providers }: { date: string; providers: Person[] }): ReactNode {
  const [publishSlots] = usePublishSlotsMutation();
  const showToast = useShowToast();

  const form = useForm({
    initialValues: {
      kind: 'massage',
      providerId: '',
      date,
      startTime: '10:00',
      endTime: '14:00',
      durationMinutes: '60',
      intervalMinutes: '60',
      weekCount: '1',
    },
    schema: formSchema,
    async onSubmit(request) {
      const { slotCount } = await publishSlots(request).unwrap();
      showToast({
        tone: 'success',
        message: slotCount > 0 ? `${formatCount(slotCount, 'slot')} published` : 'These slots were already published',
      });
      router.back();
    },
  });
  useDiscardGuard(form);
  const { values } = form;
  const isMassage = values.kind === 'massage';

  return (
    <>
      <ScrollBody>
        <PosterCard
          subject={{ artworkName: isMassage ? 'shop-massage' : 'shop-nutrition', imageId: null }}
          title={serviceKindLabels[isMassage ? 'massage' : 'nutrition']}
          detail={`${formatDate(values.date, 'EEE d MMM')} · ${values.startTime}–${values.endTime}`}
          figure={values.durationMinutes}
          figureLabel="Minutes"
        />
        <SelectField label="Service" options={KIND_OPTIONS} {...form.bindField('kind')} />
        <SelectField
          label="With"
          options={providers.map((provider) => ({ value: provider.id, title: formatFullName(provider) }))}
          {...form.bindField('providerId')}
        />
        <DateTimeField label="Day" mode="date" initialValue={date} {...form.bindField('date')} />
        <DateTimeField label="From" mode="time" initialValue="10:00" {...form.bindField('startTime')} />
        <DateTimeField label="Until" mode="time" initialValue="14:00" {...form.bindField('endTime')} />
        <SelectField label="Length" options={MINUTE_OPTIONS} {...form.bindField('durationMinutes')} />
        <SelectField
          label="Starts every"
          hint="Slots may overlap. Once one is booked, those that overlap it are no longer offered."
          options={MINUTE_OPTIONS}
          {...form.bindField('intervalMinutes')}
        />
        <SelectField label="Repeat" options={WEEK_OPTIONS} {...form.bindField('weekCount')} />
      </ScrollBody>
      <FormFooter form={form} title="Publish" />
    </>
  );
}

export function PublishSlotsScreen(): ReactNode {
  const params = useLocalSearchParams<{ date?: string }>();
  const { today } = useGymNow();
  const date = gymDateSchema.safeParse(params.date).data ?? today;
  const query = useGetSlotDayQuery(date);

  return (
    <Screen title="Publish slots">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {({ providers }) => <PublishSlotsForm date={date} providers={providers} />}
      </QueryView>
    </Screen>
  );
}
