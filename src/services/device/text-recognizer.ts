import TextRecognition, { type TextElement } from '@react-native-ml-kit/text-recognition';

import type { RecognizedWord } from '../tape-reader';
import { calculateCentroid, measureDistance } from '../tape-reader/tape-frame';

export interface TextRecognizer {
  /** Runs on the device. Positions are in pixels of the image at `fileUri`. */
  recognizeWords(fileUri: string): Promise<RecognizedWord[]>;
}

/** Corner points follow the text's rotation, so they are preferred to the upright frame. */
function locateWord({ text, cornerPoints, frame }: TextElement): RecognizedWord | null {
  // iOS sends an empty array when ML Kit has no corner points.
  if (cornerPoints?.length === 4) {
    const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
    const { x, y } = calculateCentroid([...cornerPoints]);
    const heightPx =
      (measureDistance(topLeft, bottomLeft) + measureDistance(topRight, bottomRight)) / 2;
    return { text, centerX: x, centerY: y, heightPx };
  }
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return { text, centerX: left + width / 2, centerY: top + height / 2, heightPx: height };
}

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeWords(fileUri) {
    const { blocks } = await TextRecognition.recognize(fileUri);
    return blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => line.elements)
      .flatMap((element) => locateWord(element) ?? []);
  },
};
