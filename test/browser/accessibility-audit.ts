import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TOUCH_TARGET = 56;
const AXE_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'nested-interactive',
];

/** Runs in the page. */
function findSmallControls(minimumSize: number): string[] {
  return [
    ...document.querySelectorAll<HTMLElement>(
      '[role=button], [role=radio], [role=checkbox], [role=switch]',
    ),
  ]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
    .map(
      (control) =>
        `touch target: "${control.ariaLabel}" is ${control.offsetWidth} × ${control.offsetHeight}`,
    );
}

/** Returns one line for each text with low contrast and each control that is small or unlabelled. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) =>
      (window as unknown as { axe: typeof axe }).axe.run({ runOnly, resultTypes: ['violations'] }),
    AXE_RULES,
  );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-80)}`),
    ),
    ...(await page.evaluate(findSmallControls, MIN_TOUCH_TARGET)),
  ];
}
