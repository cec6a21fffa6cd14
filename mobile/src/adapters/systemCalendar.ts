// The legacy module's editor needs no calendar permission; the newer one needs access to a calendar first.
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import type { Calendar } from '../ports/Calendar';

export const systemCalendar: Calendar = {
  async openEventEditor(event) {
    await createEventInCalendarAsync(event);
  },
};
