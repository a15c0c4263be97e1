import { and, eq, notExists, sql } from 'drizzle-orm';

import type { Child } from '@domain/records';

import { LISTED_CHILD_IDS } from './child-repository';
import type { QueryQueue } from './query-queue';
import type { RecordWriter, Unstamped } from './record-writer';
import { attachments, syncItems } from './schema';

export interface AttachmentId {
  childId: string;
  path: string;
}

/** A photo or a recorded name. Base64 is the form in which images and audio players take it. */
export interface Attachment extends AttachmentId {
  base64: string;
}

/** Triggers in the schema delete an attachment once its child is gone or no longer names it. */
export interface AttachmentRepository {
  /** Returns null if the attachment is not on this phone. */
  getBase64(path: string): Promise<string | null>;
  /** Saves `children` and the attachments made for them, in one transaction. */
  saveWithChildren(children: Unstamped<Child>[], newAttachments: Attachment[]): Promise<void>;
  saveDownload(attachment: Attachment): Promise<void>;
  countUnsent(): Promise<number>;
  /** The unsent attachments whose child record the server has acknowledged. */
  listUploadable(): Promise<AttachmentId[]>;
  markUploaded(path: string): Promise<void>;
}

const IS_UNSENT = sql`not ${attachments.isUploaded} and ${attachments.childId} in ${LISTED_CHILD_IDS}`;

export function createAttachmentRepository(
  queue: QueryQueue,
  writer: RecordWriter,
  onChange: () => void,
): AttachmentRepository {
  const { path, childId, base64 } = attachments;
  return {
    async getBase64(attachmentPath) {
      const [row] = await queue.read((builder) =>
        builder.select({ base64 }).from(attachments).where(eq(path, attachmentPath)),
      );
      return row?.base64 ?? null;
    },
    async saveWithChildren(children, newAttachments) {
      const edits = children.map((child) => ({ id: child.id, revise: () => ({ ...child }) }));
      await writer.writeAll('child', edits, async (builder) => {
        if (newAttachments.length === 0) return;
        const rows = newAttachments.map((attachment) => ({ ...attachment, isUploaded: false }));
        await builder.insert(attachments).values(rows).onConflictDoNothing();
      });
    },
    async saveDownload(attachment) {
      // The child may have been deleted during the download.
      await queue.write((builder) =>
        builder.run(sql`
          insert or ignore into ${attachments} (path, child_id, base64, is_uploaded)
          select ${attachment.path}, id, ${attachment.base64}, true from records
          where entity = 'child' and id = ${attachment.childId} and not record ->> '$.deleted'`),
      );
    },
    countUnsent: () => queue.read((builder) => builder.$count(attachments, IS_UNSENT)),
    listUploadable: () =>
      queue.read((builder) => {
        const pendingChildItem = builder
          .select()
          .from(syncItems)
          .where(and(eq(syncItems.entity, 'child'), eq(syncItems.recordId, childId)));
        return builder
          .select({ path, childId })
          .from(attachments)
          .where(and(IS_UNSENT, notExists(pendingChildItem)));
      }),
    async markUploaded(attachmentPath) {
      await queue.write((builder) =>
        builder.update(attachments).set({ isUploaded: true }).where(eq(path, attachmentPath)),
      );
      onChange();
    },
  };
}
