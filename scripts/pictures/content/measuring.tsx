import type { ReactElement } from 'react';

import { tapePictures } from '../app/tape';
import { ArmCloseUp, armPositions, ChildArm } from '../parts/body';
import { Dots, Group, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Phone } from '../parts/objects';
import { palette } from '../parts/palette';
import { Adult, Child } from '../parts/people';
import { Arrow } from '../parts/symbols';
import { TapeBand, TapeWindow } from '../parts/tape';

const { white, indigo, skin, skinShade, ink } = palette;

function drawReading(valueMm: number): ReactElement {
  return (
    <Scene>
      <ArmCloseUp />
      <TapeWindow x={100} y={100} scale={1.12} valueMm={valueMm} />
    </Scene>
  );
}

export const measuringPictures = {
  'tape-green': drawReading(135),
  'tape-yellow': drawReading(120),
  'tape-red': drawReading(110),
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
  'arm-midpoint': tapePictures.armMidpoint,
  'arm-straight': (
    <Scene>
      <ChildArm />
      <Stroke d="M103 117l22-7" color={white} />
      <Arrow from={[164, 96]} to={[168, 164]} />
    </Scene>
  ),
  'tape-correct': tapePictures.measureArm,
  'tape-tight': (
    <Scene>
      <ChildArm armWidth={17} expression="crying" />
      <Stroke d="M106 91h.1M122 138l5 38" color={skin} width={24} />
      <Group {...armPositions.midpoint}>
        <Stroke d="M-4-21h8M-4 21h8" color={skin} width={29} />
        <Stroke
          d="M-5-8l-5-8M0-8v-10M5-8l5-8M-5 8l-5 8M0 8v10M5 8l5 8"
          color={skinShade}
          width={1.6}
        />
        <TapeBand scale={0.68} />
        <Arrow from={[66, 0]} to={[42, 0]} width={4} />
        <Stroke d="M26-18l10-10M26 18l10 10" width={4} />
      </Group>
    </Scene>
  ),
  'tape-loose': (
    <Scene>
      <path d="M126 100q46-4 52 18v16q-8-20-48-18z" fill={palette.steel} />
      <ChildArm />
      <path d="M98 108q14 28 52 24q26-2 28-14v16q-2 12-28 14q-36 2-48-24z" fill={white} />
      <TapeBand x={132} y={139} rotate={12} scale={0.9} hasTail={false} />
      <Arrow from={[156, 68]} to={[152, 124]} width={4} />
    </Scene>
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
