import type { ReactElement } from 'react';

import { Dots, Group, Stroke, type Placement } from './canvas';
import { Head, type Expression } from './head';
import { palette } from './palette';

const { skin, skinLight, skinShade, adultSkin } = palette;

/** Where a tape sits on the straight arm of `ChildArm`. */
export const armPositions = {
  shoulder: { x: 106, y: 92, rotate: -22, scale: 1.05 },
  midpoint: { x: 114, y: 113, rotate: -18 },
  elbow: { x: 122, y: 140, rotate: -12, scale: 0.95 },
  wrist: { x: 127, y: 170, rotate: -4, scale: 0.8 },
} as const;

interface ChildArmProps {
  isBent?: boolean;
  armWidth?: number;
  expression?: Expression;
}

/** A child who fills the left of the scene, with the bare left arm in the middle: shoulder (104, 84), elbow (123, 142). */
export function ChildArm({
  isBent = false,
  armWidth = 29,
  expression = 'calm',
}: ChildArmProps): ReactElement {
  return (
    <>
      <Stroke d="M30 92L17 136L36 160" color={skin} width={armWidth * 0.8} />
      <path d="M27 170h76l2 30H40q-7 0-14-3z" fill={palette.indigo} />
      <path d="M26 96q0-20 22-21h40q16 1 16 16v82q-39 8-78 0z" fill={palette.water} />
      <Stroke d="M29 116h72M29 136h72M29 156h72" color={palette.white} width={5} />
      <Stroke d="M63 62v12" color={adultSkin} width={24} />
      <Head x={62} y={42} scale={1.25} hair="boy" expression={expression} />
      <Stroke d="M105 89L123 142" color={skin} width={armWidth} />
      <Stroke
        d={isBent ? 'M123 144L76 160' : 'M123 142L128 178'}
        color={skin}
        width={armWidth * 0.8}
      />
      <Group
        {...(isBent ? { x: 68, y: 163, rotate: 72 } : { x: 128, y: 183 })}
        scale={Math.max(armWidth / 29, 0.7)}
      >
        <ellipse rx={13} ry={14} fill={skin} />
        <Stroke d="M-8-4l-8 8" color={skin} width={8} />
        <Stroke d="M-4 6v7M2 6v7M7 5v5" color={skinShade} width={1.4} />
      </Group>
    </>
  );
}

/** An upper arm that crosses the whole scene from top to bottom. */
export function ArmCloseUp(): ReactElement {
  return <path d="M42 0h116q14 100-6 200H48Q28 100 42 0" fill={skin} />;
}

/** An adult's fist with the thumb stretched to the left; the tip of the thumb is at the origin. */
export function PressingHand(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M44-14L96-30" color={skinShade} width={26} />
      <path d="M22-16q14-20 36-14l4 30Q56 26 34 26Q20 26 22 12z" fill={skinShade} />
      <Stroke d="M36-18Q16-16 2-2" color={skinShade} width={16} />
      <Stroke d="M22-3q8-1 14 1M23 7h14M25 16h12" color="#462519" width={1.8} />
      <Stroke d="M1-1l3-3" color="#E2B79D" width={8} />
    </Group>
  );
}

interface FootProps extends Placement {
  isSwollen?: boolean;
  hasDent?: boolean;
}

/** A shin and foot from the front, with the big toe on the left and the top of the foot at the origin. */
function Foot({ isSwollen = false, hasDent = false, ...placement }: FootProps): ReactElement {
  const outline = isSwollen
    ? 'M-27-122h50q2 44-1 72Q42-20 39 14Q38 34 20 40H-22Q-36 34-35 6Q-35-24-25-50z'
    : 'M-24-122h44q0 40-7 68q5 6 2 16Q32-4 33 18Q33 32 18 38H-18Q-29 34-28 14Q-22-16-21-38q-4-10 1-16z';
  return (
    <Group {...placement}>
      <path d={outline} fill={skin} />
      <Stroke d="M-18 34v10" color={skin} width={19} />
      <Stroke d="M-1 34v13M11 32v12M21 28v11M29 22v10" color={skin} width={11} />
      <Stroke d="M-7.5 36v11M5 37v10M16.5 34v9M25.5 29v8" color={skinShade} width={1.6} />
      <Dots points={[[-18, 46]]} color="#E2B79D" size={9} />
      <Dots
        points={[
          [-1, 47],
          [11, 44],
          [21, 39],
          [30, 32],
        ]}
        color="#E2B79D"
        size={5}
      />
      {isSwollen ? (
        <Stroke d="M26-28q6 10 6 20M-22-26q-5 8-6 16" color={skinLight} width={3} />
      ) : (
        <Stroke d="M-10-6l-3 26M1-6v26M11-6l4 24" color={skinLight} width={2} />
      )}
      {hasDent && (
        <>
          <ellipse cx={1} rx={19} ry={15} fill={adultSkin} />
          <path d="M-16 2a17 14 0 0 1 34 0q-17-12-34 0" fill="#58311F" />
          <Stroke d="M-15 13q16 11 32 0" color={skinLight} width={3} />
        </>
      )}
    </Group>
  );
}

type FootCondition = Pick<FootProps, 'isSwollen' | 'hasDent'>;
export const pittedFoot: FootCondition = { isSwollen: true, hasDent: true };

/** Both feet, filling the scene; their tops are at (60, 122) and (140, 122). */
export function Feet({
  left,
  right,
}: {
  left?: FootCondition;
  right?: FootCondition;
}): ReactElement {
  return (
    <>
      <Foot x={60} y={122} mirrored {...left} />
      <Foot x={140} y={122} {...right} />
    </>
  );
}

/** `Feet` with a thumb pressing on the top of each. */
export function PressedFeet(): ReactElement {
  return (
    <>
      <Feet />
      <PressingHand x={58} y={124} mirrored scale={0.95} />
      <PressingHand x={142} y={124} scale={0.95} />
    </>
  );
}
