import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  borderWidth,
  Control,
  createThemedStyles,
  IconButton,
  radius,
  spacing,
  StatusShape,
  TextField,
} from '@/design-system';
import { useVoice } from '@/providers/voice-provider';
import type { ChildFilter, ChildListItem, ChildStatus } from '@/services/children/child-list';

import { VillageFilter } from './village-filter';

const STATUSES: ChildStatus[] = ['red', 'yellow', 'green', 'refer', 'none'];

interface ChildFiltersProps {
  items: ChildListItem[];
  filter: ChildFilter;
  onChange: (filter: ChildFilter) => void;
}

export function ChildFilters({ items, filter, onChange }: ChildFiltersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const voice = useVoice();

  function toggleStatus(status: ChildStatus): void {
    const isSelecting = filter.status !== status;
    if (isSelecting) voice.speakNotice(`children.voice.status.${status}`);
    onChange({ ...filter, status: isSelecting ? status : null });
  }

  return (
    <View style={styles.filters}>
      <TextField
        isLabelHidden
        icon="search"
        label={t('children.search')}
        placeholder={t('children.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        action={
          <>
            {filter.query !== '' && (
              <IconButton
                icon="close"
                label={t('children.clearSearch')}
                onPress={() => onChange({ ...filter, query: '' })}
              />
            )}
            <VillageFilter
              items={items}
              villageId={filter.villageId}
              onChange={(villageId) => onChange({ ...filter, villageId })}
            />
          </>
        }
      />
      <View role="group" aria-label={t('children.statusFilter')} style={styles.statuses}>
        {STATUSES.map((status) => (
          <Control
            key={status}
            role="checkbox"
            label={t(`common.status.${status}`)}
            aria-checked={filter.status === status}
            onPress={() => toggleStatus(status)}
            style={[styles.status, filter.status === status && styles.selected]}
          >
            <StatusShape status={status} size={32} />
          </Control>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  filters: { gap: spacing.sm },
  statuses: { flexDirection: 'row', borderRadius: radius.choice, backgroundColor: colors.inset },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.choice },
  selected: {
    borderWidth: borderWidth.selected,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
