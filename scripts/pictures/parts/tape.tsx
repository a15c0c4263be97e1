import type { ReactElement } from 'react';

import { Group, Numeral, Stroke, type Placement } from './canvas';
import { palette, statusColors, type StatusColor } from './palette';

const { ink, white } = palette;
const YELLOW_FROM_MM = 115;
const GREEN_FROM_MM = 125;

interface TapeBandProps extends Placement {
  status?: StatusColor;
  /** Whether the tail hangs out to the right. */
  hasTail?: boolean;
}

/** A tape around a vertical limb that is 30 wide, centred on the origin. */
export function TapeBand({
  status = 'green',
  hasTail = true,
  ...placement
}: TapeBandProps): ReactElement {
  return (
    <Group {...placement}>
      {hasTail && <path d="M12-5h36v10H12z" fill={white} />}
      {hasTail && <Stroke d="M16-4h31M16 4h31" color={statusColors[status]} width={2.5} />}
      <path d="M-16-9q16 3 32 0V8q-16 3-32 0z" fill={white} />
      <rect x={-9} y={-3.5} width={18} height={9} rx={1} fill={statusColors[status]} />
      <path d="M-2.5-7h5L0-3zM-2.5 9h5L0 5z" fill={ink} />
    </Group>
  );
}

/** The head of a Kula tape, 160 × 104, with `valueMm`, a multiple of 5, between its two arrows. */
export function TapeWindow({
  valueMm,
  ...placement
}: Placement & { valueMm: number }): ReactElement {
  const halfWidth = 60;
  const unitsPerMm = 5;
  const toX = (millimetres: number): number =>
    Math.max(-halfWidth, Math.min(halfWidth, (millimetres - valueMm) * unitsPerMm));
  const bands = [
    [statusColors.red, -halfWidth, toX(YELLOW_FROM_MM)],
    [statusColors.yellow, toX(YELLOW_FROM_MM), toX(GREEN_FROM_MM)],
    [statusColors.green, toX(GREEN_FROM_MM), halfWidth],
  ] as const;
  const ticks = Array.from({ length: 23 }, (_, index) => valueMm - 11 + index);
  return (
    <Group {...placement}>
      <rect x={-78} y={-54} width={156} height={108} rx={12} fill={white} />
      {bands
        .filter(([, start, end]) => end > start)
        .map(([color, start, end]) => (
          <path
            key={color}
            d={`M${start}-34H${end}v21H${start}zM${start} 13H${end}v21H${start}z`}
            fill={color}
          />
        ))}
      <Stroke
        d={ticks
          .map((tick) => {
            const length = tick % 5 === 0 ? 13 : 6;
            return `M${toX(tick)}-34v${length}M${toX(tick)} 34v${-length}`;
          })
          .join('')}
        color={ink}
        width={1.2}
      />
      <Numeral value={valueMm} size={24} color={ink} />
      <Stroke d="M-60-34H60v68H-60zM-69-36v72M69-36v72" color={palette.slate} width={2} />
      <path d="M-9-50H9L0-34zM-9 50H9L0 34z" fill={ink} />
    </Group>
  );
}

/** The wide head and two-edged tail of a Kula tape, starting at the origin and 190 long. */
export function KulaTape(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <path
        d="M6-30h66l14 14h104v32H86L72 30H6l-6-6v-48z"
        fill={white}
        stroke={palette.steel}
        strokeWidth={1.5}
      />
      <path d="M92-16h32v9H92zM92 7h32v9H92z" fill={statusColors.red} />
      <path d="M124-16h16v9h-16zM124 7h16v9h-16z" fill={statusColors.yellow} />
      <path d="M140-16h50v9h-50zM140 7h50v9h-50z" fill={statusColors.green} />
      <rect x={16} y={-13} width={42} height={26} fill={palette.mist} />
      <path d="M32-22h10l-5 9zM32 22h10l-5-9z" fill={ink} />
      <Stroke d="M15-22h10m24 0h10M15 22h10m24 0h10" color={ink} width={5} />
      <Stroke d="M9-14v28M65-14v28" color={ink} width={1.5} />
      {[100, 120, 140].map((value, index) => (
        <Numeral key={value} value={value} x={104 + index * 30} size={11} color={ink} />
      ))}
    </Group>
  );
}
