import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { createSeededPicker } from './seeded-picker';
import { identityColors } from '../tokens/identity-colors';

export const LANDMARK_GLYPHS = [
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
  'beach-access',
  'music-note',
  'agriculture',
] as const satisfies (keyof typeof MaterialIcons.glyphMap)[];

export interface LandmarkEmblem {
  glyph: (typeof LANDMARK_GLYPHS)[number];
  backgroundColor: string;
}

/**
 * Derives an emblem from `seed`. A glyph that an earlier one of `peerSeeds` has is skipped by
 * linear probing, so up to 14 peers have different glyphs, and a new peer rarely changes another's.
 */
export function getLandmarkEmblem(seed: string, peerSeeds: string[]): LandmarkEmblem {
  const usedIndexes = new Set<number>();
  function allocateEmblem(currentSeed: string): LandmarkEmblem {
    if (usedIndexes.size === LANDMARK_GLYPHS.length) usedIndexes.clear();
    const pickOption = createSeededPicker(currentSeed);
    let index = LANDMARK_GLYPHS.indexOf(pickOption(LANDMARK_GLYPHS));
    while (usedIndexes.has(index)) index = (index + 1) % LANDMARK_GLYPHS.length;
    usedIndexes.add(index);
    return {
      glyph: LANDMARK_GLYPHS[index]!,
      backgroundColor: pickOption(identityColors.backgrounds),
    };
  }
  for (const peerSeed of peerSeeds.filter((peer) => peer < seed).sort()) allocateEmblem(peerSeed);
  return allocateEmblem(seed);
}
