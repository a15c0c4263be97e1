import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ContentFile } from '@domain/learning-content';

import {
  type ContentPackage,
  COVERS_PACKAGE_ID,
  getStoredName,
  isSamePackage,
  splitIntoPackages,
  sumByteCounts,
} from './content-package';
import { downloadFile, PARTIAL_FILE_NAME } from './download-file';
import type { ApiClient } from '../api/api-client';
import { defineValueKey } from '../database/value-store';
import type { WorkerDatabase } from '../database/worker-database';
import type { ContentFileStore } from '../device/content-file-store';
import { isStorageFullError } from '../device/storage-full-error';
import { createSingleFlight } from '../sync/single-flight';

/** With less free space than this, the worker chooses what to download. */
export const LOW_STORAGE_BYTE_COUNT = 100e6;

/** No download may take the space that children's records need. */
export const RESERVED_BYTE_COUNT = 20e6;

export type DownloadStatus =
  | { state: 'queued' | 'interrupted' | 'storageFull' }
  | { state: 'downloading'; percentage: number };

/** All by package id. */
interface StoredState {
  /** The version in use, which stays until a newer one is complete. */
  installed: Partial<Record<string, ContentPackage>>;
  choices: Partial<Record<string, 'requested' | 'deleted'>>;
}

export interface DownloaderState extends StoredState {
  isLoaded: boolean;
  downloads: Partial<Record<string, DownloadStatus>>;
}

export interface ContentDownloader {
  store: StoreApi<DownloaderState>;
  /** Reads what is installed. Every other method calls it first. */
  load(): Promise<void>;
  /** Queues what is missing or outdated, except what the worker deleted or has no room for. */
  queueUpdates(): Promise<void>;
  /** Puts the package first in the queue. A failure appears in `downloads`. */
  requestPackage(packageId: string): Promise<void>;
  /** Frees the package's files. Progress and scores are kept. */
  deletePackage(packageId: string): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** Final. Resolves once nothing is using the database. */
  stop(): Promise<void>;
}

export interface ContentDownloaderOptions {
  database: Pick<WorkerDatabase, 'content' | 'silentValues'>;
  api: Pick<ApiClient, 'getContentFileRequest'>;
  fileStore: ContentFileStore;
}

const STORED_STATE_KEY = defineValueKey<StoredState>('contentPackages');

export function createContentDownloader(options: ContentDownloaderOptions): ContentDownloader {
  const { database, api, fileStore } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const store = createStore<DownloaderState>(() => ({
    isLoaded: false,
    installed: {},
    choices: {},
    downloads: {},
  }));
  let queue: string[] = [];

  function setEntry<Field extends 'installed' | 'choices' | 'downloads'>(
    field: Field,
    packageId: string,
    value: DownloaderState[Field][string],
  ): void {
    store.setState((state) => ({ [field]: { ...state[field], [packageId]: value } }));
  }

  function saveState(): Promise<void> {
    const { installed, choices } = store.getState();
    return database.silentValues.set(STORED_STATE_KEY, { installed, choices });
  }

  async function listLatestPackages(): Promise<ContentPackage[]> {
    const content = await database.content.get();
    return content ? splitIntoPackages(content) : [];
  }

  async function load(): Promise<void> {
    if (store.getState().isLoaded) return;
    const stored = await database.silentValues.get(STORED_STATE_KEY);
    // Another worker on this phone may have deleted files: they share the directory.
    const names = new Set(await fileStore.listNames());
    const completeEntries = Object.entries(stored?.installed ?? {}).filter(([, contentPackage]) =>
      contentPackage?.files.every((file) => names.has(getStoredName(file))),
    );
    if (store.getState().isLoaded) return;
    store.setState({ ...stored, installed: Object.fromEntries(completeEntries), isLoaded: true });
  }

  /** Keeps what is in use, and what an unfinished download has fetched so far. */
  async function deleteUnusedFiles(): Promise<void> {
    const names = await fileStore.listNames();
    const latestPackages = await listLatestPackages();
    const { installed, choices } = store.getState();
    const usedNames = new Set(
      latestPackages
        .filter(({ id }) => choices[id] !== 'deleted')
        .flatMap(({ id, files }) => [...files, ...(installed[id]?.files ?? [])])
        .map(getStoredName),
    );
    for (const name of names) {
      if (name !== PARTIAL_FILE_NAME && !usedNames.has(name)) await fileStore.delete(name);
    }
  }

  async function listMissingFiles({ files }: ContentPackage): Promise<ContentFile[]> {
    const names = new Set(await fileStore.listNames());
    // Two paths with the same bytes have one stored name.
    const filesByName = new Map(files.map((file) => [getStoredName(file), file]));
    return [...filesByName].filter(([name]) => !names.has(name)).map(([, file]) => file);
  }

  async function installPackage(contentPackage: ContentPackage): Promise<void> {
    const { id, files } = contentPackage;
    const missingFiles = await listMissingFiles(contentPackage);
    let missingByteCount = sumByteCounts(missingFiles);
    if (fileStore.getFreeByteCount() - missingByteCount < RESERVED_BYTE_COUNT) {
      return setEntry('downloads', id, { state: 'storageFull' });
    }

    const totalByteCount = sumByteCounts(files);
    const isCancelled = (): boolean => signal.aborted || store.getState().choices[id] === 'deleted';
    function onProgress(byteCount: number): void {
      const percentage = Math.floor(100 * (1 - (missingByteCount - byteCount) / totalByteCount));
      setEntry('downloads', id, { state: 'downloading', percentage });
    }

    for (const file of missingFiles) {
      if (isCancelled()) break;
      onProgress(0);
      const request = api.getContentFileRequest(file.path);
      await downloadFile(fileStore, file, request, { signal, onProgress });
      missingByteCount -= file.byteCount;
    }
    if (!isCancelled()) setEntry('installed', id, contentPackage);
    setEntry('downloads', id, undefined);
    await saveState();
    await deleteUnusedFiles();
  }

  const queueRuns = createSingleFlight(async () => {
    for (let id = queue.shift(); id && !signal.aborted; id = queue.shift()) {
      try {
        const latest = (await listLatestPackages()).find((candidate) => candidate.id === id);
        if (latest) await installPackage(latest);
      } catch (error) {
        const state = isStorageFullError(error) ? 'storageFull' : 'interrupted';
        setEntry('downloads', id, { state });
      }
    }
  });

  function setQueue(packageIds: string[]): void {
    queue = [...new Set(packageIds)];
    for (const id of queue) {
      if (store.getState().downloads[id]?.state !== 'downloading') {
        setEntry('downloads', id, { state: 'queued' });
      }
    }
    void queueRuns.run();
  }

  return {
    store,
    load,
    async queueUpdates() {
      await load();
      const latestPackages = await listLatestPackages();
      const { installed, choices } = store.getState();
      const hasAmpleStorage = fileStore.getFreeByteCount() >= LOW_STORAGE_BYTE_COUNT;
      const isAutomatic = (id: string): boolean =>
        choices[id]
          ? choices[id] === 'requested'
          : hasAmpleStorage || id === COVERS_PACKAGE_ID || installed[id] !== undefined;
      const outdatedIds = latestPackages
        .filter((latest) => isAutomatic(latest.id) && !isSamePackage(installed[latest.id], latest))
        .map(({ id }) => id);
      setQueue([...queue, ...outdatedIds]);
    },
    async requestPackage(packageId) {
      await load();
      setEntry('choices', packageId, 'requested');
      setQueue([packageId, ...queue]);
      await saveState();
    },
    async deletePackage(packageId) {
      await load();
      queue = queue.filter((id) => id !== packageId);
      setEntry('choices', packageId, 'deleted');
      setEntry('installed', packageId, undefined);
      setEntry('downloads', packageId, undefined);
      // Files first: on a full phone, the database has no room for the write until they are gone.
      await deleteUnusedFiles();
      await saveState();
    },
    waitUntilIdle: queueRuns.waitUntilIdle,
    stop() {
      controller.abort();
      return queueRuns.waitUntilIdle();
    },
  };
}
