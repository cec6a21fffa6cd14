import type { Report } from '@gym/contract/reports';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { formatWorkedTime } from '../../components/shiftText';
import { formatCount, formatFullName } from '../../format';
import { Row, RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** `31 h 05` */
export function EmployeeHours({ employees }: { employees: Report['employeeHours'] }): ReactNode {
  return (
    <Section title="Trainer and staff hours">
      {employees.length === 0 && <Text color="textSecondary">No shift was worked during this period.</Text>}
      <RowList>
        {employees.map((employee) => (
          <Row
            key={employee.id}
            leading={<Avatar person={employee} />}
            title={formatFullName(employee)}
            subtitle={
              formatCount(employee.shiftCount, 'shift') +
              (employee.missedShiftCount > 0 ? ` · ${employee.missedShiftCount} missed` : '')
            }
            trailing={<Text variant="figure">{formatWorkedTime(employee.workedMinutes)}</Text>}
          />
        ))}
      </RowList>
    </Section>
  );
}
