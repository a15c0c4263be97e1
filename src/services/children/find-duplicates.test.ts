import { findLikelyDuplicates } from './find-duplicates';
import { buildChild } from '../../../test/factories/records';

const existingChild = buildChild({ name: 'Nakato Sarah', birthDate: '2024-10-15' });

function isReported(overrides) {
  const candidate = { ...existingChild, id: 'candidate', householdId: 'other', ...overrides };
  return findLikelyDuplicates(candidate, [existingChild]).length === 1;
}

test.each(['Nakato Sara', 'sarah NAKATO', 'Nakatto Sárah', 'Nakato', 'NakatoSarah'])(
  'reports the name %s with the same village, sex and age',
  (name) => expect(isReported({ name })).toBe(true),
);

test.each([
  ['a twin with another given name', { name: 'Babirye Sarah' }],
  ['another village', { villageId: 'other' }],
  ['the other sex', { sex: 'M' }],
  ['a birth date two months later', { birthDate: '2024-12-15' }],
  ['the same record', { id: existingChild.id }],
])('does not report %s', (_description, overrides) => expect(isReported(overrides)).toBe(false));

test('tolerates two months when the age is estimated', () => {
  expect(isReported({ birthDate: '2024-12-15', ageEstimated: true })).toBe(true);
});

test('reports a child with a recorded name and no conflicting phone', () => {
  expect(isReported({ name: '', caregiverPhone: null })).toBe(true);
});

test('does not report a child with a recorded name and another phone', () => {
  expect(isReported({ name: '', caregiverPhone: '+256700000099' })).toBe(false);
});
