import type { ReactElement } from 'react';

import {
  Dots,
  Emoji,
  Group,
  Numeral,
  Scene,
  Stroke,
  type PictureSet,
  type Point,
} from '../parts/canvas';
import { Head } from '../parts/head';
import { HealthCentre, Hut, Sachet } from '../parts/objects';
import { palette } from '../parts/palette';
import { Adult, Child, MotherWithChild, SwaddledBaby } from '../parts/people';
import { Calendar, Heart, SpeechBubble } from '../parts/symbols';

const { sand, sky, white, indigo, blue, orange, adultSkin } = palette;

/** A calendar page with `dayCount` in large digits and that many days marked. */
function drawDayCount(dayCount: number): ReactElement {
  const days = Array.from({ length: 30 }, (_, index): Point => [
    -45 + (index % 7) * 15,
    14 + Math.floor(index / 7) * 9.5,
  ]);
  return (
    <Scene>
      <Calendar x={100} y={104} scale={1.35}>
        <Numeral value={dayCount} y={-8} size={38} />
        <Dots points={days} color={palette.lavender} size={7} />
        <Dots points={days.slice(0, dayCount)} color={orange} size={8} />
      </Calendar>
    </Scene>
  );
}

export const referralPictures = {
  'home-visit': (
    <Scene backdrop={sky} groundY={150}>
      <Hut x={136} y={152} scale={1.15} />
      <Adult
        role="worker"
        legs="walking"
        expression="happy"
        x={46}
        y={84}
        scale={0.68}
        rightArm={[
          [46, 26],
          [58, 0],
        ]}
      >
        <Stroke d="M16 2L-22 60" color={orange} />
        <rect x={-44} y={54} width={38} height={32} rx={7} fill={orange} />
      </Adult>
      <Adult role="mother" legs="standing" expression="happy" x={154} y={92} scale={0.62} />
      <Child x={112} y={142} scale={0.52} />
    </Scene>
  ),
  'health-centre': (
    <Scene backdrop={sky} groundY={140}>
      <HealthCentre x={92} y={146} />
      <Adult role="nurse" expression="happy" x={152} y={142} scale={0.7} />
    </Scene>
  ),
  'wait-at-home': (
    <Scene backdrop={sky} groundY={140}>
      <Hut x={116} y={146} scale={1.35} />
      <rect x={26} y={160} width={124} height={26} rx={8} fill={palette.periwinkle} />
      <Stroke d="M58 166h52" color={orange} width={26} />
      <Stroke d="M126 168h8v-8" color={adultSkin} width={10} />
      <MotherWithChild x={66} y={108} scale={0.72} child={{ expression: 'calm' }} />
    </Scene>
  ),
  'calendar-two-days': drawDayCount(2),
  'calendar-two-weeks': drawDayCount(14),
  'calendar-month': drawDayCount(30),
  'talk-to-caregiver': (
    <Scene backdrop={sand}>
      <Adult
        role="worker"
        expression="happy"
        x={54}
        y={132}
        scale={0.95}
        headTilt={6}
        leftArm={[
          [-28, 44],
          [-16, 70],
        ]}
        rightArm={[
          [36, 42],
          [52, 28],
        ]}
      />
      <Adult
        role="mother"
        x={148}
        y={132}
        scale={0.95}
        headTilt={-6}
        rightArm={[
          [28, 44],
          [16, 70],
        ]}
      />
      <SpeechBubble x={104} y={42} scale={1.02}>
        <HealthCentre y={22} scale={0.4} />
      </SpeechBubble>
    </Scene>
  ),
  'health-card': (
    <Scene>
      <Group x={100} y={100} rotate={-5}>
        <rect x={-62} y={-80} width={124} height={160} rx={10} fill={white} />
        <path d="M-62-30v-40q0-10 10-10H52q10 0 10 10v40z" fill={blue} />
        <Head hair="baby" x={-32} y={-54} scale={0.72} />
        <Stroke d="M0-62h44M0-46h28" color={white} width={6} />
        <path d="M-46 44Q-20-4 48-14v30Q-10 24-46 60z" fill={palette.mist} />
        <Stroke d="M-46-16v80h94" color={palette.slate} width={3} />
        <Stroke d="M-38 46Q-10 10 40 2" width={4} />
        <Dots
          points={[
            [-34, 41],
            [-12, 22],
            [14, 9],
            [40, 2],
          ]}
          color={orange}
          size={9}
        />
      </Group>
    </Scene>
  ),
  'transport-boda': (
    <Scene backdrop={sky} groundY={160}>
      <Emoji
        name="motorcycle"
        x={102}
        y={104}
        size={176}
        mirrored
        recolor={{ '#f8312f': blue, '#f92f60': blue, '#ca0b4a': indigo }}
      />
      <Stroke d="M58 116l18 10-2 20" color={orange} width={17} />
      <Stroke d="M100 114l20 12-6 26h8" color={indigo} width={12} />
      <MotherWithChild x={52} y={72} scale={0.54} child={{ expression: 'calm' }} />
      <Adult
        role="father"
        x={104}
        y={70}
        scale={0.54}
        leftArm={[
          [-8, 46],
          [36, 52],
        ]}
        rightArm={[
          [44, 36],
          [66, 48],
        ]}
      />
      <path d="M89 52a15 15 0 0 1 30 0z" fill={white} />
    </Scene>
  ),
  'child-warm': (
    <Scene backdrop={sand}>
      <Adult
        role="mother"
        expression="content"
        headTilt={10}
        x={88}
        y={90}
        scale={1.3}
        leftArm={[
          [-34, 48],
          [-28, 52],
        ]}
        rightArm={[
          [48, 44],
          [38, 64],
        ]}
        lap={
          <>
            <Group x={22} y={34} rotate={14} scale={0.7}>
              <SwaddledBaby />
              <path d="M-26-30q0-28 26-28t26 28q-26-8-52 0" fill={blue} />
              <circle cy={-60} r={7} fill={white} />
            </Group>
            <Stroke d="M-33 50Q-10 66 20 58" color={adultSkin} width={12} />
          </>
        }
      />
      <Heart x={164} y={60} />
    </Scene>
  ),
  'sms-message': (
    <Scene>
      <rect x={56} y={18} width={88} height={164} rx={20} fill={indigo} />
      <rect x={66} y={34} width={68} height={62} rx={6} fill={white} />
      <rect x={76} y={48} width={48} height={34} rx={4} fill={orange} />
      <Stroke d="M81 54l19 14 19-14" color={white} width={4} />
      <Stroke
        d="M74 114h54M74 131h54M74 148h54M74 165h54"
        color={palette.periwinkle}
        width={10}
        dash="8 14"
      />
      <Stroke d="M158 46q8 18 0 36M42 46q-8 18 0 36" color={orange} />
    </Scene>
  ),
  'therapeutic-food': (
    <Scene>
      <Adult
        role="nurse"
        expression="happy"
        x={66}
        y={104}
        scale={1.2}
        leftArm={[
          [-28, 44],
          [-20, 72],
        ]}
        rightArm={[
          [40, 50],
          [68, 52],
        ]}
      />
      <Sachet x={132} y={122} rotate={-10} scale={0.85} />
      <Sachet x={160} y={126} rotate={10} scale={0.85} />
    </Scene>
  ),
} satisfies PictureSet;
