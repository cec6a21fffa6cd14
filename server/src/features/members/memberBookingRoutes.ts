import { bookSessionRequestSchema, cancelBookingRequestSchema } from '@gym/contract/bookings';
import { idParamsSchema } from '@gym/contract/common';
import { memberBookingParamsSchema } from '@gym/contract/members';
import { sessionSchema, timetableSchema } from '@gym/contract/sessions';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { cancelBooking } from '../bookings/cancelBooking.ts';
import { getSession, getTimetable } from '../timetable/getSessions.ts';
import { bookForMember } from './bookForMember.ts';
import { getMember } from './memberQueries.ts';

export function registerMemberBookingRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;

  server.get(
    '/desk/members/:id/timetable',
    { config, schema: { params: idParamsSchema, response: { 200: timetableSchema } } },
    async ({ params }) => {
      const member = await getMember(dependencies.database, params.id);
      return getTimetable(dependencies, member.id);
    },
  );

  server.post(
    '/desk/members/:id/bookings',
    { config, schema: { params: idParamsSchema, body: bookSessionRequestSchema, response: { 200: sessionSchema } } },
    async ({ actor, params, body }) => {
      await bookForMember(dependencies, actor.id, params.id, body);
      return getSession(dependencies, params.id, body.sessionId);
    },
  );

  server.post(
    '/desk/members/:id/bookings/:bookingId/cancellation',
    { config, schema: { params: memberBookingParamsSchema, body: cancelBookingRequestSchema } },
    async ({ actor, params, body }, reply) => {
      await cancelBooking(dependencies, { ...body, bookingId: params.bookingId, userId: params.id, staffId: actor.id });
      return reply.status(204).send();
    },
  );
}
