import type { SettingsUpdate } from '@gym/contract/settings';
import { router } from 'expo-router';
import { useUpdateSettingsMutation } from '../../api/settingsApi';
import { useShowToast } from '../../ui/Toast';

/** The `onSubmit` of a settings form: saves, confirms and goes back. */
export function useSaveSettings(): (update: SettingsUpdate) => Promise<void> {
  const showToast = useShowToast();
  const [updateSettings] = useUpdateSettingsMutation();

  return async (update) => {
    await updateSettings(update).unwrap();
    showToast({ tone: 'success', message: 'Settings saved' });
    router.back();
  };
}
