import { readFile } from 'node:fs/promises';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { runAdmin, runAdminForRows } from '../../test/admin-runner';
import { seedReportFixture } from '../../test/report-fixture';
import { writeTemporaryFile } from '../../test/temporary-files';
import { createTestDatabase } from '../../test/test-database';

/** Counted from the comments of `seedReportFixture`, not from a query. */
const EXPECTED_JULY_ROWS = [
  // screened, assessments | red, yellow, other, green | oedema | made, attended | five SMS states
  ['Gulu', "'=Bobi", 'F', '6-23 months', '1 1 | 0 0 1 0 | 0 | 0 0 | 0 0 0 0 0'],
  ['Gulu', "'=Bobi", 'F', '60+ months', '0 0 | 0 0 0 0 | 0 | 1 0 | 1 0 0 0 0'],
  ['Gulu', "'=Bobi", 'M', '0-5 months', '1 1 | 0 0 1 0 | 0 | 1 0 | 0 0 0 1 0'],
  ['Gulu', 'Koro', 'F', '6-23 months', '2 4 | 1 0 0 1 | 0 | 2 1 | 0 1 1 0 0'],
  ['Gulu', 'Koro', 'M', '24-59 months', '2 2 | 1 1 0 0 | 1 | 1 0 | 0 0 0 0 1'],
  ['West', 'Test village', 'F', '6-23 months', '1 1 | 0 0 0 1 | 0 | 0 0 | 0 0 0 0 0'],
] as const;

const MAPPING = {
  dataSet: 'dataSet0001',
  orgUnits: { teams: { Gulu: 'orgUnitGulu' } },
  dataElements: { children_screened: 'screened001' },
};

let database, drop;

beforeAll(async () => {
  ({ database, drop } = await createTestDatabase());
  await seedReportFixture(database);
});
afterAll(() => drop());

const reportRows = (...args) => runAdminForRows(database, ['report', ...args]);

async function reportDhis2(mapping, period = '2026-07') {
  const mappingPath = await writeTemporaryFile(JSON.stringify(mapping), 'mapping.json');
  const args = ['report', 'dhis2', period, '--team', 'Gulu', '--mapping', mappingPath];
  return JSON.parse(await runAdmin(database, args));
}

describe('report summary', () => {
  it('matches the independent count of a month', async () => {
    const rows = await reportRows('summary', '2026-07');

    expect(
      rows.map(({ period, team, village, village_id, sex, age_band, ...counts }) => [
        ...[team, village, sex, age_band],
        Object.values(counts).join(' '),
      ]),
    ).toEqual(EXPECTED_JULY_ROWS.map((row) => [...row.slice(0, 4), row[4].replaceAll(' |', '')]));
  });

  it('counts a child once in a quarter, under the most severe result', async () => {
    expect(await reportRows('summary', '2026-Q3')).toContainEqual(
      expect.objectContaining({ village: 'Koro', sex: 'M', children_screened: '2', red: '2' }),
    );
  });

  it('reports only the team that --team names', async () => {
    expect(await reportRows('summary', '2026-07', '--team', 'west')).toMatchObject([
      { team: 'West' },
    ]);
  });

  it.each(['2026-13', '2026-Q5', '07/2026', '2026'])('refuses the period %s', async (period) => {
    await expect(reportRows('summary', period)).rejects.toThrow('must be a month');
  });

  it('writes the same text to the --output file', async () => {
    const outputPath = await writeTemporaryFile('an older report');
    const args = ['report', 'summary', '2026-07'];

    await runAdmin(database, [...args, '--output', outputPath]);

    expect(await readFile(outputPath, 'utf8')).toBe(await runAdmin(database, args));
  });
});

describe('report dhis2', () => {
  it('sums the rows that share an organisation unit', async () => {
    expect(await reportDhis2(MAPPING)).toEqual({
      dataSet: 'dataSet0001',
      dataValues: [
        { dataElement: 'screened001', period: '202607', orgUnit: 'orgUnitGulu', value: '6' },
      ],
    });
  });

  it("prefers a village's organisation unit to its team's", async () => {
    const orgUnits = { ...MAPPING.orgUnits, villages: { Koro: 'orgUnitKoro' } };

    expect((await reportDhis2({ ...MAPPING, orgUnits })).dataValues).toMatchObject([
      { orgUnit: 'orgUnitGulu', value: '2' },
      { orgUnit: 'orgUnitKoro', value: '4' },
    ]);
  });

  it('splits values by category option combination', async () => {
    const categoryOptionCombos = Object.fromEntries(
      ['0-5', '6-23', '24-59', '60+'].flatMap((band) => [
        [`F ${band} months`, 'girls'],
        [`M ${band} months`, 'boys'],
      ]),
    );

    expect((await reportDhis2({ ...MAPPING, categoryOptionCombos })).dataValues).toMatchObject([
      { categoryOptionCombo: 'girls', value: '3' },
      { categoryOptionCombo: 'boys', value: '3' },
    ]);
  });

  it('writes a quarter in the DHIS2 form', async () => {
    expect((await reportDhis2(MAPPING, '2026-Q3')).dataValues[0].period).toBe('2026Q3');
  });

  it.each([
    ['a village without a unit', { orgUnits: { villages: { Koro: 'a' } } }, '"=Bobi"'],
    ['an unknown indicator', { dataElements: { screened: 'a' } }, 'screened'],
    ['a missing category', { categoryOptionCombos: { 'F 0-5 months': 'a' } }, 'M 6-23 months'],
  ])('refuses a mapping with %s', async (_fault, overrides, expectedMessage) => {
    await expect(reportDhis2({ ...MAPPING, ...overrides })).rejects.toThrow(expectedMessage);
  });
});

describe('report line-list', () => {
  it("lists each effective assessment on its date in the team's time zone", async () => {
    const rows = await reportRows('line-list', '2026-07');

    expect(rows.map((row) => `${row.date.slice(5)} ${row.muac_mm}`)).toEqual([
      ...['07-01 140', '07-02 110', '07-05 141', '07-07 140', '07-08 140', '07-10 120'],
      ...['07-28 130', '07-31 124', '07-31 140'],
    ]);
  });

  it('shows the referral of a visit that was later corrected', async () => {
    expect(await reportRows('line-list', '2026-07')).toContainEqual(
      expect.objectContaining({ muac_mm: '141', sms_state: 'sent' }),
    );
  });

  it('holds no name, phone number or birth date', async () => {
    expect(await runAdmin(database, ['report', 'line-list', '2026-07'])).not.toMatch(
      /Akello|Auma|Nakato|256700000001|2024-10-15/,
    );
  });
});
