import { addHours } from 'date-fns/addHours';

import { addCalendarDays } from '../../domain/calendar-date';
import type { Referral } from '../../domain/records';

export interface SentMessage {
  referralId: string;
  kind: 'referral' | 'reminder';
  dueBy: string;
}

const STATE_FIELDS = { referral: 'smsState', reminder: 'reminderSmsState' } as const;

/** A sent message, after a restore to a database that does not know of its sending. */
interface ForgottenMessage {
  restoredAt: Date;
  /** The phones whose copy of the referral showed the message as sent. */
  informedPhones: Set<string>;
  /** The phones that have tried to upload the referral since. */
  uploadingPhones: Set<string>;
}

/** The documented bound: 6 hours, or 19:00 in Kampala on the message's last day. */
function getWaitEnd({ kind, dueBy }: SentMessage, restoredAt: Date): number {
  const lastDay = addCalendarDays(dueBy, kind === 'reminder' ? 7 : 0);
  return Math.min(addHours(restoredAt, 6).getTime(), Date.parse(`${lastDay}T19:00:00+03:00`));
}

/** What the gateway sent and which phones heard of it, kept apart from the code under test. */
export class MessageLedger {
  readonly faults: string[] = [];

  /** Both by `<referralId> <kind>`. */
  private readonly sentMessages = new Map<string, SentMessage>();
  private readonly forgottenMessages = new Map<string, ForgottenMessage>();
  /** The phones that have uploaded all that they held at the last restore. */
  private readonly recoveredPhones = new Set<string>();

  recordMessage(message: SentMessage, now: Date): void {
    const key = `${message.referralId} ${message.kind}`;
    if (this.sentMessages.has(key) && !this.isRepeatAllowed(key, message, now)) {
      this.faults.push(`SMS ${key} was sent again at ${now.toISOString()}`);
    }
    this.sentMessages.set(key, message);
    this.forgottenMessages.delete(key);
  }

  recordRestore(restored: Referral[], copiesByPhone: Map<string, Referral[]>, now: Date): void {
    this.forgottenMessages.clear();
    this.recoveredPhones.clear();
    for (const [key, { referralId, kind }] of this.sentMessages) {
      const showsSent = (copies: Referral[]): boolean =>
        copies.some((copy) => copy.id === referralId && copy[STATE_FIELDS[kind]] === 'sent');
      if (showsSent(restored)) continue;
      const informed = [...copiesByPhone].filter(([, copies]) => showsSent(copies));
      this.forgottenMessages.set(key, {
        restoredAt: now,
        informedPhones: new Set(informed.map(([phoneName]) => phoneName)),
        uploadingPhones: new Set(),
      });
    }
  }

  recordUpload(phoneName: string, referralId: string): void {
    for (const kind of Object.keys(STATE_FIELDS)) {
      this.forgottenMessages.get(`${referralId} ${kind}`)?.uploadingPhones.add(phoneName);
    }
  }

  /** Call it when a phone has finished a sync with an empty queue. */
  recordCompleteSync(phoneName: string): void {
    this.recoveredPhones.add(phoneName);
  }

  /**
   * A repeat needs a restore, and no word from a phone that heard of the sending. It must follow
   * an upload by a phone that never heard, or the end of the wait.
   */
  private isRepeatAllowed(key: string, message: SentMessage, now: Date): boolean {
    const forgotten = this.forgottenMessages.get(key);
    if (!forgotten) return false;
    const { restoredAt, informedPhones, uploadingPhones } = forgotten;
    if (informedPhones.size === 0) return true;
    if ([...informedPhones].some((name) => this.recoveredPhones.has(name))) return false;
    const hasUninformedUpload = [...uploadingPhones].some((name) => !informedPhones.has(name));
    return hasUninformedUpload || now.getTime() >= getWaitEnd(message, restoredAt);
  }
}
