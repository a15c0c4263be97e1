import type { i18n as I18n } from 'i18next';

import {
  BUNDLED_TRANSLATIONS,
  DEFAULT_LANGUAGE,
  findKeysByText,
  getOwnText,
  isFullyTranslated,
} from '@/locales';
import { isOptionalNumberKey, LANGUAGE_NAME_KEY, UNIT_POSITION_KEY } from '@domain/language-pack';

import { listDigitKeys, listNumberKeys, roundForSpeech, toMonthCountKey } from './number-keys';
import type { PromptSegment } from './prompt';

/** A piece of a prompt in one language. */
export interface Phrase {
  language: string;
  /** For the phone's voice. Empty when the language has no text for the phrase. */
  text: string;
  /** Each entry is a sequence of keys whose clips say the phrase. */
  clipKeyLists: string[][];
  /** Spoken instead when no source can speak this phrase. */
  fallback?: Phrase;
}

export type PromptPart = Phrase | { recordingUri: string };

const UNIT_KEYS: PromptSegment[] = [
  'common.voice.millimetres',
  'common.voice.centimetres',
  'common.voice.kilograms',
  'common.voice.months',
];

const MONTH_KEYS: PromptSegment[] = ['common.voice.months', 'common.voice.pastMonthsSuffix'];

interface Context {
  i18n: I18n;
  language: string;
}

const getText = ({ i18n, language }: Context, key: string): string =>
  getOwnText(i18n, language, key);

function createPhrase({ language }: Context, text: string, ...clipKeyLists: string[][]): Phrase {
  return { language, text, clipKeyLists };
}

function createKeyPhrase(context: Context, key: string): Phrase {
  return createPhrase(context, getText(context, key), [key]);
}

function createNumberPhrase(context: Context, value: number, isMonthCount = false): Phrase {
  const keys = listNumberKeys(value).filter(
    (key) => !isOptionalNumberKey(key) || getText(context, key),
  );
  const lastKey = keys.at(-1)!;
  const monthKey = toMonthCountKey(lastKey);
  if (!isMonthCount || ['', getText(context, lastKey)].includes(getText(context, monthKey))) {
    return createPhrase(context, String(roundForSpeech(value)), keys);
  }
  // The phone's voice would read digits in the plain form, so it is given the words.
  const monthKeys = [...keys.slice(0, -1), monthKey];
  const text = monthKeys.map((key) => getText(context, key)).join(' ');
  return createPhrase(context, text, monthKeys, keys);
}

function createQuantityPhrases(context: Context, value: number, unitKey: string): Phrase[] {
  const isMonthCount = unitKey === 'common.voice.months';
  if (isMonthCount && value === 1) return [createKeyPhrase(context, 'numbers.voice.oneMonth')];
  const phrases = [
    createNumberPhrase(context, value, isMonthCount),
    createKeyPhrase(context, unitKey),
  ];
  return getText(context, UNIT_POSITION_KEY) === 'before' ? phrases.reverse() : phrases;
}

function createDigitsPhrase(context: Context, text: string): Phrase {
  const digits = text.replace(/\D/g, '');
  return createPhrase(context, [...digits].join(' '), listDigitKeys(digits));
}

function createTextPhrase(context: Context, text: string): Phrase {
  if (/^\d+$/.test(text)) return createNumberPhrase(context, Number(text));
  const { i18n, language } = context;
  const keys = findKeysByText(i18n, language, text);
  if (keys.length > 0 || isFullyTranslated(i18n, language)) {
    return createPhrase(context, text, ...keys.map((key) => [key]));
  }
  // Here `text` may be i18next's English fallback, which only an English source may speak.
  const [englishKey] = findKeysByText(i18n, DEFAULT_LANGUAGE, text);
  if (englishKey === undefined) return createPhrase(context, '');
  return createKeyPhrase({ i18n, language: DEFAULT_LANGUAGE }, englishKey);
}

function listPartsInLanguage(context: Context, segments: PromptSegment[]): PromptPart[] {
  return segments.flatMap((segment, index): PromptPart | PromptPart[] => {
    const next = segments[index + 1];
    if (typeof segment === 'number') {
      return typeof next === 'string' && UNIT_KEYS.includes(next)
        ? createQuantityPhrases(context, segment, next)
        : createNumberPhrase(context, segment, next !== undefined && MONTH_KEYS.includes(next));
    }
    if (typeof segment === 'string') {
      const isUnitOfQuantity =
        typeof segments[index - 1] === 'number' && UNIT_KEYS.includes(segment);
      return isUnitOfQuantity ? [] : createKeyPhrase(context, segment);
    }
    if ('recordingUri' in segment) return segment;
    if ('digits' in segment) return createDigitsPhrase(context, segment.digits);
    if ('text' in segment) return createTextPhrase(context, segment.text);

    const { name } = segment;
    const phrase =
      'language' in segment
        ? { language: segment.language, text: name, clipKeyLists: [[LANGUAGE_NAME_KEY]] }
        : createPhrase(context, name);
    return { ...phrase, fallback: { language: DEFAULT_LANGUAGE, text: name, clipKeyLists: [] } };
  });
}

/**
 * Puts `segments` into the words and word order of the current language. A pack may lack a key
 * or its recording; that key then falls back to English, spoken by an English source.
 */
export function listPromptParts(i18n: I18n, segments: PromptSegment[]): PromptPart[] {
  const { language } = i18n;
  const parts = listPartsInLanguage({ i18n, language }, segments);
  if (language in BUNDLED_TRANSLATIONS) return parts;

  const englishContext = { i18n, language: DEFAULT_LANGUAGE };
  return parts.map((part) => {
    if ('recordingUri' in part || part.fallback) return part;
    const [key, ...otherKeys] = part.clipKeyLists[0] ?? [];
    const isOneKey = key !== undefined && otherKeys.length === 0;
    return isOneKey ? { ...part, fallback: createKeyPhrase(englishContext, key) } : part;
  });
}
