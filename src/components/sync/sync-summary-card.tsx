import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  createThemedStyles,
  Icon,
  type IconName,
  Picture,
  type PictureName,
  radius,
  spacing,
  Text,
} from '@/design-system';
import type { SyncSummary } from '@/services/sync/sync-summary';

type DisplayedState = SyncSummary | 'syncing';

const PICTURES: Record<DisplayedState, PictureName> = {
  synced: 'celebration',
  syncing: 'sync',
  pending: 'sync',
  offline: 'offline',
  unreachable: 'offline',
  rejected: 'supervisor',
  needsSignIn: 'key',
  deactivated: 'lock',
  storageFull: 'storageFull',
};

interface SyncSummaryCardProps {
  state: DisplayedState;
  pendingCount: number;
  failedCount: number;
}

export function SyncSummaryCard({
  state,
  pendingCount,
  failedCount,
}: SyncSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.summary}>
        <Picture name={PICTURES[state]} size={88} />
        <Text role="heading" variant="heading" align="center">
          {t(`sync.states.${state}`)}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {t(`sync.voice.states.${state}`)}
        </Text>
      </View>
      <View style={styles.counts}>
        <CountTile icon="pending" label={t('sync.pending')} count={pendingCount} />
        <CountTile icon="syncFailed" label={t('sync.failed')} count={failedCount} />
      </View>
    </Card>
  );
}

interface CountTileProps {
  icon: IconName;
  label: string;
  count: number;
}

function CountTile({ icon, label, count }: CountTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="status"
      aria-label={`${label}: ${count}`}
      style={[styles.tile, count > 0 && styles.highlightedTile]}
    >
      <View style={styles.value}>
        <Icon name={icon} size={26} />
        <Text variant="numeral">{count}</Text>
      </View>
      <Text variant="caption" tone="muted" align="center" scaleLimit="fixed">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { alignItems: 'center', gap: spacing.xs },
  counts: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.choice,
    backgroundColor: colors.page,
  },
  highlightedTile: { backgroundColor: colors.brandTint },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
