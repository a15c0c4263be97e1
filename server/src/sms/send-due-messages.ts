import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eq } from 'drizzle-orm';

import { getRetryDelayMs } from '@domain/retry-backoff';

import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { type OutboxMessage, smsOutbox } from '../database/schema/sms';
import type { Logger } from '../logger';
import type { SendResult, SmsGateway } from './gateway';
import { loadMessageContext } from './message-context';
import { claimMessage, type MessageChanges, updateMessage } from './outbox';
import { planDelivery } from './plan-delivery';

export interface SmsDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  smsGateway: SmsGateway;
}

function getResultChanges(current: OutboxMessage, result: SendResult, now: Date): MessageChanges {
  if (result.outcome === 'accepted') return { state: 'sent', nextAttemptAt: null };
  return {
    state: 'failed',
    lastError: result.error,
    unrefusedAttemptCount: current.unrefusedAttemptCount - (result.outcome === 'refused' ? 1 : 0),
    nextAttemptAt: addMilliseconds(now, getRetryDelayMs(current.attemptCount)).toISOString(),
  };
}

async function processMessage(
  { database, clock, logger, smsGateway }: SmsDependencies,
  message: OutboxMessage,
): Promise<void> {
  // A delivery report can finish the message at any moment, and nothing overwrites it.
  const updateUnlessFinished = (
    revise: (current: OutboxMessage) => MessageChanges,
  ): Promise<void> =>
    updateMessage(database, message, (current) => (current.nextAttemptAt ? revise(current) : null));

  const context = await loadMessageContext(database, message.referralId, clock.now());
  const plan = planDelivery(message, context, clock.now());
  if (plan.action === 'skip') return updateUnlessFinished(() => plan.changes);

  // Counted before sending, so that an attempt that a crash interrupts is counted too.
  await database
    .update(smsOutbox)
    .set({
      attemptCount: message.attemptCount + 1,
      unrefusedAttemptCount: message.unrefusedAttemptCount + 1,
    })
    .where(eq(smsOutbox.id, message.id));
  const result = await smsGateway.send({ id: message.id, phone: plan.phone, text: plan.text });
  if (result.outcome !== 'accepted')
    logger.warn({ messageId: message.id, ...result }, 'SMS failed');
  await updateUnlessFinished((current) => getResultChanges(current, result, clock.now()));
}

/** Sends messages one at a time until none is due. Any number of calls may run concurrently. */
export async function sendDueMessages(
  dependencies: SmsDependencies,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const message = await claimMessage(dependencies.database, dependencies.clock.now());
    if (!message) return;
    await processMessage(dependencies, message);
  }
}
