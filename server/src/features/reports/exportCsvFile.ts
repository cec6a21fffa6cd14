import type { CsvFile, ExportName } from '@gym/contract/reports';
import { stringify } from 'csv-stringify/sync';
import { TABLE_GETTERS } from './exportTables.ts';
import type { ReportScope } from './reportScope.ts';

export async function exportCsvFile(scope: ReportScope, name: ExportName): Promise<CsvFile> {
  const table = await TABLE_GETTERS[name](scope);
  const dates = name === 'ending-memberships' ? scope.today : `${scope.startsOn}-to-${scope.endsOn}`;
  return {
    fileName: `${name}-${dates}.csv`,
    // Without the byte order mark Excel garbles accents; without escaping it runs a name such as =HYPERLINK(…).
    text: stringify(table, { bom: true, escape_formulas: true, quoted_string: true, record_delimiter: 'windows' }),
  };
}
