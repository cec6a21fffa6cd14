import type { ImportOptions, ImportPreview } from '@gym/contract/imports';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetImportPreviewQuery, useStartImportMutation } from '../../api/importApi';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { ChipTabs } from '../../ui/Chip';
import { Footer } from '../../ui/Footer';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ColumnList } from './ColumnList';
import { DateQuestionCard } from './DateQuestionCard';
import { ErrorList } from './ErrorList';
import type { Upload } from './FileStep';
import { PreviewSummary } from './PreviewSummary';
import { SampleMembers } from './SampleMembers';

type Tab = 'summary' | 'columns' | 'errors';

interface PreviewStepProps {
  upload: Upload;
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
  onDiscard: () => void;
  onStarted: () => void;
}

function hasOpenDateQuestion({ dateQuestions }: ImportPreview, { dateOrders }: ImportOptions): boolean {
  return dateQuestions.some(({ field }) => !dateOrders?.[field]);
}

/** Why the import cannot start, in the owner's words. */
function findObstacle(preview: ImportPreview, options: ImportOptions): string | null {
  if (!preview.hasNameColumns) {
    return 'Under Columns, choose where the names are.';
  }
  if (hasOpenDateQuestion(preview, options)) {
    return 'Under Summary, choose how the dates are written.';
  }
  return preview.newCount === 0 ? 'The file has nobody new to add.' : null;
}

function PreviewBody({
  preview,
  isStale,
  upload,
  options,
  onChangeOptions,
  onDiscard,
  onStarted,
}: PreviewStepProps & { preview: ImportPreview; isStale: boolean }): ReactNode {
  const [tab, setTab] = useState<Tab>(preview.hasNameColumns ? 'summary' : 'columns');
  const runAction = useRunAction();
  const [startImport, { isLoading }] = useStartImportMutation();
  const obstacle = findObstacle(preview, options);

  async function start(): Promise<void> {
    await startImport({ importId: upload.importId, options }).unwrap();
    onStarted();
  }

  return (
    <>
      <ChipTabs<Tab>
        tabs={[
          { value: 'summary', title: 'Summary' },
          { value: 'columns', title: 'Columns' },
          { value: 'errors', title: `Errors (${preview.rejectedCount})` },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'summary' && (
        <ScrollBody>
          {preview.dateQuestions.map((question) => (
            <DateQuestionCard
              key={question.field}
              question={question}
              order={options.dateOrders?.[question.field]}
              onChange={(order) =>
                onChangeOptions({ ...options, dateOrders: { ...options.dateOrders, [question.field]: order } })
              }
            />
          ))}
          {!hasOpenDateQuestion(preview, options) && (
            <>
              <PreviewSummary
                preview={preview}
                fileName={upload.fileName}
                onShowColumns={() => setTab('columns')}
                onShowErrors={() => setTab('errors')}
              />
              <SampleMembers members={preview.sampleMembers} totalCount={preview.newCount} />
            </>
          )}
        </ScrollBody>
      )}
      {tab === 'columns' && (
        <ColumnList
          columns={preview.columns}
          mapping={options.mapping ?? preview.mapping}
          onChange={(mapping) => onChangeOptions({ ...options, mapping })}
        />
      )}
      {tab === 'errors' && <ErrorList errors={preview.errors} rejectedCount={preview.rejectedCount} />}
      <Footer>
        {obstacle ? (
          <Text variant="detail" color="textSecondary" align="center">
            {obstacle}
          </Text>
        ) : null}
        <View style={styles.actions}>
          <Button
            title={obstacle ? 'Import members' : `Import ${formatCount(preview.newCount, 'member')}`}
            onPress={() => runAction(start)}
            isDisabled={obstacle !== null || isStale}
            isPending={isLoading}
          />
          <Button title="Choose another file" variant="ghost" size="small" onPress={onDiscard} />
        </View>
      </Footer>
    </>
  );
}

export function PreviewStep(props: PreviewStepProps): ReactNode {
  const query = useGetImportPreviewQuery({ importId: props.upload.importId, options: props.options });

  return (
    <QueryView query={query} skeleton={<SkeletonRows leading="avatar" />}>
      {(preview) => <PreviewBody {...props} preview={preview} isStale={query.currentData === undefined} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
