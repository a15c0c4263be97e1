import { sumByteCounts } from '@/services/content/content-package';
import {
  type LanguageManifest,
  languageManifestSchema,
  type LanguageSummary,
} from '@domain/language-pack';

import type { ApiClient } from '../api/api-client';
import { RESERVED_BYTE_COUNT } from '../content/content-downloader';
import { downloadFile } from '../content/download-file';
import type { ContentFileStore } from '../device/content-file-store';

export interface InstalledPack extends LanguageSummary, LanguageManifest {}

export interface PackDownloadOptions {
  api: Pick<ApiClient, 'getLanguageFileRequest'>;
  fileStore: ContentFileStore;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

export const getRecordingName = (sha256: string): string => `${sha256}.mp3`;

const getManifestName = ({ manifestSha256 }: LanguageSummary): string => `${manifestSha256}.json`;

export function listPackFileNames(pack: InstalledPack): string[] {
  const recordings = Object.values(pack.recordings);
  return [getManifestName(pack), ...recordings.map(({ sha256 }) => getRecordingName(sha256))];
}

async function readManifest(
  fileStore: ContentFileStore,
  summary: LanguageSummary,
): Promise<InstalledPack> {
  const text = await fileStore.readText(getManifestName(summary));
  return { ...summary, ...languageManifestSchema.parse(JSON.parse(text)) };
}

/** Returns those of `summaries` whose files are all on the phone. */
export async function readCompletePacks(
  fileStore: ContentFileStore,
  summaries: LanguageSummary[],
): Promise<InstalledPack[]> {
  const names = new Set(await fileStore.listNames());
  const storedSummaries = summaries.filter((summary) => names.has(getManifestName(summary)));
  const packs = await Promise.all(storedSummaries.map((item) => readManifest(fileStore, item)));
  return packs.filter((pack) => listPackFileNames(pack).every((name) => names.has(name)));
}

/** Fetches only the files that the phone lacks, so an interrupted download resumes. */
export async function downloadPack(
  summary: LanguageSummary,
  { api, fileStore, signal, onProgress }: PackDownloadOptions,
): Promise<InstalledPack> {
  const names = new Set(await fileStore.listNames());

  async function downloadIfMissing(name: string, sha256: string): Promise<void> {
    if (signal.aborted) throw new Error(`The download of pack ${summary.code} was aborted`);
    if (names.has(name)) return;
    const request = api.getLanguageFileRequest(summary.code, name);
    const options = { signal, onProgress: () => undefined };
    await downloadFile(fileStore, { path: name, sha256 }, request, options);
    names.add(name);
  }

  await downloadIfMissing(getManifestName(summary), summary.manifestSha256);
  const pack = await readManifest(fileStore, summary);
  const recordings = Object.values(pack.recordings);
  const missingByteCount = sumByteCounts(
    recordings.filter(({ sha256 }) => !names.has(getRecordingName(sha256))),
  );
  if (fileStore.getFreeByteCount() - missingByteCount < RESERVED_BYTE_COUNT) {
    throw new Error(`ENOSPC: pack ${summary.code} would use the space reserved for records`);
  }

  for (const [index, { sha256 }] of recordings.entries()) {
    await downloadIfMissing(getRecordingName(sha256), sha256);
    onProgress((index + 1) / recordings.length);
  }
  return pack;
}
