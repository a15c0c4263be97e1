import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { smsOutbox } from '../database/schema/sms';
import { updateMessage } from './outbox';

/** Returns false when no message has `messageId`. `delivered` is final. */
export async function recordDeliveryReport(
  database: Database,
  messageId: string,
  status: 'delivered' | 'failed',
): Promise<boolean> {
  const [message] = await database.select().from(smsOutbox).where(eq(smsOutbox.id, messageId));
  if (!message) return false;

  const dropReason = status === 'failed' ? 'undelivered' : null;
  await updateMessage(database, message, ({ state }) =>
    state === 'delivered' ? null : { state: status, dropReason, nextAttemptAt: null },
  );
  return true;
}
