import { idParamsSchema } from '@gym/contract/common';
import { roleChangeSchema, teamSchema } from '@gym/contract/team';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { changeRole } from './changeRole.ts';
import { getTeam } from './getTeam.ts';

export function registerTeamRoutes(server: Server, dependencies: Dependencies): void {
  server.get('/team', { config: { access: 'owner' }, schema: { response: { 200: teamSchema } } }, () =>
    getTeam(dependencies.database),
  );

  server.put(
    '/team/:id',
    { config: { access: 'owner' }, schema: { params: idParamsSchema, body: roleChangeSchema } },
    async (request, reply) => {
      await changeRole(dependencies, request.actor.id, request.params.id, request.body.role);
      return reply.status(204).send();
    },
  );
}
