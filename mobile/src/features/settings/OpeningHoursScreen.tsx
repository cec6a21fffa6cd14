import type { DayHours } from '@gym/contract/gym';
import { settingsSchema, type Settings } from '@gym/contract/settings';
import { useState, type ReactNode } from 'react';
import { FormFooter } from '../../components/FormFooter';
import { WEEKDAYS } from '../../components/openingHoursText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { RowList } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { OpeningDayRow } from './OpeningDayRow';
import { SettingsFrame } from './SettingsFrame';
import { useSaveSettings } from './useSaveSettings';

const formSchema = settingsSchema.pick({ openingHours: true });

function OpeningHoursForm({ settings }: { settings: Settings }): ReactNode {
  const [expandedWeekday, setExpandedWeekday] = useState(settings.openingHours.length === 0 ? 1 : null);
  const form = useForm({
    initialValues: { openingHours: settings.openingHours },
    schema: formSchema,
    onSubmit: useSaveSettings(),
  });
  const { value: openingHours, onChange: setOpeningHours } = form.bindField('openingHours');
  useDiscardGuard(form);

  function setDayHours(weekday: number, hours: DayHours | undefined): void {
    const otherDays = openingHours.filter((day) => day.weekday !== weekday);
    setOpeningHours(
      hours ? [...otherDays, { ...hours, weekday }].sort((first, second) => first.weekday - second.weekday) : otherDays,
    );
  }

  function copyToAllDays(hours: DayHours): void {
    setOpeningHours(WEEKDAYS.map(({ weekday }) => ({ ...hours, weekday })));
    setExpandedWeekday(null);
  }

  return (
    <>
      <ScrollBody>
        <Text color="textSecondary">Members can open the door during these hours, and employees at any time.</Text>
        <RowList>
          {WEEKDAYS.map(({ dayName, weekday }) => (
            <OpeningDayRow
              key={weekday}
              dayName={dayName}
              hours={openingHours.find((day) => day.weekday === weekday)}
              isExpanded={weekday === expandedWeekday}
              onToggle={() => setExpandedWeekday(weekday === expandedWeekday ? null : weekday)}
              onChange={(hours) => setDayHours(weekday, hours)}
              onCopyToAllDays={copyToAllDays}
            />
          ))}
        </RowList>
      </ScrollBody>
      <FormFooter form={form} title="Save" />
    </>
  );
}

export function OpeningHoursScreen(): ReactNode {
  return <SettingsFrame title="Opening hours">{(settings) => <OpeningHoursForm settings={settings} />}</SettingsFrame>;
}
