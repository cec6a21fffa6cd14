import {
  archivePlanRequestSchema,
  cataloguePlanSchema,
  catalogueSchema,
  savePlanRequestSchema,
} from '@gym/contract/catalogue';
import { idParamsSchema } from '@gym/contract/common';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getCataloguePlans } from './catalogueQueries.ts';
import { savePlan } from './savePlan.ts';
import { setPlanArchived } from './setPlanArchived.ts';

export function registerCatalogueRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/catalogue',
    { config: { access: 'staff' }, schema: { response: { 200: catalogueSchema } } },
    async () => ({
      plans: await getCataloguePlans(dependencies.database),
    }),
  );

  server.put(
    '/catalogue/:id',
    {
      config: { access: 'staff' },
      schema: { params: idParamsSchema, body: savePlanRequestSchema, response: { 200: cataloguePlanSchema } },
    },
    ({ actor, params, body }) => savePlan(dependencies, actor.id, params.id, body),
  );

  server.put(
    '/catalogue/:id/archival',
    {
      config: { access: 'staff' },
      schema: { params: idParamsSchema, body: archivePlanRequestSchema, response: { 200: cataloguePlanSchema } },
    },
    ({ actor, params, body }) => setPlanArchived(dependencies, actor.id, params.id, body.isArchived),
  );
}
