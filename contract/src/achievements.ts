import { z } from 'zod';

export const achievementKindSchema = z.enum(['pr', 'streak', 'classCount', 'other']);
export type AchievementKind = z.infer<typeof achievementKindSchema>;

/** The kinds whose count the server computes from attendance. */
export const milestoneKindSchema = achievementKindSchema.extract(['classCount', 'streak']);
export type MilestoneKind = z.infer<typeof milestoneKindSchema>;

export const achievementSchema = z.object({ kind: achievementKindSchema, count: z.int().nullable() });
export type Achievement = z.infer<typeof achievementSchema>;

export const attendanceFiguresSchema = z.object({
  classCount: z.int(),
  /** Consecutive weeks with an attended class. The current week does not break it until it ends. */
  weeklyStreak: z.int(),
  monthClassCount: z.int(),
});
export type AttendanceFigures = z.infer<typeof attendanceFiguresSchema>;

/** `offer` is a milestone that the member has reached and neither shared nor dismissed. */
export const achievementOfferSchema = z.object({
  offer: z.object({ kind: milestoneKindSchema, count: z.int() }).nullable(),
});
export type AchievementOffer = z.infer<typeof achievementOfferSchema>;

export const milestoneParamsSchema = z.object({ kind: milestoneKindSchema });
