import { identityColors } from './identity-colors';
import { palette } from './palette';
import { themes } from '../theme/themes';

const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_GRAPHIC_CONTRAST = 3;

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'brand'].flatMap((foreground) =>
    ['page', 'card', 'inset', 'brandTint'].map((background) => [foreground, background]),
  ),
  ['onBrand', 'brand'],
  ['onBrand', 'brandPressed'],
  ['onBrandTint', 'brandTint'],
  ['onBrandTint', 'divider'],
];

test('black on white has the maximum contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(identityColors.backgrounds)('a landmark symbol is legible on %s', (background) => {
  expect(calculateContrast(palette.paper[850], background)).toBeGreaterThan(MINIMUM_TEXT_CONTRAST);
});

describe.each(Object.values(themes))('$scheme theme', ({ colors, status }) => {
  test.each(TEXT_PAIRS)('%s text is legible on %s', (foreground, background) => {
    const contrast = calculateContrast(colors[foreground], colors[background]);
    expect(contrast).toBeGreaterThan(MINIMUM_TEXT_CONTRAST);
  });

  test.each(['page', 'card'])('a control border is visible on %s', (background) => {
    const contrast = calculateContrast(colors.border, colors[background]);
    expect(contrast).toBeGreaterThan(MINIMUM_GRAPHIC_CONTRAST);
  });

  describe.each(Object.entries(status))('%s', (_name, { fill, onFill, outline, band }) => {
    test('the label is legible on the fill', () => {
      expect(calculateContrast(onFill, fill)).toBeGreaterThan(MINIMUM_TEXT_CONTRAST);
    });

    test.each(['page', 'card'])('the outline colour is legible as text on %s', (background) => {
      expect(calculateContrast(outline, colors[background])).toBeGreaterThan(MINIMUM_TEXT_CONTRAST);
    });

    test('a chart line is visible on the band', () => {
      expect(calculateContrast(colors.text, band)).toBeGreaterThan(MINIMUM_GRAPHIC_CONTRAST);
    });
  });

  test.each([
    ['green', 'yellow'],
    ['green', 'red'],
    ['yellow', 'red'],
  ])('the %s and %s fills differ in luminance, for colour-blind users', (first, second) => {
    expect(calculateContrast(status[first].fill, status[second].fill)).toBeGreaterThan(1.8);
  });
});
