import { useRouter } from 'expo-router';
import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ChildRow } from '@/components/common/child-row';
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

interface ChildListProps {
  title: string;
  prompt: VoiceKey;
  items: ChildListItem[];
  /** Must be stable, or every row re-renders on each keystroke. */
  onSelect: (childId: string) => void;
}

const ChildListRow = memo(function ChildListRow({
  item: { child, status },
  onSelect,
}: { item: ChildListItem } & Pick<ChildListProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const hasLeftCare = status === null;
  return (
    <ChildRow
      child={child}
      status={status}
      description={hasLeftCare ? t('children.leftCare') : undefined}
      prompt={hasLeftCare ? 'children.voice.leftCare' : undefined}
      onPress={() => onSelect(child.id)}
    />
  );
});

const getChildId = ({ child }: ChildListItem): string => child.id;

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
    ({ item }: { item: ChildListItem }) => <ChildListRow item={item} onSelect={onSelect} />,
    [onSelect],
  );
  const addChild = (): void => router.push('/children/new');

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
      footer={<Button icon="add" label={t('children.add')} onPress={addChild} />}
    >
      <FlatList
        data={matches}
        keyExtractor={getChildId}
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
        initialNumToRender={6}
        maxToRenderPerBatch={6}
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
