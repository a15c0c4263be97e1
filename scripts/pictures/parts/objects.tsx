import type { ReactElement, ReactNode } from 'react';

import { Dots, Group, Stroke, type Placement } from './canvas';
import { palette } from './palette';

const { indigo, white, blue, wood } = palette;
type ContainerProps = Placement & { children?: ReactNode };

/** A phone of 88 × 150, with `children` on its screen. */
export function Phone({ children, ...placement }: ContainerProps): ReactElement {
  return (
    <Group {...placement}>
      <rect x={-44} y={-75} width={88} height={150} rx={16} fill={indigo} />
      <rect x={-37} y={-64} width={74} height={122} rx={8} fill={white} />
      <Stroke d="M-9 66H9" color={palette.periwinkle} width={4} />
      {children}
    </Group>
  );
}

/** A cloud of 140 × 90. */
export function Cloud({
  color = white,
  ...placement
}: Placement & { color?: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-40 42a30 30 0 0 1-4-60a42 42 0 0 1 81-6a33 33 0 0 1 1 66z" fill={color} />
    </Group>
  );
}

/** A clipboard of 60 × 78. */
export function Clipboard({ children, ...placement }: ContainerProps): ReactElement {
  return (
    <Group {...placement}>
      <rect x={-30} y={-39} width={60} height={78} rx={7} fill={wood} />
      <rect x={-25} y={-32} width={50} height={66} rx={3} fill={white} />
      <Stroke d="M-8-36H8" color={palette.slate} width={10} />
      {children ?? (
        <>
          <Stroke d="M-18-15l4 4 6-8M-18 3l4 4 6-8M-18 21l4 4 6-8" width={3} />
          <Stroke d="M0-14h17M0 4h17M0 22h17" color={palette.mist} width={4} />
        </>
      )}
    </Group>
  );
}

/** A round thatched house, 100 wide, standing on the origin. */
export function Hut(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-37-46h74V-2q-37 6-74 0z" fill={palette.clay} />
      <path d="M-11 1v-22a11 11 0 0 1 22 0V1z" fill={palette.ink} />
      <path d="M0-94L52-42q-52 12-104 0z" fill="#DDA552" stroke="#DDA552" strokeWidth={4} />
      <Stroke d="M-10-70l-18 24M0-66v22M10-70l18 24" color={wood} width={2.5} />
    </Group>
  );
}

/** An acacia, 100 wide, standing on the origin. */
export function Tree(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M0 0V-40l-20-30M0-40l18-32" color={palette.bark} width={7} />
      <Stroke d="M-40-70h80" color={palette.darkLeaf} width={18} />
      <Stroke d="M-24-83h46" color={palette.leaf} width={20} />
    </Group>
  );
}

/** A single-storey health centre, 160 wide, standing on the origin. */
export function HealthCentre(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-70-62H70V0H-70z" fill={white} />
      <path d="M-70-12H70V0H-70z" fill={palette.periwinkle} />
      <path d="M-62-90H62l18 30H-80z" fill={blue} stroke={blue} strokeWidth={4} />
      <path d="M-14-44h28V0h-28z" fill={indigo} />
      <path d="M-56-44h26v22h-26zM30-44h26v22H30z" fill={palette.water} />
      <circle cy={-86} r={26} fill={white} stroke={indigo} strokeWidth={4} />
      <Stroke d="M0-99v26M-13-86h26" width={10} />
    </Group>
  );
}

/** A three-storey hospital, 160 wide, standing on the origin. */
export function Hospital(placement: Placement): ReactElement {
  const windows = [-78, -54, -30].map((y) => `M-70 ${y}h20v14h-20zM50 ${y}h20v14H50z`).join('');
  return (
    <Group {...placement}>
      <path d="M-80-90H80V0H-80z" fill={palette.periwinkle} />
      <path d="M-40-136h80V0h-80z" fill={white} />
      <path d={windows} fill={white} />
      <path
        d="M-28-78h22v14h-22zM6-78h22v14H6zM-28-56h22v14h-22zM6-56h22v14H6z"
        fill={palette.water}
      />
      <path d="M-16-30h32V0h-32z" fill={indigo} />
      <Stroke d="M0-122v28M-14-108h28" width={11} />
      <Stroke d="M-42-138h84" color={blue} width={7} />
    </Group>
  );
}

/** A woven mat, 176 wide. */
export function Mat(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <rect x={-88} y={-34} width={176} height={68} rx={10} fill={palette.earth} />
      <Stroke d="M-76-32v64M76-32v64M-68-32v64M68-32v64" color={palette.clay} width={3} />
    </Group>
  );
}

/** A sachet of therapeutic food, 56 × 76. */
export function Sachet(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-28-38h56q-5 38 0 76h-56q5-38 0-76" fill={white} />
      <path d="M-28-38h56l-1 13h-54zM-27 25h54l1 13h-56z" fill={palette.clay} />
      <Dots
        points={[
          [-7, 6],
          [6, -6],
        ]}
        color={palette.amber}
        size={21}
      />
      <Dots
        points={[
          [-9, 6],
          [-3, 9],
          [5, -9],
          [9, -4],
        ]}
        color={wood}
        size={3}
      />
    </Group>
  );
}
