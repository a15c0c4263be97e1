import { ArmCloseUp, armPositions, ChildArm, PressingHand } from '../parts/body';
import { Dots, Emoji, Group, Numeral, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Phone } from '../parts/objects';
import { palette, statusColors } from '../parts/palette';
import { Arrow, Badge } from '../parts/symbols';
import { KulaTape, TapeBand, TapeWindow } from '../parts/tape';

const { white, indigo, ink } = palette;

export const tapePictures = {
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
      <Emoji
        name="backhand-index-pointing-down-medium-dark"
        x={112}
        y={152}
        size={88}
        rotate={180}
      />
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
} satisfies PictureSet;
