import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { setUpImportContext } from '../../test/import-context';
import { seedTeam, seedVillage } from '../../test/seeds';
import { teams, villages } from '../database/schema/teams';

const { getDatabase, getTeamId, runCommand, importCsv, listRecords } = setUpImportContext();

const NAMESAKES_CSV =
  'name,district,lat,lng\nSt Mary,Gulu,2.7,32.2\nSt Mary,Lira,,\nSt Mary,Oyam,,\n';

async function getContentRevision() {
  const [team] = await getDatabase().select().from(teams).where(eq(teams.id, getTeamId()));
  return team.contentRevision;
}

describe('import centres', () => {
  it('reads the column names of the public facility list', async () => {
    await importCsv(
      'centres',
      '"Country","Facility name","Lat","Long"\n"Uganda","A HC II",2.7,32.2',
    );

    expect(await listRecords('centres')).toMatchObject([
      { name: 'A HC II', latitude: '2.7', longitude: '32.2', services: '' },
    ]);
  });

  it('keeps a centre without coordinates or services, marked unknown', async () => {
    expect(await importCsv('centres', 'name,lat,lng,services\nLacor,,,\n')).toContain(
      'added Lacor (latitude unknown, longitude unknown, services unknown',
    );
  });

  it('reads 0, 0 as an unknown position', async () => {
    await importCsv('centres', 'name,lat,lng\nLacor,0,0\n');

    expect(await listRecords('centres')).toMatchObject([{ latitude: '', longitude: '' }]);
  });

  it('reads services by name or abbreviation', async () => {
    await importCsv('centres', 'name,services\nLacor,"sfp, Inpatient care"\n');

    expect(await listRecords('centres')).toMatchObject([
      { services: 'inpatientCare; supplementaryFeeding' },
    ]);
  });

  it.each([
    ['an unknown service', 'name,services\nLacor,maternity\n', 'row 2, column "services"'],
    ['half a position', 'name,lat,lng\nLacor,2.7,\n', 'row 2, column "lng"'],
    ['a latitude out of range', 'name,lat,lng\nLacor,277,32\n', 'row 2, column "lat"'],
  ])('names the row and column of %s', async (_fault, csv, expectedMessage) => {
    await expect(importCsv('centres', csv)).rejects.toThrow(expectedMessage);
  });

  it('keeps different centres that share a name', async () => {
    expect(await importCsv('centres', NAMESAKES_CSV)).toContain('3 added');
  });

  it('changes nothing when the file is imported again', async () => {
    await importCsv('centres', NAMESAKES_CSV);

    expect(await importCsv('centres', NAMESAKES_CSV)).toContain('0 added, 0 changed, 3 skipped');
  });

  it('skips a row that repeats another exactly', async () => {
    expect(await importCsv('centres', 'name\nLacor\nLacor\n')).toContain('(same as row 2)');
  });

  it('updates the centre when its position moves slightly', async () => {
    await importCsv('centres', 'name,lat,lng\nLacor,2.7,32.2\n');

    expect(await importCsv('centres', 'name,lat,lng\nLacor,2.701,32.2\n')).toContain(
      'changed Lacor (latitude 2.7 -> 2.701)',
    );
  });

  it('adds a distant centre that has the name of a stored one', async () => {
    await importCsv('centres', 'name,lat,lng\nSt Mary,2.7,32.2\n');

    expect(await importCsv('centres', 'name,lat,lng\nSt Mary,0.3,32.5\n')).toContain('1 added');
  });

  it('keeps stored values that a later file omits', async () => {
    await importCsv('centres', 'name,lat,lng,services\nLacor,2.7,32.2,OTC\n');
    await importCsv('centres', 'name,lat,lng,phone\nLacor,,,0700000001\n');

    expect(await listRecords('centres')).toMatchObject([
      { latitude: '2.7', services: 'outpatientCare' },
    ]);
  });

  it('refuses a row that could update either of two centres', async () => {
    await importCsv('centres', NAMESAKES_CSV);

    await expect(importCsv('centres', 'name,services\nSt Mary,OTC\n')).rejects.toThrow(
      'row 2: "St Mary" does not match exactly one stored record',
    );
  });

  it('renames a centre through the edited output of list', async () => {
    await importCsv('centres', 'name,services,phone\nLacr,none,0700000001\n');
    const editedCsv = (await runCommand('list', 'centres')).replace('Lacr', 'Lacor');

    expect(await importCsv('centres', editedCsv)).toContain('changed Lacor (name Lacr -> Lacor)');
  });
});

describe('import villages', () => {
  it('saves nothing when one row is invalid', async () => {
    await expect(importCsv('villages', 'name,lat,lng\nKoro,2,32\nBobi,x,32\n')).rejects.toThrow();

    expect(await listRecords('villages')).toEqual([]);
  });

  it('saves nothing in a dry run', async () => {
    expect(await importCsv('villages', 'name\nKoro\n', '--dry-run')).toContain('1 added');
    expect(await listRecords('villages')).toEqual([]);
  });

  it("refuses the id of another team's village", async () => {
    const { id } = await seedVillage(getDatabase(), { teamId: (await seedTeam(getDatabase())).id });

    await expect(importCsv('villages', `kula_id,name\n${id},Koro\n`)).rejects.toThrow(
      'is not a record of this team',
    );
  });

  it('changes the content revision only when it changes a village', async () => {
    await importCsv('villages', 'name\nKoro\n');
    await importCsv('villages', 'name\nKoro\n');

    expect(await getContentRevision()).toBe(1);
  });

  it('gives a village the same id when it is imported again after a restore', async () => {
    await importCsv('villages', 'name\nKoro\n');
    const originalRows = await listRecords('villages');
    await getDatabase().delete(villages);

    await importCsv('villages', 'name\nKoro\n');

    expect(await listRecords('villages')).toEqual(originalRows);
  });

  it('adds a village that has the former name of a renamed one', async () => {
    await importCsv('villages', 'name\nKoro\n');
    await importCsv('villages', (await runCommand('list', 'villages')).replace('Koro', 'Bobi'));

    await importCsv('villages', 'name\nKoro\n');

    expect(await listRecords('villages')).toMatchObject([{ name: 'Bobi' }, { name: 'Koro' }]);
  });

  it('adds a village once when two imports run at the same time', async () => {
    await Promise.all([1, 2].map(() => importCsv('villages', 'name\nKoro\n')));

    expect(await listRecords('villages')).toHaveLength(1);
  });
});
