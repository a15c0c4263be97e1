import { Dots, Emoji, Group, Numeral, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Clipboard, Hut, Tree } from '../parts/objects';
import { palette } from '../parts/palette';
import { Adult, Child, MotherWithChild, SwaddledBaby } from '../parts/people';
import { Arrow, Heart, Sparkle } from '../parts/symbols';
import { Bowl, PORRIDGE_COLOR, Spoon } from '../parts/tableware';
import { TapeBand } from '../parts/tape';

const { sand, sky } = palette;

export const peoplePictures = {
  welcome: (
    <Scene backdrop={sand}>
      <Heart x={102} y={34} scale={0.9} />
      <Adult role="mother" x={50} y={86} scale={1.08} headTilt={6} expression="happy" leftArm={[[-28, 50], [-20, 74]]} rightArm={[[26, 40], [22, 60]]} />
      <path d="M22 176h84v24H40q-10 0-18-4z" fill={palette.orange} />
      <path d="M128 176h56v16q-10 8-24 8h-32z" fill={palette.indigo} />
      <Adult role="worker" x={156} y={86} scale={1.08} headTilt={-8} leftArm={[[-27, 40], [-22, 54]]} rightArm={[[27, 56], [-8, 56]]} />
      <Child kind="girl" x={78} y={132} scale={1.02} legs="sitting" leftArm={[[-22, 26], [-12, 40]]} rightArm={[[31, 32], [36, 50]]} />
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
  village: (
    <Scene backdrop={sky} groundY={130}>
      <circle cx={46} cy={42} r={17} fill={palette.amber} />
      <Tree x={140} y={132} scale={1} />
      <Hut x={150} y={158} scale={0.72} />
      <Hut x={66} y={174} scale={1.08} />
    </Scene>
  ),
  walking: (
    <Scene backdrop={sky} groundY={156}>
      <Hut x={160} y={160} scale={0.62} />
      <Adult
        role="worker"
        legs="walking"
        x={74}
        y={66}
        scale={0.82}
        leftArm={[
          [-38, 38],
          [-44, 62],
        ]}
        rightArm={[
          [34, 42],
          [56, 52],
        ]}
      />
    </Scene>
  ),
  feeding: (
    <Scene backdrop={sand}>
      <Child kind="baby" legs="sitting" expression="eating" x={146} y={122} scale={1.05} />
      <Adult
        role="mother"
        x={56}
        y={96}
        scale={1.16}
        headTilt={8}
        leftArm={[
          [-28, 50],
          [-2, 70],
        ]}
        rightArm={[
          [30, 42],
          [44, 26],
        ]}
      />
      <Spoon x={136} y={117} scale={0.5} rotate={-16} mirrored food={PORRIDGE_COLOR} />
      <Bowl x={70} y={158} scale={0.42} />
    </Scene>
  ),
  moved: (
    <Scene backdrop={sky} groundY={156}>
      <Hut x={42} y={160} scale={0.6} />
      <Adult
        role="mother"
        legs="walking"
        x={124}
        y={82}
        scale={0.72}
        leftArm={[
          [-38, 38],
          [-42, 62],
        ]}
        rightArm={[
          [48, -8],
          [34, -52],
        ]}
      >
        <ellipse cy={-70} rx={42} ry={21} fill={palette.blue} />
        <Dots
          points={[
            [-22, -72],
            [0, -78],
            [22, -72],
            [-8, -62],
            [10, -62],
          ]}
          color={palette.white}
          size={6}
        />
      </Adult>
      <Arrow from={[156, 140]} to={[188, 140]} />
    </Scene>
  ),
  died: (
    <Scene>
      <circle cx={100} cy={64} r={44} fill={palette.paper} />
      <Emoji name="candle" y={102} size={146} />
      <Emoji name="herb" x={148} y={150} size={52} rotate={20} />
      <Emoji name="herb" x={52} y={150} size={52} rotate={-20} mirrored />
    </Scene>
  ),
  tooOld: (
    <Scene backdrop={sand}>
      <Child
        x={70}
        y={78}
        scale={1.3}
        rightArm={[
          [32, 14],
          [38, -6],
        ]}
      />
      <Group x={154} y={132}>
        <circle r={34} fill={palette.indigo} />
        <Numeral value="5+" size={36} color={palette.white} />
      </Group>
    </Scene>
  ),
  childWell: (
    <Scene backdrop={sky} groundY={160}>
      <Child
        kind="girl"
        legs="running"
        x={96}
        y={80}
        scale={1.25}
        leftArm={[
          [-32, 2],
          [-42, -12],
        ]}
        rightArm={[
          [32, 2],
          [42, -12],
        ]}
      />
      <circle cx={158} cy={166} r={15} fill={palette.orange} />
      <Sparkle x={32} y={104} />
      <Sparkle x={168} y={36} />
    </Scene>
  ),
} satisfies PictureSet;
