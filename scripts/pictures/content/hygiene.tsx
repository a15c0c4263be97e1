import { Dots, Emoji, Group, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { palette } from '../parts/palette';
import { scatterPoints } from '../parts/staples';
import { Drop } from '../parts/symbols';
import {
  Bowl,
  CookingPot,
  Cup,
  Jerrycan,
  Lid,
  Steam,
  THICK_PORRIDGE_COLOR,
} from '../parts/tableware';

const { sky, white, water } = palette;
const MOULD_COLOR = '#66796B';

export const hygienePictures = {
  'mouldy-maize': (
    <Scene>
      <Emoji
        name="ear-of-corn"
        x={84}
        y={92}
        size={150}
        recolor={{ '#44911b': '#A89A62', '#86d72f': '#C5B77E', '#008463': '#8A7C4A' }}
      />
      <Emoji name="peanuts" x={144} y={148} size={74} />
      {[
        [116, 52],
        [92, 74],
        [120, 84],
        [154, 138],
        [132, 160],
      ].map(([x, y]) => (
        <Group key={x} x={x} y={y}>
          <Dots points={scatterPoints(7, 10, 9)} color={MOULD_COLOR} size={11} />
          <Dots points={scatterPoints(5, 9, 8)} color="#C9D6C8" size={3} />
        </Group>
      ))}
    </Scene>
  ),
  'wash-hands': (
    <Scene backdrop={sky}>
      <Emoji name="palms-up-together-medium-dark" x={92} y={134} size={112} />
      <Stroke d="M108 62Q92 72 92 124" color={water} width={9} />
      <Jerrycan x={142} y={50} scale={0.72} rotate={-76} />
      <Dots
        points={[
          [70, 132],
          [84, 142],
          [100, 134],
          [114, 144],
          [52, 98],
          [134, 108],
          [40, 120],
        ]}
        color={white}
        size={17}
      />
      <Emoji name="soap" x={44} y={52} size={58} />
    </Scene>
  ),
  'boil-water': (
    <Scene>
      <Steam x={76} y={64} />
      <CookingPot x={76} y={90} food={water}>
        <Dots points={scatterPoints(7, 40, 9)} color={white} size={9} />
      </CookingPot>
      <Jerrycan x={164} y={142} scale={0.7} />
    </Scene>
  ),
  'covered-food': (
    <Scene>
      <Bowl x={100} y={94} scale={1.1}>
        <Lid y={2} scale={1.24} />
      </Bowl>
    </Scene>
  ),
  'uncovered-food': (
    <Scene>
      <Bowl x={100} y={116} scale={1.05} food={THICK_PORRIDGE_COLOR} />
      <Stroke d="M62 62q20 20 36-6t34 2" color={palette.slate} width={2.5} dash="3 6" />
      <Emoji name="fly" x={48} y={48} size={50} rotate={140} />
      <Emoji name="fly" x={152} y={54} size={50} rotate={-140} />
      <Emoji name="fly" x={102} y={110} size={50} rotate={40} />
    </Scene>
  ),
  'ors-zinc': (
    <Scene>
      <Cup x={68} y={134} scale={1.15} mirrored food="#9AD3F5" level={0.75} />
      <Stroke d="M70 68v36M80 72l-2 28M62 76v24" color={white} width={4} dash="0.1 8" />
      <Group x={100} y={46} rotate={-30}>
        <rect x={-28} y={-20} width={56} height={40} rx={3} fill={palette.orange} />
        <Drop color={white} scale={1.2} />
      </Group>
      <rect x={124} y={84} width={52} height={92} rx={8} fill={palette.steel} />
      <Dots
        points={[98, 114, 130, 146, 162].flatMap(
          (y) =>
            [
              [139, y],
              [161, y],
            ] as const,
        )}
        color={white}
        size={13}
      />
    </Scene>
  ),
} satisfies PictureSet;
