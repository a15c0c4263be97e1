import type { ReactElement } from 'react';

import { Dots, Emoji, Group, Stroke, type Placement } from './canvas';
import { palette } from './palette';
import { BananaHand, scatterPoints, staples } from './staples';
import { Cup } from './tableware';

const { white, leaf, darkLeaf, ink } = palette;

function SmallFish(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <path
        d="M-52 0Q-24-24 34-4l18-12-5 16 5 16L34 4Q-24 24-52 0"
        fill="#AEB9CB"
        stroke="#66748F"
        strokeWidth={2.5}
      />
      <Stroke d="M-24 0H30" color={white} width={3} />
      <Dots points={[[-37, -2]]} color={ink} size={5} />
    </Group>
  );
}

function LeafBunch({ colors }: { colors: readonly [string, string] }): ReactElement {
  return (
    <>
      {[-42, 42, -20, 20, 0].map((angle, index) => (
        <Group key={angle} y={42} rotate={angle} scale={index === 4 ? 1.08 : 0.96}>
          <path
            d="M0-26Q-40-56 0-100Q40-56 0-26"
            fill={colors[index === 2 || index === 3 ? 0 : 1]}
          />
          <Stroke d="M0 24V-80M0-46l-10-12M0-56l10-12" color="#A9CF7F" width={3} />
        </Group>
      ))}
      <Stroke d="M-8 42H8" color={palette.wood} width={9} />
    </>
  );
}

const foods = {
  ...staples,
  milk: (
    <>
      <Cup x={-12} scale={1.55} />
      <Emoji name="cow" x={-12} y={4} size={70} />
    </>
  ),
  egg: (
    <>
      <Emoji name="egg" x={-24} y={-8} size={112} rotate={-10} />
      <Emoji name="egg" x={26} y={14} size={106} rotate={14} recolor={{ '#f3ad61': '#FFF8EA' }} />
    </>
  ),
  mukene: (
    <>
      <SmallFish x={-6} y={-38} rotate={-10} scale={1.1} />
      <SmallFish x={10} rotate={4} scale={1.1} mirrored />
      <SmallFish x={-6} y={38} rotate={-4} scale={1.1} />
    </>
  ),
  liver: (
    <>
      <ellipse cy={16} rx={74} ry={44} fill={white} />
      <path
        d="M-58 14Q-60-36-4-32Q40-42 60-18Q52 10 14 20Q-8 28-24 42Q-56 50-58 14"
        fill="#7B2D2B"
      />
      <Stroke d="M8-30Q16-6 8 18" color="#561C1D" width={3} />
      <Stroke d="M-44 0q4-18 24-20M26-22q12-2 18 2" color="#B0605A" />
    </>
  ),
  greens: <LeafBunch colors={[leaf, darkLeaf]} />,
  driedGreens: <LeafBunch colors={['#8C8A48', '#6B6C38']} />,
  pumpkin: (
    <>
      <Stroke d="M-8-42q-2-12 8-18" color={palette.bark} width={10} />
      <ellipse cx={-8} cy={-2} rx={60} ry={44} fill="#DB7628" />
      <ellipse cx={-8} cy={-2} rx={40} ry={44} fill={palette.orange} />
      <ellipse cx={-8} cy={-2} rx={16} ry={44} fill="#F7A24F" />
      <path d="M-8 32Q34 46 66 10Q72 62 28 62Q2 60-8 32" fill="#FFC561" />
      <Stroke d="M66 10Q72 62 28 62Q2 60-8 32" color={darkLeaf} />
    </>
  ),
  carrot: <Emoji name="carrot" x={0} y={0} recolor={{ '#00d26a': leaf }} />,
  tomato: (
    <Emoji
      name="tomato"
      x={0}
      y={0}
      size={136}
      recolor={{ '#f8312f': '#E4553A', '#00f397': leaf, '#008463': darkLeaf, '#00d26a': leaf }}
    />
  ),
  onion: (
    <>
      <path d="M-8-62H8Q8-42 32-30A54 48 0 1 1-32-30Q-8-42-8-62" fill="#B25A8E" />
      <Stroke
        d="M-6-36Q-52 12-14 52M6-36Q52 12 14 52M0-34V54M-8 58l-4 8M8 58l4 8M0 58v10"
        color="#7F3566"
        width={3}
      />
    </>
  ),
  avocado: <Emoji name="avocado" x={0} y={0} size={144} />,
  banana: <BananaHand colors={['#FAD45C', '#F2BC3A']} outline="#CE9426" />,
  mango: <Emoji name="mango" x={0} y={0} recolor={{ '#00d26a': leaf }} />,
  pawpaw: (
    <Group rotate={30}>
      <path
        d="M0-68Q24-68 30-30Q48 6 42 34Q34 68 0 68T-42 34Q-48 6-30-30Q-24-68 0-68"
        fill="#F7893F"
        stroke="#8DAE43"
        strokeWidth={6}
      />
      <Group y={14}>
        <ellipse rx={19} ry={36} fill="#FFC078" />
        <Dots points={scatterPoints(15, 13, 30)} color={ink} size={7} />
      </Group>
    </Group>
  ),
  oil: (
    <>
      <path
        d="M-11-54h22v16Q32-26 32-4V56q0 10-10 10h-44q-10 0-10-10V-4q0-22 21-34z"
        fill={white}
      />
      <path d="M-27-8h54V54q0 7-7 7h-40q-7 0-7-7z" fill="#F2BC3A" />
      <rect x={-14} y={-68} width={28} height={16} rx={4} fill={palette.blue} />
      <Emoji
        name="sunflower"
        x={0}
        y={26}
        size={46}
        recolor={{ '#f9c23c': white, '#fcd53f': white, '#ffb02e': white }}
      />
    </>
  ),
  ghee: (
    <>
      <path d="M-38-24Q-72 20-34 58h68Q72 20 38-24z" fill={palette.clay} />
      <Stroke
        d="M-44 18l11 12 11-12 11 12L0 18l11 12 11-12 11 12 11-12"
        color={palette.sand}
        width={3.5}
      />
      <ellipse cy={-26} rx={46} ry={18} fill="#9C4726" />
      <path d="M-37-24Q-20-52 0-50T37-24Q0-4-37-24" fill="#FBDD7E" />
      <Stroke d="M14-36l28-30" color={palette.bark} width={8} />
    </>
  ),
};

export type FoodName = keyof typeof foods;

/** A raw food, centred on the origin and about 140 across. */
export function Food({ name, ...placement }: Placement & { name: FoodName }): ReactElement {
  return <Group {...placement}>{foods[name]}</Group>;
}
