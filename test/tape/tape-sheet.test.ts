import { readFile } from 'node:fs/promises';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import { beforeAll, describe, expect, it } from 'vitest';

import { createTapeSheet, getTapeSheetPath } from '../../scripts/tape-sheet/create-tape-sheet';
import { POINTS_PER_MM, SHEET } from '../../scripts/tape-sheet/sheet-layout';

const PIXELS_PER_MM = 20;

const COLOURS = {
  black: ([red, green, blue]) => red + green + blue < 150,
  yellow: ([red, green, blue]) => red > 220 && green > 150 && blue < 100,
};

const expectWithinTolerance = (actualMm, expectedMm) =>
  expect(Math.abs(actualMm - expectedMm)).toBeLessThanOrEqual(0.1);

async function renderPage(pdf) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const image = await document.getPage(0).render({
    width: SHEET.width * PIXELS_PER_MM,
    height: SHEET.height * PIXELS_PER_MM,
    render: 'bitmap',
  });
  document.destroy();
  library.destroy();
  return image;
}

/** Lists the runs of `colour`, in mm, on the horizontal line at `y` between two x positions. */
function findRuns(image, colour, y, [startX, endX]) {
  const runs = [];
  const rowOffset = Math.round(y * PIXELS_PER_MM) * image.width;
  for (let column = startX * PIXELS_PER_MM; column < endX * PIXELS_PER_MM; column += 1) {
    const offset = (rowOffset + column) * 4;
    if (!COLOURS[colour](image.data.subarray(offset, offset + 3))) continue;
    if (runs.at(-1)?.end === column) runs.at(-1).end += 1;
    else runs.push({ start: column, end: column + 1 });
  }
  return runs.map(({ start, end }) => ({
    start: start / PIXELS_PER_MM,
    end: end / PIXELS_PER_MM,
    centre: (start + end) / 2 / PIXELS_PER_MM,
  }));
}

describe.each([
  { stock: 'paper', allowanceMm: 0.6 },
  { stock: 'laminated', allowanceMm: 1.9 },
])('the committed $stock sheet', ({ stock, allowanceMm }) => {
  let pdf;
  let image;

  beforeAll(async () => {
    pdf = await readFile(getTapeSheetPath(stock));
    image = await renderPage(pdf);
  });

  it('is what the script generates', async () => {
    expect(pdf.equals(await createTapeSheet(stock))).toBe(true);
  });

  it('is A4 landscape', () => {
    const [, width, height] = /\/MediaBox \[0 0 (\S+) (\S+)\]/.exec(pdf.toString('latin1'));

    expectWithinTolerance(width / POINTS_PER_MM, 297);
    expectWithinTolerance(height / POINTS_PER_MM, 210);
  });

  it('has a ruler with a tick at each millimetre from 0 to 200', () => {
    const ticks = findRuns(image, 'black', SHEET.ruler.y + 1, [5, 213]);

    expect(ticks).toHaveLength(201);
    ticks.forEach((tick, index) => expectWithinTolerance(tick.centre - ticks[0].centre, index));
  });

  it('has a card outline 85.6 mm wide', () => {
    const [left, right] = findRuns(image, 'black', SHEET.card.y + 5, [5, 97]);

    expectWithinTolerance(right.centre - left.centre, 85.6);
  });

  it.each(SHEET.tapeCentresY)('is yellow from 115 to 125 mm on the tape at y = %d', (centreY) => {
    const [mark] = findRuns(image, 'black', centreY - 9.2, [30, 42]);
    const [band] = findRuns(image, 'yellow', centreY - 5.1, [70, 290]);

    expectWithinTolerance(band.start - mark.centre, 115 + allowanceMm);
    expectWithinTolerance(band.end - mark.centre, 125 + allowanceMm);
  });
});
