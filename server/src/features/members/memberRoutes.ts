import { idParamsSchema } from '@gym/contract/common';
import {
  checkInRequestSchema,
  memberDataSchema,
  memberDetailSchema,
  memberSearchQuerySchema,
  memberSearchResultsSchema,
  newMemberSchema,
  suspensionRequestSchema,
} from '@gym/contract/members';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { checkInMember } from './checkInMember.ts';
import { getMemberDetail } from './getMemberDetail.ts';
import { registerMemberBookingRoutes } from './memberBookingRoutes.ts';
import { registerMemberEntitlementRoutes } from './memberEntitlementRoutes.ts';
import { registerMemberHistoryRoutes } from './memberHistoryRoutes.ts';
import { createMember, updateMember } from './saveMember.ts';
import { searchMembers } from './searchMembers.ts';
import { setSuspension } from './setSuspension.ts';

export function registerMemberRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;

  server.get(
    '/desk/members',
    { config, schema: { querystring: memberSearchQuerySchema, response: { 200: memberSearchResultsSchema } } },
    async ({ query }) => ({
      members: await searchMembers(dependencies.database, query.search),
    }),
  );

  server.post('/desk/members', { config, schema: { body: newMemberSchema } }, async ({ actor, body }, reply) => {
    await createMember(dependencies, actor.id, body);
    return reply.status(204).send();
  });

  server.get(
    '/desk/members/:id',
    { config, schema: { params: idParamsSchema, response: { 200: memberDetailSchema } } },
    ({ actor, params }) => getMemberDetail(dependencies, actor, params.id),
  );

  server.put(
    '/desk/members/:id',
    { config, schema: { params: idParamsSchema, body: memberDataSchema } },
    async ({ actor, params, body }, reply) => {
      await updateMember(dependencies, actor, params.id, body);
      return reply.status(204).send();
    },
  );

  server.put(
    '/desk/members/:id/suspension',
    { config, schema: { params: idParamsSchema, body: suspensionRequestSchema } },
    async ({ actor, params, body }, reply) => {
      await setSuspension(dependencies, actor, params.id, body.isSuspended);
      return reply.status(204).send();
    },
  );

  server.post(
    '/desk/members/:id/check-ins',
    { config, schema: { params: idParamsSchema, body: checkInRequestSchema } },
    async ({ params, body }, reply) => {
      await checkInMember(dependencies, params.id, body.id);
      return reply.status(204).send();
    },
  );

  registerMemberBookingRoutes(server, dependencies);
  registerMemberEntitlementRoutes(server, dependencies);
  registerMemberHistoryRoutes(server, dependencies);
}
