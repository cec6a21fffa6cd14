import { idParamsSchema } from '@gym/contract/common';
import { sessionSchema, timetableSchema } from '@gym/contract/sessions';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getSession, getTimetable } from './getSessions.ts';

export function registerTimetableRoutes(server: Server, dependencies: Dependencies): void {
  server.get('/timetable', { schema: { response: { 200: timetableSchema } } }, ({ actor }) =>
    getTimetable(dependencies, actor.id),
  );

  server.get(
    '/sessions/:id',
    { schema: { params: idParamsSchema, response: { 200: sessionSchema } } },
    ({ actor, params }) => getSession(dependencies, actor.id, params.id),
  );
}
