import createIconSet from '@expo/vector-icons/createIconSet';

import codePoints from './icon-code-points.generated.json';

/** The Material glyphs that the app draws. Run `npm run generate:icons` to add one. */
export const IconFont = createIconSet(
  codePoints,
  'MaterialIcons-Subset',
  require('../../../assets/fonts/MaterialIcons-Subset.ttf'),
);
