import { idParamsSchema } from '@gym/contract/common';
import { facilitiesSchema, saveClassTypeRequestSchema, saveRoomRequestSchema } from '@gym/contract/facilities';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getFacilities, saveClassType, saveRoom } from './facilities.ts';

const config = { access: 'owner' } as const;
const response = { 200: facilitiesSchema };

export function registerFacilityRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get('/facilities', { config, schema: { response } }, () => getFacilities(database));

  server.put(
    '/rooms/:id',
    { config, schema: { params: idParamsSchema, body: saveRoomRequestSchema, response } },
    async ({ params, body }) => {
      await saveRoom(dependencies, params.id, body);
      return getFacilities(database);
    },
  );

  server.put(
    '/class-types/:id',
    { config, schema: { params: idParamsSchema, body: saveClassTypeRequestSchema, response } },
    async ({ actor, params, body }) => {
      await saveClassType(dependencies, actor.id, params.id, body);
      return getFacilities(database);
    },
  );
}
