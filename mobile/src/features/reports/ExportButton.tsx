import type { ExportName, ReportPeriod } from '@gym/contract/reports';
import type { ReactNode } from 'react';
import { useExportReportMutation } from '../../api/reportApi';
import { useDependencies } from '../../dependencies';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { useChooseOption, type Option } from '../../ui/optionSheet';

const EXPORT_OPTIONS: Option<ExportName>[] = [
  { value: 'payments', title: 'Payments and refunds' },
  { value: 'items-sold', title: 'Items sold, with VAT' },
  { value: 'classes', title: 'Attendance by class' },
  { value: 'visits', title: 'Visits by hour' },
  { value: 'ending-memberships', title: 'Memberships about to end' },
  { value: 'shifts', title: 'Shifts worked' },
];

export function ExportButton({ period }: { period: ReportPeriod }): ReactNode {
  const { fileSharer } = useDependencies();
  const chooseOption = useChooseOption();
  const runAction = useRunAction();
  const [exportReport, { isLoading }] = useExportReportMutation();

  async function chooseExport(): Promise<void> {
    const name = await chooseOption({ title: 'Export as CSV', options: EXPORT_OPTIONS });
    if (name) {
      await runAction(async () => {
        const file = await exportReport({ name, period }).unwrap();
        await fileSharer.shareTextFile({ ...file, mimeType: 'text/csv' });
      });
    }
  }

  return <Button title="Export" variant="ghost" size="small" isPending={isLoading} onPress={chooseExport} />;
}
