import { idParamsSchema } from '@gym/contract/common';
import { shopSchema } from '@gym/contract/shop';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { assertBuyerExists } from '../orders/orderQueries.ts';
import { getShop } from './getShop.ts';

export function registerShopRoutes(server: Server, dependencies: Dependencies): void {
  server.get('/shop', { schema: { response: { 200: shopSchema } } }, ({ actor }) => getShop(dependencies, actor.id));

  server.get(
    '/desk/members/:id/shop',
    { config: { access: 'staff' }, schema: { params: idParamsSchema, response: { 200: shopSchema } } },
    async ({ params }) => {
      await assertBuyerExists(dependencies.database, params.id);
      return getShop(dependencies, params.id);
    },
  );
}
