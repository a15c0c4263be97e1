import type { ReactElement } from 'react';

import { Dots, Group, Stroke, type Placement } from './canvas';
import { palette } from './palette';

const { ink, white } = palette;
const MOUTH_COLOR = '#4A1620';

const hairStyles = {
  baby: {
    back: null,
    front: <path d="M-20-11Q-16-25 0-25T20-11Q12-18 0-16Q-12-18-20-11" fill={ink} />,
  },
  boy: {
    back: <ellipse cy={-7} rx={25} ry={21} fill={ink} />,
    front: <path d="M-23-4q-1-22 23-22t23 22q-4-4-5-10q-18-4-36 0q-1 6-5 10" fill={ink} />,
  },
  girl: {
    back: (
      <>
        <Dots
          points={[
            [-22, -22],
            [22, -22],
          ]}
          color={ink}
          size={21}
        />
        <Dots
          points={[
            [-16, -17],
            [16, -17],
          ]}
          color={palette.rose}
          size={16}
        />
      </>
    ),
    front: <path d="M-23.5 0q-2-25 23.5-25t23.5 25Q18-13 0-16Q-18-13-23.5 0" fill={ink} />,
  },
  sparse: {
    back: null,
    front: (
      <Stroke d="M-16-19l-3-6M-8-21l-2-7M0-22v-7M8-21l2-7M16-19l3-6" color="#D9A05F" width={3} />
    ),
  },
  bun: {
    back: <circle cy={-28} r={12} fill={ink} />,
    front: <path d="M-24 1q-3-27 24-27t24 27Q19-9 8-16Q-16-15-24 1" fill={ink} />,
  },
  headWrap: {
    back: <path d="M4-28q2-16 15-12l-2 10q14-5 14 7l-14 5z" fill={palette.clay} />,
    front: (
      <>
        <path d="M-24 0q-7-31 24-31t24 31Q17-12 0-14Q-17-12-24 0" fill={palette.orange} />
        <Stroke d="M-21-14Q-8-25 13-25M8-19q9 1 14 7" color={palette.sand} width={2.5} />
        <Dots
          points={[
            [-24, 11],
            [24, 11],
          ]}
          color={palette.amber}
          size={6}
        />
      </>
    ),
  },
  nurseCap: {
    back: <ellipse cy={-3} rx={28} ry={25} fill={ink} />,
    front: (
      <>
        <path d="M-24 0q-2-26 24-26t24 26Q18-12 0-14Q-18-12-24 0" fill={ink} />
        <path d="M-17-18l-3-15q20-7 40 0l-3 15q-17-5-34 0" fill={white} />
        <Stroke d="M0-33v8m-4-4h8" width={3} />
      </>
    ),
  },
};

const openEyes = (
  <>
    <Dots
      points={[
        [-9.5, 1],
        [9.5, 1],
      ]}
      color={white}
      size={8}
    />
    <Dots
      points={[
        [-9, 0.8],
        [9, 0.8],
      ]}
      color={ink}
      size={6.8}
    />
    <Dots
      points={[
        [-8, 0],
        [10, 0],
      ]}
      color={white}
      size={2}
    />
  </>
);
const drawLines = (d: string): ReactElement => <Stroke d={d} color={ink} width={2} />;
const CALM_BROWS = 'M-14-6q4-3 8-1M14-6q-4-3-8-1';
const WORRIED_BROWS = 'M-15-5q5 0 9-4M15-5q-5 0-9-4';
const CLOSED_EYES = 'M-14 2q4.5 4 9 0M14 2q-4.5 4-9 0';
const SHUT_EYES = 'M-14-2l8 3-8 3M14-2l-8 3 8 3';
const FROWN = 'M-5 17q5-4 10 0';

const expressions = {
  happy: (
    <>
      {openEyes}
      {drawLines(CALM_BROWS)}
      <path d="M-8 12q8 2 16 0q-2 7-8 7t-8-7" fill={white} />
    </>
  ),
  calm: (
    <>
      {openEyes}
      {drawLines(`${CALM_BROWS}M-6 14q6 5 12 0`)}
    </>
  ),
  content: drawLines(`${CALM_BROWS}${CLOSED_EYES}M-6 14q6 5 12 0`),
  eating: (
    <>
      {openEyes}
      {drawLines(CALM_BROWS)}
      <ellipse cy={16} rx={5} ry={4.5} fill={MOUTH_COLOR} />
    </>
  ),
  sad: (
    <>
      {openEyes}
      {drawLines(WORRIED_BROWS + FROWN)}
    </>
  ),
  refusing: drawLines(WORRIED_BROWS + SHUT_EYES + FROWN),
  crying: (
    <>
      {drawLines(WORRIED_BROWS + SHUT_EYES)}
      <ellipse cy={16} rx={6.5} ry={5} fill={MOUTH_COLOR} />
    </>
  ),
  unconscious: (
    <>
      {drawLines(WORRIED_BROWS + CLOSED_EYES)}
      <ellipse cy={16} rx={3.5} ry={2.5} fill={MOUTH_COLOR} />
    </>
  ),
  convulsing: (
    <>
      <Dots
        points={[
          [-9.5, 1],
          [9.5, 1],
        ]}
        color={white}
        size={11}
      />
      <Dots
        points={[
          [-9, -3],
          [9, -3],
        ]}
        color={ink}
        size={4.5}
      />
      <rect x={-8} y={12.5} width={16} height={6} rx={3} fill={white} />
      <Stroke d="M-3 13v5m6-5v5" color={ink} width={1} />
    </>
  ),
};

export type HairStyle = keyof typeof hairStyles;
export type Expression = keyof typeof expressions;

interface HeadProps extends Placement {
  hair: HairStyle;
  expression?: Expression;
  skin?: string;
  /** Half the width of the face: 20 is wasted, 26 is swollen. */
  halfWidth?: number;
}

/** A head of radius 24, centred on the origin. */
export function Head({
  hair,
  expression = 'happy',
  skin = palette.skin,
  halfWidth = 23,
  ...placement
}: HeadProps): ReactElement {
  return (
    <Group {...placement}>
      {hairStyles[hair].back}
      <Dots
        points={[
          [-halfWidth, 4],
          [halfWidth, 4],
        ]}
        color={skin}
        size={10}
      />
      <rect x={-halfWidth} y={-23} width={halfWidth * 2} height={47} rx={22} fill={skin} />
      {hairStyles[hair].front}
      <Stroke d="M-2.5 8q2.5 2 5 0" color={palette.skinShade} width={2.5} />
      {expressions[expression]}
    </Group>
  );
}
