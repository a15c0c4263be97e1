import { clinicalSignPictures } from '../app/clinical-signs';
import { Feet, pittedFoot, PressedFeet, PressingHand } from '../parts/body';
import { Dots, Scene, type PictureSet } from '../parts/canvas';
import { palette } from '../parts/palette';
import { Child } from '../parts/people';
import { Arrow, NumberBadge } from '../parts/symbols';

export const signPictures = {
  'oedema-press': (
    <Scene>
      <PressedFeet />
    </Scene>
  ),
  'oedema-count': (
    <Scene>
      <PressedFeet />
      {[1, 2, 3].map((second) => (
        <NumberBadge key={second} value={second} x={second * 50} y={42} />
      ))}
    </Scene>
  ),
  'oedema-both-feet': clinicalSignPictures.oedemaYes,
  'oedema-one-foot': (
    <Scene>
      <Feet right={pittedFoot} />
      <Arrow from={[186, 76]} to={[162, 102]} />
    </Scene>
  ),
  'oedema-none': (
    <Scene>
      <Feet />
    </Scene>
  ),
  'press-belly': (
    <Scene>
      <Child
        expression="calm"
        x={84}
        y={96}
        scale={1.6}
        rightArm={[
          [30, 14],
          [38, 0],
        ]}
      >
        <path d="M-17 18q17-5 34 0q5 12 1 22q-18 5-36 0q-4-10 1-22" fill={palette.skin} />
        <Dots points={[[-3, 33]]} color={palette.skinShade} size={2.5} />
      </Child>
      <PressingHand x={96} y={144} rotate={14} />
    </Scene>
  ),
  'danger-convulsions': clinicalSignPictures.convulsions,
  'danger-cannot-drink': clinicalSignPictures.cannotFeed,
  'danger-vomiting': clinicalSignPictures.vomitsEverything,
  'danger-sleepy': clinicalSignPictures.unusuallySleepy,
} satisfies PictureSet;
