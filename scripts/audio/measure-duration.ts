import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import * as z from 'zod';

const probeSchema = z.object({
  format: z.object({ format_name: z.string(), duration: z.coerce.number() }),
});

/** Rejects a file of another format that was only renamed to `.mp3`. */
export async function measureDurationSec(path: string): Promise<number> {
  const { stdout } = await promisify(execFile)('ffprobe', [
    ...['-loglevel', 'error', '-of', 'json'],
    ...['-show_entries', 'format=format_name,duration', path],
  ]);
  const { format } = probeSchema.parse(JSON.parse(stdout));
  if (format.format_name !== 'mp3') {
    throw new Error(`${path} is ${format.format_name}, not MP3; convert it with ffmpeg`);
  }
  return format.duration;
}
