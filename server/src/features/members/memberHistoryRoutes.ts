import { pastBookingsPageSchema } from '@gym/contract/bookings';
import { idParamsSchema, pageQuerySchema } from '@gym/contract/common';
import { creditLedgerPageSchema } from '@gym/contract/memberships';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getPastBookingsPage } from '../bookings/getPastBookingsPage.ts';
import { getCreditLedgerPage } from '../credits/getCreditLedgerPage.ts';
import { getMember } from './memberQueries.ts';

export function registerMemberHistoryRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;

  server.get(
    '/desk/members/:id/past-bookings',
    {
      config,
      schema: { params: idParamsSchema, querystring: pageQuerySchema, response: { 200: pastBookingsPageSchema } },
    },
    async ({ params, query }) => {
      const member = await getMember(dependencies.database, params.id);
      return getPastBookingsPage(dependencies, member.id, query.cursor);
    },
  );

  server.get(
    '/desk/members/:id/credit-entries',
    {
      config,
      schema: { params: idParamsSchema, querystring: pageQuerySchema, response: { 200: creditLedgerPageSchema } },
    },
    async ({ params, query }) => {
      const member = await getMember(dependencies.database, params.id);
      return getCreditLedgerPage(dependencies.database, member.id, query.cursor);
    },
  );
}
