import { type Href, useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Icon,
  Picture,
  type PictureName,
  PictureTile,
  PressableCard,
  spacing,
  Text,
} from '@/design-system';
import type { TranslationKey } from '@/locales';

interface Tile {
  labelKey: TranslationKey;
  picture: PictureName;
  href: Href;
  isMainAction?: boolean;
}

const TILE_ROWS: Tile[][] = [
  [
    { labelKey: 'home.children', picture: 'children', href: '/children' },
    {
      labelKey: 'home.newAssessment',
      picture: 'measureArm',
      href: '/children/choose',
      isMainAction: true,
    },
  ],
  [
    { labelKey: 'home.training', picture: 'training', href: '/training' },
    { labelKey: 'home.library', picture: 'library', href: '/library' },
  ],
];

/** The height of everything on Home but the two rows of pictures. */
const FIXED_HEIGHT = { worker: 450, supervisor: 520 };
const PICTURE_SIZE = { min: 56, max: 128 };

export const HomeTiles = memo(function HomeTiles({
  role,
}: {
  role: keyof typeof FIXED_HEIGHT;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const availableHeight = (useWindowDimensions().height - FIXED_HEIGHT[role]) / TILE_ROWS.length;
  const pictureSize = Math.min(Math.max(availableHeight, PICTURE_SIZE.min), PICTURE_SIZE.max);

  return (
    <>
      {TILE_ROWS.map((tiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {tiles.map(({ labelKey, picture, href, isMainAction }) => (
            <PictureTile
              key={labelKey}
              label={t(labelKey)}
              variant={isMainAction ? 'tint' : 'plain'}
              picture={<Picture name={picture} size={pictureSize} />}
              onPress={() => router.push(href)}
              style={styles.tile}
            />
          ))}
        </View>
      ))}
      {role === 'supervisor' && (
        <PressableCard
          label={t('home.team')}
          onPress={() => router.push('/team')}
          style={styles.wideTile}
        >
          <Picture name="team" size={PICTURE_SIZE.min} />
          <Text variant="label" style={styles.wideLabel}>
            {t('home.team')}
          </Text>
          <Icon name="chevronRight" size={28} />
        </PressableCard>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.list },
  tile: { paddingVertical: spacing.md },
  wideTile: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  wideLabel: { flex: 1 },
});
