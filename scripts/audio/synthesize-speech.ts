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

const TRIM_START_FILTER = 'silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.04';
const TRIM_SILENCE_FILTER = `${TRIM_START_FILTER},areverse,${TRIM_START_FILTER},areverse`;

/** Lessons are spoken more slowly than prompts. */
const PACES = {
  lesson: { fliteStretch: 1.15, espeakWordsPerMinute: 150 },
  prompt: { fliteStretch: 1, espeakWordsPerMinute: 170 },
};

type SpeechCommand = (
  textPath: string,
  wavPath: string,
  pace: keyof typeof PACES,
) => Promise<unknown>;

const SPEECH_COMMANDS: Record<ContentLanguage, SpeechCommand> = {
  en: (textPath, wavPath, pace) =>
    runCommand('flite', [
      ...['-voice', 'slt', '--setf', `duration_stretch=${PACES[pace].fliteStretch}`],
      ...['-f', textPath, '-o', wavPath],
    ]),
  sw: (textPath, wavPath, pace) =>
    runCommand('espeak-ng', [
      ...['-v', 'sw', '-s', String(PACES[pace].espeakWordsPerMinute)],
      ...['-f', textPath, '-w', wavPath],
    ]),
};

export type SpeechRequest = { passages: string[]; language: ContentLanguage; bitrateKbps: number };

/** `startsSec[i]` is where passage `i` starts in `mp3`. */
export type Speech = { mp3: Buffer; startsSec: number[] };

async function runFfmpeg(options: string[]): Promise<void> {
  await runCommand('ffmpeg', ['-loglevel', 'error', '-y', ...options]);
}

async function runInTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'kula-speech-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Speaks a short prompt into the smallest MP3 that stays intelligible: the app bundles hundreds. */
export function synthesizePrompt({
  passages,
  language,
  bitrateKbps,
}: SpeechRequest): Promise<Speech> {
  return runInTemporaryDirectory(async (directory) => {
    const textPath = join(directory, 'prompt.txt');
    const wavPath = join(directory, 'prompt.wav');
    const mp3Path = join(directory, 'prompt.mp3');
    await writeFile(textPath, passages.join(' '));
    await SPEECH_COMMANDS[language](textPath, wavPath, 'prompt');
    await runFfmpeg([
      ...['-i', wavPath, '-af', TRIM_SILENCE_FILTER, '-ac', '1', '-b:a', `${bitrateKbps}k`],
      // One bit a sample: 8 kbit/s gives the band of a telephone call.
      ...['-ar', String(bitrateKbps * 1000)],
      ...['-id3v2_version', '0', '-write_xing', '0', '-bitexact', mp3Path],
    ]);
    return { mp3: await readFile(mp3Path), startsSec: [0] };
  });
}

/** Speaks the passages into one mono MP3 of constant bit rate, which players seek exactly. */
export function synthesizeSpeech(request: SpeechRequest): Promise<Speech> {
  return runInTemporaryDirectory(async (directory) => {
    const textPath = join(directory, 'speech.txt');
    const wavPath = join(directory, 'speech.wav');
    const pcmPath = join(directory, 'speech.pcm');
    const mp3Path = join(directory, 'speech.mp3');
    let samples = Buffer.alloc(0);
    const startsSec = [];
    for (const passage of request.passages) {
      await writeFile(textPath, passage);
      await SPEECH_COMMANDS[request.language](textPath, wavPath, 'lesson');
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
  });
}
