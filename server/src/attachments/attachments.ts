import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Caller } from '../auth/authenticate';
import { equalsAny } from '../database/conditions';
import type { Database, Transaction } from '../database/database';
import { attachments, childRemovals, children } from '../database/schema/screening';
import { workers } from '../database/schema/teams';
import { ApiError } from '../http/api-error';
import { getAttachmentFormat } from './attachment-formats';

interface AttachmentKey {
  childId: string;
  path: string;
}

function isUsedByChild(path: string | typeof attachments.path): SQL<boolean> {
  const { deleted, photoPath, nameAudioPath, caregiverNameAudioPath } = children;
  return sql`(not ${deleted} and
    (${path} in (${photoPath}, ${nameAudioPath}, ${caregiverNameAudioPath})) is true)`;
}

function assertValidContent(path: string, content: Buffer): void {
  const { maxByteCount, mediaType, signature } = getAttachmentFormat(path);
  if (content.length > maxByteCount) {
    throw new ApiError(
      'tooLarge',
      `An attachment of type ${mediaType} exceeds ${maxByteCount} bytes`,
    );
  }
  if (!signature.test(content.toString('hex', 0, 4))) {
    throw new ApiError('unsupportedMediaType', `Request body is not of type ${mediaType}`);
  }
}

/** The child's worker may upload, and so may a former one. A stored path is never overwritten. */
export async function saveAttachment(
  database: Database,
  { worker }: Caller,
  { childId, path, content }: AttachmentKey & { content: Buffer },
): Promise<void> {
  assertValidContent(path, content);
  await database.transaction(async (transaction) => {
    // The lock makes a concurrent deletion of the child wait, and then delete this row too.
    const [child] = await transaction
      .select({
        ownerId: children.ownerId,
        formerOwnerId: childRemovals.ownerId,
        isPathUsed: isUsedByChild(path),
      })
      .from(children)
      .leftJoin(
        childRemovals,
        and(eq(childRemovals.childId, children.id), eq(childRemovals.ownerId, worker.id)),
      )
      .where(eq(children.id, childId))
      .for('share', { of: children });
    if (!child) throw new ApiError('notFound', 'childId has not been pushed');
    if (child.ownerId !== worker.id && child.formerOwnerId === null) {
      throw new ApiError('forbidden', 'childId belongs to another worker');
    }
    if (!child.isPathUsed) throw new ApiError('conflict', 'The child does not refer to path');
    await transaction.insert(attachments).values({ childId, path, content }).onConflictDoNothing();
  });
}

/** Only the child's worker and the supervisors of that worker's team may read. */
export async function getAttachment(
  database: Database,
  { worker }: Caller,
  { childId, path }: AttachmentKey,
): Promise<Buffer> {
  const [row] = await database
    .select({ ownerId: workers.id, teamId: workers.teamId, content: attachments.content })
    .from(children)
    .innerJoin(workers, eq(workers.id, children.ownerId))
    .leftJoin(attachments, and(eq(attachments.childId, children.id), eq(attachments.path, path)))
    .where(eq(children.id, childId));
  if (!row) throw new ApiError('notFound', 'childId does not exist');
  const isSupervisor = worker.role === 'supervisor' && worker.teamId === row.teamId;
  if (row.ownerId !== worker.id && !isSupervisor) {
    throw new ApiError('forbidden', 'childId belongs to another worker');
  }
  if (!row.content) throw new ApiError('notFound', 'path has not been uploaded');
  return row.content;
}

/** Deletes the attachments that were replaced, and all attachments of deleted children. */
export async function deleteUnusedAttachments(
  transaction: Transaction,
  childIds: string[],
): Promise<void> {
  if (childIds.length === 0) return;
  await transaction.execute(sql`
    delete from ${attachments} using ${children}
    where ${children.id} = ${attachments.childId} and ${equalsAny(children.id, childIds)}
      and not ${isUsedByChild(attachments.path)}
  `);
}
