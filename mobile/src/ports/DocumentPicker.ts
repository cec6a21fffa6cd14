interface PickedDocument {
  uri: string;
  name: string;
  /** Null when the document's provider does not report it. */
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Opens the system's file browser for a CSV or .xlsx file. Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
