import { z } from 'zod';
import { classTypeSchema, sessionSchema } from './sessions.ts';

const hourlyVisitsSchema = z.object({
  /** Gym-local, from 0 to 23. */
  hour: z.int(),
  visitCount: z.int(),
  /** The same hour seven days ago. */
  lastWeekVisitCount: z.int(),
});
export type HourlyVisits = z.infer<typeof hourlyVisitsSchema>;

const todaySessionSchema = sessionSchema
  .pick({ id: true, startsAt: true, endsAt: true, capacity: true, bookedCount: true, waitlistCount: true })
  .extend({
    className: z.string(),
    artworkName: classTypeSchema.shape.artworkName,
    imageId: classTypeSchema.shape.imageId,
  });

export const deskOverviewSchema = z.object({
  currentHour: z.int(),
  /** Consecutive hours that cover today's opening hours and every visit. */
  hourlyVisits: z.array(hourlyVisitsSchema),
  /** Today's classes that are not cancelled, earliest first. */
  sessions: z.array(todaySessionSchema),
  pendingCounts: z.object({
    conversations: z.int(),
    pickups: z.int(),
    withdrawals: z.int(),
    moderationCases: z.int(),
    shifts: z.int(),
  }),
});
export type DeskOverview = z.infer<typeof deskOverviewSchema>;
