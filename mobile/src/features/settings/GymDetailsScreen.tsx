import { gymDetailsSchema, type Settings } from '@gym/contract/settings';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormFooter } from '../../components/FormFooter';
import { useDependencies } from '../../dependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { LocationFailure } from '../../ports/LocationProvider';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { SettingsFrame } from './SettingsFrame';
import { useSaveSettings } from './useSaveSettings';

const LOCATION_FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Allow location for this app in Settings, or type the coordinates.',
  approximate: 'Turn on precise location for this app, or type the coordinates.',
  servicesOff: 'Turn on location on your phone, or type the coordinates.',
  unavailable: 'Your position could not be read. Try near a window, or type the coordinates.',
};

const coordinateTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));

const formSchema = gymDetailsSchema
  .extend({
    latitude: coordinateTextSchema.pipe(gymDetailsSchema.shape.latitude),
    longitude: coordinateTextSchema.pipe(gymDetailsSchema.shape.longitude),
  })
  .refine(({ latitude, longitude }) => (latitude === null) === (longitude === null), {
    path: ['longitude'],
    message: 'Enter both coordinates, or neither',
  });

function GymDetailsForm({ settings }: { settings: Settings }): ReactNode {
  const { name, address, phone, email, timeZone, latitude, longitude } = settings;
  const { locationProvider } = useDependencies();
  const showToast = useShowToast();
  const [isLocating, setIsLocating] = useState(false);
  const form = useForm({
    initialValues: {
      name,
      address,
      phone,
      email,
      timeZone,
      latitude: String(latitude ?? ''),
      longitude: String(longitude ?? ''),
    },
    schema: formSchema,
    onSubmit: useSaveSettings(),
  });
  useDiscardGuard(form);

  async function fillCoordinates(): Promise<void> {
    setIsLocating(true);
    const result = await locationProvider.getPosition().finally(() => setIsLocating(false));
    if ('failure' in result) {
      showToast({ tone: 'error', message: LOCATION_FAILURE_MESSAGES[result.failure] });
    } else {
      await form.setValues((values) => ({
        ...values,
        latitude: result.position.latitude.toFixed(5),
        longitude: result.position.longitude.toFixed(5),
      }));
    }
  }

  return (
    <>
      <ScrollBody>
        <Section title="What members see" />
        <TextField label="Gym name" autoCapitalize="words" {...form.bindField('name')} />
        <TextField label="Address" autoComplete="street-address" {...form.bindField('address')} />
        <TextField label="Phone" inputMode="tel" {...form.bindField('phone')} />
        <TextField
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('email')}
        />
        <Section title="Where you are">
          <Text color="textSecondary">Employees can clock in only near this point.</Text>
        </Section>
        <Button
          title="Use my position"
          icon={LocateFixed}
          variant="secondary"
          onPress={fillCoordinates}
          isPending={isLocating}
        />
        <TextField label="Latitude" keyboardType="numbers-and-punctuation" {...form.bindField('latitude')} />
        <TextField label="Longitude" keyboardType="numbers-and-punctuation" {...form.bindField('longitude')} />
        <TextField
          label="Time zone"
          hint="Such as Europe/Madrid. Set it before the timetable: a change shifts the classes already on it."
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('timeZone')}
        />
      </ScrollBody>
      <FormFooter form={form} title="Save" />
    </>
  );
}

export function GymDetailsScreen(): ReactNode {
  return <SettingsFrame title="Gym details">{(settings) => <GymDetailsForm settings={settings} />}</SettingsFrame>;
}
