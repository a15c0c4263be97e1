import type { ReactElement } from 'react';

import { screeningPictures } from '../app/screening';
import { ArmCloseUp, armPositions, ChildArm } from '../parts/body';
import { Dots, Group, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Phone } from '../parts/objects';
import { palette, type StatusColor } from '../parts/palette';
import { Adult, Child } from '../parts/people';
import { Arrow, StatusShape } from '../parts/symbols';
import { TapeBand, TapeWindow } from '../parts/tape';

const { white, indigo, skin, skinShade, ink } = palette;

function drawReading(valueMm: number, status: StatusColor): ReactElement {
  return (
    <Scene>
      <ArmCloseUp />
      <TapeWindow x={100} y={72} valueMm={valueMm} />
      <circle cx={100} cy={163} r={31} fill={white} />
      <StatusShape
        status={status}
        x={100}
        y={status === 'yellow' ? 160 : 163}
        scale={status === 'yellow' ? 0.72 : 0.88}
      />
    </Scene>
  );
}

/** A close view of the shoulder and upper arm, whose outline is `armPath`. */
function drawUpperArm(armPath: string, tape: ReactElement): ReactElement {
  return (
    <Scene>
      <path d="M0 52Q30 22 88 20L64 200H40A40 40 0 0 1 0 160z" fill={palette.water} />
      <Stroke d="M3 90h70M3 126h66M3 162h62" color={white} width={6} />
      <path d={armPath} fill={skin} />
      {tape}
    </Scene>
  );
}

const STRAIGHT_ARM = 'M76 60Q72 18 106 18T146 62Q148 120 140 164l2 36H88l-2-36Q78 120 76 60';
const PINCHED_ARM =
  'M76 60Q72 18 106 18T148 62q8 26-18 28v28q26 2 18 26l-6 56H88l-8-56q-6-24 16-26V90q-24-2-20-30';

export const measuringPictures = {
  'tape-green': drawReading(135, 'green'),
  'tape-yellow': drawReading(120, 'yellow'),
  'tape-red': drawReading(110, 'red'),
  'arm-left': (
    <Scene>
      <Adult
        role="mother"
        x={66}
        y={76}
        scale={1.1}
        headTilt={8}
        leftArm={[
          [-30, 50],
          [0, 84],
        ]}
        rightArm={[
          [26, 44],
          [24, 70],
        ]}
      />
      <path d="M34 166h104v34H44q-10 0-10-8z" fill={palette.orange} />
      <Child
        x={104}
        y={118}
        scale={1.05}
        legs="sitting"
        expression="calm"
        leftArm={[
          [-22, 26],
          [-14, 40],
        ]}
        rightArm={[
          [32, 28],
          [38, 46],
        ]}
      />
      <circle cx={131} cy={138} r={19} fill="none" stroke={indigo} strokeWidth={4} />
      <Arrow from={[182, 100]} to={[154, 122]} />
    </Scene>
  ),
  'arm-midpoint': screeningPictures.armMidpoint,
  'arm-straight': (
    <Scene>
      <ChildArm />
      <Stroke d="M103 117l22-7" color={white} />
      <Arrow from={[164, 96]} to={[168, 164]} />
    </Scene>
  ),
  'tape-correct': screeningPictures.measureArm,
  'tape-tight': drawUpperArm(
    PINCHED_ARM,
    <>
      <TapeBand x={113} y={104} scale={1.3} />
      <Stroke
        d="M102 88l-6-12M113 88V74M124 88l6-12M102 122l-6 12M113 122v14M124 122l6 12"
        color={skinShade}
        width={2.5}
      />
      <Stroke d="M160 80l12-12M168 90l14-5M160 128l12 12M168 119l14 5" width={4} />
    </>,
  ),
  'tape-loose': drawUpperArm(
    STRAIGHT_ARM,
    <>
      <path d="M147 82q42 6 40 28v20q-4-22-42-26z" fill={palette.steel} />
      <path d="M76 86q22 40 80 36q28-2 31-12v22q-6 12-32 13Q100 148 78 110z" fill={white} />
      <Group x={124} y={130} rotate={14}>
        <TapeBand scale={1.15} hasTail={false} />
      </Group>
      <Arrow from={[168, 56]} to={[162, 112]} width={4} />
    </>,
  ),
  'tape-over-sleeve': (
    <Scene>
      <ChildArm />
      <Stroke d="M104 90l18 50 4 22" color={palette.clay} width={36} />
      <path d="M26 96q0-20 22-21q15 14 30 0q30-2 28 16l-4 109H40q-8 0-14-3z" fill={palette.clay} />
      <Stroke d="M30 92L17 140" color={palette.clay} width={28} />
      <Stroke d="M63 86v110M98 126l6 40" color="#9C4726" width={2.5} />
      <Dots
        points={[
          [70, 104],
          [70, 128],
          [70, 152],
          [70, 176],
        ]}
        color={palette.sand}
        size={6}
      />
      <TapeBand {...armPositions.midpoint} scale={1.25} />
    </Scene>
  ),
  'tape-on-wrist': (
    <Scene>
      <ChildArm />
      <TapeBand {...armPositions.wrist} />
    </Scene>
  ),
  'tape-read-window': (
    <Scene>
      <path d="M58 42Q100 0 142 42Q100 80 58 42" fill={white} stroke={skinShade} strokeWidth={5} />
      <circle cx={100} cy={46} r={14} fill={ink} />
      <Dots points={[[105, 42]]} color={white} size={7} />
      <TapeWindow x={100} y={132} scale={0.92} valueMm={130} />
      <Stroke d="M100 68v10" width={4} dash="0.1 8" />
    </Scene>
  ),
  'phone-record': (
    <Scene>
      <ChildArm />
      <TapeBand {...armPositions.midpoint} hasTail={false} />
      <path d="M122 108l22-40v70z" fill={white} fillOpacity={0.7} />
      <Phone x={165} y={104} scale={0.62}>
        <path d="M-20-64h40V58h-40z" fill={skin} />
        <TapeBand scale={1.6} hasTail={false} />
      </Phone>
    </Scene>
  ),
} satisfies PictureSet;
