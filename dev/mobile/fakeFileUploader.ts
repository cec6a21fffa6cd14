import type { FileUploader, LocalFile } from '@gym/mobile/src/ports/FileUploader';
import type { FakeContext } from './devControl';

const BOUNDARY = 'fake-file-uploader-boundary';
const STALLED_FRACTION = 0.6;

/** FormData takes different file types in Jest, the browser and on a phone; a byte array works in all three. */
function encodeMultipartBody(fieldName: string, { uri, mimeType }: LocalFile): Uint8Array<ArrayBuffer> {
  const base64Content = uri.match(/^data:[^,]*;base64,(.*)$/)?.[1];
  if (base64Content === undefined) {
    throw new Error(`file.uri ${uri.slice(0, 40)} is not a base64 data URI`);
  }
  const lines = [
    `--${BOUNDARY}`,
    `Content-Disposition: form-data; name="${fieldName}"; filename="upload"`,
    `Content-Type: ${mimeType}`,
    '',
    atob(base64Content),
    `--${BOUNDARY}--`,
    '',
  ];
  return Uint8Array.from(lines.join('\r\n'), (character) => character.charCodeAt(0));
}

/** Uploads the data URIs of the fake pickers to the real server. "Stall" holds an upload until the control changes. */
export function createFakeFileUploader({ controls }: FakeContext): FileUploader {
  const control = controls.addControl('Uploads', ['Succeed', 'Fail', 'Stall']);

  function waitForControlChange(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = control.subscribe(() => {
        unsubscribe();
        resolve();
      });
      signal.addEventListener('abort', () => reject(new Error('Upload was aborted')));
    });
  }

  return {
    async uploadFile({ url, headers, fieldName, file, onProgress, signal }) {
      if (control.getValue() === 'Stall') {
        onProgress(STALLED_FRACTION);
        await waitForControlChange(signal);
      }
      if (control.getValue() === 'Fail') {
        throw new Error('The Uploads control is set to Fail');
      }
      const response = await fetch(url, {
        method: 'POST',
        headers: { ...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
        body: encodeMultipartBody(fieldName, file),
        signal,
      });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}
