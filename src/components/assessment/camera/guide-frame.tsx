import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** On a 100 × 100 grid that is fitted into the preview. The shade extends far past the grid. */
const OPENING = 'M18 18h64a6 6 0 0 1 6 6v52a6 6 0 0 1-6 6H18a6 6 0 0 1-6-6V24a6 6 0 0 1 6-6z';
const SHADE = `M-200-200h500v500h-500z${OPENING}`;
const ARROWS = 'M46 10h8l-4 6zM46 90h8l-4-6z';

/** Dims the preview around the area that the tape's head should fill. */
export function GuideFrame(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d={SHADE} fill="black" fillOpacity={0.5} fillRule="evenodd" />
        <Path d={OPENING} fill="none" stroke="white" strokeWidth={1} />
        <Path d={ARROWS} fill="white" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
