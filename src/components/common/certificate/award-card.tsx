import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { borderWidth, Card, radius, spacing, Text, useTheme } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { toCalendarDate } from '@domain/calendar-date';

import { Rosette } from './rosette';

interface AwardCardProps {
  name: string;
  teamName: string;
  awardedAt: string;
  expiresAt: string;
  isExpired: boolean;
}

export function AwardCard({
  name,
  teamName,
  awardedAt,
  expiresAt,
  isExpired,
}: AwardCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormat();
  const [backgroundColor, color] = isExpired
    ? [colors.card, colors.textMuted]
    : [colors.brand, colors.onBrand];
  const dates = [
    [t('certificate.awarded'), awardedAt],
    [t(isExpired ? 'certificate.ended' : 'certificate.validUntil'), expiresAt],
  ] as const;

  return (
    <Card accessible style={[styles.card, { backgroundColor }]}>
      <View style={[styles.frame, { borderColor: color }]}>
        <Rosette color={color} backgroundColor={backgroundColor} />
        <Text variant="captionStrong" color={color} align="center" style={styles.level}>
          {t(`certificate.stages.${isExpired ? 'expired' : 'valid'}`)}
        </Text>
        <Text variant="title" color={color} align="center">
          {name}
        </Text>
        <Text variant="caption" color={color} align="center" scaleLimit="control">
          {`${t('certificate.subject')}\n${teamName}`}
        </Text>
        <View style={[styles.dates, { borderColor: color }]}>
          {dates.map(([label, timestamp]) => (
            <View key={label} style={styles.date}>
              <Text variant="caption" color={color} align="center" scaleLimit="control">
                {label}
              </Text>
              <Text variant="label" color={color} align="center">
                {formatDate(toCalendarDate(timestamp))}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  frame: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderWidth: borderWidth.control,
    borderRadius: radius.choice,
  },
  level: { letterSpacing: 2, textTransform: 'uppercase' },
  dates: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: borderWidth.divider,
  },
  date: { flex: 1, justifyContent: 'space-between' },
});
