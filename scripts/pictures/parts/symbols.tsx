import type { ReactElement, ReactNode } from 'react';

import { Dots, Group, Numeral, Stroke, type Placement, type Point } from './canvas';
import { palette } from './palette';

const { indigo, white, ink } = palette;

const badgeGlyphs = {
  tick: 'M-9 1l6 6 12-13',
  cross: 'M-8-8L8 8M8-8L-8 8',
  alert: 'M0-11V2M0 11h.1',
  question: 'M-6-6q1-6 7-5t4 7q-1 2-5 5v2M0 11h.1',
  plus: 'M0-10v20M-10 0h20',
};

/** A round badge of radius 22. */
export function Badge({
  glyph,
  ...placement
}: Placement & { glyph: keyof typeof badgeGlyphs }): ReactElement {
  return (
    <Group {...placement}>
      <circle r={22} fill={glyph === 'cross' ? ink : indigo} stroke={white} strokeWidth={3} />
      <Stroke d={badgeGlyphs[glyph]} color={white} width={5.5} />
    </Group>
  );
}

export function NumberBadge({
  value,
  ...placement
}: Placement & { value: number | string }): ReactElement {
  return (
    <Group {...placement}>
      <circle r={22} fill={indigo} stroke={white} strokeWidth={3} />
      <Numeral value={value} size={String(value).length > 2 ? 17 : 26} color={white} />
    </Group>
  );
}

export function Arrow({
  from,
  to,
  color = indigo,
  width = 6,
}: {
  from: Point;
  to: Point;
  color?: string;
  width?: number;
}): ReactElement {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const head = width * 1.6;
  return (
    <Group x={to[0]} y={to[1]} rotate={Math.round((Math.atan2(deltaY, deltaX) * 180) / Math.PI)}>
      <Stroke
        d={`M${-Math.hypot(deltaX, deltaY)} 0H0M${-head} ${-head}L0 0L${-head} ${head}`}
        color={color}
        width={width}
      />
    </Group>
  );
}

/** A prohibition ring over the whole scene. */
export function Prohibition(): ReactElement {
  return <Stroke d="M41 41a83 83 0 0 1 118 118A83 83 0 0 1 41 41L159 159" color={ink} width={9} />;
}

export function Sparkle({
  color = palette.amber,
  ...placement
}: Placement & { color?: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12" fill={color} />
    </Group>
  );
}

export function Heart({
  color = palette.rose,
  ...placement
}: Placement & { color?: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M0 13C-24-2-10-20 0-7C10-20 24-2 0 13" fill={color} />
    </Group>
  );
}

export function Drop({
  color = palette.water,
  ...placement
}: Placement & { color?: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M0-11Q8-1 8 3A8 8 0 0 1-8 3Q-8-1 0-11" fill={color} />
    </Group>
  );
}

export function SoundWaves(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M0-10q7 10 0 20M12-20q14 20 0 40" width={6} />
    </Group>
  );
}

/** A 120 × 120 calendar page; `children` replace its grid of days. */
export function Calendar({
  children,
  ...placement
}: Placement & { children?: ReactNode }): ReactElement {
  const days = [-6, 17, 40].flatMap((y) => [-36, -12, 12, 36].map((x): Point => [x, y]));
  return (
    <Group {...placement}>
      <rect x={-60} y={-58} width={120} height={118} rx={16} fill={white} />
      <path d="M-60-26v-16q0-16 16-16h88q16 0 16 16v16z" fill={palette.blue} />
      <Stroke d="M-30-65v18M30-65v18" width={9} />
      {children ?? (
        <>
          <Dots points={days} color={palette.mist} size={13} />
          <circle cx={12} cy={17} r={12} fill={palette.orange} />
        </>
      )}
    </Group>
  );
}

/** A speech bubble of 80 × 60 whose tail points down and to the left. */
export function SpeechBubble({
  children,
  ...placement
}: Placement & { children?: ReactNode }): ReactElement {
  return (
    <Group {...placement}>
      <path
        d="M-22-30h44q18 0 18 18v24q0 18-18 18h-32l-20 14 3-15q-13-3-13-17v-24q0-18 18-18"
        fill={white}
      />
      {children ?? (
        <Dots
          points={[
            [-19, 0],
            [0, 0],
            [19, 0],
          ]}
          color={indigo}
          size={11}
        />
      )}
    </Group>
  );
}
