import { idParamsSchema } from '@gym/contract/common';
import { dayQuerySchema, planningOptionsSchema, seriesScopeSchema } from '@gym/contract/planning';
import {
  closureDetailsSchema,
  closuresSchema,
  createSessionRequestSchema,
  impactSchema,
  scheduleDaySchema,
  staffSessionSchema,
  updateSessionRequestSchema,
  type Closure,
  type StaffSession,
} from '@gym/contract/schedule';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { cancelSessionsInScope, previewCancellation } from './cancelSessions.ts';
import { deleteClosure, getClosures, previewClosure, saveClosure } from './closures.ts';
import { createSession } from './createSession.ts';
import { getPlanningOptions } from './planningOptions.ts';
import { getScheduleDay, getStaffSession } from './staffSessions.ts';
import { previewSessionUpdate, updateSession } from './updateSession.ts';

const config = { access: 'staff' } as const;

function registerSessionRoutes(server: Server, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const params = idParamsSchema;
  const response = { 200: staffSessionSchema };

  async function readSession(sessionId: string): Promise<StaffSession> {
    return getStaffSession(database, sessionId, await getGymContext(database, clock));
  }

  server.get('/schedule/sessions/:id', { config, schema: { params, response } }, (request) =>
    readSession(request.params.id),
  );

  server.post(
    '/schedule/sessions',
    { config, schema: { body: createSessionRequestSchema, response } },
    async ({ body }) => {
      await createSession(dependencies, body);
      return readSession(body.id);
    },
  );

  server.post(
    '/schedule/sessions/:id/update-preview',
    { config, schema: { params, body: updateSessionRequestSchema, response: { 200: impactSchema } } },
    (request) => previewSessionUpdate(dependencies, request.params.id, request.body),
  );

  server.put(
    '/schedule/sessions/:id',
    { config, schema: { params, body: updateSessionRequestSchema, response } },
    async (request) => {
      await updateSession(dependencies, request.params.id, request.body);
      return readSession(request.params.id);
    },
  );

  server.post(
    '/schedule/sessions/:id/cancellation-preview',
    { config, schema: { params, body: seriesScopeSchema, response: { 200: impactSchema } } },
    (request) => previewCancellation(database, request.params.id, request.body.scope),
  );

  server.post(
    '/schedule/sessions/:id/cancellation',
    { config, schema: { params, body: seriesScopeSchema, response } },
    async (request) => {
      await cancelSessionsInScope(dependencies, request.params.id, request.body.scope);
      return readSession(request.params.id);
    },
  );
}

function registerClosureRoutes(server: Server, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const response = { 200: closuresSchema };

  async function readClosures(): Promise<{ closures: Closure[] }> {
    return { closures: await getClosures(database, await getGymContext(database, clock)) };
  }

  server.get('/schedule/closures', { config, schema: { response } }, readClosures);

  server.post(
    '/schedule/closure-preview',
    { config, schema: { body: closureDetailsSchema, response: { 200: impactSchema } } },
    ({ body }) => previewClosure(dependencies, body),
  );

  server.put(
    '/schedule/closures/:id',
    { config, schema: { params: idParamsSchema, body: closureDetailsSchema, response } },
    async ({ params, body }) => {
      await saveClosure(dependencies, params.id, body);
      return readClosures();
    },
  );

  server.delete(
    '/schedule/closures/:id',
    { config, schema: { params: idParamsSchema, response } },
    async ({ params }) => {
      await deleteClosure(database, params.id);
      return readClosures();
    },
  );
}

export function registerScheduleRoutes(server: Server, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  server.get(
    '/schedule',
    { config, schema: { querystring: dayQuerySchema, response: { 200: scheduleDaySchema } } },
    async ({ query }) => getScheduleDay(database, query.date, await getGymContext(database, clock)),
  );

  server.get('/schedule/options', { config, schema: { response: { 200: planningOptionsSchema } } }, () =>
    getPlanningOptions(database),
  );

  registerSessionRoutes(server, dependencies);
  registerClosureRoutes(server, dependencies);
}
