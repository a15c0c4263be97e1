import type { ReactElement, ReactNode } from 'react';

import { Emoji, Group, Scene, Stroke, type PictureSet, type Placement } from '../parts/canvas';
import { Food, type FoodName } from '../parts/foods';
import { Cloud, Hut, Tree } from '../parts/objects';
import { palette } from '../parts/palette';

const { sand, sky, leaf, darkLeaf, wood } = palette;
const HORIZON_Y = 112;

/** A woven grain store on stilts, standing on the origin. */
function Granary(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M-16 0v-16M16 0v-16" color={palette.bark} />
      <path d="M-22-52h44q8 22-2 38h-40q-10-16-2-38" fill={wood} />
      <Stroke d="M-22-38h44M-21-26h42" color={palette.earth} width={2.5} />
      <path d="M0-84L34-48Q0-42-34-48z" fill="#DDA552" />
    </Group>
  );
}

interface CropRowProps {
  height: number;
  color: string;
  /** The colour of the ripe head on each stalk. */
  headColor?: string;
}

function CropRow({ height, color, headColor }: CropRowProps): ReactElement {
  const positions = [22, 53, 84, 115, 146, 177];
  const drawEach = (draw: (x: number) => string): string => positions.map(draw).join('');
  return (
    <>
      <Stroke
        d={drawEach(
          (x) => `M${x} ${HORIZON_Y}v${-height}m0 ${height * 0.8}q-4-12-12-11m12 6q4-12 12-11`,
        )}
        color={color}
        width={3.5}
      />
      {headColor && (
        <Stroke
          d={drawEach((x) => `M${x} ${HORIZON_Y - height}v-10`)}
          color={headColor}
          width={11}
        />
      )}
    </>
  );
}

const sun = <Emoji name="sun" x={46} y={36} size={54} />;
const rain = (
  <>
    <Cloud x={62} y={36} scale={0.48} color={palette.periwinkle} />
    <Cloud x={138} y={38} scale={0.52} color={palette.blue} />
    <Stroke
      d="M44 64l-3 9M66 66l-3 9M88 62l-3 9M116 68l-3 9M138 68l-3 9M160 68l-3 9"
      color={palette.water}
      width={4}
    />
  </>
);
const grass = <path d={`M0 ${HORIZON_Y + 4}v-14q50-18 100-4t100-4v22z`} fill="#A9CF7F" />;

/** A `landscape` behind the season's `foods`. */
function drawGuide(
  backdrop: string,
  landscape: ReactNode,
  foods: readonly FoodName[],
): ReactElement {
  const spacing = 176 / foods.length;
  return (
    <Scene backdrop={backdrop} groundY={HORIZON_Y}>
      {landscape}
      <rect x={8} y={122} width={184} height={64} rx={28} fill={palette.paper} />
      {foods.map((name, index) => (
        <Food
          key={name}
          name={name}
          x={12 + (index + 0.5) * spacing}
          y={154}
          scale={Math.min(spacing / 146, 0.38)}
        />
      ))}
    </Scene>
  );
}

export const guidePictures = {
  'guide-bimodal-dry': drawGuide(
    sand,
    <>
      {sun}
      <Hut x={92} y={115} scale={0.55} />
      <Granary x={152} y={116} />
    </>,
    ['beans', 'maize', 'cassava', 'sweetPotato'],
  ),
  'guide-bimodal-first-rains': drawGuide(
    sky,
    <>
      {rain}
      <CropRow height={10} color={leaf} />
    </>,
    ['greens', 'cassava', 'avocado', 'milk'],
  ),
  'guide-bimodal-first-harvest': drawGuide(
    sky,
    <>
      {sun}
      {grass}
      <CropRow height={32} color={darkLeaf} headColor={palette.amber} />
    </>,
    ['beans', 'maize', 'matooke', 'pumpkin'],
  ),
  'guide-bimodal-second-rains': drawGuide(
    sky,
    <>
      {grass}
      {rain}
      <CropRow height={26} color={darkLeaf} />
    </>,
    ['greens', 'beans', 'sweetPotato'],
  ),
  'guide-bimodal-second-harvest': drawGuide(
    sky,
    <>
      {sun}
      {grass}
      <Food name="maize" x={138} y={62} scale={0.5} />
      <Emoji name="basket" x={138} y={80} size={78} />
      <Food name="soya" x={66} y={94} scale={0.5} />
    </>,
    ['beans', 'maize', 'groundnuts', 'mango'],
  ),
  'guide-karamoja-lean': drawGuide(
    sand,
    <>
      <Cloud x={56} y={38} scale={0.42} color={palette.mist} />
      <Tree x={150} y={114} scale={0.75} />
      <Emoji name="cow" x={72} y={88} size={66} />
    </>,
    ['greens', 'milk', 'sorghum'],
  ),
  'guide-karamoja-green-harvest': drawGuide(
    sky,
    <>
      <Cloud x={56} y={38} scale={0.42} />
      {grass}
      <Tree x={146} y={100} scale={0.75} />
      <CropRow height={26} color={darkLeaf} />
    </>,
    ['maize', 'pumpkin', 'beans'],
  ),
  'guide-karamoja-main-harvest': drawGuide(
    sand,
    <>
      {sun}
      <CropRow height={34} color={leaf} headColor="#BE5B39" />
    </>,
    ['sorghum', 'millet', 'greenGrams', 'groundnuts'],
  ),
  'guide-karamoja-dry': drawGuide(
    sand,
    <>
      {sun}
      <Tree x={146} y={114} scale={0.85} />
      <Granary x={84} y={116} scale={0.7} />
    </>,
    ['sorghum', 'beans', 'driedGreens'],
  ),
} satisfies PictureSet;
