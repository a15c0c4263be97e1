import { beforeEach, describe, expect, it } from 'vitest';

import { setUpImportContext } from '../../test/import-context';
import { seedWorker } from '../../test/seeds';

const { getDatabase, getTeamId, runCommand, importCsv, listRecords } = setUpImportContext();

const WORKERS_CSV = 'Name,Phone,Village\nAuma Grace,700000001,koro; Bobi\n';

beforeEach(() => importCsv('villages', 'name\nKoro\nBobi\n'));

describe('import workers', () => {
  it('normalises a phone number whose leading zero a spreadsheet dropped', async () => {
    expect(await importCsv('workers', WORKERS_CSV)).toContain('phone +256700000001');
  });

  it('names the row and column of an unknown village', async () => {
    await expect(importCsv('workers', `${WORKERS_CSV}Ocen Paul,,Koru\n`)).rejects.toThrow(
      'row 3, column "Village": "Koru" is not a village of this team',
    );
  });

  it('adds no duplicate when the file is imported again', async () => {
    await importCsv('workers', WORKERS_CSV);

    expect(await importCsv('workers', WORKERS_CSV)).toContain('0 added, 0 changed, 1 skipped');
  });

  it('refuses a phone number that a spreadsheet rounded', async () => {
    await expect(importCsv('workers', 'name,phone\nAuma,2.567E+11\n')).rejects.toThrow(
      'row 2, column "phone"',
    );
  });

  it('refuses a village name that two villages share', async () => {
    await importCsv('villages', 'name,lat,lng\nLabora,2,32\nLabora,3,33\n');

    await expect(importCsv('workers', 'name,village\nAuma,Labora\n')).rejects.toThrow(
      'is the name of several villages',
    );
  });

  it('updates the phone of a worker in the same village', async () => {
    await importCsv('workers', WORKERS_CSV);

    expect(await importCsv('workers', WORKERS_CSV.replace('001', '002'))).toContain(
      'changed Auma Grace (phone +256700000001 -> +256700000002)',
    );
  });

  it('adds a namesake who has another phone and another village', async () => {
    await importCsv('workers', 'name,phone,village\nAuma,700000001,Koro\n');

    expect(await importCsv('workers', 'name,phone,village\nAuma,700000002,Bobi\n')).toContain(
      '1 added',
    );
  });

  it('keeps a supervisor whose role cell is empty', async () => {
    await seedWorker(getDatabase(), { teamId: getTeamId(), name: 'Okello', role: 'supervisor' });
    await importCsv('workers', 'name,role,language\nOkello,,Swahili\n');

    expect(await listRecords('workers')).toMatchObject([{ role: 'supervisor', language: 'sw' }]);
  });

  it('finds no change in the output of list', async () => {
    await importCsv('workers', WORKERS_CSV);

    expect(await importCsv('workers', await runCommand('list', 'workers'))).toContain('1 skipped');
  });
});
