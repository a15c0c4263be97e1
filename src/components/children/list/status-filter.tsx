import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { borderWidth, Control, createThemedStyles, radius, StatusShape } from '@/design-system';
import { useVoice } from '@/providers/voice-provider';
import type { ChildFilter, ChildStatus } from '@/services/children/child-list';

const STATUSES: ChildStatus[] = ['red', 'yellow', 'green', 'refer', 'none'];

interface StatusFilterProps {
  selectedStatus: ChildStatus | null;
  onChange: (changes: Partial<ChildFilter>) => void;
}

export const StatusFilter = memo(function StatusFilter({
  selectedStatus,
  onChange,
}: StatusFilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const voice = useVoice();

  function toggleStatus(status: ChildStatus): void {
    const isSelecting = selectedStatus !== status;
    if (isSelecting) voice.speakNotice(`children.voice.status.${status}`);
    onChange({ status: isSelecting ? status : null });
  }

  return (
    <View role="group" aria-label={t('children.statusFilter')} style={styles.statuses}>
      {STATUSES.map((status) => (
        <Control
          key={status}
          role="checkbox"
          label={t(`common.status.${status}`)}
          aria-checked={selectedStatus === status}
          onPress={() => toggleStatus(status)}
          style={[styles.status, selectedStatus === status && styles.selected]}
        >
          <StatusShape status={status} size={32} />
        </Control>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  statuses: { flexDirection: 'row', borderRadius: radius.choice, backgroundColor: colors.inset },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.choice },
  selected: {
    borderWidth: borderWidth.selected,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
