import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useExportAccountMutation } from '../api/accountApi';
import { useDependencies } from '../dependencies';
import { useRunAction } from '../hooks/useRunAction';
import { Row } from '../ui/Row';

/** Shares the user's own data as a file, or that of `memberId`. Place it in a RowGroup. */
export function ExportDataRow({ memberId }: { memberId?: string }): ReactNode {
  const { fileSharer } = useDependencies();
  const [exportAccount, { isLoading }] = useExportAccountMutation();
  const runAction = useRunAction();

  async function shareExport(): Promise<void> {
    const data = await exportAccount({ memberId }).unwrap();
    await fileSharer.shareTextFile({
      fileName: 'gym-data.json',
      mimeType: 'application/json',
      text: JSON.stringify(data, null, 2),
    });
  }

  return (
    <Row
      icon={Download}
      title={memberId ? 'Export their data' : 'Export my data'}
      value={isLoading ? 'Preparing…' : undefined}
      onPress={isLoading ? undefined : () => runAction(shareExport)}
    />
  );
}
