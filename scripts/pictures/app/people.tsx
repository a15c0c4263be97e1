import { Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Clipboard } from '../parts/objects';
import { palette } from '../parts/palette';
import { Adult, Child, MotherWithChild, SwaddledBaby } from '../parts/people';
import { Heart } from '../parts/symbols';
import { TapeBand } from '../parts/tape';

const { sand } = palette;

export const peoplePictures = {
  welcome: (
    <Scene backdrop={sand}>
      <Heart x={102} y={34} scale={0.9} />
      <Adult
        role="mother"
        x={48}
        y={80}
        scale={1.08}
        headTilt={6}
        expression="happy"
        leftArm={[
          [-28, 50],
          [-20, 74],
        ]}
        rightArm={[
          [26, 40],
          [22, 60],
        ]}
      />
      <path d="M20 174h86v26H40q-12 0-20-6z" fill={palette.orange} />
      <path d="M128 176h56v16q-10 8-24 8h-32z" fill={palette.indigo} />
      <Adult
        role="worker"
        x={156}
        y={86}
        scale={1.08}
        headTilt={-8}
        leftArm={[
          [-27, 40],
          [-22, 54],
        ]}
        rightArm={[
          [27, 56],
          [-8, 56],
        ]}
      />
      <Child
        x={78}
        y={132}
        scale={1.02}
        legs="sitting"
        leftArm={[
          [-22, 26],
          [-12, 40],
        ]}
        rightArm={[
          [31, 32],
          [36, 50],
        ]}
      />
      <Stroke d="M24 158q10 18 42 18" color={palette.adultSkin} width={12} />
      <TapeBand x={103} y={154} rotate={-22} scale={0.62} />
    </Scene>
  ),
  children: (
    <Scene>
      <Child
        kind="girl"
        x={58}
        y={84}
        scale={1.2}
        rightArm={[
          [24, 26],
          [34, 38],
        ]}
      />
      <Child
        x={142}
        y={84}
        scale={1.2}
        leftArm={[
          [-24, 26],
          [-34, 38],
        ]}
      />
    </Scene>
  ),
  girl: (
    <Scene backdrop={sand}>
      <Child kind="girl" x={100} y={136} scale={2.1} />
    </Scene>
  ),
  boy: (
    <Scene>
      <Child x={100} y={136} scale={2.1} />
    </Scene>
  ),
  baby: (
    <Scene backdrop={sand}>
      <SwaddledBaby x={96} y={92} rotate={-24} scale={1.4} expression="calm" />
    </Scene>
  ),
  caregiver: (
    <Scene backdrop={sand}>
      <MotherWithChild x={88} y={98} scale={1.35} expression="happy" />
    </Scene>
  ),
  healthWorker: (
    <Scene>
      <Adult role="worker" x={100} y={124} scale={1.65} expression="happy" />
    </Scene>
  ),
  supervisor: (
    <Scene backdrop={sand}>
      <Adult
        role="supervisor"
        x={88}
        y={108}
        scale={1.5}
        rightArm={[
          [38, 50],
          [44, 52],
        ]}
      />
      <Clipboard x={146} y={146} rotate={8} scale={0.95} />
    </Scene>
  ),
  team: (
    <Scene>
      <Adult
        role="father"
        x={46}
        y={114}
        scale={0.95}
        leftArm={[
          [-28, 44],
          [-22, 72],
        ]}
      />
      <Adult
        role="mother"
        x={154}
        y={114}
        scale={0.95}
        rightArm={[
          [28, 44],
          [22, 72],
        ]}
      />
      <Adult role="worker" x={100} y={122} scale={1.2} expression="happy" />
    </Scene>
  ),
  siblings: (
    <Scene backdrop={sand}>
      <Child
        kind="girl"
        x={68}
        y={78}
        scale={1.3}
        rightArm={[
          [26, 28],
          [34, 46],
        ]}
      />
      <Child
        x={142}
        y={115}
        scale={0.85}
        leftArm={[
          [-26, 20],
          [-34, 26],
        ]}
      />
      <Heart x={148} y={42} />
    </Scene>
  ),
} satisfies PictureSet;
