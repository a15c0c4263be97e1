import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Callout,
  Chip,
  IconButton,
  Picture,
  type PictureName,
  SegmentedControl,
  spacing,
} from '@/design-system';
import { useVoice } from '@/providers/voice-provider';
import type { LibraryFilter } from '@domain/learning-content';
import type { Season } from '@domain/seasons';

const SEASON_PICTURES: Record<Season, PictureName> = {
  'bimodal-dry': 'seasonDry',
  'bimodal-first-rains': 'seasonRain',
  'bimodal-first-harvest': 'seasonHarvest',
  'bimodal-second-rains': 'seasonRain',
  'bimodal-second-harvest': 'seasonHarvest',
  'karamoja-lean': 'seasonRain',
  'karamoja-green-harvest': 'seasonHarvest',
  'karamoja-main-harvest': 'seasonHarvest',
  'karamoja-dry': 'seasonDry',
};

interface LibraryFiltersProps {
  /** The current season comes first. */
  seasons: Season[];
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function LibraryFilters({ seasons, filter, onChange }: LibraryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();

  function selectSeason(season: Season): void {
    onChange({ ...filter, season });
    voice.speak(`library.voice.seasons.${season}`);
  }

  return (
    <View style={styles.filters}>
      {filter.ageMonths !== undefined && (
        <View style={styles.inset}>
          <Callout
            picture={<Picture name="feeding" size={44} />}
            title={t('library.forChild')}
            message={t('common.ageMonths', { count: filter.ageMonths })}
            action={
              <IconButton
                icon="close"
                label={t('library.allAges')}
                onPress={() => onChange({ ...filter, ageMonths: undefined })}
              />
            }
          />
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('library.season')}
        contentContainerStyle={[styles.inset, styles.seasons]}
      >
        {seasons.map((season, index) => {
          const name = t(`library.voice.seasons.${season}`);
          return (
            <Chip
              key={season}
              label={index === 0 ? t('library.currentSeason', { season: name }) : name}
              picture={<Picture name={SEASON_PICTURES[season]} size={32} />}
              selected={season === filter.season}
              onPress={() => selectSeason(season)}
            />
          );
        })}
      </ScrollView>
      <View style={styles.inset}>
        <SegmentedControl
          label={t('library.type')}
          value={filter.type ?? 'all'}
          onChange={(type) => onChange({ ...filter, type: type === 'all' ? undefined : type })}
          options={[
            { value: 'all', label: t('library.types.all'), icon: 'all' },
            { value: 'foodGuide', label: t('library.types.foodGuide'), icon: 'library' },
            { value: 'recipe', label: t('library.types.recipe'), icon: 'recipe' },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.list, paddingTop: spacing.xs },
  inset: { paddingHorizontal: spacing.screen },
  seasons: { gap: spacing.sm },
});
