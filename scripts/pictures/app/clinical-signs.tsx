import { Feet, pittedFoot, PressedFeet } from '../parts/body';
import { Dots, Emoji, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Mat } from '../parts/objects';
import { MotherAtMat } from '../parts/mother-at-mat';
import { palette } from '../parts/palette';
import { Child } from '../parts/people';
import { Arrow, Drop, NumberBadge, SoundWaves } from '../parts/symbols';
import { Cup } from '../parts/tableware';

const { sand } = palette;
const VOMIT_COLOR = '#D9C06A';

export const clinicalSignPictures = {
  oedemaPress: (
    <Scene>
      <PressedFeet />
      <NumberBadge value={3} x={100} y={44} />
    </Scene>
  ),
  oedemaYes: (
    <Scene>
      <Feet left={pittedFoot} right={pittedFoot} />
      <Arrow from={[14, 76]} to={[38, 102]} />
      <Arrow from={[186, 76]} to={[162, 102]} />
    </Scene>
  ),
  oedemaNo: (
    <Scene backdrop={sand}>
      <Feet />
    </Scene>
  ),
  convulsions: (
    <Scene>
      <Mat x={100} y={118} />
      <Child
        expression="convulsing"
        legs="stiff"
        x={80}
        y={106}
        rotate={-78}
        scale={1.15}
        headTilt={18}
        leftArm={[
          [-34, 16],
          [-38, -2],
        ]}
        rightArm={[
          [34, 18],
          [40, 2],
        ]}
      />
      <Stroke
        d="M108 48l9-9 6 11 9-9 6 11 9-9M150 78l8-9 7 10 8-9 7 10M96 172l9-9 6 11 9-9 6 11 9-9M24 62l5-12 10 7 5-12 10 7"
        width={4.5}
      />
    </Scene>
  ),
  cannotFeed: (
    <Scene>
      <Child
        kind="baby"
        expression="refusing"
        x={68}
        y={118}
        scale={1.65}
        headTilt={-20}
        leftArm={[
          [-22, 26],
          [-20, 44],
        ]}
        rightArm={[
          [22, 28],
          [22, 46],
        ]}
      />
      <Stroke d="M166 128l44 20" color={palette.adultSkin} width={22} />
      <Cup x={134} y={108} scale={0.62} rotate={-28} food={palette.water} />
      <Dots points={[[163, 124]]} color={palette.adultSkin} size={28} />
      <Drop x={108} y={124} scale={0.7} />
      <Drop x={120} y={152} scale={0.8} />
    </Scene>
  ),
  vomitsEverything: (
    <Scene>
      <Child
        expression="crying"
        x={72}
        y={104}
        scale={1.5}
        headTilt={-14}
        leftArm={[
          [-24, 28],
          [-6, 36],
        ]}
        rightArm={[
          [22, 30],
          [8, 42],
        ]}
      />
      <Stroke d="M124 164h44M136 174h22" color={VOMIT_COLOR} width={16} />
      <path d="M72 90q68-14 88 70h-30Q122 104 76 98z" fill={VOMIT_COLOR} />
      <Drop x={160} y={112} color={VOMIT_COLOR} scale={0.7} />
      <Drop x={174} y={134} color={VOMIT_COLOR} scale={0.55} />
    </Scene>
  ),
  unusuallySleepy: (
    <Scene>
      <MotherAtMat
        leftArm={[
          [-36, 40],
          [-50, 60],
        ]}
      />
      <Child
        expression="unconscious"
        x={78}
        y={148}
        rotate={-90}
        scale={1.08}
        headTilt={-14}
        leftArm={[
          [-30, 18],
          [-36, 34],
        ]}
        rightArm={[
          [20, 26],
          [18, 42],
        ]}
      />
      <Emoji name="sun" x={40} y={42} size={50} />
      <SoundWaves x={76} y={84} rotate={135} scale={0.7} />
    </Scene>
  ),
} satisfies PictureSet;
