import type { IconName } from '@/design-system';
import type { SmsState } from '@domain/records';
import type { ReferralState } from '@domain/referral-state';

export type SmsStatus = SmsState | 'cancelled';

export const REFERRAL_STATE_ICONS: Record<ReferralState, IconName> = {
  open: 'distance',
  attended: 'check',
  missed: 'close',
  closed: 'verified',
};

export const SMS_STATUS_ICONS: Record<SmsStatus, IconName> = {
  queued: 'pending',
  sent: 'message',
  delivered: 'messageDelivered',
  failed: 'messageFailed',
  noPhone: 'noPhone',
  cancelled: 'blocked',
};

/** An unsent message asks nothing of the worker unless the referral still awaits the child. */
export function getSmsStatus(smsState: SmsState, isPending: boolean): SmsStatus {
  const isUnsent = smsState === 'queued' || smsState === 'failed';
  return isUnsent && !isPending ? 'cancelled' : smsState;
}
