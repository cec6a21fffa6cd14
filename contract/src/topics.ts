import { z } from 'zod';

/** A kind of server data. Topics are the app's cache tags, and a `dataChanged` live event names the stale ones. */
export const topicSchema = z.enum([
  'gym',
  'me',
  'sessions',
  'bookings',
  'credits',
  'notifications',
  'preferences',
  'plans',
  'orders',
  'appointments',
  'slots',
  'posts',
  'comments',
  'profiles',
  'moderation',
  'conversations',
  'shifts',
  'attendees',
  'schedule',
  'facilities',
  'members',
  'desk',
  'promotions',
  'readers',
  'team',
  'imports',
  'reports',
]);
export type Topic = z.infer<typeof topicSchema>;
