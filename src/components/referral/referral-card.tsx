import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildHeader } from '@/components/common/child-header';
import {
  borderWidth,
  Card,
  createThemedStyles,
  Picture,
  spacing,
  StatusShape,
  Tag,
  Text,
} from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import type { ReferralDetails } from '@/hooks/referral/use-referral-history';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { getDisplayStatus } from '@domain/assessment-result';
import { toCalendarDate } from '@domain/calendar-date';

/** The referral note, worded for the staff of the health centre. */
export function ReferralCard({ details }: { details: ReferralDetails }): ReactElement {
  const { referral, child, assessment, centre } = details;
  const { muacMm, weightKg, heightCm } = assessment;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useDateFormat();
  const { worker } = useWorkerSession();
  const status = getDisplayStatus(assessment);

  const reasons = assessment.referralReasons.flatMap((reason) =>
    reason === 'dangerSign'
      ? assessment.dangerSigns.map((sign) => t(`referral.dangerSigns.${sign}`))
      : t(`referral.reasons.${reason}`),
  );
  const facts = [
    [t('referral.weight'), weightKg !== null && t('referral.weightValue', { weightKg })],
    [t('referral.height'), heightCm !== null && t('referral.heightValue', { heightCm })],
    [t('referral.measuredOn'), formatDate(toCalendarDate(assessment.takenAt))],
    [t('referral.caregiver'), child.caregiverName],
    [t('referral.referredBy'), referral.workerId === worker.id && worker.name],
  ] as const;

  return (
    <Card variant="outlined" style={styles.card}>
      <ChildHeader child={child} size="large">
        <Text variant="caption" tone="muted" scaleLimit="control">
          {t(`children.sex.${child.sex}`)} ·{' '}
          {t('common.ageMonths', { count: assessment.ageMonths })}
        </Text>
      </ChildHeader>

      <View style={[styles.section, styles.row]}>
        <StatusShape status={status} size={56} label={t(`common.status.${status}`)} />
        <View style={styles.fill}>
          {muacMm !== null && (
            <Text variant="numeral">
              {muacMm}
              <Text variant="label"> {t('common.millimetres')}</Text>
            </Text>
          )}
          {reasons.map((reason) => (
            <Text key={reason} variant="captionStrong">
              {reason}
            </Text>
          ))}
        </View>
      </View>

      <View style={[styles.section, styles.row]}>
        <Picture name="healthCentre" size={56} />
        <View style={styles.fill}>
          <Text variant="label">{centre?.name ?? t('referral.anyCentre')}</Text>
          <Text variant="caption" tone="muted" scaleLimit="control">
            {t('referral.goBy')} {formatDate(referral.dueBy)}
          </Text>
          {referral.urgency === 'urgent' && (
            <Tag icon="urgent" label={t('referral.urgency.urgent')} variant="brand" />
          )}
        </View>
      </View>

      <View style={styles.section}>
        {facts.map(([label, value]) =>
          value ? (
            <View key={label} accessible style={styles.fact}>
              <Text variant="caption" tone="muted" scaleLimit="control">
                {label}
              </Text>
              <Text variant="captionStrong" align="right" style={styles.fill}>
                {value}
              </Text>
            </View>
          ) : null,
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg },
  section: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: borderWidth.divider,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fact: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1, gap: 2 },
}));
