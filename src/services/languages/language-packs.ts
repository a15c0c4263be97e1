import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { BUNDLED_TRANSLATIONS, setPackTexts } from '@/locales';
import type { LanguageSummary } from '@domain/language-pack';

import {
  downloadPack,
  getRecordingName,
  type InstalledPack,
  listPackFileNames,
  readCompletePacks,
} from './pack-files';
import type { Services } from '../services';

const STORAGE_KEY = 'languagePacks';

export interface LanguagePacksState {
  /** What the server listed last. */
  available: LanguageSummary[];
  /** A version stays in use until the next one is complete. */
  installed: InstalledPack[];
  /** `progress` is from 0 to 1. */
  download: { code: string; progress: number } | null;
}

export interface LanguagePacks {
  store: StoreApi<LanguagePacksState>;
  findRecording(language: string, key: string): string | undefined;
  /**
   * Brings the language's pack, if it has one, up to date, and aborts any other download.
   * Resolves to false when a later call aborted this one, and rejects when the download fails.
   */
  install(code: string): Promise<boolean>;
  /** Takes the server's list, and starts to update the current language's pack if it changed. */
  setAvailable(available: LanguageSummary[]): Promise<void>;
}

type PackServices = Pick<Services, 'createApiClient' | 'languageFileStore' | 'secureStore'>;

/** Packs are needed before sign-in, so they are kept outside the worker's database. */
export async function loadLanguagePacks(
  { createApiClient, languageFileStore: fileStore, secureStore }: PackServices,
  i18n: I18n,
): Promise<LanguagePacks> {
  const api = createApiClient(null);
  let savedJson = await secureStore.getItem(STORAGE_KEY);
  const saved: Record<'available' | 'installed', LanguageSummary[]> = savedJson
    ? JSON.parse(savedJson)
    : { available: [], installed: [] };
  const store = createStore<LanguagePacksState>(() => ({
    available: saved.available,
    installed: [],
    download: null,
  }));
  let activeDownload: { code: string; controller: AbortController; done: Promise<boolean> } | null =
    null;

  const findInstalled = (code: string): InstalledPack | undefined =>
    store.getState().installed.find((pack) => pack.code === code);

  /** A null `pack` uninstalls the language. */
  function setInstalled(code: string, pack: InstalledPack | null): void {
    const otherPacks = store.getState().installed.filter((other) => other.code !== code);
    setPackTexts(i18n, code, pack?.texts ?? {});
    store.setState({ installed: pack ? [...otherPacks, pack] : otherPacks });
  }

  async function saveState(): Promise<void> {
    const { available, installed } = store.getState();
    const json = JSON.stringify({
      available,
      installed: installed.map(({ code, name, manifestSha256 }) => ({
        code,
        name,
        manifestSha256,
      })),
    });
    if (json === savedJson) return;
    await secureStore.setItem(STORAGE_KEY, json);
    savedJson = json;
  }

  async function deleteUnusedFiles(): Promise<void> {
    const usedNames = new Set(store.getState().installed.flatMap(listPackFileNames));
    for (const name of await fileStore.listNames()) {
      if (!usedNames.has(name)) await fileStore.delete(name);
    }
  }

  async function runDownload(summary: LanguageSummary, signal: AbortSignal): Promise<boolean> {
    const { code } = summary;
    const onProgress = (progress: number): void => store.setState({ download: { code, progress } });
    onProgress(0);
    try {
      setInstalled(code, await downloadPack(summary, { api, fileStore, signal, onProgress }));
      await saveState();
      await deleteUnusedFiles();
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      store.setState({ download: null });
    }
    return !signal.aborted;
  }

  async function install(code: string): Promise<boolean> {
    if (activeDownload?.code === code && !activeDownload.controller.signal.aborted) {
      return activeDownload.done;
    }
    activeDownload?.controller.abort();
    const summary = store.getState().available.find((candidate) => candidate.code === code);
    if (!summary || summary.manifestSha256 === findInstalled(code)?.manifestSha256) return true;

    const controller = new AbortController();
    // Downloads share one temporary file, so this one waits until the aborted one has ended.
    const done = Promise.resolve(activeDownload?.done)
      .catch(() => undefined)
      .then(() => runDownload(summary, controller.signal))
      .finally(() => {
        if (activeDownload?.controller === controller) activeDownload = null;
      });
    activeDownload = { code, controller, done };
    return done;
  }

  async function setAvailable(available: LanguageSummary[]): Promise<void> {
    store.setState({ available });
    for (const { code } of store.getState().installed) {
      // Removing the only language that a worker understands would stop their work.
      const isNeeded = code === i18n.language && !(code in BUNDLED_TRANSLATIONS);
      if (!isNeeded && !available.some((summary) => summary.code === code)) {
        setInstalled(code, null);
      }
    }
    // A failed update is tried again with the next list.
    if (!activeDownload) install(i18n.language).catch(() => undefined);
    await saveState();
  }

  if (saved.installed.length > 0) {
    // The app must start even if a pack is unreadable; the pack is then downloaded again.
    const packs = await readCompletePacks(fileStore, saved.installed).catch(() => []);
    for (const pack of packs) setInstalled(pack.code, pack);
  }

  return {
    store,
    findRecording(language, key) {
      const recording = findInstalled(language)?.recordings[key];
      return recording && fileStore.getUri(getRecordingName(recording.sha256));
    },
    install,
    setAvailable,
  };
}
