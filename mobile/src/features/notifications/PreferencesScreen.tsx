import type { Preferences, PreferenceSwitch } from '@gym/contract/notifications';
import type { ReactNode } from 'react';
import { useGetPreferencesQuery, useUpdatePreferencesMutation } from '../../api/notificationApi';
import { QueryView } from '../../components/QueryView';
import { useRunAction } from '../../hooks/useRunAction';
import { SwitchField } from '../../ui/form/SwitchField';
import { useChooseOption } from '../../ui/optionSheet';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { PushPermissionNotice } from './PushPermissionNotice';

const LEAD_MINUTES = [15, 30, 60, 120, 180, 720, 1440];

function formatLeadTime(minutes: number): string {
  return minutes % 60 === 0 ? `${minutes / 60} h before` : `${minutes} min before`;
}

function PreferenceFields({ preferences }: { preferences: Preferences }): ReactNode {
  const [updatePreferences] = useUpdatePreferencesMutation();
  const chooseOption = useChooseOption();
  const runAction = useRunAction();

  function saveChanges(changes: Partial<Preferences>): Promise<void> {
    return runAction(async () => {
      await updatePreferences(changes).unwrap();
    });
  }

  function bindSwitch(name: PreferenceSwitch): { value: boolean; onChange: (value: boolean) => void } {
    return { value: preferences[name], onChange: (value) => saveChanges({ [name]: value }) };
  }

  async function chooseLeadTime(): Promise<void> {
    const value = await chooseOption({
      title: 'Remind me',
      options: LEAD_MINUTES.map((minutes) => ({ value: String(minutes), title: formatLeadTime(minutes) })),
      selectedValue: String(preferences.reminderLeadMinutes),
    });
    if (value !== null) {
      await saveChanges({ reminderLeadMinutes: Number(value) });
    }
  }

  return (
    <>
      <Section title="Your classes">
        <RowGroup>
          <SwitchField label="Class reminders" {...bindSwitch('areRemindersEnabled')} />
          {preferences.areRemindersEnabled && (
            <Row title="Remind me" value={formatLeadTime(preferences.reminderLeadMinutes)} onPress={chooseLeadTime} />
          )}
          <SwitchField
            label="Timetable changes"
            hint="When a class you booked moves or is cancelled."
            {...bindSwitch('areScheduleChangesEnabled')}
          />
        </RowGroup>
      </Section>
      <Section title="The gym">
        <RowGroup>
          <SwitchField
            label="Messages"
            hint="From reception and other members."
            {...bindSwitch('areMessagesEnabled')}
          />
          <SwitchField label="New classes" {...bindSwitch('areNewClassesEnabled')} />
          <SwitchField
            label="Promotions"
            hint="Offers on plans and products."
            {...bindSwitch('arePromotionsEnabled')}
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function PreferencesScreen(): ReactNode {
  const query = useGetPreferencesQuery();

  return (
    <Screen title="Notifications">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {(preferences) => (
          <ScrollBody>
            <PushPermissionNotice />
            <PreferenceFields preferences={preferences} />
            <Text variant="detail" color="textSecondary">
              Waitlist spots, orders and the end of your membership are always sent. Whatever you turn off here is still
              listed under the bell on Home.
            </Text>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
