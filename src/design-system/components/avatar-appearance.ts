import { createSeededPicker } from './seeded-picker';
import { identityColors } from '../tokens/identity-colors';

/** Paths are drawn on a 64 × 64 grid, with the face centred at (32, 31). */
export interface HairStyle {
  /** Drawn behind the face. */
  back?: string;
  /** Drawn over the face. */
  front: string;
  /** A ribbon, beads or a hat, drawn last in the clothing colour. */
  accessory?: string;
}

export interface AvatarAppearance {
  backgroundColor: string;
  clothingColor: string;
  skinColor: string;
  hairStyle: HairStyle;
  clothingPattern: string;
}

export type AvatarSex = 'F' | 'M';

export function createCirclePath(x: number, y: number, radius: number): string {
  const halfTurn = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`;
}

function createDotsPath(radius: number, centers: [number, number][]): string {
  return centers.map(([x, y]) => createCirclePath(x, y, radius)).join('');
}

const CLOTHING_PATTERNS = [
  'M24 49l8 6 8-6 2 1-4 9-6-4-6 4-4-9z',
  'M17 55h30l2 2.5H15zM13 60.5h38l1 2.5H12z',
  createDotsPath(1.7, [
    [21, 55],
    [27, 59],
    [32, 55.5],
    [37, 59],
    [43, 55],
    [32, 62],
  ]),
];

const PARTED_HAIR =
  'M16.5 29C15 18 22 13.5 32 13.5S49 18 47.5 29C43 26 36 24 32 20c-4 4-11 6-15.5 9z';
const SHORT_HAIR =
  'M16.5 28C15.5 18 22 13.5 32 13.5S48.5 18 47.5 28c-2-2-3-4-3.5-6-7-2-17-2-24 0-.5 2-1.5 4-3.5 6z';

const HAIR_STYLES: Record<AvatarSex, HairStyle[]> = {
  F: [
    {
      back: createDotsPath(7.5, [
        [15.5, 16],
        [48.5, 16],
      ]),
      front: PARTED_HAIR,
      accessory: createDotsPath(2.6, [
        [20, 19],
        [44, 19],
      ]),
    },
    {
      back: createCirclePath(32, 10, 7.5),
      front: PARTED_HAIR,
      accessory: 'M32 14l-9-4.5v9zM32 14l9-4.5v9z' + createCirclePath(32, 14, 2.2),
    },
    {
      back: 'M17 22c-5 6-6 15-6 23h5l3-16zM47 22c5 6 6 15 6 23h-5l-3-16z',
      front: PARTED_HAIR,
      accessory: createDotsPath(3, [
        [13.5, 46],
        [50.5, 46],
        [13.8, 40],
        [50.2, 40],
      ]),
    },
    {
      front: PARTED_HAIR,
      accessory:
        'M15.5 27C13 15 21 10 32 10s19 5 16.5 17c-9-7-24-7-33 0zM37 12c-4-6-1-10 3-9 2 2 1 6-3 9zM37 12c4-7 10-7 11-3-1 3-6 4-11 3z',
    },
    {
      back: createCirclePath(32, 26, 21),
      front: PARTED_HAIR,
      accessory: createDotsPath(2.8, [
        [44, 12.5],
        [47.5, 15],
        [46, 19],
        [42, 19],
        [40.5, 15],
      ]),
    },
  ],
  M: [
    { front: SHORT_HAIR },
    { back: 'M17 28V12q0-4 4-4h22q4 0 4 4v16z', front: SHORT_HAIR },
    {
      back: createDotsPath(5, [
        [18.5, 21],
        [22, 14.5],
        [28.5, 11.5],
        [35.5, 11.5],
        [42, 14.5],
        [45.5, 21],
      ]),
      front: SHORT_HAIR,
    },
    {
      front: SHORT_HAIR,
      accessory: 'M16 24c0-9 7-14 16-14 8 0 14 4 15.5 10H55a2 2 0 0 1 0 4z',
    },
    {
      front: SHORT_HAIR,
      accessory:
        'M15.5 25C15 15 22 9.5 32 9.5S49 15 48.5 25c-10-3-23-3-33 0z' +
        createCirclePath(32, 7, 3.5),
    },
  ],
};

/** Derives one of 2,400 appearances per sex from `seed`. The same seed always gives the same one. */
export function getAvatarAppearance(seed: string, sex: AvatarSex): AvatarAppearance {
  const pickOption = createSeededPicker(seed);
  return {
    backgroundColor: pickOption(identityColors.backgrounds),
    hairStyle: pickOption(HAIR_STYLES[sex]),
    clothingColor: pickOption(identityColors.clothing),
    clothingPattern: pickOption(CLOTHING_PATTERNS),
    skinColor: pickOption(identityColors.skin),
  };
}
