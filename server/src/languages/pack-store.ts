import { and, eq, inArray, sql } from 'drizzle-orm';

import {
  type LanguageManifest,
  languageManifestSchema,
  type LanguageSummary,
} from '@domain/language-pack';

import { calculateHexSha256 } from '../hashing';
import { addSmsKeyPrefix, type Texts } from './source-texts';
import { markAllContentChanged } from '../content/content-changes';
import type { Database, Queryable } from '../database/database';
import { languageFiles, languagePacks } from '../database/schema/languages';
import type { SmsTemplates } from '../sms/message-templates';

export interface LanguagePack {
  code: string;
  name: string;
  texts: Texts;
  smsTemplates: SmsTemplates;
  /** MP3 files by key. */
  recordings: Map<string, Buffer>;
}

export function listLanguages(database: Queryable): Promise<LanguageSummary[]> {
  const { code, name, manifestSha256 } = languagePacks;
  return database.select({ code, name, manifestSha256 }).from(languagePacks).orderBy(code);
}

export async function findLanguageFile(
  database: Queryable,
  code: string,
  name: string,
): Promise<Buffer | undefined> {
  const [row] = await database
    .select({ bytes: languageFiles.bytes })
    .from(languageFiles)
    .where(and(eq(languageFiles.languageCode, code), eq(languageFiles.name, name)));
  return row?.bytes;
}

/** Returns the app texts and SMS templates of the pack, and no texts if there is no pack. */
export async function loadPackTexts(database: Queryable, code: string): Promise<Texts> {
  const [pack] = await database.select().from(languagePacks).where(eq(languagePacks.code, code));
  if (!pack) return {};
  const bytes = await findLanguageFile(database, code, `${pack.manifestSha256}.json`);
  const { texts } = languageManifestSchema.parse(JSON.parse(String(bytes)));
  return { ...texts, ...addSmsKeyPrefix(pack.smsTemplates) };
}

/** Returns the templates by language code, for those of `codes` that have a pack. */
export async function loadPackSmsTemplates(
  database: Queryable,
  codes: string[],
): Promise<Record<string, SmsTemplates>> {
  const packs = await database
    .select()
    .from(languagePacks)
    .where(inArray(languagePacks.code, codes));
  return Object.fromEntries(packs.map(({ code, smsTemplates }) => [code, smsTemplates]));
}

/** Replaces the language's earlier pack, if any. */
export async function savePack(database: Database, pack: LanguagePack): Promise<void> {
  const { code, name, texts, smsTemplates } = pack;
  const files = new Map<string, Buffer>();
  const manifest: LanguageManifest = { texts, recordings: {} };
  for (const [key, bytes] of pack.recordings) {
    const sha256 = calculateHexSha256(bytes);
    manifest.recordings[key] = { sha256, byteCount: bytes.length };
    files.set(`${sha256}.mp3`, bytes);
  }
  const manifestBytes = Buffer.from(JSON.stringify(manifest));
  const manifestSha256 = calculateHexSha256(manifestBytes);
  files.set(`${manifestSha256}.json`, manifestBytes);

  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${languagePacks} in exclusive mode`);
    await transaction.delete(languagePacks).where(eq(languagePacks.code, code));
    await transaction.insert(languagePacks).values({ code, name, manifestSha256, smsTemplates });
    await transaction
      .insert(languageFiles)
      .values([...files].map(([name, bytes]) => ({ languageCode: code, name, bytes })));
    await markAllContentChanged(transaction);
  });
}

/** Resolves to whether the pack existed. */
export function deletePack(database: Database, code: string): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const deletedPacks = await transaction
      .delete(languagePacks)
      .where(eq(languagePacks.code, code))
      .returning({ code: languagePacks.code });
    await markAllContentChanged(transaction);
    return deletedPacks.length > 0;
  });
}
