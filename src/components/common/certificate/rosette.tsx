import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

const CENTER = { x: 70, y: 50 };

/** The points of a star whose corners alternate between two radii. */
function createStarPoints(tipCount: number, outerRadius: number, innerRadius: number): string {
  return Array.from({ length: tipCount * 2 }, (_, index) => {
    const angle = (index * Math.PI) / tipCount;
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    return `${CENTER.x + radius * Math.sin(angle)},${CENTER.y - radius * Math.cos(angle)}`;
  }).join(' ');
}

const SEAL_POINTS = createStarPoints(20, 40, 35);
const STAR_POINTS = createStarPoints(5, 20, 9);
const RIBBONS = 'M52 74l-11 36 14-5 8 12 9-34zM88 74l11 36-14-5-8 12-9-34z';
const LEAF = 'M0 0q-7-8 0-19 7 11 0 19z';
/** In degrees, clockwise from the top of the seal. */
const LEAF_ANGLES = [42, 60, 78, 96, 114, 132];

interface RosetteProps {
  color: string;
  backgroundColor: string;
}

/** A decorative seal with ribbons, between two laurel branches. */
export function Rosette({ color, backgroundColor }: RosetteProps): ReactElement {
  return (
    <Svg aria-hidden width={154} height={132} viewBox="0 0 140 120">
      {[-1, 1].flatMap((side) =>
        LEAF_ANGLES.map((angle) => (
          <G
            key={side * angle}
            transform={`translate(${CENTER.x} ${CENTER.y}) rotate(${side * angle}) translate(0 -48) rotate(${side * -50})`}
          >
            <Path d={LEAF} fill={color} opacity={0.55} />
          </G>
        )),
      )}
      <Path d={RIBBONS} fill={color} opacity={0.7} />
      <Polygon
        points={SEAL_POINTS}
        fill={color}
        stroke={color}
        strokeLinejoin="round"
        strokeWidth={3}
      />
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={28}
        fill="none"
        stroke={backgroundColor}
        strokeWidth={2}
      />
      <Polygon points={STAR_POINTS} fill={backgroundColor} />
    </Svg>
  );
}
