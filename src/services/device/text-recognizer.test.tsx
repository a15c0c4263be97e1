import TextRecognition, {
  type TextElement,
  type TextRecognitionResult,
} from '@react-native-ml-kit/text-recognition';

import { mlKitTextRecognizer } from './text-recognizer';

const FRAME = { left: 100, top: 40, width: 60, height: 30 };

function recognizeLines(...lines: TextElement[][]) {
  const result: TextRecognitionResult = {
    text: '',
    blocks: lines.map((elements) => ({
      text: '',
      recognizedLanguages: [],
      lines: [{ text: '', recognizedLanguages: [], elements }],
    })),
  };
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue(result);
  return mlKitTextRecognizer.recognizeWords('file:///tape.jpg');
}

it('measures a rotated word by its corner points', async () => {
  const cornerPoints = [
    { x: 50, y: 100 },
    { x: 50, y: 160 },
    { x: 30, y: 160 },
    { x: 30, y: 100 },
  ] as const;

  expect(await recognizeLines([{ text: '120', frame: FRAME, cornerPoints }])).toEqual([
    { text: '120', centerX: 40, centerY: 130, heightPx: 20 },
  ]);
});

it.each([[undefined], [[]]])(
  'uses the frame when the corner points are %p',
  async (cornerPoints) => {
    expect(await recognizeLines([{ text: 'ARM', frame: FRAME, cornerPoints }])).toEqual([
      { text: 'ARM', centerX: 130, centerY: 55, heightPx: 30 },
    ]);
  },
);

it('omits a word that has neither a frame nor corner points', async () => {
  expect(await recognizeLines([{ text: '115' }])).toEqual([]);
});

it('lists the words of every block and line', async () => {
  const words = await recognizeLines(
    [
      { text: 'ARM', frame: FRAME },
      { text: 'HEN', frame: FRAME },
    ],
    [{ text: '110', frame: FRAME }],
  );

  expect(words.map((word) => word.text)).toEqual(['ARM', 'HEN', '110']);
});

it('returns no words for a photo without text', async () => {
  expect(await recognizeLines()).toEqual([]);
});
