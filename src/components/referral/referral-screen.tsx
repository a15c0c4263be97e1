import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/common/call-button';
import { QueryScreen } from '@/components/common/query-screen';
import {
  getSmsStatus,
  REFERRAL_STATE_ICONS,
  SMS_STATUS_ICONS,
} from '@/components/common/referral-status';
import { Screen } from '@/components/common/screen';
import { Button, Callout, IconButton, ListGroup, ListRow, Picture } from '@/design-system';
import { type ReferralDetails, useReferralDetails } from '@/hooks/referral/use-referral-history';
import { useSaveOutcome } from '@/hooks/referral/use-save-outcome';
import type { PromptSegment } from '@/services/voice/prompt';
import { isInCare } from '@domain/visits';

import { OutcomePicker } from './outcome-picker';
import { ReferralCard } from './referral-card';

export function ReferralScreen(): ReactElement {
  const { referralId } = useLocalSearchParams<{ referralId: string }>();
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('referral.cardTitle')} query={useReferralDetails(referralId)}>
      {(details) => <ReferralContent details={details} />}
    </QueryScreen>
  );
}

function ReferralContent({ details }: { details: ReferralDetails }): ReactElement {
  const { referral, state, centre, child, latestAssessmentId } = details;
  const { t } = useTranslation();
  const router = useRouter();
  const saveOutcome = useSaveOutcome(referral.id);

  const isPending = details.isLatest && isInCare(child) && (state === 'open' || state === 'missed');
  const smsStatus = getSmsStatus(referral.smsState, isPending);
  const reminderStatus =
    referral.reminderSmsState && getSmsStatus(referral.reminderSmsState, isPending);
  const caregiverName = child.caregiverName || t('referral.caregiver');

  const prompt: PromptSegment[] = ['referral.voice.showCard', `referral.voice.state.${state}`];
  if (isPending) prompt.push(`referral.voice.sms.${reminderStatus ?? smsStatus}`);
  if (state !== 'closed' && referral.outcome === null) prompt.push('referral.voice.askOutcome');

  return (
    <Screen
      title={t('referral.cardTitle')}
      prompt={prompt}
      footer={
        state !== 'closed' && <OutcomePicker value={referral.outcome} onChange={saveOutcome} />
      }
    >
      {state !== 'open' && (
        <Callout
          icon={REFERRAL_STATE_ICONS[state]}
          title={t(`referral.state.${state}`)}
          message={t(`referral.voice.state.${state}`)}
          action={
            state === referral.outcome && (
              <IconButton
                icon="undo"
                label={t('referral.clearOutcome')}
                onPress={() => saveOutcome(null)}
              />
            )
          }
        />
      )}
      {isPending && state === 'open' && (smsStatus === 'failed' || smsStatus === 'noPhone') && (
        <Callout
          icon={SMS_STATUS_ICONS[smsStatus]}
          message={t(`referral.voice.sms.${smsStatus}`)}
        />
      )}
      <ReferralCard details={details} />
      <ListGroup>
        <ListRow icon={SMS_STATUS_ICONS[smsStatus]} label={t(`referral.sms.${smsStatus}`)} />
        {reminderStatus && (
          <ListRow
            icon={SMS_STATUS_ICONS[reminderStatus]}
            label={t(`referral.sms.${reminderStatus}`)}
            description={t('referral.reminder')}
          />
        )}
        {child.caregiverPhone !== null && (
          <ListRow
            picture={<Picture name="caregiver" size={44} />}
            label={caregiverName}
            action={<CallButton phone={child.caregiverPhone} name={caregiverName} />}
          />
        )}
        {centre?.phone ? (
          <ListRow
            picture={<Picture name="healthCentre" size={44} />}
            label={centre.name}
            action={<CallButton phone={centre.phone} name={centre.name} />}
          />
        ) : null}
      </ListGroup>
      {isPending && (
        <Button
          icon="clinic"
          variant="secondary"
          label={t('referral.referAgain')}
          onPress={() => router.push(`/refer/${latestAssessmentId}`)}
        />
      )}
    </Screen>
  );
}
