import { describe, expect, it } from 'vitest';

import { scoreSurvey } from './survey-z-scores';
import { writeGrowthStandardFiles } from '../../test/growth-standard-files';
import { writeTemporaryFile } from '../../test/temporary-files';
import { readGrowthStandards } from '../imports/read-growth-standards';

async function scoreLine(line) {
  const standards = await readGrowthStandards(await writeGrowthStandardFiles());
  const survey = `sex,age_days,weight_kg,height_cm,position,oedema\n${line}\n`;
  return scoreSurvey(await writeTemporaryFile(survey), standards);
}

describe('scoreSurvey', () => {
  it('prints the three scores under their header', async () => {
    expect(await scoreLine('M,400,8.5,70,lying,false')).toBe('waz,haz,whz\n-1.5,60,-1.5\n');
  });

  it('leaves the weight scores of a child with oedema empty', async () => {
    expect(await scoreLine('M,400,8.5,70,,true')).toBe('waz,haz,whz\n,60,\n');
  });

  it('prints an empty row for a child of unknown age', async () => {
    expect(await scoreLine('M,,8.5,70,,false')).toBe('waz,haz,whz\n,,\n');
  });

  it('refuses an unknown position', async () => {
    await expect(scoreLine('M,400,8.5,70,sitting,false')).rejects.toThrow('column "position"');
  });
});
