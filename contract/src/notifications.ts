import { z } from 'zod';
import { createPageSchema, gymTimeSchema, idSchema } from './common.ts';

/** Each workflow is also the id of its Android notification channel. */
export const workflowSchema = z.enum([
  'class-reminder',
  'waitlist-promoted',
  'new-class',
  'schedule-change',
  'promotion',
  'new-message',
  'membership-expiry',
  'order-update',
  'account-update',
]);
export type Workflow = z.infer<typeof workflowSchema>;

const notificationSchema = z.object({
  id: idSchema,
  /** A string, so that an installed app can list a workflow that is newer than itself. */
  workflow: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string(),
  isRead: z.boolean(),
  createdAt: gymTimeSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const markReadRequestSchema = z.object({ id: idSchema, includesOlder: z.boolean() });
export type MarkReadRequest = z.infer<typeof markReadRequestSchema>;

export const MAX_REMINDER_LEAD_MINUTES = 1440;

export const preferencesSchema = z.object({
  areRemindersEnabled: z.boolean(),
  areNewClassesEnabled: z.boolean(),
  arePromotionsEnabled: z.boolean(),
  areScheduleChangesEnabled: z.boolean(),
  areMessagesEnabled: z.boolean(),
  reminderLeadMinutes: z.int().min(5).max(MAX_REMINDER_LEAD_MINUTES),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferenceSwitch = Exclude<keyof Preferences, 'reminderLeadMinutes'>;

export const deviceSchema = z.object({
  token: z
    .string()
    .max(200)
    .regex(/^Expo(nent)?PushToken\[[!-~]+\]$/),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;

/** The data that a push carries beside its text. */
export const pushDataSchema = z.object({
  notificationId: idSchema,
  userId: idSchema,
  path: z.string().regex(/^\/(?!\/)/),
});
export type PushData = z.infer<typeof pushDataSchema>;
