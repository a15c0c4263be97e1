import { Dots, Emoji, Group, Scene, Stroke, type PictureSet, type Point } from '../parts/canvas';
import { Cloud, Phone } from '../parts/objects';
import { palette } from '../parts/palette';
import { Adult } from '../parts/people';
import { Arrow, Badge, Calendar, Prohibition, SoundWaves, SpeechBubble } from '../parts/symbols';

const { sand, white, blue, indigo, orange, mist } = palette;
const keypadKeys = [-22, 2, 26].flatMap((y) => [-22, 0, 22].map((x): Point => [x, y]));

export const devicePictures = {
  calendar: (
    <Scene>
      <Calendar x={100} y={104} scale={1.15} />
    </Scene>
  ),
  birthday: (
    <Scene>
      <Emoji name="birthday-cake" y={96} />
    </Scene>
  ),
  phoneCall: (
    <Scene>
      <Emoji
        name="telephone-receiver"
        x={92}
        y={108}
        size={136}
        recolor={{ '#f8312f': blue, '#ca0b4a': indigo, '#bb1d80': indigo }}
      />
      <SoundWaves x={126} y={74} rotate={-45} scale={1.4} />
    </Scene>
  ),
  sms: (
    <Scene>
      <Phone x={78} y={102} />
      <rect x={72} y={62} width={108} height={74} rx={10} fill={orange} />
      <Stroke d="M82 74l44 32 44-32" color={white} width={6} />
    </Scene>
  ),
  noPhone: (
    <Scene backdrop={sand}>
      <Phone x={100} y={100} scale={0.82} />
      <Prohibition />
    </Scene>
  ),
  camera: (
    <Scene>
      <path
        d="M42 58h22l10-16h52l10 16h22q18 0 18 18v64q0 18-18 18H42q-18 0-18-18V76q0-18 18-18"
        fill={blue}
      />
      <circle cx={100} cy={106} r={33} fill={indigo} stroke={white} strokeWidth={10} />
      <Dots points={[[90, 96]]} color={white} size={13} />
      <Dots points={[[156, 78]]} color={palette.amber} size={14} />
    </Scene>
  ),
  microphone: (
    <Scene>
      <rect x={73} y={24} width={54} height={98} rx={27} fill={blue} />
      <Stroke d="M90 52h20M90 68h20M90 84h20" color={mist} />
      <Stroke d="M54 94a46 46 0 0 0 92 0M100 142v28M74 172h52" width={10} />
    </Scene>
  ),
  speaker: (
    <Scene>
      <path d="M34 78h30l42-36v116l-42-36H34z" fill={blue} stroke={blue} strokeWidth={12} />
      <SoundWaves x={132} y={100} scale={1.9} />
    </Scene>
  ),
  consent: (
    <Scene backdrop={sand}>
      <Adult
        role="mother"
        expression="happy"
        x={68}
        y={122}
        scale={1.3}
        leftArm={[
          [-28, 44],
          [-20, 70],
        ]}
        rightArm={[
          [40, 44],
          [58, 34],
        ]}
      />
      <Emoji name="thumbs-up-medium-dark" x={152} y={150} size={56} />
      <SpeechBubble x={148} y={54} scale={0.95}>
        <Stroke d="M-16 0l11 12 22-24" width={8} />
      </SpeechBubble>
    </Scene>
  ),
  lock: (
    <Scene>
      <Emoji name="locked" recolor={{ '#d3d3d3': palette.slate, '#f9c23c': palette.amber }} />
    </Scene>
  ),
  key: (
    <Scene>
      <Emoji name="key" recolor={{ '#f9c23c': orange }} />
    </Scene>
  ),
  keypad: (
    <Scene>
      <Phone x={100} y={100} scale={1.1}>
        <Stroke d="M-21-48h43" color={orange} width={8} dash="0.1 14" />
        <Dots points={[...keypadKeys, [0, 47]]} color={blue} size={17} />
      </Phone>
    </Scene>
  ),
  sync: (
    <Scene>
      <Cloud x={100} y={96} scale={1.22} />
      <Arrow from={[80, 128]} to={[80, 78]} width={9} />
      <Arrow from={[122, 78]} to={[122, 128]} width={9} color={orange} />
    </Scene>
  ),
  offline: (
    <Scene>
      <Cloud x={100} y={96} scale={1.22} />
      <Stroke d="M44 40l114 122" width={11} />
    </Scene>
  ),
  download: (
    <Scene>
      <Cloud x={100} y={68} scale={1.05} />
      <Arrow from={[100, 70]} to={[100, 148]} width={12} />
      <Stroke d="M52 150v22h96v-22" color={orange} width={10} />
    </Scene>
  ),
  storageFull: (
    <Scene>
      <Phone x={92} y={100} scale={1.05}>
        <Stroke d="M-22-48h44M-22-25h44M-22-2h44M-22 21h44M-22 44h44" color={blue} width={17} />
      </Phone>
      <Badge glyph="alert" x={146} y={52} scale={1.3} />
    </Scene>
  ),
  search: (
    <Scene>
      <Stroke d="M124 124l38 38" color={orange} width={20} />
      <circle cx={86} cy={86} r={48} fill={white} stroke={indigo} strokeWidth={13} />
      <Stroke d="M60 82q4-20 24-22" color={mist} width={8} />
    </Scene>
  ),
  warning: (
    <Scene backdrop={sand}>
      <Badge glyph="alert" x={100} y={100} scale={3} />
    </Scene>
  ),
  clock: (
    <Scene>
      <circle cx={100} cy={100} r={68} fill={white} stroke={blue} strokeWidth={12} />
      <Dots
        points={[
          [100, 50],
          [150, 100],
          [100, 150],
          [50, 100],
        ]}
        color={orange}
        size={10}
      />
      <Stroke d="M100 66v36l26 16" width={9} />
    </Scene>
  ),
  celebration: (
    <Scene backdrop={sand}>
      <Emoji name="party-popper" />
    </Scene>
  ),
  coin: (
    <Scene backdrop="none">
      <Emoji name="coin" size={200} recolor={{ '#d3883e': palette.bark }} />
    </Scene>
  ),
  location: (
    <Scene backdrop={palette.sky} groundY={140}>
      <ellipse cx={100} cy={168} rx={34} ry={9} fill={palette.wood} />
      <Group x={100} y={76}>
        <path d="M0 92Q-52 36-52 0A52 52 0 0 1 52 0Q52 36 0 92" fill={blue} />
        <circle r={21} fill={white} />
      </Group>
    </Scene>
  ),
} satisfies PictureSet;
