import { getLandmarkEmblem } from './landmark-emblem';

const createSeeds = (count) => Array.from({ length: count }, (_, index) => `village-${index}`);
const countGlyphs = (seeds) =>
  new Set(seeds.map((seed) => getLandmarkEmblem(seed, seeds).glyph)).size;

test('14 peers have 14 different glyphs', () => {
  expect(countGlyphs(createSeeds(14))).toBe(14);
});

test('more peers than glyphs reuse the glyphs', () => {
  expect(countGlyphs(createSeeds(40))).toBe(14);
});

test('the order of the peers does not change an emblem', () => {
  const seeds = createSeeds(10);
  expect(getLandmarkEmblem(seeds[9], [...seeds].reverse())).toEqual(
    getLandmarkEmblem(seeds[9], seeds),
  );
});
