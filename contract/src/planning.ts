import { z } from 'zod';
import { gymDateSchema, personSchema } from './common.ts';
import { roomSchema } from './facilities.ts';
import { classTypeSchema } from './sessions.ts';

/** Sessions and shifts can be planned up to this many days from today, and weekly series are kept filled that far. */
export const PLANNING_DAY_COUNT = 56;

export const planningDateSchema = z
  .string()
  .min(1, 'Choose a date')
  .pipe(gymDateSchema)
  .refine((date) => date >= '2000-01-01' && date < '2100-01-01', 'Check the year');

/** Gym-local: `19:00`. */
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

export const dayQuerySchema = z.object({ date: planningDateSchema });

/** Which occurrences of a weekly series a change applies to: the named one, or that one and every later one. */
export const seriesScopeSchema = z.object({ scope: z.enum(['single', 'following']) });
export type SeriesScope = z.infer<typeof seriesScopeSchema>['scope'];

/** What a session or a shift can be assigned to. Archived and deleted rows are left out. */
export const planningOptionsSchema = z.object({
  classTypes: z.array(classTypeSchema),
  rooms: z.array(roomSchema),
  employees: z.array(personSchema),
});
export type PlanningOptions = z.infer<typeof planningOptionsSchema>;
