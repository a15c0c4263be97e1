import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSeededPicker } from './seeded-picker';
import { identityColors } from '../tokens/identity-colors';
import { palette } from '../tokens/palette';

const GLYPHS: (keyof typeof MaterialIcons.glyphMap)[] = [
  'park',
  'terrain',
  'waves',
  'grass',
  'local-florist',
  'pets',
  'pedal-bike',
  'sailing',
  'diamond',
  'storefront',
  'sports-soccer',
  'umbrella',
  'music-note',
  'agriculture',
];

interface LandmarkProps {
  /** A stable identifier, from which the symbol and its colour are derived. */
  seed: string;
  size?: number;
}

/** A decorative emblem by which a user who cannot read tells one village from another. */
export function Landmark({ seed, size = 44 }: LandmarkProps): ReactElement {
  const pickOption = createSeededPicker(seed);
  const backgroundColor = pickOption(identityColors.backgrounds);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <MaterialIcons name={pickOption(GLYPHS)} size={size * 0.66} color={palette.paper[850]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
