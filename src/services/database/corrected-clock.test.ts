import { calculateAgeMonths } from '@domain/child-age';

import { buildChild } from '../../../test/factories/records';
import { buildDatabaseOptions } from '../../../test/factories/worker-database';
import { openWorkerDatabase } from './worker-database';

const SERVER_TIME = '2026-06-15T12:00:00.000Z';

async function openSyncedDatabase(deviceTime = SERVER_TIME) {
  const device = { time: deviceTime };
  const options = buildDatabaseOptions({ clock: { now: () => new Date(device.time) } });
  const database = await openWorkerDatabase(options);
  await database.clock.recordServerTime(SERVER_TIME);
  return { device, options, database, clock: database.clock };
}

it('applies the server offset to a clock that is years off, also after a restart', async () => {
  const { device, options } = await openSyncedDatabase('2035-01-01T00:00:00.000Z');
  device.time = '2035-01-03T00:00:00.000Z';

  const { clock } = await openWorkerDatabase(options);

  expect(clock.now().toISOString()).toBe('2026-06-17T12:00:00.000Z');
  expect(clock.isPlainlyWrong()).toBe(false);
});

it.each(['1970-01-01T00:00:00.000Z', '2026-06-13T12:00:00.000Z', '2035-01-01T00:00:00.000Z'])(
  'is plainly wrong, and holds the last known date, after a jump to %s',
  async (time) => {
    const { device, clock } = await openSyncedDatabase();

    device.time = time;

    expect(clock.isPlainlyWrong()).toBe(true);
    expect(clock.getToday()).toBe('2026-06-15');
  },
);

it('gives no negative age after the clock resets to 1970', async () => {
  const { device, clock } = await openSyncedDatabase();

  device.time = '1970-01-01T00:00:00.000Z';

  expect(calculateAgeMonths('2025-06-01', clock.getToday())).toBe(12);
});

it('runs on from the date that the worker confirms', async () => {
  const { device, clock } = await openSyncedDatabase();
  device.time = '1970-01-01T12:00:00.000Z';

  await clock.confirmToday('2026-06-20');
  device.time = '1970-01-02T12:00:00.000Z';

  expect(clock.isPlainlyWrong()).toBe(false);
  expect(clock.getToday()).toBe('2026-06-21');
});

it('stays plausible through a year offline in which records are saved', async () => {
  const { device, clock, database } = await openSyncedDatabase();

  for (const date of ['2026-10-15', '2027-02-15', '2027-06-15']) {
    device.time = `${date}T12:00:00.000Z`;
    await database.children.save(buildChild());
  }

  expect(clock.isPlainlyWrong()).toBe(false);
  expect(clock.getToday()).toBe('2027-06-15');
});

it('stamps records in the order saved when the clock is set back by an hour', async () => {
  const { device, database } = await openSyncedDatabase();
  const first = await database.children.save(buildChild());
  device.time = '2026-06-15T11:00:00.000Z';

  const second = await database.children.save(buildChild());

  expect(second.updatedAt > first.updatedAt).toBe(true);
});
