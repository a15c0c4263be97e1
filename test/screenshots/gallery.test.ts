import { expect } from 'vitest';

import { auditAccessibility } from '../browser/accessibility-audit';
import { test } from '../browser/fixtures';

test('design-system gallery', async ({ phone: { page } }) => {
  await page.setViewportSize({ width: 1100, height: 2000 });
  await page.goto(`${new URL(page.url()).origin}?gallery`);
  for (const scheme of ['light', 'dark']) {
    await page
      .getByTestId(`gallery-${scheme}`)
      .screenshot({ path: `screenshots/${scheme}/gallery.png` });
  }
  expect(await auditAccessibility(page)).toEqual([]);
});
