import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLandmarkEmblem } from './landmark-emblem';
import { IconFont } from '../tokens/icon-font';
import { palette } from '../tokens/palette';

interface LandmarkProps {
  /** A stable identifier, from which the symbol and its colour are derived. */
  seed: string;
  /** The seeds of the landmarks from which this one must differ. */
  peerSeeds: string[];
  size?: number;
}

/** A decorative emblem by which a user who cannot read tells one village from another. */
export function Landmark({ seed, peerSeeds, size = 44 }: LandmarkProps): ReactElement {
  const { glyph, backgroundColor } = getLandmarkEmblem(seed, peerSeeds);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <IconFont name={glyph} size={size * 0.66} color={palette.paper[850]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
