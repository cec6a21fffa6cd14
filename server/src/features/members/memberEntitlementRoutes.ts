import { idParamsSchema } from '@gym/contract/common';
import { creditAdjustmentSchema, freezeRequestSchema, memberFreezeParamsSchema } from '@gym/contract/members';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { endFreeze } from '../memberships/endFreeze.ts';
import { freezeMembership } from '../memberships/freezeMembership.ts';
import { adjustCredits } from './adjustCredits.ts';

export function registerMemberEntitlementRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;

  server.post(
    '/desk/members/:id/credit-adjustments',
    { config, schema: { params: idParamsSchema, body: creditAdjustmentSchema } },
    async ({ actor, params, body }, reply) => {
      await adjustCredits(dependencies, actor.id, params.id, body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/desk/members/:id/freezes',
    { config, schema: { params: idParamsSchema, body: freezeRequestSchema } },
    async ({ actor, params, body }, reply) => {
      await freezeMembership(dependencies, actor.id, { ...body, userId: params.id });
      return reply.status(204).send();
    },
  );

  server.delete(
    '/desk/members/:id/freezes/:freezeId',
    { config, schema: { params: memberFreezeParamsSchema } },
    async ({ actor, params }, reply) => {
      await endFreeze(dependencies, actor.id, params.id, params.freezeId);
      return reply.status(204).send();
    },
  );
}
