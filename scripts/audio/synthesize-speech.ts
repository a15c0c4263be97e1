import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { ContentLanguage } from '../../server/src/content/content-source';

const runCommand = promisify(execFile);

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SECOND = SAMPLE_RATE_HZ * 2;
const PCM_FORMAT = ['-f', 's16le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1'];
const PASSAGE_PAUSE = Buffer.alloc(BYTES_PER_SECOND);

/** Both speak more slowly than their defaults. They read the text from a file. */
const SPEECH_COMMANDS: Record<ContentLanguage, (text: string, wav: string) => Promise<unknown>> = {
  en: (textPath, wavPath) =>
    runCommand('flite', [
      ...['-voice', 'slt', '--setf', 'duration_stretch=1.15'],
      ...['-f', textPath, '-o', wavPath],
    ]),
  sw: (textPath, wavPath) =>
    runCommand('espeak-ng', ['-v', 'sw', '-s', '150', '-f', textPath, '-w', wavPath]),
};

export type SpeechRequest = { passages: string[]; language: ContentLanguage; bitrateKbps: number };

/** `startsSec[i]` is where passage `i` starts in `mp3`. */
export type Speech = { mp3: Buffer; startsSec: number[] };

async function runFfmpeg(options: string[]): Promise<void> {
  await runCommand('ffmpeg', ['-loglevel', 'error', '-y', ...options]);
}

/** Speaks the passages into one mono MP3 of constant bit rate, which players seek exactly. */
export async function synthesizeSpeech(request: SpeechRequest): Promise<Speech> {
  const directory = await mkdtemp(join(tmpdir(), 'kula-speech-'));
  const textPath = join(directory, 'speech.txt');
  const wavPath = join(directory, 'speech.wav');
  const pcmPath = join(directory, 'speech.pcm');
  const mp3Path = join(directory, 'speech.mp3');
  try {
    let samples = Buffer.alloc(0);
    const startsSec = [];
    for (const passage of request.passages) {
      await writeFile(textPath, passage);
      await SPEECH_COMMANDS[request.language](textPath, wavPath);
      await runFfmpeg(['-i', wavPath, ...PCM_FORMAT, pcmPath]);
      // The start lies in the pause, so that a seek does not cut the first word.
      const pause = samples.length > 0 ? PASSAGE_PAUSE : Buffer.alloc(0);
      startsSec.push((samples.length + pause.length / 2) / BYTES_PER_SECOND);
      samples = Buffer.concat([samples, pause, await readFile(pcmPath)]);
    }
    await writeFile(pcmPath, samples);
    await runFfmpeg([
      ...[...PCM_FORMAT, '-i', pcmPath],
      ...['-b:a', `${request.bitrateKbps}k`, '-id3v2_version', '0', '-bitexact', mp3Path],
    ]);
    return { mp3: await readFile(mp3Path), startsSec };
  } finally {
    await rm(directory, { recursive: true });
  }
}
