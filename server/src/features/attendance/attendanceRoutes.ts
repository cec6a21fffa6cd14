import {
  addWalkInRequestSchema,
  attendanceSchema,
  markAttendanceRequestSchema,
  walkInCandidatesSchema,
  walkInSearchQuerySchema,
} from '@gym/contract/attendance';
import { idParamsSchema } from '@gym/contract/common';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getAttendance } from './getAttendance.ts';
import { markAttendance } from './markAttendance.ts';
import { addWalkIn, searchWalkInCandidates } from './walkIns.ts';

const config = { access: 'trainer' } as const;
const response = { 200: attendanceSchema };

export function registerAttendanceRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/sessions/:id/attendance',
    { config, schema: { params: idParamsSchema, response } },
    ({ actor, params }) => getAttendance(dependencies, actor, params.id),
  );

  server.put(
    '/sessions/:id/attendance',
    { config, schema: { params: idParamsSchema, body: markAttendanceRequestSchema, response } },
    async ({ actor, params, body }) => {
      await markAttendance(dependencies, actor, params.id, body);
      return getAttendance(dependencies, actor, params.id);
    },
  );

  server.post(
    '/sessions/:id/walk-ins',
    { config, schema: { params: idParamsSchema, body: addWalkInRequestSchema, response } },
    async ({ actor, params, body }) => {
      await addWalkIn(dependencies, actor, params.id, body);
      return getAttendance(dependencies, actor, params.id);
    },
  );

  server.get(
    '/walk-in-candidates',
    { config, schema: { querystring: walkInSearchQuerySchema, response: { 200: walkInCandidatesSchema } } },
    ({ query }) => searchWalkInCandidates(dependencies.database, query.search),
  );
}
