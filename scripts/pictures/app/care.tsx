import { Emoji, Scene, Stroke, type PictureSet } from '../parts/canvas';
import { HealthCentre, Hospital, Sachet } from '../parts/objects';
import { palette } from '../parts/palette';
import { Child } from '../parts/people';
import { Badge, Calendar } from '../parts/symbols';
import { Bowl, Sack } from '../parts/tableware';

const { sky, sand, white } = palette;

export const carePictures = {
  healthCentre: (
    <Scene backdrop={sky} groundY={150}>
      <HealthCentre x={100} y={160} scale={1.08} />
    </Scene>
  ),
  hospital: (
    <Scene backdrop={sky} groundY={156}>
      <Hospital x={100} y={168} />
    </Scene>
  ),
  inpatientCare: (
    <Scene>
      <rect x={28} y={104} width={56} height={30} rx={12} fill={white} />
      <Child
        expression="content"
        x={80}
        y={106}
        rotate={-80}
        scale={0.9}
        leftArm={[
          [-14, 24],
          [-12, 40],
        ]}
        rightArm={[
          [14, 24],
          [12, 40],
        ]}
      />
      <path d="M84 96q0-8 10-8h60q20 2 20 24v28H84z" fill={palette.blue} />
      <Stroke d="M90 94v40" color={white} width={12} />
      <Stroke d="M22 84v86M178 112v58M22 144h156" width={9} />
      <Badge glyph="plus" x={132} y={48} scale={1.15} />
    </Scene>
  ),
  outpatientCare: (
    <Scene>
      <Sachet x={70} y={104} rotate={-14} scale={1.35} />
      <Sachet x={122} y={116} rotate={10} scale={1.45} />
      <Badge glyph="plus" x={156} y={44} />
    </Scene>
  ),
  supplementaryFeeding: (
    <Scene>
      <Sack x={82} y={96} scale={1.15}>
        <Badge glyph="plus" y={24} scale={0.8} />
      </Sack>
      <Bowl x={146} y={146} scale={0.56} />
    </Scene>
  ),
  urgent: (
    <Scene backdrop={sand}>
      <Emoji
        name="ambulance"
        x={108}
        y={84}
        size={152}
        mirrored
        recolor={{
          '#f92f60': palette.blue,
          '#f8312f': palette.orange,
          '#d3d3d3': white,
          '#e6e6e6': white,
        }}
      />
      <Stroke d="M12 90h18M8 110h22M14 130h16" />
      <Stroke d="M150 52l8-12M166 66l14-6" color={palette.orange} />
    </Scene>
  ),
  routine: (
    <Scene>
      <Calendar x={100} y={104} scale={1.18}>
        <HealthCentre y={48} scale={0.56} />
      </Calendar>
    </Scene>
  ),
} satisfies PictureSet;
