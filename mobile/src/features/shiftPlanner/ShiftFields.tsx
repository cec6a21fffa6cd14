import type { ShiftDetails } from '@gym/contract/shifts';
import type { ReactNode } from 'react';
import { useGetPlanningOptionsQuery } from '../../api/scheduleApi';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { formatFullName } from '../../format';
import type { Form } from '../../hooks/useForm';
import { useGymNow } from '../../hooks/useGymNow';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { SelectField } from '../../ui/form/SelectField';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';

export function ShiftFields({
  bindField,
}: {
  bindField: (name: keyof ShiftDetails) => ReturnType<Form<ShiftDetails>['bindField']>;
}): ReactNode {
  const { today } = useGymNow();
  const optionsQuery = useGetPlanningOptionsQuery();
  const endTime = bindField('endTime');
  const isOvernight = endTime.value !== '' && endTime.value < bindField('startTime').value;

  return (
    <>
      {optionsQuery.data ? (
        <SelectField
          label="Employee"
          options={optionsQuery.data.employees.map((employee) => ({
            value: employee.id,
            title: formatFullName(employee),
          }))}
          {...bindField('userId')}
        />
      ) : (
        <>
          <ConnectionNotice query={optionsQuery} />
          <Skeleton>
            <SkeletonBlock height={76} />
          </Skeleton>
        </>
      )}
      <DateTimeField label="Date" mode="date" initialValue={today} {...bindField('date')} />
      <DateTimeField label="Start" mode="time" initialValue="09:00" {...bindField('startTime')} />
      <DateTimeField
        label="End"
        mode="time"
        initialValue="14:00"
        hint={isOvernight ? 'Ends the next day.' : undefined}
        {...endTime}
      />
    </>
  );
}
