import { Dots, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { palette } from '../parts/palette';
import { Child } from '../parts/people';
import { Arrow } from '../parts/symbols';

const { white, indigo, wood } = palette;

const chartBands = (
  <>
    <rect x={20} y={28} width={160} height={144} rx={14} fill={white} />
    <path d="M30 38h140v62H30z" fill="#A5E3CD" />
    <path d="M30 100h140v28H30z" fill="#FFF0A8" />
    <path d="M30 128h140v34H30z" fill="#E5857D" />
  </>
);

export const growthPictures = {
  weighChild: (
    <Scene>
      <Child kind="baby" x={100} y={116} scale={0.92} legs="sitting" expression="calm" />
      <Stroke d="M100 0v14M100 56v8M100 62L68 84l14 62M100 62l32 22-14 62" width={3.5} />
      <path d="M80 142h40l2 22q-22 12-44 0z" fill={palette.blue} />
      <circle cx={100} cy={34} r={23} fill={white} stroke={indigo} strokeWidth={5} />
      <Stroke d="M100 34l10-10" color={palette.orange} width={4} />
      <Dots
        points={[
          [100, 18],
          [116, 34],
          [100, 50],
          [84, 34],
        ]}
        color={indigo}
        size={4}
      />
    </Scene>
  ),
  lengthLying: (
    <Scene>
      <Stroke d="M18 84v56h164M172 96v44" color={wood} width={11} />
      <Stroke d="M32 140h140" color={white} width={5} dash="0.1 12" />
      <Child
        kind="baby"
        expression="calm"
        x={76}
        y={108}
        rotate={-90}
        scale={1.08}
        leftArm={[
          [-19, 26],
          [-18, 42],
        ]}
        rightArm={[
          [20, 26],
          [18, 42],
        ]}
      />
      <Arrow from={[100, 56]} to={[26, 56]} />
      <Arrow from={[100, 56]} to={[170, 56]} />
    </Scene>
  ),
  heightStanding: (
    <Scene>
      <rect x={56} y={14} width={64} height={168} rx={5} fill={palette.earth} />
      <Stroke d="M48 182h80M58 26h60" color={wood} width={10} />
      <Child
        expression="calm"
        x={88}
        y={88}
        scale={1.1}
        leftArm={[
          [-21, 26],
          [-22, 42],
        ]}
        rightArm={[
          [21, 26],
          [22, 42],
        ]}
      />
      <Arrow from={[152, 100]} to={[152, 30]} />
      <Arrow from={[152, 100]} to={[152, 176]} />
    </Scene>
  ),
  growthChart: (
    <Scene>
      {chartBands}
      <Stroke d="M46 142l36-26 36-30 36-28" />
      <Dots
        points={[
          [46, 142],
          [82, 116],
          [118, 86],
          [154, 58],
        ]}
        color={indigo}
        size={15}
      />
    </Scene>
  ),
  muacDecline: (
    <Scene>
      {chartBands}
      <Stroke d="M46 54l36 12 32 22" width={6} />
      <Arrow from={[114, 88]} to={[154, 124]} width={7} />
      <Dots
        points={[
          [46, 54],
          [82, 66],
          [114, 88],
        ]}
        color={indigo}
        size={15}
      />
    </Scene>
  ),
} satisfies PictureSet;
