/** Stores files by name. Every server process must reach the same files. */
export interface MediaStore {
  /** Replaces any file of that name. A reader never sees a partly written file. */
  writeFile(fileName: string, content: Buffer): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(fileName: string): Promise<Buffer | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
