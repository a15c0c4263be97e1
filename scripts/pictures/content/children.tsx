import { villagePictures } from '../app/village';
import { Emoji, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Head } from '../parts/head';
import { MotherAtMat } from '../parts/mother-at-mat';
import { palette } from '../parts/palette';
import { Child, SwaddledBaby } from '../parts/people';
import { Arrow } from '../parts/symbols';

const { sand, sky, white, indigo, blue, orange, skin, adultSkin, ink } = palette;

export const childPictures = {
  'child-healthy': villagePictures.childWell,
  'child-thin': (
    <Scene backdrop={sky} groundY={160}>
      <Child build="wasted" expression="sad" x={100} y={80} scale={1.32} />
    </Scene>
  ),
  'child-swollen': (
    <Scene backdrop={sky} groundY={160}>
      <Child
        build="swollen"
        kind="baby"
        legs="swollen"
        expression="sad"
        x={100}
        y={76}
        scale={1.22}
      />
      <Stroke
        d="M72 58q4 6 10 6M128 58q-4 6-10 6M68 168q4-4 8-4M132 168q-4-4-8-4"
        color={palette.skinLight}
        width={3}
      />
      <Stroke
        d="M46 156q-8 12-2 24M154 156q8 12 2 24M52 36q-8 14 0 28M148 36q8 14 0 28"
        width={4}
      />
    </Scene>
  ),
  'child-ill': (
    <Scene>
      <MotherAtMat
        leftArm={[
          [-44, 32],
          [-66, 46],
        ]}
      />
      <rect x={84} y={128} width={88} height={54} rx={16} fill={blue} />
      <Head hair="boy" expression="sad" x={66} y={152} rotate={-40} />
      <Stroke d="M44 124l4 14 10-6" color={adultSkin} width={13} />
      <Emoji name="thermometer" x={40} y={58} size={60} recolor={{ '#f8312f': orange }} />
    </Scene>
  ),
  'baby-newborn': (
    <Scene backdrop={sand}>
      <SwaddledBaby x={92} y={94} rotate={-40} scale={1.3} />
    </Scene>
  ),
  'child-school-age': (
    <Scene backdrop={sky} groundY={160}>
      <rect x={108} y={64} width={36} height={52} rx={12} fill={orange} />
      <Stroke d="M91 130v48M109 130v48M78 68l-8 30v22M122 68l8 30v22" color={skin} width={11} />
      <Stroke d="M91 168v10M109 168v10" color={white} width={12} />
      <Stroke d="M92 183h-8M108 183h8" color={ink} width={10} />
      <path d="M81 110h38l2 34h-19l-2-12-2 12H79z" fill={indigo} />
      <path d="M68 80q2-22 22-22h20q20 0 22 22l-13 3v30H81V83z" fill={white} />
      <Stroke d="M100 64v26" color={blue} width={6} />
      <Stroke d="M87 60l-2 30M113 60l2 30" color={orange} />
      <Head hair="boy" x={100} y={38} scale={0.88} />
      <Emoji name="books" x={46} y={152} size={48} />
    </Scene>
  ),
  'age-range': (
    <Scene backdrop={sand} groundY={160}>
      <Child kind="baby" legs="sitting" x={36} y={132} scale={0.62} />
      <Child kind="girl" x={90} y={114} scale={0.76} />
      <Child x={152} y={92} scale={1.02} />
      <Arrow from={[28, 76]} to={[104, 36]} />
    </Scene>
  ),
} satisfies PictureSet;
