import { csvFileSchema, exportParamsSchema, reportPeriodSchema, reportSchema } from '@gym/contract/reports';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { exportCsvFile } from './exportCsvFile.ts';
import { getReport } from './getReport.ts';
import { getReportScope } from './reportScope.ts';

export function registerReportRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/reports',
    { config: { access: 'staff' }, schema: { querystring: reportPeriodSchema, response: { 200: reportSchema } } },
    async (request) => getReport(await getReportScope(dependencies, request.query)),
  );

  server.get(
    '/reports/exports/:name',
    {
      config: { access: 'owner' },
      schema: { params: exportParamsSchema, querystring: reportPeriodSchema, response: { 200: csvFileSchema } },
    },
    async (request) => exportCsvFile(await getReportScope(dependencies, request.query), request.params.name),
  );
}
