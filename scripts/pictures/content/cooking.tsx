import { Dots, Group, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Food } from '../parts/foods';
import { palette } from '../parts/palette';
import { scatterPoints } from '../parts/staples';
import { Arrow, Drop } from '../parts/symbols';
import { Bowl, CookingPot, Cup, Lid, Steam } from '../parts/tableware';

const { wood, bark, slate, white, water, sky } = palette;

export const cookingPictures = {
  'cook-chop': (
    <Scene>
      <rect
        x={16}
        y={92}
        width={168}
        height={78}
        rx={18}
        fill={palette.earth}
        stroke={wood}
        strokeWidth={4}
      />
      <Food name="tomato" x={52} y={84} scale={0.42} />
      <path d="M28 142l70-20v32z" fill={palette.orange} stroke={palette.orange} strokeWidth={6} />
      {[124, 144, 164].map((x) => (
        <ellipse
          key={x}
          cx={x}
          cy={142}
          rx={8}
          ry={15}
          fill="#FBB36B"
          stroke={palette.orange}
          strokeWidth={3}
        />
      ))}
      <Group x={108} y={134} rotate={32}>
        <path d="M-8 4Q-30-24-26-70H-6z" fill={white} stroke={slate} strokeWidth={2.5} />
        <Stroke d="M-12-74v-34" color={palette.indigo} width={15} />
      </Group>
    </Scene>
  ),
  'cook-soak': (
    <Scene>
      {[68, 100, 132].map((x) => (
        <Drop key={x} x={x} y={40} scale={1.3} />
      ))}
      <Bowl x={100} y={100} scale={1.2} food="#9AD3F5" color={palette.clay}>
        <Stroke
          d={scatterPoints(13, 48, 17)
            .map(([x, y], index) => `M${x - 3} ${y}l6 ${index % 2 ? 2 : -2}`)
            .join('')}
          color="#8E3D32"
          width={7}
        />
      </Bowl>
    </Scene>
  ),
  'cook-pound': (
    <Scene>
      <path d="M52 104q0 40 26 54l-10 22h64l-10-22q26-14 26-54z" fill={wood} />
      <Stroke d="M66 136q34 12 68 0" color={bark} width={4} />
      <ellipse cx={100} cy={104} rx={48} ry={15} fill={bark} />
      <ellipse cx={100} cy={107} rx={36} ry={9} fill={palette.earth} />
      <path d="M94 104l14-88h12l-6 88z" fill="#D49E62" stroke="#D49E62" strokeWidth={6} />
      <Arrow from={[62, 30]} to={[62, 72]} />
    </Scene>
  ),
  'cook-mix': (
    <Scene backdrop={sky}>
      <Bowl x={100} y={122} food="#F3E2B8">
        <path d="M-2 6Q16-26 26-26T54 4Q26 18-2 6" fill={white} />
        <Stroke d="M10 4l46-86" color={bark} width={8} />
      </Bowl>
      <Stroke d="M72 58q8 20 4 62" color={water} width={9} />
      <Cup x={48} y={46} scale={0.62} rotate={70} mirrored food={water} level={1} />
    </Scene>
  ),
  'cook-boil': (
    <Scene>
      <Steam x={100} y={46} />
      <CookingPot x={100} y={88} scale={1.08}>
        <Lid />
      </CookingPot>
    </Scene>
  ),
  'cook-stir': (
    <Scene>
      <CookingPot x={100} y={88} scale={1.08}>
        <Stroke d="M4 2l34-64" color={bark} width={8} />
        <Stroke d="M4 2l5-10" color={bark} width={15} />
      </CookingPot>
      <Stroke d="M100 34Q56 34 58 46t50 10M100 48l9 8-9 7" />
    </Scene>
  ),
  'cook-mash': (
    <Scene>
      <Bowl x={100} y={116} scale={1.08} food="#F6C866">
        <Dots
          points={[
            [-42, -4],
            [-24, -12],
            [-26, 6],
          ]}
          color="#E8A63C"
          size={20}
        />
        <Stroke d="M8 12l36-6M14 18l24-4" color="#E8A63C" width={3} />
      </Bowl>
      <Group x={112} y={120} rotate={24}>
        <Stroke d="M-15 0v-26q0-12 15-12t15 12V0M-5 0v-36M5 0v-36" color={slate} />
        <Stroke d="M0-38v-60" color={slate} width={10} />
      </Group>
      <Arrow from={[76, 28]} to={[76, 68]} />
    </Scene>
  ),
} satisfies PictureSet;
