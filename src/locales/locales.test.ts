import { isOptionalNumberKey, isVoiceKey } from '@domain/language-pack';

import { flattenTexts } from './flatten-texts';
import { BUNDLED_TRANSLATIONS, createI18n } from './index';

const englishTexts = flattenTexts(BUNDLED_TRANSLATIONS.en!);

const listPlaceholders = (text = '') => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();

describe.each(Object.entries(BUNDLED_TRANSLATIONS))('%s', (_language, translation) => {
  const texts = flattenTexts(translation);
  const keys = Object.keys(texts);

  test('has the keys that English has', () => {
    expect([...keys].sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test('has no empty text', () => {
    expect(keys.filter((key) => !texts[key]?.trim() && !isOptionalNumberKey(key))).toEqual([]);
  });

  test('has the placeholders that English has', () => {
    const hasOtherPlaceholders = (key: string) =>
      listPlaceholders(texts[key]) !== listPlaceholders(englishTexts[key]);
    expect(keys.filter(hasOtherPlaceholders)).toEqual([]);
  });

  test('has no placeholder in a spoken text, which is one clip', () => {
    expect(keys.filter((key) => isVoiceKey(key) && listPlaceholders(texts[key]))).toEqual([]);
  });
});

test('plurals need no Intl.PluralRules, which Hermes lacks', () => {
  const replacedIntl = jest.replaceProperty(globalThis, 'Intl', {});
  const { t } = createI18n();
  const texts = [1, 2].map((count) => t('team.childCount', { count }));
  replacedIntl.restore();

  expect(texts).toEqual(['1 child', '2 children']);
});
