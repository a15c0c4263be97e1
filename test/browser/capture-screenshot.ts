import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { auditAccessibility } from './accessibility-audit';
import type { Phone } from './phone';
import { SCREENSHOT_VARIANTS } from './screenshot-variants';

/** Long enough for a layout pass and a local query. */
const SETTLE_DELAY_MS = 200;
const AUDITED_VARIANTS = ['light', 'dark'];

const requestedVariants = process.env.VARIANTS ?? 'light';
const variantNames =
  requestedVariants === 'all' ? Object.keys(SCREENSHOT_VARIANTS) : requestedVariants.split(',');

export const waitUntilSettled = (page: Page): Promise<void> => page.waitForTimeout(SETTLE_DELAY_MS);

/** Writes `screenshots/<variant>/<name>.png` for each of VARIANTS, and audits what it shows. */
export async function captureScreenshot({ page }: Phone, name: string): Promise<void> {
  for (const variantName of variantNames) {
    const applyVariant = SCREENSHOT_VARIANTS[variantName];
    if (!applyVariant) throw new Error(`Unknown variant "${variantName}" in VARIANTS`);
    await waitUntilSettled(page);
    const undoVariant = await applyVariant(page);
    await waitUntilSettled(page);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    if (AUDITED_VARIANTS.includes(variantName))
      expect.soft(await auditAccessibility(page), `${variantName}/${name}`).toEqual([]);
    await undoVariant();
  }
}
