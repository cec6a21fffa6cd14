import type { PlanningOptions } from '@gym/contract/planning';
import type { ReactNode } from 'react';
import { FieldColumns } from '../../components/FieldColumns';
import { PosterCard } from '../../components/PosterCard';
import { formatDate, formatFullName } from '../../format';
import type { Form } from '../../hooks/useForm';
import { useGymNow } from '../../hooks/useGymNow';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import type { SessionValues } from './sessionForm';

const DEFAULT_ARTWORK = { artworkName: 'class-generic', imageId: null } as const;

interface SessionFieldsProps {
  bindField: (name: keyof SessionValues) => ReturnType<Form<SessionValues>['bindField']>;
  options: PlanningOptions;
  onRoomChange: (roomId: string) => void;
}

export function SessionFields({ bindField, options, onRoomChange }: SessionFieldsProps): ReactNode {
  const { today } = useGymNow();
  const classType = options.classTypes.find(({ id }) => id === bindField('classTypeId').value);
  const room = options.rooms.find(({ id }) => id === bindField('roomId').value);
  const trainer = options.employees.find(({ id }) => id === bindField('trainerId').value);
  const date = bindField('date').value;

  return (
    <>
      <PosterCard
        subject={classType ?? DEFAULT_ARTWORK}
        title={classType?.name ?? 'Which class?'}
        detail={[date && formatDate(date, 'EEE d MMM'), room?.name, trainer?.firstName].filter(Boolean).join(' · ')}
        figure={bindField('startTime').value || '––:––'}
        figureLabel="Starts"
      />
      <SelectField
        label="Class"
        options={options.classTypes.map(({ id, name }) => ({ value: id, title: name }))}
        {...bindField('classTypeId')}
      />
      <SelectField
        label="Trainer"
        options={options.employees.map((employee) => ({ value: employee.id, title: formatFullName(employee) }))}
        {...bindField('trainerId')}
      />
      <SelectField
        label="Room"
        options={options.rooms.map(({ id, name }) => ({ value: id, title: name }))}
        {...bindField('roomId')}
        onChange={onRoomChange}
      />
      <DateTimeField label="Date" mode="date" initialValue={today} {...bindField('date')} />
      <DateTimeField label="Start" mode="time" initialValue="18:00" {...bindField('startTime')} />
      <FieldColumns>
        <TextField label="Minutes" inputMode="numeric" {...bindField('durationMinutes')} />
        <TextField label="Spots" inputMode="numeric" {...bindField('capacity')} />
        <TextField label="Credits" inputMode="numeric" {...bindField('creditCost')} />
      </FieldColumns>
    </>
  );
}
