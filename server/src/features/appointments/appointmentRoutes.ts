import {
  appointmentDetailSchema,
  appointmentOutcomeRequestSchema,
  appointmentsSchema,
  publishedSlotsSchema,
  publishSlotsRequestSchema,
  scheduleAppointmentRequestSchema,
  slotDaySchema,
  slotsQuerySchema,
  slotsSchema,
} from '@gym/contract/appointments';
import { idParamsSchema } from '@gym/contract/common';
import { dayQuerySchema } from '@gym/contract/planning';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { closeAppointment } from './closeAppointment.ts';
import { getAppointmentDetail, getOfferedSlots, getOpenAppointments } from './getAppointments.ts';
import { getSlotDay } from './getSlotDay.ts';
import { deleteSlot, publishSlots } from './manageSlots.ts';
import { scheduleAppointment } from './scheduleAppointment.ts';

function registerMemberAppointmentRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/slots',
    { schema: { querystring: slotsQuerySchema, response: { 200: slotsSchema } } },
    async ({ actor, query }) => ({
      slots: await getOfferedSlots(dependencies, actor.id, query.kind),
    }),
  );

  server.get('/appointments', { schema: { response: { 200: appointmentsSchema } } }, async ({ actor }) => ({
    appointments: await getOpenAppointments(dependencies, actor.id),
  }));

  server.get(
    '/appointments/:id',
    { schema: { params: idParamsSchema, response: { 200: appointmentDetailSchema } } },
    ({ actor, params }) => getAppointmentDetail(dependencies, actor.id, params.id),
  );

  server.put(
    '/appointments/:id/slot',
    {
      schema: {
        params: idParamsSchema,
        body: scheduleAppointmentRequestSchema,
        response: { 200: appointmentDetailSchema },
      },
    },
    async ({ actor, params, body }) => {
      await scheduleAppointment(dependencies, actor.id, params.id, body.slotId);
      return getAppointmentDetail(dependencies, actor.id, params.id);
    },
  );
}

function registerStaffRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;

  server.get(
    '/desk/slots',
    { config, schema: { querystring: dayQuerySchema, response: { 200: slotDaySchema } } },
    ({ query }) => getSlotDay(dependencies, query.date),
  );

  server.post(
    '/desk/slots',
    { config, schema: { body: publishSlotsRequestSchema, response: { 200: publishedSlotsSchema } } },
    async ({ actor, body }) => ({
      slotCount: await publishSlots(dependencies, actor.id, body),
    }),
  );

  server.delete('/desk/slots/:id', { config, schema: { params: idParamsSchema } }, async ({ actor, params }, reply) => {
    await deleteSlot(dependencies, actor.id, params.id);
    return reply.status(204).send();
  });

  server.post(
    '/desk/appointments/:id/outcome',
    { config, schema: { params: idParamsSchema, body: appointmentOutcomeRequestSchema } },
    async ({ actor, params, body }, reply) => {
      await closeAppointment(dependencies, actor.id, params.id, body);
      return reply.status(204).send();
    },
  );
}

export function registerAppointmentRoutes(server: Server, dependencies: Dependencies): void {
  registerMemberAppointmentRoutes(server, dependencies);
  registerStaffRoutes(server, dependencies);
}
