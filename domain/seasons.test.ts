import { getSeason, listSeasonsFrom } from './seasons';

test.each([
  ['bimodal', '2027-02-28', 'bimodal-dry'],
  ['bimodal', '2027-03-01', 'bimodal-first-rains'],
  ['karamoja', '2026-12-31', 'karamoja-dry'],
  ['karamoja', '2027-01-01', 'karamoja-dry'],
] as const)('in the %s calendar %s is in %s', (calendar, date, expected) => {
  expect(getSeason(calendar, date)).toBe(expected);
});

test('seasons are listed from the current one, in the order in which they come', () => {
  expect(listSeasonsFrom('karamoja', '2027-10-01')).toEqual([
    'karamoja-main-harvest',
    'karamoja-dry',
    'karamoja-lean',
    'karamoja-green-harvest',
  ]);
});
