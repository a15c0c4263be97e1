import type { ReactElement, ReactNode } from 'react';

import { Group, Stroke, type Placement, type Point } from './canvas';
import { type Expression } from './head';

/** The middle joint (elbow or knee) and the end (hand or foot), relative to the base of the neck. */
export type LimbPose = readonly [joint: Point, end: Point];

export const mirrorPose = ([joint, end]: LimbPose): LimbPose => [
  [-joint[0], joint[1]],
  [-end[0], end[1]],
];

interface ArmProps {
  shoulder: Point;
  pose: LimbPose;
  width: number;
  skin: string;
  sleeve?: string;
}

export function Arm({
  shoulder,
  pose: [elbow, hand],
  width,
  skin,
  sleeve,
}: ArmProps): ReactElement {
  const forearmAngle = (Math.atan2(hand[1] - elbow[1], hand[0] - elbow[0]) * 180) / Math.PI;
  const sleeveEnd = [shoulder[0] * 0.6 + elbow[0] * 0.4, shoulder[1] * 0.6 + elbow[1] * 0.4];
  const handSize = Math.max(width, 8);
  const thumbSide = shoulder[0] > 0 ? 1 : -1;
  return (
    <>
      <Stroke d={`M${shoulder}L${elbow}L${hand}`} color={skin} width={width} />
      <Group x={hand[0]} y={hand[1]} rotate={Math.round(forearmAngle)}>
        <ellipse cx={1} rx={handSize * 0.75} ry={handSize * 0.58} fill={skin} />
        <Stroke d={`M-3 0l3 ${thumbSide * handSize * 0.65}`} color={skin} width={handSize * 0.42} />
      </Group>
      {sleeve && <Stroke d={`M${shoulder}L${sleeveEnd}`} color={sleeve} width={width + 5} />}
    </>
  );
}

export interface FigureProps extends Placement {
  expression?: Expression;
  headTilt?: number;
  /** The arm on the left of the picture. */
  leftArm?: LimbPose;
  rightArm?: LimbPose;
  /** Drawn in front of the body and behind the arms. */
  children?: ReactNode;
}
