import * as z from 'zod';

import { calculateHexSha256 } from '../hashing';

export const AUDIO_MANIFEST_FILE_NAME = 'manifest.json';

const audioManifestEntrySchema = z.strictObject({
  /** A person recorded the file, so `generate:audio` never overwrites it. */
  isRecording: z.boolean(),
  textSha256: z.string(),
  audioSha256: z.string(),
  durationSec: z.number().positive(),
  /** Where each passage starts. */
  startsSec: z.array(z.number().min(0)),
});

/** Describes the clips of one directory, by clip name: the relative path without `.mp3`. */
export const audioManifestSchema = z.record(z.string(), audioManifestEntrySchema);

export type AudioManifestEntry = z.infer<typeof audioManifestEntrySchema>;
export type AudioManifest = z.infer<typeof audioManifestSchema>;

export function hashPassages(passages: string[]): string {
  return calculateHexSha256(passages.join('\n'));
}
