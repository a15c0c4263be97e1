import { fitLeastSquares } from './least-squares';
import { measureDistance } from './tape-frame';
import type { Point } from './tape-reading';

/** A point printed on the head. `printed` is relative to the mark. */
export interface HeadLandmark {
  observed: Point;
  printed: Point;
}

/** A numeral on the tail, whose offset from the mark is `valueMm` minus the reading. */
export interface TailLandmark {
  observed: Point;
  valueMm: number;
  printedY: number;
}

export interface WrappedTape {
  /** Observed points are in mm, in a `TapeFrame` whose origin is near the mark. */
  headLandmarks: HeadLandmark[];
  tailLandmarks: TailLandmark[];
  initialMuacMm: number;
  /** Distance after the mark at which the tail leaves the arm along the tangent. */
  tailExitOffset: number;
  /** Standard deviation in mm of a head landmark's observed position. */
  headNoiseMm: number;
  /** Standard deviation in mm of the tail's sideways offset from the head. */
  slipMm: number;
}

export interface WrappedTapeFit {
  muacMm: number;
  standardErrorMm: number;
  /** Distance from the mark to the nearest numeral that the fit kept. */
  nearestNumeralMm: number;
  numeralCount: number;
  droppedCount: number;
}

const NUMERAL_NOISE_MM = 0.25;
const MAXIMUM_RESIDUAL_MM = 0.8;
const MINIMUM_NUMERAL_COUNT = 2;
/** The head can lift off the tail by this much, which shifts the mark in an oblique view. */
const PARALLAX_GAP_MM = 0.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

const PARAMETER_NAMES = [
  'muacMm',
  'slip',
  'yaw',
  'pitch',
  'roll',
  'scale',
  'originX',
  'originY',
  'inverseDistance',
] as const;

type Pose = Record<(typeof PARAMETER_NAMES)[number], number>;

function toPose(parameters: number[]): Pose {
  return Object.fromEntries(
    PARAMETER_NAMES.map((name, index) => [name, parameters[index]]),
  ) as Pose;
}

/** Wraps a printed point round an arm of the pose's circumference and projects it to the frame. */
function projectPoint(printed: Point, pose: Pose, tailExitOffset: number): Point {
  const radius = pose.muacMm / (2 * Math.PI);
  const arcLength = Math.min(printed.x, tailExitOffset);
  const tangentLength = printed.x - arcLength;
  const angle = arcLength / radius + pose.yaw;
  const sideways =
    radius * (Math.sin(angle) - Math.sin(pose.yaw)) + tangentLength * Math.cos(angle);
  const away = radius * (Math.cos(pose.yaw) - Math.cos(angle)) + tangentLength * Math.sin(angle);
  const down = printed.y * Math.cos(pose.pitch) - away * Math.sin(pose.pitch);
  const depth = printed.y * Math.sin(pose.pitch) + away * Math.cos(pose.pitch);
  const magnification = pose.scale / (1 + depth * pose.inverseDistance);
  return {
    x: pose.originX + magnification * (sideways * Math.cos(pose.roll) - down * Math.sin(pose.roll)),
    y: pose.originY + magnification * (sideways * Math.sin(pose.roll) + down * Math.cos(pose.roll)),
  };
}

function projectNumeral(numeral: TailLandmark, pose: Pose, tape: WrappedTape): Point {
  const printed = { x: numeral.valueMm - pose.muacMm, y: numeral.printedY + pose.slip };
  return projectPoint(printed, pose, tape.tailExitOffset);
}

/** Lists each prior's and each landmark's deviation from `pose`, in standard deviations. */
function calculateResiduals(pose: Pose, tape: WrappedTape): number[] {
  const residuals = [
    pose.yaw / (20 * RADIANS_PER_DEGREE),
    pose.pitch / (14 * RADIANS_PER_DEGREE),
    pose.slip / tape.slipMm,
    // A phone is held about 120 mm from the tape.
    (pose.inverseDistance - 1 / 120) / (1 / 400),
  ];
  const addLandmark = (projected: Point, observed: Point, noiseMm: number): void => {
    residuals.push((projected.x - observed.x) / noiseMm, (projected.y - observed.y) / noiseMm);
  };
  for (const { printed, observed } of tape.headLandmarks) {
    addLandmark(projectPoint(printed, pose, tape.tailExitOffset), observed, tape.headNoiseMm);
  }
  for (const numeral of tape.tailLandmarks) {
    addLandmark(projectNumeral(numeral, pose, tape), numeral.observed, NUMERAL_NOISE_MM);
  }
  return residuals;
}

/**
 * Fits the landmarks to a cylinder whose circumference is the reading. While a landmark is more
 * than `MAXIMUM_RESIDUAL_MM` from the fit, drops the worst numeral and fits again.
 */
export function fitWrappedTape(tape: WrappedTape, droppedCount = 0): WrappedTapeFit | null {
  const numeralCount = tape.tailLandmarks.length;
  if (numeralCount < MINIMUM_NUMERAL_COUNT) return null;

  const initialPose: Partial<Pose> = { muacMm: tape.initialMuacMm, scale: 1 };
  const fit = fitLeastSquares(
    (parameters) => calculateResiduals(toPose(parameters), tape),
    PARAMETER_NAMES.map((name) => initialPose[name] ?? 0),
  );
  if (!fit) return null;

  const pose = toPose(fit.parameters);
  const numeralErrors = tape.tailLandmarks.map((numeral) =>
    measureDistance(projectNumeral(numeral, pose, tape), numeral.observed),
  );
  const headErrors = tape.headLandmarks.map(({ printed, observed }) =>
    measureDistance(projectPoint(printed, pose, tape.tailExitOffset), observed),
  );
  if (Math.max(...numeralErrors, ...headErrors) > MAXIMUM_RESIDUAL_MM) {
    const worstIndex = numeralErrors.indexOf(Math.max(...numeralErrors));
    const tailLandmarks = tape.tailLandmarks.filter((_, index) => index !== worstIndex);
    return fitWrappedTape({ ...tape, tailLandmarks }, droppedCount + 1);
  }

  const parallaxMm = PARALLAX_GAP_MM * Math.tan(pose.yaw);
  const standardErrorMm = Math.sqrt(toPose(fit.variances).muacMm + parallaxMm ** 2);
  const nearestNumeralMm = Math.min(
    ...tape.tailLandmarks.map(({ valueMm }) => Math.abs(valueMm - pose.muacMm)),
  );
  return { muacMm: pose.muacMm, standardErrorMm, nearestNumeralMm, numeralCount, droppedCount };
}
