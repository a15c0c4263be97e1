import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { iconGlyphs } from '@/design-system/components/icon-glyphs';
import { LANDMARK_GLYPHS } from '@/design-system/components/landmark-emblem';

const SOURCE_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT_OUTPUT_PATH = 'assets/fonts/MaterialIcons-Subset.ttf';
const CODE_POINTS_OUTPUT_PATH = 'src/design-system/tokens/icon-code-points.generated.json';

/** Writes a font with only the glyphs that the app draws, and their code points. */
async function generateIconFont(): Promise<void> {
  const allCodePoints: Record<string, number> = JSON.parse(
    readFileSync(`${SOURCE_DIRECTORY}/glyphmaps/MaterialIcons.json`, 'utf8'),
  );
  const glyphNames = [...Object.values(iconGlyphs), ...LANDMARK_GLYPHS].sort();
  const codePoints = Object.fromEntries(glyphNames.map((name) => [name, allCodePoints[name]!]));
  const font = await subsetFont(
    readFileSync(`${SOURCE_DIRECTORY}/Fonts/MaterialIcons.ttf`),
    String.fromCodePoint(...Object.values(codePoints)),
    { targetFormat: 'sfnt' },
  );
  writeFileSync(FONT_OUTPUT_PATH, font);
  writeFileSync(CODE_POINTS_OUTPUT_PATH, `${JSON.stringify(codePoints, null, 2)}\n`);
}

void generateIconFont();
