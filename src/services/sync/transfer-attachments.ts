import type { SyncContext } from './sync-context';
import type { ApiClient } from '../api/api-client';
import { isApiError } from '../api/api-error';
import type { AttachmentId } from '../database/attachment-repository';

type TransferContext = Pick<SyncContext, 'database' | 'api' | 'signal'>;

/** A follow-up step. An attachment that the server refuses stays unsent and blocks no other. */
export async function uploadAttachments({ database, api, signal }: TransferContext): Promise<void> {
  for (const id of await database.attachments.listUploadable()) {
    if (signal.aborted) return;
    const base64 = await database.attachments.getBase64(id.path);
    if (base64 === null) continue;
    try {
      await api.uploadAttachment({ ...id, base64 });
      await database.attachments.markUploaded(id.path);
    } catch (error) {
      if (!isApiError(error, 'invalid', 'forbidden', 'notFound', 'tooLarge')) throw error;
    }
  }
}

const lastDownloads = new WeakMap<ApiClient, Promise<unknown>>();

/**
 * Returns the base64 of an attachment, which is downloaded and stored if it is not on this phone.
 * Downloads run one at a time: on a 2G link, a screenful at once would all time out.
 */
export async function loadAttachment(
  { database, api, signal }: TransferContext,
  id: AttachmentId,
): Promise<string> {
  const storedBase64 = await database.attachments.getBase64(id.path);
  if (storedBase64 !== null) return storedBase64;

  const download = Promise.resolve(lastDownloads.get(api)).then(() => {
    if (signal.aborted) throw new Error(`The download of ${id.path} was cancelled`);
    return api.downloadAttachment(id);
  });
  lastDownloads.set(
    api,
    download.catch(() => undefined),
  );
  const base64 = await download;
  await database.attachments.saveDownload({ ...id, base64 });
  return base64;
}
