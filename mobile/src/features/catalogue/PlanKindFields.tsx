import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/Row';
import type { PlanFormValues } from './planFormValues';

/** The fields that only one kind of plan has. */
export function PlanKindFields({ form: { values, bindField } }: { form: Form<PlanFormValues> }): ReactNode {
  switch (values.kind) {
    case 'membership':
      return (
        <>
          <TextField label="Length in days" inputMode="numeric" {...bindField('durationDays')} />
          <RowGroup>
            <SwitchField
              label="Unlimited classes"
              hint="When off, classes take credits."
              {...bindField('hasUnlimitedClasses')}
            />
          </RowGroup>
        </>
      );
    case 'classPack':
      return (
        <>
          <TextField label="Credits" inputMode="numeric" {...bindField('creditCount')} />
          <TextField
            label="Valid for days"
            hint="Leave empty if the credits never expire."
            inputMode="numeric"
            {...bindField('durationDays')}
          />
        </>
      );
    case 'product':
      return (
        <TextField
          label="In stock"
          hint="Leave empty to sell without counting stock."
          inputMode="numeric"
          {...bindField('stockCount')}
        />
      );
    case 'massage':
    case 'nutrition':
      return <Notice message="Members choose a time from the appointment slots that you publish at the front desk." />;
  }
}
