import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  type IconName,
  PressableCard,
  ProgressRing,
  Skeleton,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import type { VisitCounts } from '@domain/visits';

const RING_SIZE = 92;

function CountLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={colors.onBrand} />
      <Text variant="caption" scaleLimit="control" color={colors.onBrand} style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** The ring is the share of this week's visits that is due now. */
export function VisitsCard({ counts }: { counts: VisitCounts | undefined }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();
  if (!counts) return <Skeleton height={RING_SIZE + 2 * spacing.lg} />;

  const { dueCount, overdueCount, byGroup } = counts;
  const urgentCount = byGroup.needsReferral + byGroup.urgent;
  const label = t('home.visitsLabel', { dueCount, overdueCount });
  return (
    <PressableCard
      variant="brand"
      label={label}
      onPress={() => router.push('/visits')}
      style={styles.card}
    >
      <ProgressRing
        label={label}
        size={RING_SIZE}
        progress={dueCount / Math.max(1, dueCount + byGroup.thisWeek)}
        color={colors.onBrand}
        trackColor={colors.brandPressed}
      >
        <Text
          variant={dueCount < 100 ? 'numeral' : 'heading'}
          allowFontScaling={false}
          color={colors.onBrand}
        >
          {dueCount}
        </Text>
      </ProgressRing>
      <View style={styles.details}>
        <Text variant="heading" color={colors.onBrand}>
          {t(dueCount > 0 ? 'home.visitsDue' : 'home.noVisits')}
        </Text>
        {urgentCount > 0 && (
          <CountLine icon="urgent" text={t('home.urgentCount', { visitCount: urgentCount })} />
        )}
        {dueCount > 0 ? (
          <CountLine
            icon="calendarMissed"
            text={t('home.overdueCount', { visitCount: overdueCount })}
          />
        ) : (
          <CountLine
            icon="calendar"
            text={t('home.thisWeekCount', { visitCount: byGroup.thisWeek })}
          />
        )}
      </View>
      <Icon name="chevronRight" size={28} color={colors.onBrand} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  details: { flex: 1, gap: 2, marginLeft: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
