import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import * as z from 'zod';

import { allowEmpty, createNumberCell, nameCell } from './cells';
import { readTable } from './read-table';
import { writeTemporaryFile } from '../../test/temporary-files';

const FORMAT = {
  rowSchema: z.object({
    name: nameCell,
    lat: allowEmpty(createNumberCell({ min: -90, max: 90 })).optional(),
  }),
  headers: { name: ['name', 'village name'] },
};
const EXPECTED_VALUES = [
  { name: 'Acét', lat: 2.5 },
  { name: 'Lacor', lat: null },
];

async function readValues(content, fileName?) {
  const { rows } = await readTable(await writeTemporaryFile(content, fileName), FORMAT);
  return rows.map((row) => row.values);
}

const createWorkbook = (sheets) => writeExcelFile(sheets).toBuffer();

describe('readTable', () => {
  it.each([
    ['commas', 'name,lat\nAcét,2.5\nLacor,\n'],
    ['semicolons and decimal commas', 'name;lat\nAcét;2,5\nLacor;\n'],
    ['tabs and an empty first column', 'lat\tname\n2.5\tAcét\n\tLacor\n'],
    ['a byte-order mark', '\uFEFFname,lat\nAcét,2.5\nLacor,\n'],
    ['headers in another letter case', 'Village Name ,LAT\nAcét,2.5\nLacor,\n'],
    ['empty rows', 'name,lat\n\nAcét,2.5\n,\n  \nLacor,\n,\n'],
    ['a title above the header', 'Villages, Gulu, 2027\n\nname;lat\nAcét;2.5\nLacor;\n'],
    ['mixed line ends', 'name,lat\r\nAcét,2.5\nLacor,\r'],
    ['spaces around quoted values', '"lat", "name"\n"2.5", "Acét"\n"", " Lacor "\n'],
    ['a decomposed accent', 'name,lat\nAce\u0301t,2.5\nLacor,n/a\n'],
  ])('reads a CSV file with %s', async (_form, content) => {
    expect(await readValues(content)).toEqual(EXPECTED_VALUES);
  });

  it('reads the sheet of a workbook that has the columns', async () => {
    const workbook = await createWorkbook([
      { sheet: 'Notes', data: [['Read me']] },
      { sheet: 'List', data: [['Title'], ['Name', 'Lat'], ['Acét', 2.5], ['Lacor']] },
    ]);

    expect(await readValues(workbook, 'LIST.XLSX')).toEqual(EXPECTED_VALUES);
  });

  it('refuses a workbook with the columns in two sheets', async () => {
    const data = [['name'], ['Lacor']];
    const workbook = await createWorkbook([
      { sheet: 'North', data },
      { sheet: 'South', data },
    ]);

    await expect(readValues(workbook, 'list.xlsx')).rejects.toThrow(/"North" and sheet "South"/);
  });

  it('returns the headers that it ignores', async () => {
    const filePath = await writeTemporaryFile('name,lattitude\nLacor,2.5\n');

    expect((await readTable(filePath, FORMAT)).ignoredHeaders).toEqual(['lattitude']);
  });

  it('numbers rows as a spreadsheet does', async () => {
    await expect(readValues('Title\n\nName,Lat\n"Two\nlines",1\n\nLacor,north\n')).rejects.toThrow(
      'row 6, column "Lat": must be a number from -90 to 90 (found "north")',
    );
  });

  it.each([
    ['a missing column', 'lat\n2.5\n', 'has no column "name"'],
    ['a repeated column', 'name,Village name\nA,B\n', 'means the same as column "name"'],
    ['an unquoted decimal comma', 'name,lat\nLacor,2,5\n', 'row 2: has 3 cells'],
    ['a totals row', 'name,lat\nLacor,2\nTotal,2\n', 'row 3: is a totals row'],
    ['a repeated header', 'name\nLacor\nname\n', 'row 3: repeats the header'],
    ['a NUL character', 'name\nLacor\0\n', 'no control characters'],
    ['an unclosed quote', 'name\n"Lacor\n', 'Quote Not Closed'],
    ['no data rows', 'name,lat\n', 'has no rows'],
    ['no content', '', 'is empty'],
    ['another encoding', Buffer.from('name\nAcét\n', 'latin1'), 'Save it as "CSV UTF-8"'],
    ['over 100,000 rows', `name\n${'A\n'.repeat(100_001)}`, 'limit of 100000 rows'],
    ['over 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1), 'limit of 20 MB'],
  ])('names the cause for a file with %s', async (_fault, content, expectedMessage) => {
    await expect(readValues(content)).rejects.toThrow(expectedMessage);
  });
});
