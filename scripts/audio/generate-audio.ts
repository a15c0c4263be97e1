import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { measureDurationSec } from './measure-duration';
import { CLIP_MAP_PATH, formatClipMap, listPromptClipSets } from './prompt-clips';
import {
  type Speech,
  type SpeechRequest,
  synthesizePrompt,
  synthesizeSpeech,
} from './synthesize-speech';
import { updateAudioDirectory } from './update-audio-directory';
import { listAudioClips, type AudioClip } from '../../server/src/content/audio-clips';
import {
  CONTENT_LANGUAGES,
  readContentSource,
  type ContentLanguage,
} from '../../server/src/content/content-source';

const CONTENT_DIRECTORY = join(__dirname, '../../server/content');
const CONTENT_BITRATE_KBPS = 24;

type AudioTarget = {
  directory: string;
  language: ContentLanguage;
  bitrateKbps: number;
  clips: AudioClip[];
  synthesize(request: SpeechRequest): Promise<Speech>;
};

async function listContentTargets(): Promise<AudioTarget[]> {
  const source = await readContentSource(CONTENT_DIRECTORY);
  return CONTENT_LANGUAGES.map((language) => ({
    directory: join(CONTENT_DIRECTORY, 'audio', language),
    language,
    bitrateKbps: CONTENT_BITRATE_KBPS,
    clips: listAudioClips(source, language),
    synthesize: synthesizeSpeech,
  }));
}

async function updateTarget({
  directory,
  clips,
  synthesize,
  ...voice
}: AudioTarget): Promise<void> {
  const { generated, outdatedRecordings } = await updateAudioDirectory({
    directory,
    clips,
    synthesize: (passages) => synthesize({ passages, ...voice }),
    measureDurationSec,
  });
  console.log(`${directory}: generated ${generated.length} of ${clips.length} clips`);
  for (const name of outdatedRecordings) {
    console.error(`The text of ${name} has changed; record it again or delete its MP3 file`);
    process.exitCode = 1;
  }
}

async function generateAudio(): Promise<void> {
  const clipSets = listPromptClipSets();
  const promptTargets = clipSets.map((clipSet) => ({ ...clipSet, synthesize: synthesizePrompt }));
  await Promise.all([...(await listContentTargets()), ...promptTargets].map(updateTarget));
  await writeFile(CLIP_MAP_PATH, formatClipMap(clipSets));
}

generateAudio().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
