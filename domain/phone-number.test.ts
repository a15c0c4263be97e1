import { normalizePhoneNumber } from './phone-number';

test.each([
  ['0730 000000', '+256730000000'],
  ['0794000000', '+256794000000'],
  ['700000001', '+256700000001'],
  ['256700000001', '+256700000001'],
  ['+254712000000', '+254712000000'],
  ['+25601234', null],
  ['07000', null],
  ['', null],
])('%j in Uganda normalizes to %s', (text, expectedPhone) => {
  expect(normalizePhoneNumber(text, 'UG')).toBe(expectedPhone);
});
