import { numericRulesSchema, settingsSchema, type Settings } from '@gym/contract/settings';
import type { ReactNode } from 'react';
import { isVersionBelow } from '../../appVersion';
import { FormFooter } from '../../components/FormFooter';
import { useDependencies } from '../../dependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { RowList } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { RuleField } from './RuleField';
import { RULE_GROUPS, type Rule } from './ruleGroups';
import { SettingsFrame } from './SettingsFrame';
import { useSaveSettings } from './useSaveSettings';

function RulesForm({ settings }: { settings: Settings }): ReactNode {
  const { appVersion } = useDependencies();
  const form = useForm({
    initialValues: settings,
    schema: numericRulesSchema.extend({
      isBookingAccessEnabled: settingsSchema.shape.isBookingAccessEnabled,
      // A higher version would lock the owner out of this screen.
      minimumAppVersion: settingsSchema.shape.minimumAppVersion.refine(
        (version) => !isVersionBelow(appVersion, version),
        `Update this phone first: it has version ${appVersion}`,
      ),
    }),
    onSubmit: useSaveSettings(),
  });
  useDiscardGuard(form);

  function renderRule(rule: Rule): ReactNode {
    return <RuleField key={rule.name} rule={rule} {...form.bindField(rule.name)} />;
  }

  return (
    <>
      <ScrollBody>
        <Section title="Booking">
          <RowList>{RULE_GROUPS.booking.map(renderRule)}</RowList>
        </Section>
        <Section title="Members and shop">
          <RowList>{RULE_GROUPS.memberships.map(renderRule)}</RowList>
        </Section>
        <Section title="Door">
          <RowList>
            <SwitchField
              label="A booking opens the door"
              hint="For members who have credits but no membership."
              {...form.bindField('isBookingAccessEnabled')}
            />
            {RULE_GROUPS.door.map(renderRule)}
          </RowList>
        </Section>
        <Section title="Shifts">
          <RowList>{RULE_GROUPS.shifts.map(renderRule)}</RowList>
        </Section>
        <Section title="App">
          <TextField
            label="Oldest version allowed"
            hint="Anyone with an older app must update it. Check that both stores have this version."
            keyboardType="numbers-and-punctuation"
            {...form.bindField('minimumAppVersion')}
          />
        </Section>
      </ScrollBody>
      <FormFooter form={form} title="Save" />
    </>
  );
}

export function RulesScreen(): ReactNode {
  return <SettingsFrame title="Rules and limits">{(settings) => <RulesForm settings={settings} />}</SettingsFrame>;
}
