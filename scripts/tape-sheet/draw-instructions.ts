import { calculateScaleX, KULA_TAPE, type TapeStock } from '@/services/tape-reader/tape-geometry';

import { drawMark, drawTail } from './draw-tape';
import { drawText } from './draw-text';
import { INK, SHEET } from './sheet-layout';

type Document = PDFKit.PDFDocument;

const EXAMPLE_MUAC_MM = 120;

/** Each picture is drawn round the origin, within ±21 mm by ±15 mm. */
const STEPS = [
  {
    drawPicture: drawCutting,
    english: ['Cut out the tape, the', 'window and both slits.'],
    swahili: ['Kata utepe, dirisha', 'na mipasuko miwili.'],
  },
  {
    drawPicture: drawThreading,
    english: ['Down the first slit,', 'up the second.'],
    swahili: ['Ingiza mpasuko wa kwanza,', 'toa wa pili.'],
  },
  {
    drawPicture: drawWrapping,
    english: ['Middle of the left upper', 'arm. Not tight, not loose.'],
    swahili: ['Katikati ya mkono wa juu wa', 'kushoto. Usikaze, usilegeze.'],
  },
  {
    drawPicture: drawReading,
    english: ['Read at the arrows, or', 'take a photo in Kula.'],
    swahili: ['Soma kwenye mishale, au', 'piga picha katika Kula.'],
  },
];

function drawScissors(document: Document, x: number, y: number): void {
  document.save().translate(x, y).lineWidth(0.8).lineCap('round');
  document
    .path('M-2.6 -1.6 L6 2.4 M-2.6 1.6 L6 -2.4')
    .circle(-4.2, -2.3, 1.7)
    .circle(-4.2, 2.3, 1.7);
  document.stroke(INK.brand).restore();
}

function drawBlankHead(document: Document): void {
  document.lineWidth(0.3).path('M-17 -8 H7 L12 -4 H20 V4 H12 L7 8 H-17 Z');
  document.fillAndStroke(INK.white, INK.black);
  document.rect(-11, -4, 13, 8).fillAndStroke(INK.brandTint, INK.black);
  document.lineWidth(0.5).path('M-14 -4.6 V4.6 M5 -4.6 V4.6').stroke(INK.black);
}

function drawCutting(document: Document): void {
  drawBlankHead(document);
  drawScissors(document, -5, 0);
  drawScissors(document, 0, 11);
  document.lineWidth(0.4).dash(1, { space: 0.8 }).path('M7 11 H18').stroke(INK.brand).undash();
}

function drawThreading(document: Document): void {
  drawBlankHead(document);
  document.rect(-21, -3, 7, 6).rect(-11, -3, 13, 6).rect(5, -3, 10, 6).fill(INK.brand);
  document.polygon([15, -5.5], [20.5, 0], [15, 5.5]).fill(INK.brand);
  document.lineWidth(0.6).lineCap('round').lineJoin('round');
  document.path('M-14 9.5 V13.5 M-15.5 12 L-14 13.5 L-12.5 12 M5 13.5 V9.5 M3.5 11 L5 9.5 L6.5 11');
  document.stroke(INK.brand);
}

function drawWrapping(document: Document): void {
  document.circle(-5, -10.2, 4.2).fill(INK.skin);
  document.lineCap('round').lineJoin('round').lineWidth(3.8);
  document.path('M0 -3 L4.5 6 L5.5 13 M-10 -3 L-13.5 6 L-14 13').stroke(INK.skin);
  document.roundedRect(-10.5, -5.4, 11, 19.5, 2.5).fill(INK.brand);
  document.save().translate(2.4, 1.6).rotate(-26);
  document.lineWidth(0.2).rect(2, -0.8, 6, 1.6).fillAndStroke(INK.green, INK.black);
  document.rect(-2.3, -1.4, 4.6, 2.8).fillAndStroke(INK.white, INK.black).restore();
  document.lineWidth(0.4).path('M12 -4 H16 M14 -4 V7 M12 7 H16').stroke(INK.brand);
  document.circle(14, 1.5, 1).fill(INK.brand);
}

function drawReading(document: Document, stock: TapeStock): void {
  const { mark, window } = KULA_TAPE;
  document.roundedRect(-19, -13.5, 38, 27, 3).fill(INK.brand);
  document.roundedRect(-17, -12, 29, 24, 1.5).fill(INK.white).circle(15.5, 0, 2.2).fill(INK.white);
  document.translate(-2.5, 0).scale(0.78).translate(-mark.x, 0);
  drawMark(document);
  document.rect(
    window.startX,
    -window.halfHeight,
    window.endX - window.startX,
    2 * window.halfHeight,
  );
  document.clip().translate(mark.x - calculateScaleX(EXAMPLE_MUAC_MM, stock), 0);
  drawTail(document, stock);
}

/** Draws the four pictured steps, from cutting to reading, in English and Swahili. */
export function drawInstructions(document: Document, stock: TapeStock): void {
  const { x: startX, y, width, gap, pictureHeight } = SHEET.steps;
  STEPS.forEach(({ drawPicture, english, swahili }, stepIndex) => {
    const x = startX + stepIndex * (width + gap);
    document.roundedRect(x, y, width, pictureHeight, 3).fill(INK.brandTint);
    document.save().translate(x + width / 2, y + pictureHeight / 2);
    drawPicture(document, stock);
    document
      .restore()
      .circle(x + 2, y + 2, 3.2)
      .fill(INK.brand);
    drawText(document, String(stepIndex + 1), x + 2, y + 2, { height: 2.8, colour: INK.white });
    [...english, ...swahili].forEach((line, lineIndex) => {
      const isEnglish = lineIndex < english.length;
      drawText(document, line, x, y + pictureHeight + (isEnglish ? 4.5 : 6) + lineIndex * 4.6, {
        height: 2.4,
        align: 'left',
        ...(isEnglish ? {} : { font: 'Helvetica', colour: INK.muted }),
      });
    });
  });
}
