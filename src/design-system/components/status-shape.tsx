import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/theme-provider';
import type { Theme } from '../theme/themes';
import type { StatusColorName } from '../tokens/status-colors';

/** `refer` is a reason to refer that has no colour; `none` is a child with no assessment. */
export type StatusKind = StatusColorName | 'refer' | 'none';

const CIRCLE = 'M24 3a21 21 0 1 0 0 42 21 21 0 0 0 0-42z';

/** Paths on a 48 × 48 grid. Each status differs in silhouette, so colour is never the only cue. */
const SHAPES: Record<StatusKind, { outline: string; symbol: string }> = {
  green: {
    outline: CIRCLE,
    symbol:
      'M13.2 26.3a2.5 2.5 0 0 1 3.6-3.6l4.2 4.3 10.2-10.3a2.5 2.5 0 0 1 3.6 3.6l-12 12a2.5 2.5 0 0 1-3.6 0z',
  },
  yellow: {
    outline: 'M20.5 6a4 4 0 0 1 7 0l18 31.5a4 4 0 0 1-3.5 6H6a4 4 0 0 1-3.5-6z',
    symbol:
      'M21.3 18a2.7 2.7 0 0 1 5.4 0l-.6 10a2.1 2.1 0 0 1-4.2 0zM24 32.7a2.9 2.9 0 1 0 0 5.8 2.9 2.9 0 0 0 0-5.8z',
  },
  red: {
    outline: 'M15.3 3h17.4L45 15.3v17.4L32.7 45H15.3L3 32.7V15.3z',
    symbol: 'M24 10l14 11h-3v14H13V21h-3zM22 19.5v4h-4v4h4v4h4v-4h4v-4h-4v-4z',
  },
  refer: {
    outline:
      'M13 3h22a10 10 0 0 1 10 10v22a10 10 0 0 1-10 10H13A10 10 0 0 1 3 35V13A10 10 0 0 1 13 3z',
    symbol:
      'M30 12l11.5 9H39v14H21V21h-2.5zM28.3 21v3.3H25v3.4h3.3V31h3.4v-3.3H35v-3.4h-3.3V21zM7 26h6v-4l6.5 6-6.5 6v-4H7z',
  },
  none: { outline: CIRCLE, symbol: 'M18 22h12a2 2 0 0 1 0 4H18a2 2 0 0 1 0-4z' },
};

interface ShapeColors {
  fill: string;
  stroke: string;
  symbol: string;
}

function getShapeColors(status: StatusKind, theme: Theme, isOnFill: boolean): ShapeColors {
  const { card, brand, border } = theme.colors;
  if (status === 'refer') return { fill: card, stroke: brand, symbol: brand };
  if (status === 'none') return { fill: 'none', stroke: border, symbol: border };
  const { fill, onFill, outline } = theme.status[status];
  return isOnFill
    ? { fill: onFill, stroke: onFill, symbol: fill }
    : { fill, stroke: outline, symbol: onFill };
}

interface StatusShapeProps {
  status: StatusKind;
  size?: number;
  /** Omit when adjacent text or the enclosing control already names the status. */
  label?: string;
  /** Inverts the colours, for a shape on the fill colour of its own status. */
  isOnFill?: boolean;
}

export const StatusShape = memo(function StatusShape({
  status,
  size = 40,
  label,
  isOnFill = false,
}: StatusShapeProps): ReactElement {
  const shapeColors = getShapeColors(status, useTheme(), isOnFill);
  const hasLabel = label !== undefined;
  return (
    <View accessible={hasLabel} role="img" aria-label={label} aria-hidden={!hasLabel}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={SHAPES[status].outline}
          fill={shapeColors.fill}
          stroke={shapeColors.stroke}
          strokeWidth={status === 'refer' ? 3 : 2}
          strokeLinejoin="round"
          strokeDasharray={status === 'none' ? [5, 3.25] : undefined}
        />
        <Path d={SHAPES[status].symbol} fill={shapeColors.symbol} fillRule="evenodd" />
      </Svg>
    </View>
  );
});
