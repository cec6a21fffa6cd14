/** A file on the device. */
export interface LocalFile {
  uri: string;
  mimeType: string;
}

interface Upload {
  url: string;
  headers: Record<string, string>;
  /** The name of the multipart field. */
  fieldName: string;
  file: LocalFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface FileUploader {
  /** Sends a multipart POST. Resolves for any HTTP status, and rejects when no response arrives. */
  uploadFile(upload: Upload): Promise<{ status: number; body: string }>;
}
