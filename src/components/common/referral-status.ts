import type { IconName } from '@/design-system';
import type { Referral, SmsState } from '@domain/records';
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

/** An unsent message asks nothing of the worker once the child has attended or recovered. */
export function getSmsStatus(
  smsState: SmsState,
  { smsDropReason }: Referral,
  referralState: ReferralState,
): SmsStatus {
  const isUnsent = smsState === 'queued' || smsState === 'failed';
  const isNeedless =
    referralState === 'attended' || referralState === 'closed' || smsDropReason === 'cancelled';
  return isUnsent && isNeedless ? 'cancelled' : smsState;
}
