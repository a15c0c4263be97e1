import { INK } from './sheet-layout';

const HELVETICA_CAP_HEIGHT = 0.718;

interface TextStyle {
  /** Height of a capital letter or digit, in mm. */
  height: number;
  align?: 'left' | 'center' | 'right';
  colour?: string;
  font?: 'Helvetica' | 'Helvetica-Bold';
}

const ALIGNMENT_SHIFT = { left: 0, center: 0.5, right: 1 };

/** Draws one line whose capitals are vertically centred on `y`. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  x: number,
  y: number,
  { height, align = 'center', colour = INK.black, font = 'Helvetica-Bold' }: TextStyle,
): void {
  document.font(font, height / HELVETICA_CAP_HEIGHT).fillColor(colour);
  const startX = x - document.widthOfString(text) * ALIGNMENT_SHIFT[align];
  document.text(text, startX, y + height / 2, { baseline: 'alphabetic', lineBreak: false });
}
