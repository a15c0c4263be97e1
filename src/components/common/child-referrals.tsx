import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Picture, PressableCard, spacing, Tag, Text } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { type ReferralEntry, useReferralHistory } from '@/hooks/referral/use-referral-history';
import { useSmsAnnouncement } from '@/hooks/referral/use-sms-announcement';
import type { Child } from '@domain/records';
import { isInCare } from '@domain/visits';

import { getSmsStatus, REFERRAL_STATE_ICONS, SMS_STATUS_ICONS } from './referral-status';

/** The child's referrals, newest first, under a Refer button if the child needs one. */
export function ChildReferrals({ child }: { child: Child }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const history = useReferralHistory(child.id).data;
  if (!history) return null;

  const { entries, unreferredAssessmentId } = history;
  return (
    <>
      {unreferredAssessmentId !== null && isInCare(child) && (
        <Button
          icon="clinic"
          label={t('visits.reasons.needsReferral')}
          onPress={() => router.push(`/refer/${unreferredAssessmentId}`)}
        />
      )}
      {entries.map((entry, index) => (
        <ReferralSummary
          key={entry.referral.id}
          entry={entry}
          isCurrent={index === 0 && isInCare(child)}
        />
      ))}
    </>
  );
}

interface ReferralSummaryProps {
  entry: ReferralEntry;
  /** The latest referral of a child in care. */
  isCurrent: boolean;
}

function ReferralSummary({ entry, isCurrent }: ReferralSummaryProps): ReactElement {
  const { referral, state, centre } = entry;
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useDateFormat();
  useSmsAnnouncement(referral);

  const isPending = isCurrent && (state === 'open' || state === 'missed');
  const smsStatus = getSmsStatus(referral.smsState, isPending);
  const centreName = centre?.name ?? t('referral.anyCentre');
  const stateLabel = t(`referral.state.${state}`);
  const smsLabel = t(`referral.sms.${smsStatus}`);
  return (
    <PressableCard
      variant={isPending ? 'outlined' : 'plain'}
      label={[t('referral.cardTitle'), centreName, stateLabel, smsLabel].join(', ')}
      onPress={() => router.push(`/referrals/${referral.id}`)}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Picture name="healthCentre" size={52} />
        <View style={styles.text}>
          <Text variant="label">{centreName}</Text>
          <Text variant="caption" tone="muted" scaleLimit="control">
            {t('referral.goBy')} {formatDate(referral.dueBy)}
          </Text>
        </View>
        <Icon name="chevronRight" />
      </View>
      <View style={styles.tags}>
        <Tag
          icon={REFERRAL_STATE_ICONS[state]}
          label={stateLabel}
          variant={isPending ? 'brand' : 'neutral'}
        />
        <Tag icon={SMS_STATUS_ICONS[smsStatus]} label={smsLabel} variant="neutral" />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
