import type { ReactElement, ReactNode } from 'react';

import { Emoji, Group, Stroke, type Placement } from './canvas';
import { palette } from './palette';

const { white, steel, slate } = palette;
export const PORRIDGE_COLOR = '#FBEBC4';
export const THICK_PORRIDGE_COLOR = '#E9B765';

interface VesselProps extends Placement {
  /** The colour of the contents. */
  food?: string;
  /** Drawn on the surface of the contents, whose centre is the origin. */
  children?: ReactNode;
}

/** A bowl, 140 wide, seen from slightly above. */
export function Bowl({
  food = PORRIDGE_COLOR,
  color = palette.blue,
  children,
  ...placement
}: VesselProps & { color?: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-70 0q2 44 42 58v6h56v-6Q68 44 70 0z" fill={color} />
      <Stroke d="M-48 35q48 22 96 0" color={white} width={4} dash="0.1 11" />
      <ellipse rx={70} ry={30} fill={white} />
      <ellipse rx={63} ry={24} fill={food} />
      {children}
    </Group>
  );
}

/** A spoon, 90 long, whose bowl is at the origin and whose handle points right. */
export function Spoon({ food, ...placement }: Omit<VesselProps, 'children'>): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M12 0h58" color={slate} width={7} />
      <ellipse rx={19} ry={11} fill={slate} />
      <ellipse cy={food ? -4 : -1} rx={15} ry={food ? 10 : 7} fill={food ?? steel} />
    </Group>
  );
}

/** An open cup, 64 × 70, filled to `level` (0 to 1). */
export function Cup({
  food = white,
  level = 0.85,
  ...placement
}: Omit<VesselProps, 'children'> & { level?: number }): ReactElement {
  const surfaceY = 30 - 62 * level;
  return (
    <Group {...placement}>
      <Stroke d="M32-20q22-2 21 17T32 16" color={palette.blue} width={7} />
      <path
        d="M-32-35h64v58q0 12-12 12h-40q-12 0-12-12z"
        fill={palette.mist}
        stroke={palette.blue}
        strokeWidth={5}
      />
      <path d={`M-29 ${surfaceY}h58V23q0 9-9 9h-40q-9 0-9-9z`} fill={food} />
    </Group>
  );
}

export function Steam(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke
        d="M-24 0q-8-8 0-15t0-15M0-4q-8-8 0-15t0-15M24 0q-8-8 0-15t0-15"
        color={white}
        width={5}
      />
    </Group>
  );
}

/** A saucepan, 120 wide, on a three-stone fire that reaches y = 90. */
export function CookingPot({
  food = PORRIDGE_COLOR,
  children,
  ...placement
}: VesselProps): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M-28 86l56-8M28 86l-56-8" color={palette.bark} width={8} />
      <path d="M-52 0h104v34q0 20-22 20h-60q-22 0-22-20z" fill={steel} />
      <Stroke d="M-48 66v10M48 66v10" color={slate} width={26} />
      <Emoji name="fire" x={0} y={62} size={46} />
      <ellipse rx={60} ry={20} fill="#DEDDE8" />
      <ellipse rx={50} ry={14} fill={food} />
      {children}
    </Group>
  );
}

/** An open sack, 100 × 120, heaped with `food`. */
export function Sack({ food = white, children, ...placement }: VesselProps): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-42-18Q-20-58 0-58T42-18z" fill={food} />
      <path d="M-42-14h84q14 44 6 66q-48 14-96 0q-8-22 6-66" fill="#D9B27C" />
      <Stroke d="M-42-16q42 10 84 0" color={palette.wood} width={15} />
      {children}
    </Group>
  );
}

/** A domed lid, 120 wide, whose rim is centred on the origin. */
export function Lid(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M-9-26v-7H9v7" color={palette.indigo} width={6} />
      <path d="M-60 0Q-48-28 0-28T60 0a60 20 0 0 1-120 0" fill="#9694AD" />
      <Stroke d="M-38-8q10-10 24-11" color={white} width={4} />
    </Group>
  );
}

/** A capped jerrycan, 64 × 90, with its spout at the top left. */
export function Jerrycan(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M-2-32v-10h22l6 14" color="#DFA02F" width={7} />
      <rect x={-29} y={-46} width={17} height={18} rx={3} fill={palette.indigo} />
      <rect x={-32} y={-34} width={64} height={80} rx={11} fill="#F2BC3A" />
      <Stroke d="M-16-16l32 44M16-16l-32 44" color="#DFA02F" />
    </Group>
  );
}
