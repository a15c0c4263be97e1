import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableCard, spacing, Text } from '@/design-system';
import type { ContentPackage } from '@/services/content/content-package';
import type { LibraryItem } from '@domain/learning-content';

import { CostCoins, getCostKey } from './cost-coins';
import { ContentPicture } from '../common/content-picture';

interface LibraryTileProps {
  installed: ContentPackage;
  item: LibraryItem;
  width: number;
}

export function LibraryTile({ installed, item, width }: LibraryTileProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const ageLabel = t('library.fromAge', { months: item.minAgeMonths });
  return (
    <PressableCard
      label={`${item.title}, ${ageLabel}, ${t(getCostKey(item.costLevel))}`}
      onPress={() => router.push(`/library/${item.id}`)}
      style={[styles.tile, { width }]}
    >
      <ContentPicture
        installed={installed}
        path={item.imagePaths[0]}
        size={width - 2 * spacing.sm}
      />
      <View style={styles.text}>
        <Text variant="captionStrong" scaleLimit="fixed" style={styles.title}>
          {item.title}
        </Text>
        <Text variant="caption" tone="muted" scaleLimit="control">
          {ageLabel}
        </Text>
        <CostCoins costLevel={item.costLevel} size={26} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm, gap: spacing.sm },
  text: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  title: { flexGrow: 1 },
});
