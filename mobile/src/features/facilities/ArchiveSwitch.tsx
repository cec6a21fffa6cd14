import type { ReactNode } from 'react';
import { SwitchField } from '../../ui/form/SwitchField';
import { RowGroup } from '../../ui/Row';

export function ArchiveSwitch(props: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  return (
    <RowGroup>
      <SwitchField label="Archived" hint="Not offered for new classes. Past classes keep it." {...props} />
    </RowGroup>
  );
}
