import { expect, test } from 'vitest';

import config from '../../app.config';

async function applyGradleMod(contents: string): Promise<string> {
  const modConfig = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.android.appBuildGradle(modConfig)).modResults.contents;
}

test('the Android build compiles without function names and with a source map', async () => {
  expect(await applyGradleMod('android {}\n')).toContain(
    'react { hermesFlags = ["-O","-output-source-map","-fstrip-function-names"] }',
  );
});

test('a second prebuild leaves build.gradle unchanged', async () => {
  const contents = await applyGradleMod('android {}\n');

  expect(await applyGradleMod(contents)).toBe(contents);
});
