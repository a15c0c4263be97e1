import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, spacing, TextField } from '@/design-system';
import type { ChildFilter, ChildListItem } from '@/services/children/child-list';

import { StatusFilter } from './status-filter';
import { VillageFilter } from './village-filter';

interface ChildFiltersProps {
  items: ChildListItem[];
  filter: ChildFilter;
  /** Must be stable, or the picture filters re-render on each keystroke. */
  onChange: (changes: Partial<ChildFilter>) => void;
}

export function ChildFilters({ items, filter, onChange }: ChildFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.filters}>
      <TextField
        isLabelHidden
        icon="search"
        label={t('children.search')}
        placeholder={t('children.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ query })}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        action={
          <>
            {filter.query !== '' && (
              <IconButton
                icon="close"
                label={t('children.clearSearch')}
                onPress={() => onChange({ query: '' })}
              />
            )}
            <VillageFilter items={items} villageId={filter.villageId} onChange={onChange} />
          </>
        }
      />
      <StatusFilter selectedStatus={filter.status} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.sm } });
