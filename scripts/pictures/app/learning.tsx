import { Dots, Emoji, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { Cloud, Tree } from '../parts/objects';
import { palette } from '../parts/palette';
import { Adult } from '../parts/people';
import { Badge, Sparkle } from '../parts/symbols';
import { Bowl, CookingPot, Steam } from '../parts/tableware';
import { TapeWindow } from '../parts/tape';

const { sand, sky, white, blue, indigo, amber } = palette;

export const learningPictures = {
  training: (
    <Scene>
      <rect x={76} y={26} width={108} height={88} rx={10} fill={indigo} />
      <TapeWindow x={130} y={70} scale={0.54} valueMm={120} />
      <Adult
        role="worker"
        expression="happy"
        x={58}
        y={122}
        scale={1.15}
        leftArm={[
          [-28, 44],
          [-20, 70],
        ]}
        rightArm={[
          [44, 36],
          [60, 18],
        ]}
      />
      <Stroke d="M128 142l14-38" color={palette.orange} />
    </Scene>
  ),
  library: (
    <Scene backdrop={sand}>
      <rect x={14} y={56} width={172} height={106} rx={10} fill={blue} />
      <path d="M100 54Q62 36 24 46v102q38-8 76 8q38-16 76-8V46q-38-10-76 8" fill={white} />
      <Stroke d="M100 56v98" color={palette.mist} width={3} />
      <Bowl x={62} y={92} scale={0.44} food={amber} />
      <Emoji name="carrot" x={138} y={98} size={62} />
    </Scene>
  ),
  certificate: (
    <Scene>
      <rect
        x={18}
        y={36}
        width={164}
        height={118}
        rx={10}
        fill={palette.paper}
        stroke={amber}
        strokeWidth={6}
      />
      <Stroke d="M66 66h68" width={9} />
      <Stroke d="M44 90h112M44 108h58M44 126h40" color={palette.mist} width={6} />
      <path d="M124 138l-8 44 22-10 22 10-8-44z" fill={blue} />
      <circle cx={138} cy={132} r={25} fill={palette.orange} />
      <Sparkle x={138} y={132} scale={1.4} color={white} />
    </Scene>
  ),
  medal: (
    <Scene>
      <Emoji
        name="sports-medal"
        size={160}
        recolor={{ '#f8312f': indigo, '#00a6ed': blue, '#0074ba': indigo }}
      />
    </Scene>
  ),
  quiz: (
    <Scene>
      <Stroke
        d="M46 46h26v26H46zM128 46h26v26h-26zM46 128h26v26H46zM128 128h26v26h-26z"
        color={white}
        width={44}
      />
      <Emoji name="egg" x={59} y={59} size={52} />
      <Emoji name="mango" x={141} y={59} size={52} />
      <Emoji name="beans" x={59} y={141} size={50} />
      <Badge glyph="question" x={141} y={141} scale={1.3} />
    </Scene>
  ),
  seasonDry: (
    <Scene backdrop={sand} groundY={146}>
      <Emoji name="sun" x={72} y={70} size={112} />
      <Tree x={146} y={160} scale={0.8} />
      <Stroke
        d="M34 166l20 4 10-8 18 10M54 170l-2 12M104 178l16-4 12 8"
        color={palette.wood}
        width={3}
      />
    </Scene>
  ),
  seasonRain: (
    <Scene backdrop={sky} groundY={160}>
      <Cloud x={100} y={58} color={palette.periwinkle} scale={0.95} />
      <Stroke
        d="M52 110l-6 16M78 110l-4 10M128 110l-4 10M154 110l-6 16M42 138l-4 10M68 132l-5 14M146 138l-4 10"
        color={palette.water}
        width={6}
      />
      <Emoji name="seedling" x={104} y={152} size={66} />
    </Scene>
  ),
  seasonHarvest: (
    <Scene backdrop={sand}>
      <Emoji name="sheaf-of-rice" x={66} y={76} size={104} rotate={-14} />
      <Emoji name="ear-of-corn" x={126} y={78} size={104} />
      <path d="M32 112h136q-4 62-40 64H72q-36-2-40-64" fill={palette.wood} />
      <Dots
        points={[
          [56, 136],
          [78, 136],
          [100, 136],
          [122, 136],
          [144, 136],
          [67, 156],
          [89, 156],
          [111, 156],
          [133, 156],
        ]}
        color={palette.earth}
        size={9}
      />
      <Stroke d="M32 114h136" color={palette.bark} width={12} />
    </Scene>
  ),
  foodGuide: (
    <Scene backdrop={sand}>
      <circle cx={100} cy={100} r={82} fill={white} stroke={blue} strokeWidth={6} />
      <Emoji name="ear-of-corn" x={70} y={68} size={62} />
      <Emoji name="beans" x={132} y={70} size={54} />
      <Emoji name="egg" x={70} y={132} size={54} />
      <Emoji name="leafy-green" x={131} y={131} size={58} />
    </Scene>
  ),
  recipe: (
    <Scene>
      <Steam x={88} y={58} />
      <CookingPot x={100} y={84} scale={1.1} food={amber}>
        <Stroke d="M18 0l30-46" color={palette.bark} width={8} />
      </CookingPot>
    </Scene>
  ),
} satisfies PictureSet;
