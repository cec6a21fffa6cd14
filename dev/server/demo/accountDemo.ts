import { subHours } from 'date-fns/subHours';
import type { DemoGym } from './demoGym.ts';

const NOTIFICATIONS = [
  {
    ageHours: 120,
    workflow: 'new-class',
    title: 'New class: Boxing',
    body: 'Now every week. Booking opens 7 days ahead.',
    path: '/timetable',
  },
  {
    ageHours: 50,
    workflow: 'schedule-change',
    title: 'Pilates has moved',
    body: 'It now starts 30 minutes later. Your spot is kept.',
    path: '/bookings?tab=past',
  },
  {
    ageHours: 27,
    workflow: 'waitlist-promoted',
    title: 'You got a spot',
    body: 'A spot in Spinning came free, and it is yours.',
    path: '/bookings?tab=past',
  },
  {
    ageHours: 3,
    workflow: 'promotion',
    title: 'Recovery week',
    body: 'New massage slots are open every afternoon.',
    path: '/shop?tab=services',
  },
];
const UNREAD_HOURS = 30;

export async function loadAccountDemo({ dependencies: { database }, personaIds, now }: DemoGym): Promise<void> {
  const userIds = [personaIds.credits, personaIds.unlimited];
  const rows = userIds.flatMap((userId) =>
    NOTIFICATIONS.map(({ ageHours, ...notification }) => ({
      ...notification,
      userId,
      createdAt: subHours(now, ageHours),
      readAt: ageHours > UNREAD_HOURS ? now : null,
    })),
  );
  // The list is in insertion order, so the notifications of the other demo data are inserted again among these.
  const otherRows = await database.deleteFrom('notifications').where('userId', 'in', userIds).returningAll().execute();
  const allRows = [...rows, ...otherRows.map(({ sequenceNumber: _sequenceNumber, ...row }) => row)];
  await database
    .insertInto('notifications')
    .values(allRows.toSorted((first, second) => first.createdAt.getTime() - second.createdAt.getTime()))
    .execute();
}
