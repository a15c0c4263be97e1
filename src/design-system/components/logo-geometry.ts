/** Kula's mark on a 96 × 96 grid: a child with raised arms that is also a seedling. */
export const logoGeometry = {
  head: 'M48 15a10.5 10.5 0 1 0 0 21 10.5 10.5 0 0 0 0-21z',
  leftLeaf: 'M46 62C28 63 17 51 16 33c18 0 30 10 30 29z',
  rightLeaf: 'M50 62c18 1 29-11 30-29-18 0-30 10-30 29z',
  stem: 'M43.5 55h9v22a4.5 4.5 0 0 1-9 0z',
} as const;
