import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { getHours } from 'date-fns/getHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { addCalendarDays } from '@domain/calendar-date';

import type { OutboxMessage } from '../database/schema/sms';
import type { MessageContext } from './message-context';
import type { MessageChanges } from './outbox';
import { renderMessage } from './render-message';

/** A reminder is stale once `dueBy` is more than this many days past. */
export const REMINDER_LIFETIME_DAYS = 7;

export const REMINDER_HOURS = { start: 7, end: 20 } as const;

/** An attempt with no answer may have sent the message, so it is repeated only once. */
const MAX_UNREFUSED_ATTEMPT_COUNT = 2;

export type DeliveryPlan =
  { action: 'send'; phone: string; text: string } | { action: 'skip'; changes: MessageChanges };

function planDrop(dropReason: OutboxMessage['dropReason']): DeliveryPlan {
  return { action: 'skip', changes: { state: 'failed', dropReason, nextAttemptAt: null } };
}

/** Returns null when a reminder may be sent at `now`. */
function findReminderDeferral(context: MessageContext, now: Date): Date | null {
  const options = { in: tz(context.timeZone) };
  const hour = getHours(now, options);
  const todayStart = setHours(startOfDay(now, options), REMINDER_HOURS.start);
  if (hour < REMINDER_HOURS.start) return todayStart;
  // The state is open again when the worker takes back a mistaken "missed".
  const isDeferred = hour >= REMINDER_HOURS.end || context.referralState === 'open';
  return isDeferred ? addDays(todayStart, 1) : null;
}

function renderText(message: OutboxMessage, context: MessageContext): string {
  const { child, referral, nextVisit } = context;
  return renderMessage(context.templates, {
    kind: message.kind,
    urgency: referral.urgency,
    childName: child.name,
    centreName: context.centreName,
    dueDate: referral.dueBy,
    // A referral made days after its assessment must not announce a visit that has passed.
    visitDate: nextVisit > context.today ? nextVisit : addCalendarDays(referral.dueBy, 1),
  });
}

/** Decides whether a claimed message is sent, deferred or dropped. */
export function planDelivery(
  message: OutboxMessage,
  context: MessageContext,
  now: Date,
): DeliveryPlan {
  if (context.isCancelled) return planDrop('cancelled');

  const phone = context.child.caregiverPhone;
  if (phone === null) return { action: 'skip', changes: { state: 'noPhone', nextAttemptAt: null } };

  const isStale =
    message.kind === 'referral'
      ? context.referralState === 'missed'
      : context.today > addCalendarDays(context.referral.dueBy, REMINDER_LIFETIME_DAYS);
  if (isStale) return planDrop(message.attemptCount > 0 ? 'refused' : 'expired');
  if (message.unrefusedAttemptCount >= MAX_UNREFUSED_ATTEMPT_COUNT) return planDrop('refused');

  const deferral = message.kind === 'reminder' ? findReminderDeferral(context, now) : null;
  if (deferral) {
    // A zoned date's `toISOString` gives local time with an offset; the column takes UTC.
    return { action: 'skip', changes: { nextAttemptAt: new Date(deferral).toISOString() } };
  }
  return { action: 'send', phone, text: renderText(message, context) };
}
