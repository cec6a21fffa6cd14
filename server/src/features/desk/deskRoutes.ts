import { deskOverviewSchema } from '@gym/contract/desk';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getDeskOverview } from './getDeskOverview.ts';

export function registerDeskRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/desk/overview',
    { config: { access: 'staff' }, schema: { response: { 200: deskOverviewSchema } } },
    ({ actor }) => getDeskOverview(dependencies, actor.id),
  );
}
