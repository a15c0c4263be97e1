import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Callout, EmptyState, Picture, spacing } from '@/design-system';
import { useToday } from '@/hooks/records/use-today';
import { LIBRARY_PACKAGE_ID } from '@/services/content/content-package';
import { filterLibrary, type LibraryFilter, MIN_FOOD_AGE_MONTHS } from '@domain/learning-content';
import { getSeason, listSeasonsFrom } from '@domain/seasons';

import { LibraryFilters } from './library-filters';
import { LibraryTile } from './library-tile';
import { PackageStorageControls } from '../common/package-storage-controls';
import { type InstalledPackageProps, PackageScreen } from '../common/package-screen';
import { Screen } from '../common/screen';

const COLUMN_COUNT = 2;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PackageScreen packageId={LIBRARY_PACKAGE_ID} title={t('library.title')}>
      {(props) => <LibraryList {...props} />}
    </PackageScreen>
  );
}

function LibraryList({ installed, latest, content }: InstalledPackageProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const today = useToday();
  const { ageMonths = '' } = useLocalSearchParams<{ ageMonths?: string }>();
  const calendar = content.team.seasonCalendar;
  const [filter, setFilter] = useState<LibraryFilter>({
    season: getSeason(calendar, today),
    ageMonths: /^\d+$/.test(ageMonths) ? Number(ageMonths) : undefined,
  });

  const items = filterLibrary(installed.library, filter);
  const isInfant = filter.ageMonths !== undefined && filter.ageMonths < MIN_FOOD_AGE_MONTHS;
  const emptyKey = isInfant ? 'library.voice.breastMilkOnly' : 'library.voice.empty';
  const listKey = filter.ageMonths === undefined ? 'library.voice.list' : 'library.voice.forChild';
  const tileWidth = (width - 2 * spacing.screen - spacing.list) / COLUMN_COUNT;

  return (
    <Screen
      title={t('library.title')}
      prompt={[items.length > 0 ? listKey : emptyKey, 'library.voice.notTreatment']}
      isScrollable={false}
    >
      <FlatList
        data={items}
        numColumns={COLUMN_COUNT}
        initialNumToRender={3}
        contentContainerStyle={styles.list}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) => (
          <LibraryTile installed={installed} item={item} width={tileWidth} />
        )}
        ListHeaderComponent={
          <LibraryFilters
            seasons={listSeasonsFrom(calendar, today)}
            filter={filter}
            onChange={setFilter}
          />
        }
        ListEmptyComponent={
          <View style={styles.section}>
            <EmptyState
              picture={<Picture name={isInfant ? 'baby' : 'search'} size={128} />}
              title={t(isInfant ? 'library.breastMilkOnly' : 'library.empty')}
              message={t(emptyKey)}
            />
          </View>
        }
        ListFooterComponent={
          <View style={styles.section}>
            <Callout
              picture={<Picture name="healthCentre" size={44} />}
              message={t('library.voice.notTreatment')}
            />
            <PackageStorageControls installed={installed} latest={latest} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.list, paddingBottom: spacing.md },
  row: { gap: spacing.list, paddingHorizontal: spacing.screen },
  section: { gap: spacing.list, paddingHorizontal: spacing.screen },
});
