import type { ReactElement, ReactNode } from 'react';

import { Dots, Group, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Food, type FoodName } from '../parts/foods';
import { palette } from '../parts/palette';
import { scatterPoints } from '../parts/staples';
import { Bowl } from '../parts/tableware';

const { darkLeaf, white, sand, sky, lavender } = palette;
const BEAN_COLOR = '#7C3329';
const POSHO_COLOR = '#FFF9EC';

const drawFlecks = (color: string, size = 4, count = 16): ReactElement => (
  <Dots points={scatterPoints(count, 50, 17)} color={color} size={size} />
);
const drawDice = (color: string): ReactElement => (
  <Dots
    points={[
      [-24, -14],
      [8, 8],
      [28, -12],
    ]}
    color={color}
    size={7}
  />
);

const swirl = (
  <path
    d="M-40 4q10-20 52-16t24 18q-20 12-48 4q-10-12 24-10"
    fill="none"
    stroke={white}
    strokeOpacity={0.55}
    strokeWidth={4}
  />
);

function drawMash(color: string, fleckColor?: string): ReactElement {
  return (
    <>
      <path
        d="M-58 4q0-18 18-20q6-16 26-14q16-12 32 0q20 0 24 16q16 4 16 18Q0 40-58 4"
        fill={color}
      />
      <path
        d="M-34-4q8-10 18-6M2-20q10-4 16 4M14 4q10-10 22-4"
        fill="none"
        stroke={palette.bark}
        strokeOpacity={0.3}
        strokeWidth={3}
      />
      {fleckColor && (
        <Group y={-5} scale={0.9}>
          {drawFlecks(fleckColor, 5, 13)}
        </Group>
      )}
    </>
  );
}

/** A lump of posho or millet bread on the left of the bowl. */
function drawLump(color: string): ReactElement {
  return (
    <path
      d="M-58 4q-2-38 30-38T2 8Q-28 24-58 4"
      fill={color}
      stroke={palette.earth}
      strokeWidth={1.5}
    />
  );
}

const cassavaPieces = (
  <Stroke d="M-42-2l16-8M-8-14l20 2M-16 10l18-2M28 4l14-8" color="#FFF3D2" width={15} />
);

/** The dish in a bowl, under a row of its main `ingredients`. */
function drawRecipe(
  backdrop: string,
  ingredients: readonly FoodName[],
  color: string,
  surface: ReactNode,
): ReactElement {
  const spacing = ingredients.length === 2 ? 74 : 168 / ingredients.length;
  return (
    <Scene backdrop={backdrop}>
      {ingredients.map((name, index) => (
        <Food
          key={name}
          name={name}
          x={100 + (index - (ingredients.length - 1) / 2) * spacing}
          y={45}
          scale={Math.min(spacing / 145, 0.45)}
        />
      ))}
      <Bowl x={100} y={118} scale={1.08} food={color}>
        {surface}
      </Bowl>
    </Scene>
  );
}

export const recipePictures = {
  'recipe-maize-milk-porridge': drawRecipe(lavender, ['maize', 'milk'], '#F6E9CB', swirl),
  'recipe-groundnut-porridge': drawRecipe(sand, ['millet', 'groundnuts'], '#BC8C62', swirl),
  'recipe-mukene-porridge': drawRecipe(
    sky,
    ['maize', 'mukene'],
    '#EBDDBC',
    drawFlecks(palette.slate, 3.5, 26),
  ),
  'recipe-egg-porridge': drawRecipe(lavender, ['millet', 'egg'], '#D9AE62', swirl),
  'recipe-soya-porridge': drawRecipe(sky, ['soya', 'maize'], '#F3DDA6', swirl),
  'recipe-sorghum-milk-porridge': drawRecipe(sand, ['sorghum', 'milk'], '#BB785F', swirl),
  'recipe-kitobero': drawRecipe(
    sky,
    ['matooke', 'beans', 'mukene', 'greens'],
    '#D9B652',
    drawMash('#EDCE6B', darkLeaf),
  ),
  'recipe-matooke-groundnut': drawRecipe(
    lavender,
    ['matooke', 'groundnuts', 'tomato'],
    '#D49A8B',
    <Group y={-5} scale={0.75}>
      {drawMash('#F0D062')}
    </Group>,
  ),
  'recipe-bean-katogo': drawRecipe(
    sand,
    ['cassava', 'beans', 'tomato'],
    '#B9683F',
    <>
      {drawFlecks(BEAN_COLOR, 7, 22)}
      {cassavaPieces}
    </>,
  ),
  'recipe-mugoyo': drawRecipe(
    lavender,
    ['sweetPotato', 'beans'],
    '#875549',
    drawMash('#B98468', BEAN_COLOR),
  ),
  'recipe-sweet-potato-mash': drawRecipe(
    sky,
    ['sweetPotato', 'groundnuts', 'greens'],
    '#DB7B30',
    drawMash('#F59A48', darkLeaf),
  ),
  'recipe-pumpkin-mash': drawRecipe(lavender, ['pumpkin', 'milk'], '#E89F35', drawMash('#FBB94C')),
  'recipe-posho-beans': drawRecipe(
    sand,
    ['maize', 'beans', 'greens'],
    '#B9683F',
    <>
      {drawFlecks(BEAN_COLOR, 8, 20)}
      <Stroke d="M30-12l12 4M38 2l10-4" color={palette.leaf} width={8} />
      {drawLump(POSHO_COLOR)}
    </>,
  ),
  'recipe-lapena': drawRecipe(
    sky,
    ['pigeonPeas', 'simsim'],
    '#D3B283',
    drawFlecks('#A87F4E', 7, 18),
  ),
  'recipe-boo-kalo': drawRecipe(
    lavender,
    ['greens', 'millet', 'groundnuts'],
    '#8A9E55',
    <>
      {drawFlecks(darkLeaf, 6, 22)}
      {drawLump('#8A5D43')}
    </>,
  ),
  'recipe-cassava-odii': drawRecipe(
    sky,
    ['cassava', 'groundnuts', 'simsim'],
    '#A9713F',
    cassavaPieces,
  ),
  'recipe-mukene-stew': drawRecipe(
    sand,
    ['mukene', 'tomato', 'onion'],
    '#D2643C',
    <>
      {drawFlecks('#C5CCD9', 4, 26)}
      {drawLump(POSHO_COLOR)}
    </>,
  ),
  'recipe-egg-dodo': drawRecipe(
    lavender,
    ['egg', 'greens', 'tomato'],
    '#EBBE45',
    <>
      {drawMash('#FBDB6B', darkLeaf)}
      {drawDice('#E4553A')}
    </>,
  ),
  'recipe-rice-green-grams': drawRecipe(
    sky,
    ['rice', 'greenGrams', 'carrot'],
    '#E6D9B8',
    <>
      {drawMash('#F7EED6', '#6E9640')}
      {drawDice(palette.orange)}
    </>,
  ),
  'recipe-liver-potato': drawRecipe(
    sand,
    ['liver', 'irishPotato', 'tomato'],
    '#B58D5F',
    drawMash('#D3AE7C', '#7B2D2B'),
  ),
  'recipe-fruit-mash': drawRecipe(lavender, ['avocado', 'banana'], '#AFC56C', drawMash('#CFDF8E')),
} satisfies PictureSet;
