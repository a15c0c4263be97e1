import type { ContentFile } from '@domain/learning-content';

import { getStoredName } from './content-package';
import type { ContentFileStore, DownloadOptions, FileRequest } from '../device/content-file-store';

/** Files download one at a time, so one temporary name serves all of them. */
export const PARTIAL_FILE_NAME = 'download.part';

/** Measured from the last byte received: a slow link may take minutes over one file. */
export const STALL_TIMEOUT_MS = 30_000;

/** The file appears under its stored name only when it is complete and its checksum matches. */
export async function downloadFile(
  fileStore: ContentFileStore,
  file: Pick<ContentFile, 'path' | 'sha256'>,
  request: FileRequest,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  try {
    await fileStore.download(request, PARTIAL_FILE_NAME, {
      signal: controller.signal,
      onProgress(byteCount) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
        onProgress(byteCount);
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abort);
  }

  const sha256 = await fileStore.calculateSha256(PARTIAL_FILE_NAME);
  if (sha256 !== file.sha256) {
    throw new Error(`${file.path} has SHA-256 ${sha256}, expected ${file.sha256}`);
  }
  await fileStore.rename(PARTIAL_FILE_NAME, getStoredName(file));
}
