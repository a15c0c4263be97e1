import { getAvatarAppearance } from './avatar-appearance';

const SEEDS = Array.from({ length: 50 }, (_, index) => `00000000-0000-4000-8000-${index}`);

test('one seed always gives one appearance', () => {
  expect(getAvatarAppearance(SEEDS[0], 'F')).toEqual(getAvatarAppearance(SEEDS[0], 'F'));
});

test('50 similar seeds give at least 48 appearances', () => {
  const appearances = SEEDS.map((seed) => JSON.stringify(getAvatarAppearance(seed, 'F')));
  expect(new Set(appearances).size).toBeGreaterThanOrEqual(48);
});

test('girls and boys share no hair style', () => {
  const girlStyles = SEEDS.map((seed) => getAvatarAppearance(seed, 'F').hairStyle);
  for (const seed of SEEDS) {
    expect(girlStyles).not.toContainEqual(getAvatarAppearance(seed, 'M').hairStyle);
  }
});
