import { idParamsSchema } from '@gym/contract/common';
import { dayQuerySchema, seriesScopeSchema } from '@gym/contract/planning';
import {
  clockInRequestSchema,
  correctShiftRequestSchema,
  createShiftRequestSchema,
  monthQuerySchema,
  shiftDetailsSchema,
  shiftHistorySchema,
  shiftPlanSchema,
  shiftRecordSchema,
  workOverviewSchema,
} from '@gym/contract/shifts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { correctShift } from './correctShift.ts';
import { getShiftPlan, getShiftRecord } from './getShiftPlan.ts';
import { getShiftHistory, getWorkOverview } from './getWorkOverview.ts';
import { createShift, deleteShifts, updateShift } from './planShifts.ts';
import { clockIn, clockOut } from './timeClock.ts';

function registerEmployeeRoutes(server: Server, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const config = { access: 'trainer' } as const;
  const response = { 200: workOverviewSchema };

  server.get('/work', { config, schema: { response } }, ({ actor }) => getWorkOverview(dependencies, actor.id));

  server.get(
    '/work/history',
    { config, schema: { querystring: monthQuerySchema, response: { 200: shiftHistorySchema } } },
    async ({ actor, query }) => getShiftHistory(database, actor.id, query.month, await getGymContext(database, clock)),
  );

  server.post(
    '/work/shifts/:id/clock-in',
    { config, schema: { params: idParamsSchema, body: clockInRequestSchema, response } },
    async ({ actor, params, body }) => {
      await clockIn(dependencies, actor.id, params.id, body);
      return getWorkOverview(dependencies, actor.id);
    },
  );

  server.post(
    '/work/shifts/:id/clock-out',
    { config, schema: { params: idParamsSchema, response } },
    async ({ actor, params }) => {
      await clockOut(dependencies, actor.id, params.id);
      return getWorkOverview(dependencies, actor.id);
    },
  );
}

function registerPlannerRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;
  const response = { 200: shiftRecordSchema };

  server.get(
    '/shifts',
    { config, schema: { querystring: dayQuerySchema, response: { 200: shiftPlanSchema } } },
    ({ query }) => getShiftPlan(dependencies, query.date),
  );

  server.get('/shifts/:id', { config, schema: { params: idParamsSchema, response } }, ({ params }) =>
    getShiftRecord(dependencies, params.id),
  );

  server.post('/shifts', { config, schema: { body: createShiftRequestSchema, response } }, async ({ actor, body }) => {
    await createShift(dependencies, actor.id, body);
    return getShiftRecord(dependencies, body.id);
  });

  server.put(
    '/shifts/:id',
    { config, schema: { params: idParamsSchema, body: shiftDetailsSchema, response } },
    async ({ actor, params, body }) => {
      await updateShift(dependencies, actor.id, params.id, body);
      return getShiftRecord(dependencies, params.id);
    },
  );

  server.delete(
    '/shifts/:id',
    { config, schema: { params: idParamsSchema, querystring: seriesScopeSchema } },
    async ({ actor, params, query }, reply) => {
      await deleteShifts(dependencies, actor.id, params.id, query.scope);
      return reply.status(204).send();
    },
  );

  server.post(
    '/shifts/:id/corrections',
    { config, schema: { params: idParamsSchema, body: correctShiftRequestSchema, response } },
    async ({ actor, params, body }) => {
      await correctShift(dependencies, actor.id, params.id, body);
      return getShiftRecord(dependencies, params.id);
    },
  );
}

export function registerShiftRoutes(server: Server, dependencies: Dependencies): void {
  registerEmployeeRoutes(server, dependencies);
  registerPlannerRoutes(server, dependencies);
}
