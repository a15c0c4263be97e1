import type { ReactElement } from 'react';

import { Dots, Emoji, Group, Stroke, type Placement, type Point } from './canvas';
import { palette } from './palette';

const { white, leaf, darkLeaf, bark } = palette;
const GOLDEN_ANGLE = 2.39996;

/** `count` points spread evenly over an ellipse that is centred on the origin. */
export function scatterPoints(count: number, radiusX: number, radiusY: number): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const distance = Math.sqrt((index + 0.5) / count);
    const angle = (index + 1) * GOLDEN_ANGLE;
    return [
      Math.round(Math.cos(angle) * distance * radiusX),
      Math.round(Math.sin(angle) * distance * radiusY),
    ];
  });
}

/** A heap of flour, 90 wide, standing on the origin. */
export function FlourHeap({ color, ...placement }: Placement & { color: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-42-6Q-14-50 0-50T42-6z" fill={color} />
      <path d="M-48-8h96q-6 14-20 14h-56q-14 0-20-14" fill={palette.blue} />
    </Group>
  );
}

interface SeedHeapProps extends Placement {
  color: string;
  shade: string;
  seedSize?: number;
}

/** A heap of round seeds on a woven tray, 130 wide. */
function SeedHeap({ color, shade, seedSize = 13, ...placement }: SeedHeapProps): ReactElement {
  const step = seedSize + 1.5;
  const rowCount = Math.floor(66 / step);
  const seeds = Array.from({ length: rowCount }, (_, row) => {
    const seedCount = Math.round((104 / step) * Math.sqrt(1 - row / (rowCount - 0.6)));
    return Array.from({ length: seedCount }, (__, column): Point => [
      Math.round((column - (seedCount - 1) / 2) * step),
      Math.round(14 - row * step * 0.9),
    ]);
  }).flat();
  return (
    <Group {...placement}>
      <path d="M-52 22Q-46-30 0-32T52 22z" fill={shade} />
      <Dots points={seeds} color={color} size={seedSize} />
      <path d="M-64 20H64q-8 26-30 26h-68q-22 0-30-26" fill={palette.wood} />
      <Stroke d="M-62 22H62" color={bark} width={6} />
    </Group>
  );
}

/** A hand of three bananas whose fingers alternate between `colors`. */
export function BananaHand({
  colors,
  outline,
}: {
  colors: readonly [string, string];
  outline: string;
}): ReactElement {
  return (
    <>
      {[20, -2, -24].map((angle, index) => (
        <Group key={angle} x={44} y={-40} rotate={angle}>
          <path
            d="M0 0Q-26 56-102 50Q-96 76-56 76Q8 70 8 0z"
            fill={colors[index % 2]}
            stroke={outline}
            strokeWidth={2}
          />
        </Group>
      ))}
      <Stroke d="M48-38l2-16" color={bark} width={12} />
    </>
  );
}

const MILLET_FINGERS = 'M0 6Q-50-16-38-52M0 6Q-26-28-14-62M0 6Q20-30 14-64M0 6Q50-14 38-52';

/** Each food is centred on the origin and about 140 across. */
export const staples = {
  maize: <Emoji name="ear-of-corn" x={0} y={0} />,
  millet: (
    <>
      <Stroke d="M0 6v62M0 56Q20 30 40 30" color={leaf} width={7} />
      <Stroke d={MILLET_FINGERS} color="#8F5B34" width={18} />
      <Stroke d={MILLET_FINGERS} color="#D7A468" width={7} dash="0.1 10" />
    </>
  ),
  sorghum: (
    <>
      <Stroke d="M0 10v60" color={leaf} width={7} />
      <path d="M0 66Q8 28 50 30Q32 44 0 66M0 66Q-10 38-44 42Q-26 50 0 66" fill={darkLeaf} />
      <ellipse cy={-22} rx={26} ry={44} fill="#7E3322" />
      <Group y={-22}>
        <Dots points={scatterPoints(40, 28, 47)} color="#BE5B39" size={10} />
      </Group>
    </>
  ),
  rice: (
    <Emoji
      name="cooked-rice"
      x={0}
      y={0}
      size={140}
      recolor={{ '#f8312f': palette.blue, '#ca0b4a': palette.indigo }}
    />
  ),
  matooke: (
    <Group mirrored>
      <BananaHand colors={['#86BB52', leaf]} outline={darkLeaf} />
    </Group>
  ),
  cassava: (
    <>
      <path d="M-68 30Q-30-36 42-56l22-8-12 20Q14 16-68 30" fill={bark} />
      <Stroke d="M-30 4l6 10M-4-16l8 12M22-34l6 10" color={palette.wood} width={3} />
      <path d="M-26 22Q30 6 70 14Q40 52-18 64z" fill="#96623A" />
      <Stroke d="M14 24l4 14M38 22l2 8" color={palette.earth} width={3} />
      <circle cx={-22} cy={43} r={20} fill={white} stroke="#96623A" strokeWidth={5} />
      <Dots points={[[-22, 43]]} color={palette.earth} size={5} />
    </>
  ),
  sweetPotato: (
    <>
      <path d="M-68 22Q-52-40 16-48q26-2 48-14Q52 6-6 20q-30 6-62 2" fill="#A84A5E" />
      <Stroke d="M-30-10l6 8M0-28l6 8M26-34l4 7" color="#7F3045" width={3} />
      <path d="M8 8Q48 6 68 52Q30 68-4 58z" fill="#93394F" />
      <ellipse cx={4} cy={33} rx={23} ry={26} fill="#F79A45" stroke="#93394F" strokeWidth={4} />
    </>
  ),
  irishPotato: (
    <>
      <Emoji name="potato" x={-22} y={-16} size={108} />
      <Emoji name="potato" x={28} y={28} size={88} rotate={40} recolor={{ '#f3ad61': '#DF9A52' }} />
    </>
  ),
  soya: <SeedHeap color="#F6DFA4" shade="#C9A55C" seedSize={14} />,
  beans: <Emoji name="beans" x={0} y={0} size={140} />,
  pigeonPeas: (
    <>
      <Emoji name="pea-pod" x={30} y={-30} size={84} />
      <SeedHeap x={-6} y={18} scale={0.95} color="#DDB98A" shade="#9E7547" />
    </>
  ),
  greenGrams: <SeedHeap color="#7FA646" shade="#44652A" seedSize={10} />,
  groundnuts: (
    <>
      <Emoji name="peanuts" x={-18} y={-10} size={112} />
      <Stroke d="M22 40l8-8M48 22l3-10M46 50l10 2" color="#B9583F" width={20} />
    </>
  ),
  simsim: <SeedHeap color="#FFF5DC" shade="#D8B985" seedSize={6} />,
};
