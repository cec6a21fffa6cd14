import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, memberImportSchema } from '@gym/contract/imports';
import { randomUUID } from 'expo-crypto';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/getErrorMessage';
import { uploadFile } from '../../api/uploadFile';
import { useDependencies } from '../../dependencies';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { Poster } from '../../ui/Poster';
import { ProgressCard } from '../../ui/ProgressCard';
import { Row, RowList } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/tokens';

export interface Upload {
  importId: string;
  fileName: string;
}

export function FileStep({ onUploaded }: { onUploaded: (upload: Upload) => void }): ReactNode {
  const { documentPicker } = useDependencies();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickAndUpload(): Promise<void> {
    setErrorMessage(null);
    try {
      const document = await documentPicker.pickSpreadsheet();
      if (document?.byteCount && document.byteCount > MAX_IMPORT_BYTES) {
        setErrorMessage(getErrorMessage({ code: 'import_too_large', details: {} }));
      } else if (document) {
        setProgress(0);
        const file = { uri: document.uri, mimeType: 'application/octet-stream' };
        const { id } = await dispatch(
          uploadFile({ url: `/imports/${randomUUID()}`, file, onProgress: setProgress }, memberImportSchema),
        );
        onUploaded({ importId: id, fileName: document.name });
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setProgress(null);
    }
  }

  return (
    <>
      <ScrollBody>
        {progress === null ? (
          <Poster name="class-generic" style={styles.poster} />
        ) : (
          <ProgressCard
            label="Uploading"
            figure={`${Math.round(progress * 100)}%`}
            caption="of the file"
            fraction={progress}
          />
        )}
        <Text variant="title" role="heading">
          Bring your members
        </Text>
        <RowList>
          <Row
            icon={FileSpreadsheet}
            title="A CSV or Excel file"
            subtitle={`One member a row, up to ${MAX_IMPORT_MEGABYTES} MB`}
          />
          <Row
            icon={Columns3}
            title="Only names are required"
            subtitle="Member number, e-mail, phone, date of birth, plan, end date and credits come too"
          />
          <Row icon={Eye} title="You check it first" subtitle="Nobody is added or e-mailed until you say so" />
          <Row icon={Repeat} title="Safe to repeat" subtitle="Imported members stay as they are" />
        </RowList>
      </ScrollBody>
      <Footer>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button title="Choose a file" onPress={pickAndUpload} isPending={progress !== null} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  poster: { height: 140, borderRadius: radii.hero },
});
