import { defineValueKey } from '../database/value-store';
import type { SyncContext } from './sync-context';

const CONTENT_LANGUAGE_KEY = defineValueKey<string>('contentLanguage');
const GROWTH_STANDARDS_VERSION_KEY = defineValueKey<string | null>('growthStandardsVersion');

/** Downloads the content unless the stored copy has `contentVersion` and the current language. */
export async function refreshContent(context: SyncContext, contentVersion: string): Promise<void> {
  const { database, api } = context;
  const language = context.getLanguage();
  const isCurrent =
    (await database.content.get())?.version === contentVersion &&
    (await database.silentValues.get(CONTENT_LANGUAGE_KEY)) === language;
  if (isCurrent) return;

  const content = await api.getContent(language);
  // Cleared first, so that an interruption between the writes leads to another download.
  await database.silentValues.delete(CONTENT_LANGUAGE_KEY);
  await database.content.set(content);
  await database.silentValues.set(CONTENT_LANGUAGE_KEY, language);
}

export async function refreshGrowthStandards({ database, api }: SyncContext): Promise<void> {
  const version = (await database.content.get())?.growthStandardsVersion ?? null;
  if (version === (await database.silentValues.get(GROWTH_STANDARDS_VERSION_KEY))) return;
  await database.growthStandards.set(version === null ? null : await api.getGrowthStandards());
  await database.silentValues.set(GROWTH_STANDARDS_VERSION_KEY, version);
}
