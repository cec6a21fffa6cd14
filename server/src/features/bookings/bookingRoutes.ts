import {
  bookSessionRequestSchema,
  cancelBookingRequestSchema,
  pastBookingsPageSchema,
  upcomingBookingsSchema,
} from '@gym/contract/bookings';
import { idParamsSchema, pageQuerySchema } from '@gym/contract/common';
import { sessionSchema } from '@gym/contract/sessions';
import { Semaphore } from 'async-mutex';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getSession, getUpcomingSessions } from '../timetable/getSessions.ts';
import { bookSession } from './bookSession.ts';
import { cancelBooking } from './cancelBooking.ts';
import { getPastBookingsPage } from './getPastBookingsPage.ts';

// When booking opens, the other requests wait here instead of taking every pooled connection away from the door.
const MAX_CONCURRENT_BOOKINGS = 4;

export function registerBookingRoutes(server: Server, dependencies: Dependencies): void {
  const bookingSemaphore = new Semaphore(MAX_CONCURRENT_BOOKINGS);

  server.post(
    '/bookings',
    { schema: { body: bookSessionRequestSchema, response: { 200: sessionSchema } } },
    ({ actor, body }) =>
      bookingSemaphore.runExclusive(async () => {
        await bookSession(dependencies, actor.id, body);
        return getSession(dependencies, actor.id, body.sessionId);
      }),
  );

  server.post(
    '/bookings/:id/cancellation',
    { schema: { params: idParamsSchema, body: cancelBookingRequestSchema, response: { 200: sessionSchema } } },
    async ({ actor, params, body }) => {
      const sessionId = await cancelBooking(dependencies, { bookingId: params.id, userId: actor.id, ...body });
      return getSession(dependencies, actor.id, sessionId);
    },
  );

  server.get('/bookings/upcoming', { schema: { response: { 200: upcomingBookingsSchema } } }, async ({ actor }) => ({
    sessions: await getUpcomingSessions(dependencies, actor.id),
  }));

  server.get(
    '/bookings/past',
    { schema: { querystring: pageQuerySchema, response: { 200: pastBookingsPageSchema } } },
    ({ actor, query }) => getPastBookingsPage(dependencies, actor.id, query.cursor),
  );
}
