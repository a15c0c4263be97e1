import type { ReactElement, ReactNode } from 'react';

import { Dots, Group, Stroke, type Placement } from './canvas';
import { Arm, mirrorPose, type FigureProps, type LimbPose } from './figure';
import { Head, type Expression, type HairStyle } from './head';
import { palette } from './palette';

const roles = {
  mother: {
    hair: 'headWrap',
    top: palette.plum,
    sleeve: '#853C7A',
    bottom: palette.orange,
    detail: (
      <Dots
        points={[
          [-13, 9],
          [-7, 15],
          [0, 17],
          [7, 15],
          [13, 9],
        ]}
        color={palette.amber}
        size={5}
      />
    ),
  },
  father: {
    hair: 'boy',
    top: palette.clay,
    sleeve: '#AD5230',
    bottom: palette.indigo,
    detail: (
      <Dots
        points={[
          [0, 20],
          [0, 32],
          [0, 44],
        ]}
        color={palette.sand}
        size={4}
      />
    ),
  },
  worker: {
    hair: 'bun',
    top: palette.blue,
    sleeve: palette.indigo,
    bottom: palette.indigo,
    detail: (
      <>
        <circle cx={8} cy={27} r={9} fill={palette.white} />
        <Stroke d="M8 22v10m-5-5h10" width={3.5} />
      </>
    ),
  },
  supervisor: {
    hair: 'boy',
    top: palette.indigo,
    sleeve: palette.white,
    bottom: palette.slate,
    detail: (
      <>
        <Stroke d="M-11 3L0 28L11 3" color={palette.amber} width={3} />
        <rect x={-7} y={26} width={14} height={17} rx={3} fill={palette.white} />
      </>
    ),
  },
  nurse: {
    hair: 'nurseCap',
    top: palette.white,
    sleeve: palette.mist,
    bottom: palette.white,
    detail: (
      <>
        <Stroke d="M-11 3q-5 22 11 22t11-22M0 25q0 14 10 12" width={3} />
        <circle cx={12} cy={36} r={4.5} fill={palette.slate} />
      </>
    ),
  },
} as const;

const ADULT_RESTING_ARM: LimbPose = [
  [33, 44],
  [34, 72],
];
const adultLegs = {
  standing: 'M-11 70V140h-7M11 70V140h7',
  walking: 'M-8 70l-6 42-15 23 8 6M8 70l13 36 3 34h10',
};

interface AdultProps extends FigureProps {
  role: keyof typeof roles;
  /** Without `legs` the figure ends at the hips (y = 90), for a scene that crops it. */
  legs?: keyof typeof adultLegs;
  /** Drawn in front of the arms. */
  lap?: ReactNode;
}

/** An adult with the origin at the base of the neck: the hair reaches y = -62 and the feet y = 146. */
export function Adult(props: AdultProps): ReactElement {
  const {
    role,
    legs,
    lap,
    expression = 'calm',
    headTilt,
    children,
    leftArm = mirrorPose(ADULT_RESTING_ARM),
    rightArm = ADULT_RESTING_ARM,
    ...placement
  } = props;
  const { hair, top, sleeve, bottom, detail } = roles[role];
  const skin = palette.adultSkin;
  return (
    <Group {...placement}>
      {legs && (
        <Stroke
          d={adultLegs[legs]}
          color={hair === 'boy' ? bottom : skin}
          width={hair === 'boy' ? 19 : 12}
        />
      )}
      {legs && hair !== 'boy' && <path d="M-25 62h50l7 56q-32 8-64 0z" fill={bottom} />}
      <path d={`M-26 18q0-18 18-18h16q18 0 18 18V${legs ? 72 : 90}h-52z`} fill={top} />
      <Stroke d="M0-8V2" color={palette.skinShade} width={17} />
      {detail}
      <Head y={-26} hair={hair} skin={skin} expression={expression} rotate={headTilt} />
      {children}
      <Arm shoulder={[-24, 13]} pose={leftArm} width={12} skin={skin} sleeve={sleeve} />
      <Arm shoulder={[24, 13]} pose={rightArm} width={12} skin={skin} sleeve={sleeve} />
      {lap}
    </Group>
  );
}

const CHILD_RESTING_ARM: LimbPose = [
  [25, 25],
  [28, 42],
];
const childLegs = {
  standing: 'M-8 44V76h-5M8 44V76h5',
  sitting: 'M-8 46l-15 6-2 14-5 1M8 46l15 6 2 14 5 1',
  running: 'M-8 44l-6 18-14 4-2 6M8 44l13 13-2 18h6',
  swollen: 'M-11 44l-4 30-11 5h12M11 44l4 30 11 5h-12',
  stiff: 'M-8 44l-7 31-4 5M8 44l7 31 4 5',
};
const builds = {
  well: { limbWidth: 11, legWidth: 13, faceHalfWidth: 23 },
  wasted: { limbWidth: 5, legWidth: 6, faceHalfWidth: 20 },
  swollen: { limbWidth: 14, legWidth: 22, faceHalfWidth: 29 },
};
const childClothes = {
  boy: (
    <>
      <path d="M-17 36h34l1 19H2L0 49l-2 6h-16z" fill={palette.indigo} />
      <path d="M-16 8q0-8 8-8h16q8 0 8 8l2 33h-36z" fill={palette.water} />
      <Stroke d="M-15 19h30M-16 29h32" color={palette.white} width={3} />
    </>
  ),
  girl: (
    <>
      <path d="M-15 8q0-8 8-8h14q8 0 8 8l9 46q-24 7-48 0z" fill={palette.rose} />
      <Dots
        points={[
          [-7, 18],
          [7, 22],
          [-1, 33],
          [-13, 44],
          [12, 42],
        ]}
        color={palette.white}
        size={4.5}
      />
    </>
  ),
  baby: <path d="M-16 8q0-8 8-8h16q8 0 8 8l3 32q-5 13-19 14t-19-14z" fill={palette.amber} />,
};
const wastedTorso = (
  <>
    <path d="M-17 8q0-8 10-8h14q10 0 10 8l-4 6v26h-26V14z" fill={palette.skin} />
    <Stroke
      d="M-3 13l-7 3M3 13l7 3M-3 19l-7 3M3 19l7 3M-3 25l-7 3M3 25l7 3"
      color={palette.skinShade}
      width={1.8}
    />
    <path d="M-14 37h28l1 15H2L0 47l-2 5h-13z" fill={palette.indigo} />
  </>
);

export interface ChildProps extends FigureProps {
  kind?: keyof typeof childClothes & HairStyle;
  build?: keyof typeof builds;
  legs?: keyof typeof childLegs;
}

/** A child with the origin at the base of the neck: the hair reaches y = -50 and the feet y = 82. */
export function Child(props: ChildProps): ReactElement {
  const {
    kind = 'boy',
    build = 'well',
    legs = 'standing',
    expression,
    headTilt,
    children,
    leftArm = mirrorPose(CHILD_RESTING_ARM),
    rightArm = CHILD_RESTING_ARM,
    ...placement
  } = props;
  const { limbWidth, legWidth, faceHalfWidth } = builds[build];
  return (
    <Group {...placement}>
      <Stroke d={childLegs[legs]} color={palette.skin} width={legWidth} />
      {build === 'wasted' ? wastedTorso : childClothes[kind]}
      <Stroke d="M0-4V1" color={palette.adultSkin} width={limbWidth + 3} />
      <Head
        y={-23}
        hair={build === 'swollen' ? 'sparse' : kind}
        expression={expression}
        halfWidth={faceHalfWidth}
        rotate={headTilt}
      />
      {children}
      <Arm shoulder={[-16, 9]} pose={leftArm} width={limbWidth} skin={palette.skin} />
      <Arm shoulder={[16, 9]} pose={rightArm} width={limbWidth} skin={palette.skin} />
    </Group>
  );
}

/** A baby wrapped in a blanket, upright, with the origin at the base of the neck. */
export function SwaddledBaby({
  expression = 'content',
  ...placement
}: Placement & { expression?: Expression }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-31-22a31 31 0 0 1 62 0Q34 66 0 68Q-34 66-31-22" fill={palette.paper} />
      <path d="M30-6Q32 66 0 68Q-22 66-28 32Q12 20 30-6" fill={palette.periwinkle} />
      <path d="M-30-6Q-18 16 6 20L-28 32z" fill={palette.mist} />
      <Stroke d="M-22 44Q6 42 24 28" color={palette.blue} width={2} />
      <Head y={-21} hair="baby" expression={expression} />
    </Group>
  );
}

/** A mother who holds `child` in front of her, on her left arm. */
export function MotherWithChild({
  child,
  ...mother
}: Omit<AdultProps, 'role'> & { child?: ChildProps }): ReactElement {
  return (
    <Adult
      role="mother"
      leftArm={[
        [-30, 46],
        [-28, 48],
      ]}
      rightArm={[
        [44, 44],
        [36, 60],
      ]}
      {...mother}
      lap={
        <>
          <Child kind="baby" legs="sitting" x={25} y={27} scale={0.7} {...child} />
          <Stroke d="M-28 48Q-10 60 18 56" color={palette.adultSkin} width={12} />
        </>
      }
    />
  );
}
