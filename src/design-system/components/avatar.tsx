import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { identityColors } from '../tokens/identity-colors';
import { palette } from '../tokens/palette';
import { createCirclePath, getAvatarAppearance, type AvatarSex } from './avatar-appearance';

const TORSO = 'M10 66c1-11 10-17 22-17s21 6 22 17z';
const HEAD = [
  createCirclePath(32, 31, 15.5),
  createCirclePath(16.5, 32.5, 3.4),
  createCirclePath(47.5, 32.5, 3.4),
  'M27 44v6c2 4 8 4 10 0v-6z',
].join('');
const EYES_AND_NOSE = [
  createCirclePath(26, 31, 2.3),
  createCirclePath(38, 31, 2.3),
  'M30 35q2 1 4 0-2 2.6-4 0z',
].join('');
const SMILE_AND_HIGHLIGHTS = [
  'M27 38.5q5 1.5 10 0c-1 5.5-9 5.5-10 0z',
  createCirclePath(26.8, 30.2, 0.8),
  createCirclePath(38.8, 30.2, 0.8),
].join('');

interface AvatarProps {
  /** A stable identifier, from which the drawn face is derived. */
  seed: string;
  sex: AvatarSex;
  /** Shown in place of the drawn face. */
  photoUri?: string | null;
  size?: number;
}

/** A decorative portrait of a child. */
export const Avatar = memo(function Avatar({
  seed,
  sex,
  photoUri,
  size = 56,
}: AvatarProps): ReactElement {
  const { backgroundColor, clothingColor, clothingPattern, skinColor, hairStyle } =
    getAvatarAppearance(seed, sex);
  const dimensions = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[styles.frame, dimensions, { backgroundColor, borderRadius: size / 2 }]}
    >
      {photoUri ? (
        // Without the key, a reused list row shows the previous child's photo while this one loads.
        <Image key={photoUri} testID="avatar-photo" source={{ uri: photoUri }} style={dimensions} />
      ) : (
        <Svg {...dimensions} viewBox="0 0 64 64">
          {hairStyle.back !== undefined && <Path d={hairStyle.back} fill={identityColors.hair} />}
          <Path d={TORSO} fill={clothingColor} />
          <Path d={clothingPattern} fill={palette.paper[0]} />
          <Path d={HEAD} fill={skinColor} />
          <Path d={hairStyle.front + EYES_AND_NOSE} fill={identityColors.hair} />
          <Path d={SMILE_AND_HIGHLIGHTS} fill={palette.paper[0]} />
          {hairStyle.accessory !== undefined && (
            <Path d={hairStyle.accessory} fill={clothingColor} />
          )}
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
