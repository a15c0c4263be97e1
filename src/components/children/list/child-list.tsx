import { useRouter } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { Screen } from '@/components/common/screen';
import { Button, EmptyState, IconButton, Picture, spacing, useIsCompact } from '@/design-system';
import type { VoiceKey } from '@/locales';
import {
  type ChildFilter,
  type ChildListItem,
  EMPTY_FILTER,
  filterChildList,
} from '@/services/children/child-list';

import { ChildFilters } from './child-filters';
import { ChildListRow, VISIBLE_ROW_COUNT } from './child-list-row';

interface ChildListProps {
  title: string;
  prompt: VoiceKey;
  items: ChildListItem[];
  /** Must be stable, or every row re-renders on each keystroke. */
  onSelect: (childId: string) => void;
}

/** Keyed by position, a row is updated on a keystroke, which is quicker than mounting another. */
const getRowKey = (_: ChildListItem, index: number): string => String(index);

/** A screen that lists `items` with search and picture filters. */
export function ChildList({ title, prompt, items, onSelect }: ChildListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isCompact = useIsCompact();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const updateFilter = useCallback(
    (changes: Partial<ChildFilter>) => setFilter((current) => ({ ...current, ...changes })),
    [],
  );
  const matches = useMemo(() => filterChildList(items, filter), [items, filter]);
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ChildListItem>) => (
      <ChildListRow item={item} index={index} onSelect={onSelect} />
    ),
    [onSelect],
  );
  const addChild = useCallback(() => router.push('/children/new'), [router]);
  const footer = useMemo(
    () => <Button icon="add" label={t('children.add')} onPress={addChild} />,
    [t, addChild],
  );

  if (items.length === 0) {
    return (
      <Screen title={title} prompt="children.voice.empty">
        <EmptyState
          picture={<Picture name="children" size={isCompact ? 140 : 180} />}
          title={t('children.emptyTitle')}
          message={t('children.emptyMessage')}
          action={
            <IconButton
              icon="add"
              variant="primary"
              size={104}
              label={t('children.add')}
              onPress={addChild}
            />
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      prompt={matches.length === 0 ? 'children.voice.noMatch' : prompt}
      isScrollable={false}
      footer={footer}
    >
      <FlatList
        data={matches}
        keyExtractor={getRowKey}
        renderItem={renderItem}
        ListHeaderComponent={<ChildFilters items={items} filter={filter} onChange={updateFilter} />}
        ListEmptyComponent={
          <EmptyState
            picture={<Picture name="search" size={isCompact ? 64 : 96} />}
            title={t('children.noMatchTitle')}
            action={
              <Button
                icon="all"
                variant="secondary"
                label={t('children.showAll')}
                onPress={() => setFilter(EMPTY_FILTER)}
              />
            }
          />
        }
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={VISIBLE_ROW_COUNT}
        maxToRenderPerBatch={VISIBLE_ROW_COUNT}
        windowSize={3}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.list,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
});
