import type { ImageSourcePropType } from 'react-native';

import type { RecognizedWord } from '@/services/tape-reader';

import words from './recognized-words.json';

export interface SampleTape {
  name: string;
  source: ImageSourcePropType;
  words: RecognizedWord[];
}

export const SAMPLE_PHOTO_SIZE = { width: 960, height: 720 };

/** Synthetic photos, with the words that Tesseract recognised in them. */
export const SAMPLE_TAPES: [SampleTape, ...SampleTape[]] = [
  { name: 'Kula 111', source: require('./kula-111.jpg'), words: words['kula-111'] },
  { name: 'Kula 120', source: require('./kula-120.jpg'), words: words['kula-120'] },
  { name: 'Kula 124', source: require('./kula-124.jpg'), words: words['kula-124'] },
  { name: 'Kula 146', source: require('./kula-146.jpg'), words: words['kula-146'] },
  { name: 'Standard 158', source: require('./standard-158.jpg'), words: words['standard-158'] },
  {
    name: 'Two numerals',
    source: require('./kula-120.jpg'),
    words: words['kula-120'].filter(({ text }) => /^([A-Z]{3}|120|125)$/.test(text)),
  },
  { name: 'Blurred', source: require('./blurred.jpg'), words: [] },
];
