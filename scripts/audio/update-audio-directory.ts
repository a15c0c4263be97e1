import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { calculateHexSha256 } from '../../server/src/hashing';
import type { Speech } from './synthesize-speech';
import type { AudioClip } from '../../server/src/content/audio-clips';
import {
  AUDIO_MANIFEST_FILE_NAME,
  audioManifestSchema,
  hashPassages,
  type AudioManifest,
  type AudioManifestEntry,
} from '../../server/src/content/audio-manifest';

export type AudioDirectoryOptions = {
  directory: string;
  clips: AudioClip[];
  synthesize(passages: string[]): Promise<Speech>;
  measureDurationSec(path: string): Promise<number>;
};

/** Clip names, by what happened to them. */
export type AudioDirectoryReport = {
  generated: string[];
  /** Recordings whose text has changed since they were added. */
  outdatedRecordings: string[];
};

const roundToTenth = (value: number): number => Math.round(value * 10) / 10;

/** Shares a recording's duration among its passages in proportion to their length. */
function estimateStartsSec(passages: string[], durationSec: number): number[] {
  const secPerCharacter = durationSec / passages.join('').length;
  return passages.map((_, index) => passages.slice(0, index).join('').length * secPerCharacter);
}

async function readManifest(path: string): Promise<AudioManifest> {
  if (!existsSync(path)) return {};
  return audioManifestSchema.parse(JSON.parse(await readFile(path, 'utf8')));
}

/**
 * Makes `directory` hold one MP3 for each clip. Any file that this function did not write is a
 * human recording, and is never overwritten or deleted.
 */
export async function updateAudioDirectory({
  directory,
  clips,
  synthesize,
  measureDurationSec,
}: AudioDirectoryOptions): Promise<AudioDirectoryReport> {
  const manifestPath = join(directory, AUDIO_MANIFEST_FILE_NAME);
  const manifest = await readManifest(manifestPath);
  const report: AudioDirectoryReport = { generated: [], outdatedRecordings: [] };

  const getClipPath = (name: string): string => join(directory, `${name}.mp3`);
  const hashClipFile = async (name: string): Promise<string | null> =>
    existsSync(getClipPath(name)) ? calculateHexSha256(await readFile(getClipPath(name))) : null;
  const writeManifest = (): Promise<void> =>
    writeFile(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);

  async function describeClip(clip: AudioClip, speech?: Speech): Promise<AudioManifestEntry> {
    const path = getClipPath(clip.name);
    const durationSec = await measureDurationSec(path);
    const startsSec = speech?.startsSec ?? estimateStartsSec(clip.passages, durationSec);
    return {
      isRecording: !speech,
      textSha256: hashPassages(clip.passages),
      audioSha256: calculateHexSha256(await readFile(path)),
      durationSec: roundToTenth(durationSec),
      startsSec: startsSec.map(roundToTenth),
    };
  }

  for (const clip of clips) {
    const entry = manifest[clip.name];
    const audioSha256 = await hashClipFile(clip.name);
    const isTextCurrent = entry?.textSha256 === hashPassages(clip.passages);

    if (audioSha256 && audioSha256 !== entry?.audioSha256) {
      manifest[clip.name] = await describeClip(clip);
    } else if (audioSha256 && entry?.isRecording) {
      if (!isTextCurrent) report.outdatedRecordings.push(clip.name);
    } else if (!audioSha256 || !isTextCurrent) {
      const speech = await synthesize(clip.passages);
      await mkdir(dirname(getClipPath(clip.name)), { recursive: true });
      await writeFile(getClipPath(clip.name), speech.mp3);
      manifest[clip.name] = await describeClip(clip, speech);
      // Written at once: after an interrupted run, an unlisted file would count as a recording.
      await writeManifest();
      report.generated.push(clip.name);
    }
  }

  const clipNames = new Set(clips.map(({ name }) => name));
  for (const [name, entry] of Object.entries(manifest)) {
    if (clipNames.has(name)) continue;
    if (!entry.isRecording && entry.audioSha256 === (await hashClipFile(name))) {
      await rm(getClipPath(name));
    }
    delete manifest[name];
  }

  await writeManifest();
  return report;
}
