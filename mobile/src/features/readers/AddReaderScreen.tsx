import type { AddedReader } from '@gym/contract/door';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ReaderForm } from './ReaderForm';
import { ReaderKey } from './ReaderKey';

export function AddReaderScreen(): ReactNode {
  const [addedReader, setAddedReader] = useState<AddedReader | null>(null);

  return (
    <Screen title="New reader">
      {addedReader ? <ReaderKey reader={addedReader} /> : <ReaderForm onAdded={setAddedReader} />}
    </Screen>
  );
}
