import type { Page } from 'playwright-core';

import { DEFAULT_VIEWPORT } from './phone';

/** Changes the page, and returns a function that undoes the change. */
type ApplyVariant = (page: Page) => Promise<() => Promise<unknown>>;

/** Runs in the page. A browser ignores the system font scale, so this applies each text's limit. */
function enlargeText(): () => void {
  const SYSTEM_FONT_SCALE = 2;
  const sizes = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input'),
  ].map((element) => {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    let scale = SYSTEM_FONT_SCALE;
    // The nearest components above the element are the ones that received the Text props.
    for (let depth = 0; fiber && depth < 6; depth += 1, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale));
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, scale, fontSize, lineHeight, originalStyle: element.style.cssText };
  });
  for (const { element, scale, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () =>
    sizes.forEach(({ element, originalStyle }) => (element.style.cssText = originalStyle));
}

/** Runs in the page. Digits and icons stay. */
function hideLetters(): () => void {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const originals = new Map<Node, string>();
  while (walker.nextNode()) originals.set(walker.currentNode, walker.currentNode.nodeValue ?? '');
  originals.forEach((text, node) => (node.nodeValue = text.replaceAll(/\p{L}/gu, '·')));
  return () => originals.forEach((text, node) => (node.nodeValue = text));
}

const changeDocument =
  (change: () => () => void): ApplyVariant =>
  async (page) => {
    const undoHandle = await page.evaluateHandle(change);
    return () => undoHandle.evaluate((undo) => undo());
  };

const resizeViewport =
  (width: number, height: number): ApplyVariant =>
  async (page) => {
    await page.setViewportSize({ width, height });
    return () => page.setViewportSize(DEFAULT_VIEWPORT);
  };

const setLanguage = (page: Page, language: string) =>
  page.evaluate(async (code) => void (await window.kula.i18n.changeLanguage(code)), language);

export const SCREENSHOT_VARIANTS: Record<string, ApplyVariant> = {
  light: async () => async () => undefined,
  async dark(page) {
    await page.emulateMedia({ colorScheme: 'dark' });
    return () => page.emulateMedia({ colorScheme: 'light' });
  },
  small: resizeViewport(320, 568),
  large: resizeViewport(412, 915),
  async swahili(page) {
    const language = await page.evaluate(() => window.kula.i18n.language);
    await setLanguage(page, 'sw');
    return () => setLanguage(page, language);
  },
  'large-text': changeDocument(enlargeText),
  'no-letters': changeDocument(hideLetters),
};
