import { Dots, Emoji, Group, Numeral, Scene, type PictureSet } from '../parts/canvas';
import { Hut, Tree } from '../parts/objects';
import { palette } from '../parts/palette';
import { Adult, Child } from '../parts/people';
import { Arrow, Sparkle } from '../parts/symbols';
import { Bowl, PORRIDGE_COLOR, Spoon } from '../parts/tableware';

const { sand, sky } = palette;

export const villagePictures = {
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
