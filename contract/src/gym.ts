import { z } from 'zod';

const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time such as 07:00');

/** One entry per open day. `weekday` is 1 for Monday to 7 for Sunday; `closesAt` is exclusive and may be `24:00`. */
export const openingHoursSchema = z.array(
  z.object({ weekday: z.int().min(1).max(7), opensAt: clockTimeSchema, closesAt: clockTimeSchema }),
);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export type DayHours = Omit<OpeningHours[number], 'weekday'>;

export const WHOLE_DAY: DayHours = { opensAt: '00:00', closesAt: '24:00' };

/** The regular hours on `date` (`2027-01-11`), or undefined when the gym is closed on that weekday. */
export function findDayHours(openingHours: OpeningHours, date: string): DayHours | undefined {
  const weekday = new Date(date).getUTCDay() || 7;
  return openingHours.find((day) => day.weekday === weekday);
}

/** What anyone can read about the gym, signed in or not. */
export const gymSchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  openingHours: openingHoursSchema,
  minimumAge: z.int(),
  minimumAppVersion: z.string(),
  termsVersion: z.int(),
});
export type Gym = z.infer<typeof gymSchema>;

export const termsSchema = z.object({ version: z.int(), termsText: z.string(), privacyText: z.string() });
export type Terms = z.infer<typeof termsSchema>;
