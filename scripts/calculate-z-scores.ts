import { program } from 'commander';

import { readGrowthStandards } from '../server/src/imports/read-growth-standards';
import { scoreSurvey } from '../server/src/reports/survey-z-scores';
import { InputError } from '../server/src/tables/input-error';

program
  .name('npm run --silent calculate:z-scores --')
  .description('Prints the WHO z-scores of a survey as CSV, with the code that the app uses.')
  .argument('<table-directory>', "directory with WHO's four tables")
  .argument('<survey-file>', 'columns: sex, age_days, weight_kg, height_cm, position, oedema')
  .action(async (tableDirectory: string, surveyPath: string) => {
    process.stdout.write(await scoreSurvey(surveyPath, await readGrowthStandards(tableDirectory)));
  })
  .parseAsync()
  .catch((error: unknown) => {
    if (error instanceof InputError) program.error(error.message);
    throw error;
  });
