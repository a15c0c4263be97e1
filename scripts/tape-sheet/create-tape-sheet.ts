import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { TapeStock } from '@/services/tape-reader/tape-geometry';

import { drawInstructions } from './draw-instructions';
import { drawTape } from './draw-tape';
import { drawText } from './draw-text';
import { INK, POINTS_PER_MM, SHEET } from './sheet-layout';

const STOCK_NOTES: Record<TapeStock, { english: string; swahili: string }> = {
  paper: {
    english: 'For plain paper. Do not laminate.',
    swahili: 'Kwa karatasi ya kawaida. Usiweke lamination.',
  },
  laminated: {
    english: 'Laminate this page before you cut.',
    swahili: 'Weka lamination kabla ya kukata.',
  },
};

const MUTED_TEXT = { height: 2.4, font: 'Helvetica', colour: INK.muted } as const;

function drawHeader(document: PDFKit.PDFDocument, stock: TapeStock): void {
  const { margin, width } = SHEET;
  const { english, swahili } = STOCK_NOTES[stock];
  drawText(document, 'Kula', margin, 15, { height: 8, align: 'left', colour: INK.brand });
  drawText(document, 'Arm tape for children of 6 to 59 months', 38, 12.6, {
    height: 3,
    align: 'left',
  });
  drawText(document, 'Utepe wa mkono kwa watoto wa miezi 6 hadi 59', 38, 17.8, {
    ...MUTED_TEXT,
    align: 'left',
  });
  drawText(document, english, width - margin, 12.6, { height: 3, align: 'right' });
  drawText(document, swahili, width - margin, 17.8, { ...MUTED_TEXT, align: 'right' });
}

function drawRuler(document: PDFKit.PDFDocument): void {
  const { x, y, length } = SHEET.ruler;
  for (let valueMm = 0; valueMm <= length; valueMm += 1) {
    const tickLength = valueMm % 10 === 0 ? 5 : valueMm % 5 === 0 ? 3.5 : 2;
    document
      .lineWidth(0.15)
      .moveTo(x + valueMm, y)
      .lineTo(x + valueMm, y + tickLength);
    document.stroke(INK.black);
    if (valueMm % 50 === 0)
      drawText(document, String(valueMm), x + valueMm, y + 8, { height: 2.4 });
  }
  const noteX = x + length + 7;
  const heading = { height: 2.6, align: 'left' } as const;
  drawText(document, 'Print on A4 at 100%, never "fit to page".', noteX, y + 1, heading);
  drawText(document, 'This ruler must measure 200 mm.', noteX, y + 5.5, heading);
  drawText(document, 'Chapisha kwa 100%. Rula iwe mm 200.', noteX, y + 10, {
    ...MUTED_TEXT,
    align: 'left',
  });
}

function drawCardOutline(document: PDFKit.PDFDocument): void {
  const { x, y, width, height } = SHEET.card;
  const centreX = x + width / 2;
  document.lineWidth(0.2).roundedRect(x, y, width, height, 3.2).stroke(INK.black);
  document.roundedRect(centreX - 12, y + 7, 24, 15, 1.6).fill(INK.brand);
  document
    .roundedRect(centreX - 9, y + 11, 4.5, 3.5, 0.6)
    .rect(centreX - 9, y + 17.5, 18, 1.2)
    .fill(INK.white);
  drawText(document, 'A bank card must fill this box exactly.', centreX, y + 30, { height: 2.8 });
  drawText(document, 'If it does not, do not use these tapes.', centreX, y + 35, { height: 2.8 });
  drawText(document, 'Kadi ya benki ijaze kisanduku hiki kabisa.', centreX, y + 42, MUTED_TEXT);
  drawText(document, 'Isipolingana, usitumie tepe hizi.', centreX, y + 46.5, MUTED_TEXT);
}

export function getTapeSheetPath(stock: TapeStock): string {
  return `docs/tape/kula-tape-${stock}.pdf`;
}

/** Returns a true-scale A4 PDF of three tapes. The bytes depend only on `stock`. */
export function createTapeSheet(stock: TapeStock): Promise<Buffer> {
  const document = new PDFDocument({
    size: [SHEET.width * POINTS_PER_MM, SHEET.height * POINTS_PER_MM],
    margin: 0,
    info: { Title: `Kula tape (${stock})`, CreationDate: new Date(0) },
  });
  document.scale(POINTS_PER_MM);
  drawHeader(document, stock);
  for (const centreY of SHEET.tapeCentresY) {
    document.save().translate(SHEET.margin, centreY);
    drawTape(document, stock);
    document.restore();
  }
  drawRuler(document);
  drawCardOutline(document);
  drawInstructions(document, stock);
  document.end();
  return buffer(document);
}
