import type { ReactElement } from 'react';

import { Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Food, type FoodName } from '../parts/foods';
import { palette } from '../parts/palette';
import { FlourHeap } from '../parts/staples';
import { Bowl, Spoon } from '../parts/tableware';

function drawFood(name: FoodName): ReactElement {
  return (
    <Scene>
      <Food name={name} x={100} y={100} scale={1.1} />
    </Scene>
  );
}

function drawWithFlour(name: FoodName, flourColor: string): ReactElement {
  return (
    <Scene>
      <Food name={name} x={76} y={90} scale={0.95} />
      <FlourHeap x={138} y={168} scale={0.92} color={flourColor} />
    </Scene>
  );
}

function drawWithPaste(name: FoodName, pasteColor: string): ReactElement {
  return (
    <Scene>
      <Food name={name} x={84} y={76} scale={0.95} />
      <Bowl x={130} y={142} scale={0.62} food={pasteColor}>
        <Stroke d="M-30 2q20-20 50-6q8 12-22 12" color={palette.earth} />
      </Bowl>
    </Scene>
  );
}

export const ingredientPictures = {
  'ingredient-maize': drawWithFlour('maize', palette.white),
  'ingredient-millet': drawWithFlour('millet', '#B98E6A'),
  'ingredient-sorghum': drawWithFlour('sorghum', '#CF9179'),
  'ingredient-soya': drawWithFlour('soya', '#FBEBC4'),
  'ingredient-groundnuts': drawWithPaste('groundnuts', '#B9764A'),
  'ingredient-simsim': drawWithPaste('simsim', '#A98558'),
  'ingredient-oil': (
    <Scene>
      <Food name="oil" x={76} y={98} scale={1.1} />
      <Spoon x={138} y={152} rotate={-62} food="#F2BC3A" />
    </Scene>
  ),
  'ingredient-rice': drawFood('rice'),
  'ingredient-matooke': drawFood('matooke'),
  'ingredient-cassava': drawFood('cassava'),
  'ingredient-sweet-potato': drawFood('sweetPotato'),
  'ingredient-irish-potato': drawFood('irishPotato'),
  'ingredient-beans': drawFood('beans'),
  'ingredient-pigeon-peas': drawFood('pigeonPeas'),
  'ingredient-green-grams': drawFood('greenGrams'),
  'ingredient-milk': drawFood('milk'),
  'ingredient-egg': drawFood('egg'),
  'ingredient-mukene': drawFood('mukene'),
  'ingredient-liver': drawFood('liver'),
  'ingredient-greens': drawFood('greens'),
  'ingredient-pumpkin': drawFood('pumpkin'),
  'ingredient-carrot': drawFood('carrot'),
  'ingredient-tomato': drawFood('tomato'),
  'ingredient-onion': drawFood('onion'),
  'ingredient-avocado': drawFood('avocado'),
  'ingredient-banana': drawFood('banana'),
  'ingredient-mango': drawFood('mango'),
  'ingredient-pawpaw': drawFood('pawpaw'),
  'ingredient-ghee': drawFood('ghee'),
} satisfies PictureSet;
