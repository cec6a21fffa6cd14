import { memberSearchQuerySchema, memberSearchResultsSchema } from '@gym/contract/members';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { searchMembers } from './searchMembers.ts';

export function registerMemberRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/desk/members',
    {
      config: { access: 'staff' },
      schema: { querystring: memberSearchQuerySchema, response: { 200: memberSearchResultsSchema } },
    },
    async ({ query }) => ({ members: await searchMembers(dependencies.database, query.search) }),
  );
}
