// The legacy module's editor needs no calendar permission; the newer one needs access to a calendar first.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../ports/Calendar';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;
const SHEET_DISMISSAL_MS = 400;

async function prepareIosEditor(): Promise<void> {
  // The editor is presented on the topmost view controller. If that is a closing options sheet, it closes with it.
  await new Promise((resolve) => setTimeout(resolve, SHEET_DISMISSAL_MS));
  if (parseInt(String(Platform.Version), 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION) {
    await requestCalendarPermissionsAsync();
  }
}

export const systemCalendar: Calendar = {
  async openEventEditor(event) {
    if (Platform.OS === 'ios') {
      await prepareIosEditor();
    }
    await createEventInCalendarAsync(event);
  },
};
