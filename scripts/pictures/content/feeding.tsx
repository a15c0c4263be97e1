import type { ReactElement } from 'react';

import { villagePictures } from '../app/village';
import {
  Dots,
  Emoji,
  Group,
  Scene,
  Stroke,
  type PictureSet,
  type Placement,
} from '../parts/canvas';
import { Food } from '../parts/foods';
import { palette } from '../parts/palette';
import { Adult, Child } from '../parts/people';
import { Drop, Heart } from '../parts/symbols';
import { Bowl, Cup, Spoon, Steam, THICK_PORRIDGE_COLOR } from '../parts/tableware';

const { sand, white, amber, adultSkin, skinLight } = palette;
const THIN_PORRIDGE_COLOR = '#FFF8E6';

/** A baby's head in profile, facing left. */
function NursingHead(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <circle r={16} fill={skinLight} />
      <Dots
        points={[
          [-14, -6],
          [-14, 1],
        ]}
        color={skinLight}
        size={6}
      />
      <path d="M-3-16A16 16 0 0 1 12 11Q12-8-3-16" fill={palette.ink} />
      <Stroke d="M-9-8q2 3 6 1" color={palette.ink} width={1.5} />
      <Stroke d="M3 1q5 1 1 6M-16-1h4" color={palette.skinShade} width={1.5} />
    </Group>
  );
}

export const feedingPictures = {
  breastfeeding: (
    <Scene backdrop={sand}>
      <Adult
        role="mother"
        expression="content"
        headTilt={12}
        x={92}
        y={84}
        scale={1.3}
        leftArm={[
          [-36, 50],
          [-34, 62],
        ]}
        rightArm={[
          [54, 44],
          [44, 70],
        ]}
        lap={
          <>
            <path d="M2 24q10-6 20-2q6 10 2 22Q6 52 1 38z" fill={adultSkin} />
            <Stroke d="M-22 64l-18 2-4-6" color={skinLight} width={10} />
            <Stroke d="M18 63L-16 62" color={palette.periwinkle} width={25} />
            <NursingHead x={35} y={46} />
            <Stroke d="M14 60L4 52l-2-8" color={skinLight} width={7} />
            <Stroke d="M-34 64q10 16 50 11" color={adultSkin} width={12} />
          </>
        }
      />
      <Heart x={162} y={66} />
    </Scene>
  ),
  'feeding-child': villagePictures.feeding,
  'porridge-thick': (
    <Scene>
      <Bowl x={100} y={134} scale={0.85} food={THICK_PORRIDGE_COLOR} />
      <Group x={76} y={74} rotate={-22} scale={1.55}>
        <Spoon />
        <path d="M-17 0q-2-20 15-21t19 19Q0 10-17 0" fill={THICK_PORRIDGE_COLOR} />
      </Group>
    </Scene>
  ),
  'porridge-thin': (
    <Scene>
      <Bowl x={100} y={134} scale={0.85} food={THIN_PORRIDGE_COLOR}>
        <Stroke d="M-52 0q18 14 38 0" color={palette.earth} width={3} />
      </Bowl>
      <Spoon x={88} y={60} rotate={-22} scale={1.35} />
      <Stroke d="M94 57Q70 62 70 80v52" color={THIN_PORRIDGE_COLOR} width={9} />
      <Drop x={90} y={92} scale={0.7} color={white} />
      <Drop x={52} y={100} scale={0.6} color={white} />
    </Scene>
  ),
  'amount-spoons': (
    <Scene>
      {[52, 102, 152].map((y) => (
        <Spoon key={y} x={60} y={y} scale={1.5} rotate={-6} food={THICK_PORRIDGE_COLOR} />
      ))}
    </Scene>
  ),
  'amount-half-cup': (
    <Scene>
      <Cup x={86} y={100} scale={1.7} level={0.5} food={THICK_PORRIDGE_COLOR} />
    </Scene>
  ),
  'amount-full-cup': (
    <Scene>
      <Cup x={86} y={100} scale={1.7} level={1} food={THICK_PORRIDGE_COLOR} />
    </Scene>
  ),
  'food-groups': (
    <Scene backdrop={sand}>
      <circle cx={100} cy={100} r={88} fill={white} stroke={palette.blue} strokeWidth={5} />
      <Food name="matooke" x={100} y={46} scale={0.4} />
      <Food name="beans" x={148} y={74} scale={0.32} />
      <Emoji name="egg" x={148} y={126} size={46} />
      <Food name="mukene" x={100} y={154} scale={0.36} />
      <Food name="greens" x={52} y={128} scale={0.36} />
      <Food name="mango" x={52} y={74} scale={0.33} />
    </Scene>
  ),
  'open-cup': (
    <Scene>
      <Child
        kind="girl"
        expression="content"
        x={100}
        y={118}
        scale={1.8}
        leftArm={[
          [-30, 26],
          [-16, 8],
        ]}
        rightArm={[
          [30, 26],
          [17, 8],
        ]}
      >
        <Cup y={4} scale={0.38} />
      </Child>
    </Scene>
  ),
  'feeding-bottle': (
    <Scene>
      <Emoji name="baby-bottle" size={156} />
    </Scene>
  ),
  'soda-and-tea': (
    <Scene>
      <path
        d="M54 32h18q0 30 15 48v84q0 10-10 10H49q-10 0-10-10V80q15-18 15-48"
        fill={palette.orange}
      />
      <Stroke d="M55 28h16" width={9} />
      <path d="M39 100h48v40H39z" fill={white} />
      <Dots
        points={[
          [54, 126],
          [64, 112],
          [73, 126],
          [62, 78],
          [68, 156],
          [54, 152],
        ]}
        color={amber}
        size={9}
      />
      <Cup x={132} y={144} scale={0.82} food={palette.bark} />
      <Steam x={134} y={106} scale={0.8} />
    </Scene>
  ),
  'whole-nuts': (
    <Scene>
      <Emoji name="peanuts" x={66} y={68} size={92} />
      <Emoji name="peanuts" x={138} y={76} size={76} rotate={70} />
      <Stroke d="M42 142l8-8M74 128l10 4M66 162l10-4" color="#B9583F" width={20} />
      {[
        [116, 134],
        [148, 130],
        [130, 162],
        [160, 156],
      ].map(([x, y], index) => (
        <Group key={x} x={x} y={y} rotate={index * 50}>
          <path d="M-11-8Q0-16 11-8Q10 10 0 13Q-10 10-11-8" fill="#F2BC3A" />
        </Group>
      ))}
    </Scene>
  ),
} satisfies PictureSet;
