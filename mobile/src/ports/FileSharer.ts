interface TextFile {
  /** Includes the extension, from which iOS derives the type. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileSharer {
  /** Offers the file in the system's share sheet, and resolves when the sheet has closed. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the copies that sharing left on the device. */
  deleteSharedFiles(): Promise<void>;
}
