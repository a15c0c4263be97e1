import { createHash } from 'node:crypto';

import type { FakeApi } from '../../dev/fake-api/fake-api';
import type { LanguageSummary } from '../../domain/language-pack';

const calculateSha256 = (text: string) => createHash('sha256').update(text).digest('hex');

export const LUGANDA_TEXTS = {
  'common.voice.languageName': 'Luganda',
  'result.voice.red': 'Myufu.',
  'signIn.signIn': 'Yingira',
};

/** Publishes a pack whose "recordings" hold the text of their voice keys. */
export function publishPack(
  fakeApi: FakeApi,
  texts: Record<string, string> = LUGANDA_TEXTS,
  code = 'lg',
): LanguageSummary {
  function addFile(text: string, extension: string) {
    fakeApi.languageFiles.set(`${calculateSha256(text)}.${extension}`, text);
    return calculateSha256(text);
  }
  const recordings = Object.fromEntries(
    Object.entries(texts)
      .filter(([key]) => key.includes('.voice.'))
      .map(([key, text]) => [key, { sha256: addFile(text, 'mp3'), byteCount: text.length }]),
  );
  const manifestSha256 = addFile(JSON.stringify({ texts, recordings }), 'json');
  const summary = { code, name: texts['common.voice.languageName'] ?? code, manifestSha256 };
  fakeApi.updateContent({ languages: [summary] });
  return summary;
}

/** The URI at which the fake file store holds the recording of `text`. */
export function getRecordingUri(text: string) {
  return `file:///content/${calculateSha256(text)}.mp3`;
}
