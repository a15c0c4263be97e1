import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { palette } from '../tokens/palette';
import { logoGeometry } from './logo-geometry';

/** Kula's mark, as on the app icon. Decorative. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-8 -8 112 112">
        <Rect x={-8} y={-8} width={112} height={112} rx={30} fill={palette.indigo[600]} />
        <Path d={logoGeometry.head} fill={palette.indigo[200]} />
        <Path d={logoGeometry.leftLeaf} fill={palette.paper[0]} />
        <Path d={logoGeometry.rightLeaf} fill={palette.paper[0]} />
        <Path d={logoGeometry.stem} fill={palette.paper[0]} />
      </Svg>
    </View>
  );
}
