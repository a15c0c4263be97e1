import { buildChild } from '../test/factories/records';
import { clampUpdatedAt, mergeRecord } from './sync-merge';

const NOW = '2026-06-15T12:00:00.000Z';
const FUTURE = '2035-01-01T00:00:00.000Z';

test.each([
  ['keeps a past time', '1970-01-01T00:00:00.000Z', undefined, '1970-01-01T00:00:00.000Z'],
  ['brings a future time back to now', FUTURE, undefined, NOW],
  ['stays after the stored time', FUTURE, NOW, '2026-06-15T12:00:00.001Z'],
])('clampUpdatedAt %s', (_title, updatedAt, storedUpdatedAt, expected) => {
  expect(clampUpdatedAt(updatedAt, storedUpdatedAt, new Date(NOW))).toBe(expected);
});

test('a different edit with the same updatedAt is superseded', () => {
  const stored = buildChild();

  expect(mergeRecord('child', { ...stored, name: 'Other' }, stored)).toEqual({
    record: stored,
    status: 'superseded',
  });
});

test('a later edit undoes a deletion', () => {
  const stored = buildChild({ deleted: true });
  const edit = { ...stored, deleted: false, updatedAt: NOW };

  expect(mergeRecord('child', edit, stored)).toEqual({ record: edit, status: 'applied' });
});
