import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamily, radius, themes } from '@/design-system';
import { classifyMuac } from '@domain/nutrition-status';

const WIDTH = 320;
const HEIGHT = 128;
const MARK_X = WIDTH / 2;
const POINTS_PER_MM = 18;
const VISIBLE_MM_EACH_SIDE = 9;
const TAPE_TOP = 20;
const TAPE_BOTTOM = HEIGHT - TAPE_TOP;
const BAND_HEIGHT = 24;
const BAND_TOPS = [TAPE_TOP, TAPE_BOTTOM - BAND_HEIGHT];
const NUMERAL_INTERVAL_MM = 5;
/** The edge of the drawing would cut a numeral further than this from the mark. */
const UNCUT_NUMERAL_REACH_MM = 7;

/** Paper has the same colours in dark mode. */
const { colors, status } = themes.light;

/** The window of a tape that reads `valueMm`. Its label must not give the value away. */
export function PracticeTape({ valueMm, label }: { valueMm: number; label: string }): ReactElement {
  const ticks = Array.from({ length: 2 * VISIBLE_MM_EACH_SIDE + 1 }, (_, index) => {
    const mm = valueMm - VISIBLE_MM_EACH_SIDE + index;
    const band = status[classifyMuac(mm) ?? 'green'];
    const hasNumeral = mm % NUMERAL_INTERVAL_MM === 0;
    return { mm, band, hasNumeral, x: MARK_X + (mm - valueMm) * POINTS_PER_MM };
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.inset} />
        <Rect y={TAPE_TOP} width={WIDTH} height={TAPE_BOTTOM - TAPE_TOP} fill={colors.card} />
        {ticks.map(({ mm, band, hasNumeral, x }) => {
          const length = hasNumeral ? BAND_HEIGHT : BAND_HEIGHT / 2;
          return (
            <G key={mm}>
              {BAND_TOPS.map((y) => (
                <Rect
                  key={y}
                  x={x}
                  y={y}
                  width={POINTS_PER_MM + 1}
                  height={BAND_HEIGHT}
                  fill={band.fill}
                />
              ))}
              <Path
                d={`M${x} ${TAPE_TOP}v${length}M${x} ${TAPE_BOTTOM}v${-length}`}
                stroke={band.onFill}
                strokeWidth={hasNumeral ? 3 : 2}
              />
              {hasNumeral && Math.abs(mm - valueMm) <= UNCUT_NUMERAL_REACH_MM && (
                <SvgText
                  x={x}
                  y={HEIGHT / 2 + 9}
                  textAnchor="middle"
                  fontFamily={fontFamily.bold}
                  fontSize={26}
                  fill={colors.text}
                >
                  {mm}
                </SvgText>
              )}
            </G>
          );
        })}
        <Path
          d={`M${MARK_X} ${TAPE_TOP}l-11 -17h22zM${MARK_X} ${TAPE_BOTTOM}l-11 17h22z`}
          fill={colors.text}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT, overflow: 'hidden', borderRadius: radius.choice },
});
