import type { ImportPreview } from '@gym/contract/imports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCount } from '../../format';
import { Notice } from '../../ui/Notice';
import { ProgressCard } from '../../ui/ProgressCard';

interface PreviewSummaryProps {
  preview: ImportPreview;
  fileName: string;
  onShowColumns: () => void;
  onShowErrors: () => void;
}

export function PreviewSummary({ preview, fileName, onShowColumns, onShowErrors }: PreviewSummaryProps): ReactNode {
  const { newCount, existingCount, rejectedCount, renumberedCount, unknownPlanNames } = preview;
  const rowCount = newCount + existingCount + rejectedCount;
  const mappedIndexes = Object.values(preview.mapping);
  const ignoredCount = preview.columns.filter(
    (column, index) => column.example && !mappedIndexes.includes(index),
  ).length;

  return (
    <>
      <ProgressCard
        label={fileName}
        figure={String(newCount)}
        caption={`of ${formatCount(rowCount, 'row')} ready to add`}
        fraction={newCount / rowCount}
      />
      {rejectedCount > 0 && (
        <Notice
          tone="danger"
          message={`${formatCount(rejectedCount, 'row has', 'rows have')} errors and will be left out.`}
          action={{ title: 'See why', onPress: onShowErrors }}
        />
      )}
      {unknownPlanNames.length > 0 && (
        <Notice
          tone="warning"
          title="Plans you do not have"
          message={unknownPlanNames.join(', ')}
          action={{ title: 'Add plans', onPress: () => router.push('/desk/catalogue') }}
        />
      )}
      {ignoredCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(ignoredCount, 'column is', 'columns are')} not imported.`}
          action={{ title: 'Check', onPress: onShowColumns }}
        />
      )}
      {existingCount > 0 && (
        <Notice
          message={`${formatCount(existingCount, 'member was', 'members were')} imported before and will not change.`}
        />
      )}
      {renumberedCount > 0 && (
        <Notice
          message={`${formatCount(renumberedCount, 'account')} created in the app will get a new member number, because the file uses theirs.`}
        />
      )}
    </>
  );
}
