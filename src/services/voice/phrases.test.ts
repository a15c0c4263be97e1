import { createI18n, getOwnText } from '@/locales';

import { listPromptParts, type Phrase } from './phrases';
import type { PromptSegment } from './prompt';

function listPhrases(language: string, segments: PromptSegment[]) {
  const i18n = createI18n();
  void i18n.changeLanguage(language);
  return { i18n, phrases: listPromptParts(i18n, segments) as Phrase[] };
}

/** The words that the clips say, in order. */
function transcribeClips(language: string, ...segments: PromptSegment[]) {
  const { i18n, phrases } = listPhrases(language, segments);
  const keys = phrases.flatMap(({ clipKeyLists }) => clipKeyLists[0] ?? []);
  return keys.map((key) => getOwnText(i18n, language, key)).join(' ');
}

test.each([
  [0, 'zero', 'sifuri'],
  [13, 'thirteen', 'kumi na tatu'],
  [40, 'forty', 'arobaini'],
  [59, 'fifty nine', 'hamsini na tisa'],
  [100, 'one hundred', 'mia moja'],
  [105, 'one hundred and five', 'mia moja na tano'],
  [112, 'one hundred and twelve', 'mia moja na kumi na mbili'],
  [999, 'nine hundred and ninety nine', 'mia tisa na tisini na tisa'],
  [7.5, 'seven point five', 'saba nukta tano'],
  [0.1 + 0.2, 'zero point three', 'sifuri nukta tatu'],
  [-2.4, 'minus two point four', 'hasi mbili nukta nne'],
  [2026, 'two zero two six', 'mbili sifuri mbili sita'],
])('%d is "%s" and "%s"', (value, english, swahili) => {
  expect([transcribeClips('en', value), transcribeClips('sw', value)]).toEqual([english, swahili]);
});

test.each(['en', 'sw'])('every number from 0 to 999 has its own words in %s', (language) => {
  const values = Array.from({ length: 1000 }, (_, value) => value);
  const { i18n, phrases } = listPhrases(language, values);
  const wordLists = phrases.map(({ clipKeyLists }) =>
    clipKeyLists[0]!.map((key) => getOwnText(i18n, language, key)),
  );
  expect(wordLists.flat()).not.toContain('');
  expect(new Set(wordLists.map(String)).size).toBe(1000);
});

test('English puts the unit after the number', () => {
  expect(transcribeClips('en', 7, 'common.voice.kilograms')).toBe('seven kilograms');
});

test('Swahili puts the unit before the number', () => {
  expect(transcribeClips('sw', 7, 'common.voice.kilograms')).toBe('kilo saba');
});

test.each([
  [1, 'one month', 'mwezi mmoja'],
  [2, 'two months', 'miezi miwili'],
  [6, 'six months', 'miezi sita'],
  [18, 'eighteen months', 'miezi kumi na minane'],
  [21, 'twenty one months', 'miezi ishirini na mmoja'],
])('a count of %d agrees with "months"', (count, english, swahili) => {
  const transcribe = (language: string) => transcribeClips(language, count, 'common.voice.months');
  expect([transcribe('en'), transcribe('sw')]).toEqual([english, swahili]);
});

test("the phone's Swahili voice is given the agreeing words instead of digits", () => {
  const { phrases } = listPhrases('sw', [24, 'common.voice.months']);
  expect(phrases.map(({ text }) => text)).toEqual(['miezi', 'ishirini na minne']);
});

test('a count of past months agrees in Swahili', () => {
  expect(
    transcribeClips('sw', 'common.voice.pastMonthsPrefix', 3, 'common.voice.pastMonthsSuffix'),
  ).toBe('takriban miezi mitatu iliyopita');
});

test('a phone number is read digit by digit, without its punctuation', () => {
  expect(transcribeClips('en', { digits: '+07 1' })).toBe('zero seven one');
});
