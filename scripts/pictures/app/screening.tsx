import {
  ArmCloseUp,
  armPositions,
  ChildArm,
  Feet,
  pittedFoot,
  PressedFeet,
  PressingHand,
} from '../parts/body';
import { Dots, Emoji, Group, Numeral, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Mat, Phone } from '../parts/objects';
import { palette, statusColors } from '../parts/palette';
import { Adult, Child } from '../parts/people';
import { Arrow, Badge, Drop, NumberBadge, SoundWaves } from '../parts/symbols';
import { Cup } from '../parts/tableware';
import { KulaTape, StandardTape, TapeBand, TapeWindow } from '../parts/tape';

const { sand, white, indigo, ink, wood } = palette;
const VOMIT_COLOR = '#D9C06A';

const chartBands = (
  <>
    <rect x={20} y={28} width={160} height={144} rx={14} fill={white} />
    <path d="M30 38h140v62H30z" fill="#A5E3CD" />
    <path d="M30 100h140v28H30z" fill="#FFF0A8" />
    <path d="M30 128h140v34H30z" fill="#E5857D" />
  </>
);

export const screeningPictures = {
  measureArm: (
    <Scene>
      <ChildArm expression="happy" />
      <TapeBand {...armPositions.midpoint} scale={1.2} />
    </Scene>
  ),
  armMidpoint: (
    <Scene>
      <ChildArm isBent />
      <Stroke d="M106 80l23 71" color={white} width={2.5} dash="1 6" />
      <Dots
        points={[
          [106, 80],
          [129, 151],
        ]}
        color={white}
        size={9}
      />
      <Stroke d="M103 119l24-8" color={white} width={5} />
      <Arrow from={[180, 94]} to={[138, 108]} />
    </Scene>
  ),
  tapeWrap: (
    <Scene>
      <ChildArm />
      <TapeBand {...armPositions.midpoint} />
      <PressingHand x={152} y={101} scale={0.62} rotate={24} />
      <Stroke d="M150 128q30 12 6 26" />
      <Stroke d="M158 143l-4 12 13 2" />
    </Scene>
  ),
  tapeWindow: (
    <Scene>
      <ArmCloseUp />
      <TapeWindow x={100} y={100} valueMm={130} />
    </Scene>
  ),
  kulaTape: (
    <Scene>
      <KulaTape x={26} y={160} rotate={-40} scale={1.04} />
    </Scene>
  ),
  standardTape: (
    <Scene backdrop={sand}>
      <StandardTape x={24} y={164} rotate={-40} scale={1.05} />
    </Scene>
  ),
  tapeTapArrow: (
    <Scene>
      <rect x={14} y={26} width={172} height={112} rx={16} fill={indigo} />
      <rect x={24} y={34} width={152} height={96} rx={8} fill={palette.skin} />
      <path d="M24 62h152v40H24z" fill={statusColors.green} />
      <path d="M68 48h64v68H68z" fill={white} />
      <path d="M78 66h44v32H78z" fill={statusColors.green} />
      <path d="M92 52h16l-8 14zM92 112h16l-8-14z" fill={ink} />
      {[13, 14, 15].map((value, index) => (
        <Numeral key={value} value={value} x={46 + index * 54} y={82} size={20} color={ink} />
      ))}
      <circle cx={100} cy={106} r={17} fill="none" stroke={palette.orange} strokeWidth={5} />
      <Emoji name="backhand-index-pointing-up-medium-dark" x={108} y={152} size={88} />
    </Scene>
  ),
  printCheck: (
    <Scene>
      <rect x={18} y={24} width={164} height={152} rx={10} fill={white} />
      <Stroke
        d={`M32 40h136${[0, 1, 2, 3, 4, 5, 6, 7, 8].map((index) => `M${32 + index * 17} 40v${index % 2 ? 7 : 12}`).join('')}`}
        color={ink}
        width={2}
      />
      <Stroke d="M32 68h128v84H32z" color={ink} width={2.5} dash="6 6" />
      <rect x={35} y={71} width={122} height={78} rx={9} fill={palette.blue} />
      <rect x={48} y={92} width={24} height={19} rx={4} fill={palette.amber} />
      <Stroke d="M50 128h88" color={white} dash="16 9" />
      <Badge glyph="tick" x={162} y={158} />
    </Scene>
  ),
  moveCloser: (
    <Scene>
      <Stroke d="M154 0v200" color={palette.skin} width={44} />
      <TapeBand x={154} y={100} scale={1.5} hasTail={false} />
      <Phone x={48} y={100} scale={0.72}>
        <Stroke d="M-24-10v-14h14M24-10v-14H10M-24 10v14h14M24 10v14H10" />
      </Phone>
      <Arrow from={[90, 100]} to={[121, 100]} width={8} />
    </Scene>
  ),
  moreLight: (
    <Scene backdrop={palette.sky}>
      <path d="M62 44L190 100L84 186L40 66z" fill={palette.paper} />
      <Emoji name="sun" x={54} y={54} size={86} />
      <TapeWindow x={126} y={136} scale={0.68} valueMm={130} />
    </Scene>
  ),
  tooThin: (
    <Scene>
      <ChildArm armWidth={12} expression="sad" />
      <Group {...armPositions.midpoint}>
        <Stroke d="M-8-6q-12 2-12 6q0 8 28 8t28-8q0-6-28-7" color={white} width={11} />
        <Stroke d="M-8-6q-12 2-12 6q0 8 28 8t28-8q0-6-28-7" color={statusColors.red} width={5} />
      </Group>
      <Badge glyph="alert" x={160} y={44} />
    </Scene>
  ),
  cannotMeasure: (
    <Scene>
      <KulaTape x={30} y={150} rotate={-36} scale={0.95} />
      <Badge glyph="cross" x={140} y={142} scale={1.6} />
    </Scene>
  ),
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
      <Child kind="baby" expression="refusing" x={68} y={118} scale={1.65} headTilt={-20} leftArm={[[-22, 26], [-20, 44]]} rightArm={[[22, 28], [22, 46]]} />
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
      <Adult
        role="mother"
        expression="sad"
        x={112}
        y={76}
        scale={1.05}
        headTilt={-10}
        leftArm={[
          [-36, 40],
          [-50, 60],
        ]}
        rightArm={[
          [34, 36],
          [8, 46],
        ]}
      />
      <Mat x={100} y={156} scale={0.95} />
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
