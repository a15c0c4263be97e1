import { join } from 'node:path';

import { measureDurationSec } from './measure-duration';
import { synthesizeSpeech } from './synthesize-speech';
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
};

async function listContentTargets(): Promise<AudioTarget[]> {
  const source = await readContentSource(CONTENT_DIRECTORY);
  return CONTENT_LANGUAGES.map((language) => ({
    directory: join(CONTENT_DIRECTORY, 'audio', language),
    language,
    bitrateKbps: CONTENT_BITRATE_KBPS,
    clips: listAudioClips(source, language),
  }));
}

async function updateTarget({ directory, clips, ...voice }: AudioTarget): Promise<void> {
  const { generated, outdatedRecordings } = await updateAudioDirectory({
    directory,
    clips,
    synthesize: (passages) => synthesizeSpeech({ passages, ...voice }),
    measureDurationSec,
  });
  console.log(`${directory}: generated ${generated.length} of ${clips.length} clips`);
  for (const name of outdatedRecordings) {
    console.error(`The text of ${name} has changed; record it again or delete its MP3 file`);
    process.exitCode = 1;
  }
}

async function generateAudio(): Promise<void> {
  await Promise.all((await listContentTargets()).map(updateTarget));
}

generateAudio().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
