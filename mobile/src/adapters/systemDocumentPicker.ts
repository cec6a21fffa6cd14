import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../ports/DocumentPicker';

// Android's providers disagree on the type of a CSV file.
const SPREADSHEET_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const systemDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  },
};
