import fluentEmoji from '@iconify-json/fluent-emoji-flat/icons.json';
import type { ReactElement, ReactNode } from 'react';

import { palette } from './palette';

export type Point = readonly [x: number, y: number];
export type PictureSet = Record<string, ReactElement>;

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  rotate?: number;
  mirrored?: boolean;
}

/** Moves the origin of `children` to (`x`, `y`), then rotates and scales around it. */
export function Group(props: Placement & { children: ReactNode }): ReactElement {
  const { x = 0, y = 0, scale = 1, rotate = 0, mirrored = false, children } = props;
  const scaleX = mirrored ? -scale : scale;
  return (
    <g transform={`translate(${x} ${y}) rotate(${rotate}) scale(${scaleX} ${scale})`}>{children}</g>
  );
}

interface SceneProps {
  backdrop?: string;
  /** The y coordinate of the horizon, at most 160. No ground is drawn without it. */
  groundY?: number;
  children: ReactNode;
}

/** A 200 × 200 picture. Nothing is clipped, so shapes may cross an edge but not a rounded corner. */
export function Scene({
  backdrop = palette.lavender,
  groundY,
  children,
}: SceneProps): ReactElement {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">
      <rect width={200} height={200} rx={40} fill={backdrop} />
      {groundY !== undefined && (
        <path
          d={`M0 ${groundY}H200V160a40 40 0 0 1-40 40H40A40 40 0 0 1 0 160z`}
          fill={palette.earth}
        />
      )}
      <g strokeLinecap="round" strokeLinejoin="round">
        {children}
      </g>
    </svg>
  );
}

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
  dash?: string;
}

export function Stroke({ d, color = palette.indigo, width = 5, dash }: StrokeProps): ReactElement {
  return <path d={d} fill="none" stroke={color} strokeWidth={width} strokeDasharray={dash} />;
}

/** Round dots of one `size`, as a single path. */
export function Dots({
  points,
  color,
  size,
}: {
  points: readonly Point[];
  color: string;
  size: number;
}): ReactElement {
  return <Stroke d={points.map(([x, y]) => `M${x} ${y}h.1`).join('')} color={color} width={size} />;
}

interface NumeralProps {
  value: number | string;
  x?: number;
  y?: number;
  size: number;
  color?: string;
}

/** Digits centred on (`x`, `y`). */
export function Numeral({
  value,
  x = 0,
  y = 0,
  size,
  color = palette.indigo,
}: NumeralProps): ReactElement {
  return (
    <text
      x={x}
      y={y + size * 0.36}
      fontSize={size}
      fontFamily="sans-serif"
      fontWeight="bold"
      textAnchor="middle"
      fill={color}
    >
      {value}
    </text>
  );
}

const EMOJI_SIZE = 32;
const emojiSkinColors = { '#966661': palette.adultSkin, '#764c49': palette.skinShade };

interface EmojiProps extends Omit<Placement, 'scale'> {
  name: keyof typeof fluentEmoji.icons;
  size?: number;
  /** Maps a fill of the original, in lower case, to its replacement. */
  recolor?: Record<string, string>;
}

/** A Fluent emoji centred on (`x`, `y`); by default it fills the scene. */
export function Emoji({
  name,
  x = 100,
  y = 100,
  size = 150,
  recolor,
  ...placement
}: EmojiProps): ReactElement {
  const replacements: Record<string, string> = { ...emojiSkinColors, ...recolor };
  const body = fluentEmoji.icons[name].body.replace(
    /#[\da-f]{3,6}\b/g,
    (color) => replacements[color] ?? color,
  );
  return (
    <Group x={x} y={y} scale={size / EMOJI_SIZE} {...placement}>
      <g transform="translate(-16 -16)" dangerouslySetInnerHTML={{ __html: body }} />
    </Group>
  );
}
