import type { Point } from './tape-reading';

export interface PointMatch {
  photo: Point;
  printed: Point;
}

/** Maps a photo pixel to mm on the tape, as if the tape were flat and faced the camera. */
export type TapeFrame = (photoPoint: Point) => Point;

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function calculateCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/**
 * Finds the least-squares rotation, scale and translation from photo to printed positions.
 * All later steps work in this frame, which makes a reading independent of the photo's rotation
 * and resolution. Coincident photo points give NaN coordinates, which fail every distance test.
 */
export function fitTapeFrame(matches: PointMatch[]): TapeFrame {
  const photoCentroid = calculateCentroid(matches.map((match) => match.photo));
  const printedCentroid = calculateCentroid(matches.map((match) => match.printed));
  let dotProduct = 0;
  let crossProduct = 0;
  let squaredNorm = 0;
  for (const { photo, printed } of matches) {
    const x = photo.x - photoCentroid.x;
    const y = photo.y - photoCentroid.y;
    dotProduct += x * printed.x + y * printed.y;
    crossProduct += x * printed.y - y * printed.x;
    squaredNorm += x * x + y * y;
  }
  return (photoPoint) => {
    const x = photoPoint.x - photoCentroid.x;
    const y = photoPoint.y - photoCentroid.y;
    return {
      x: printedCentroid.x + (dotProduct * x - crossProduct * y) / squaredNorm,
      y: printedCentroid.y + (crossProduct * x + dotProduct * y) / squaredNorm,
    };
  };
}

/** Returns the first of the longest groups, or an empty array when `groups` is empty. */
export function findLargestGroup<Item>(groups: Item[][]): Item[] {
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}

export function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}
