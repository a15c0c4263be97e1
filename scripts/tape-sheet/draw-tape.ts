import { MUAC_CUT_OFFS_MM } from '@domain/nutrition-status';
import {
  calculateScaleX,
  getNumeralY,
  isKulaNumeral,
  KULA_TAPE,
  type TapeStock,
} from '@/services/tape-reader/tape-geometry';

import { drawText } from './draw-text';
import { INK } from './sheet-layout';

const { length, head, tail, mark, window, slits, fiducials, scale, numerals } = KULA_TAPE;
const SIDES = [-1, 1];
const CORNER_MM = 3;

const BANDS = [
  { colour: INK.red, from: scale.minimum, to: MUAC_CUT_OFFS_MM.yellow },
  { colour: INK.yellow, from: MUAC_CUT_OFFS_MM.yellow, to: MUAC_CUT_OFFS_MM.green },
  { colour: INK.green, from: MUAC_CUT_OFFS_MM.green, to: scale.maximum },
];

function drawCutLines(document: PDFKit.PDFDocument): void {
  const lowerEdge = [
    [0, head.width / 2 - CORNER_MM],
    [CORNER_MM, head.width / 2],
    [head.endX, head.width / 2],
    [tail.startX, tail.width / 2],
    [length - 2 * CORNER_MM, tail.width / 2],
    [length, tail.width / 2 - CORNER_MM],
  ] as const;
  const upperEdge = lowerEdge.map(([x, y]) => [x, -y]).reverse();
  document.lineWidth(0.15).polygon(...lowerEdge.map(([x, y]) => [x, y]), ...upperEdge);
  document.stroke(INK.black).lineWidth(0.25).dash(1, { space: 0.6 });
  document
    .rect(window.startX, -window.halfHeight, window.endX - window.startX, 2 * window.halfHeight)
    .fillAndStroke(INK.brandTint, INK.black);
  for (const x of slits.positionsX) {
    document.moveTo(x, -slits.length / 2).lineTo(x, slits.length / 2);
  }
  document.stroke(INK.black).undash();
}

function drawScale(document: PDFKit.PDFDocument, stock: TapeStock, side: number): void {
  const bandHeight = scale.bandOuterY - scale.bandInnerY;
  const outerY = side * scale.bandOuterY;
  for (const { colour, from, to } of BANDS) {
    document.rect(calculateScaleX(from, stock), outerY, to - from, -side * bandHeight).fill(colour);
  }
  for (let valueMm = scale.minimum; valueMm <= scale.maximum; valueMm += 1) {
    const x = calculateScaleX(valueMm, stock);
    const isLong = valueMm % numerals.step === 0;
    document
      .lineWidth(isLong ? 0.25 : 0.15)
      .moveTo(x, outerY)
      .lineTo(x, outerY - side * bandHeight * (isLong ? 0.85 : 0.55))
      .stroke(INK.black);
  }
}

/** Draws the head's fiducial words and the two triangles of the mark. */
export function drawMark(document: PDFKit.PDFDocument): void {
  for (const { text, x, y } of fiducials) drawText(document, text, x, y, numerals);
  for (const side of SIDES) {
    document
      .polygon(
        [mark.x, side * mark.tipY],
        [mark.x - mark.width / 2, side * mark.baseY],
        [mark.x + mark.width / 2, side * mark.baseY],
      )
      .fill(INK.black);
  }
}

/** Draws the tail's bands, ticks and numerals. */
export function drawTail(document: PDFKit.PDFDocument, stock: TapeStock): void {
  for (const side of SIDES) drawScale(document, stock, side);
  for (let valueMm = scale.minimum; valueMm <= scale.maximum; valueMm += 1) {
    if (!isKulaNumeral(valueMm)) continue;
    drawText(
      document,
      String(valueMm),
      calculateScaleX(valueMm, stock),
      getNumeralY(valueMm),
      numerals,
    );
  }
}

/** Draws one tape with the tip of its head, on the centre line, at the current origin. */
export function drawTape(document: PDFKit.PDFDocument, stock: TapeStock): void {
  drawTail(document, stock);
  drawCutLines(document);
  drawMark(document);
  drawText(document, 'Kula', 66, -1.6, { height: 4.4, colour: INK.brand });
  drawText(document, stock, 66, 3.4, { height: 1.8, colour: INK.brand, font: 'Helvetica' });
}
