import { idParamsSchema, pageQuerySchema } from '@gym/contract/common';
import {
  moderationCasesPageSchema,
  moderationCasesQuerySchema,
  moderationDecisionRequestSchema,
  reportRequestSchema,
  suspendedAuthorsPageSchema,
} from '@gym/contract/moderation';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getMembersPage } from '../profiles/memberQueries.ts';
import { decideModerationCase } from './decideModerationCase.ts';
import { getModerationCasesPage } from './getModerationCasesPage.ts';
import { getReportableComment, getReportablePost, getReportableProfile, hasReported } from './reportableContent.ts';
import { reportContent } from './reportContent.ts';
import { setPostingSuspension } from './setPostingSuspension.ts';

const REPORT_ROUTES = [
  { url: '/posts/:id/reports', targetKind: 'post', getContent: getReportablePost },
  { url: '/comments/:id/reports', targetKind: 'comment', getContent: getReportableComment },
  { url: '/profiles/:id/reports', targetKind: 'profile', getContent: getReportableProfile },
] as const;

export function registerModerationRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;
  const config = { access: 'staff' } as const;

  for (const { url, targetKind, getContent } of REPORT_ROUTES) {
    server.post(
      url,
      { schema: { params: idParamsSchema, body: reportRequestSchema } },
      async ({ actor, params, body }) => {
        // The report that hid an item can be retried, although the reporter no longer sees the item.
        if (!(await hasReported(database, actor.id, { targetKind, targetId: params.id }))) {
          await reportContent(dependencies, {
            reporterId: actor.id,
            reason: body.reason,
            getContent: (connection) => getContent(connection, actor, params.id),
          });
        }
      },
    );
  }

  server.get(
    '/moderation/cases',
    { config, schema: { querystring: moderationCasesQuerySchema, response: { 200: moderationCasesPageSchema } } },
    ({ actor, query }) => getModerationCasesPage(database, actor, query),
  );

  server.put(
    '/moderation/cases/:id/decision',
    { config, schema: { params: idParamsSchema, body: moderationDecisionRequestSchema } },
    ({ params, body }) => decideModerationCase(dependencies, params.id, body.decision),
  );

  server.get(
    '/moderation/suspensions',
    { config, schema: { querystring: pageQuerySchema, response: { 200: suspendedAuthorsPageSchema } } },
    ({ actor, query }) => getMembersPage(database, actor, sql`posting_suspended_at is not null`, query.cursor),
  );

  server.put('/moderation/suspensions/:id', { config, schema: { params: idParamsSchema } }, ({ actor, params }) =>
    setPostingSuspension(dependencies, actor, params.id, true),
  );

  server.delete('/moderation/suspensions/:id', { config, schema: { params: idParamsSchema } }, ({ actor, params }) =>
    setPostingSuspension(dependencies, actor, params.id, false),
  );
}
