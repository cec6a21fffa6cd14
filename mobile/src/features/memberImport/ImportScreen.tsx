import type { ImportOptions } from '@gym/contract/imports';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { FileStep, type Upload } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';

export function ImportScreen(): ReactNode {
  const [upload, setUpload] = useState<Upload | null>(null);
  const [options, setOptions] = useState<ImportOptions>({});
  const [isStarted, setIsStarted] = useState(false);

  function discardUpload(): void {
    setUpload(null);
    setOptions({});
  }

  return (
    <Screen title="Import members">
      {!upload && <FileStep onUploaded={setUpload} />}
      {upload && !isStarted && (
        <PreviewStep
          upload={upload}
          options={options}
          onChangeOptions={setOptions}
          onDiscard={discardUpload}
          onStarted={() => setIsStarted(true)}
        />
      )}
      {upload && isStarted && <ProgressStep importId={upload.importId} onRetry={() => setIsStarted(false)} />}
    </Screen>
  );
}
