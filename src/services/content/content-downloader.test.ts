import type { LearningContent } from '@domain/learning-content';

import {
  createContentDownloader,
  LOW_STORAGE_BYTE_COUNT,
  RESERVED_BYTE_COUNT,
} from './content-downloader';
import { getStoredName } from './content-package';
import { STALL_TIMEOUT_MS } from './download-file';
import { FakeContentFileStore } from '../../../dev/fakes/fake-content-file-store';
import {
  buildLearningContent,
  buildModule,
  buildNarration,
  fetchStubContentFile,
} from '../../../test/factories/learning-content';
import { buildProgrammeContent } from '../../../test/factories/programme';
import { openTestDatabase } from '../../../test/factories/worker-database';
import { createApiClient } from '../api/api-client';

const MODULE_ID = 'module:arm';
const SECOND_VERSION = buildModule({ version: 2, lessons: [buildNarration('new', 'New')] });

async function setUpDownloader() {
  const database = await openTestDatabase();
  const fetchFile = jest.fn(fetchStubContentFile);
  const fileStore = new FakeContentFileStore(fetchFile);
  const api = createApiClient({ baseUrl: 'http://api.test', token: 'secret' });
  const createDownloader = () => createContentDownloader({ database, api, fileStore });
  const downloader = createDownloader();

  async function syncContent(content: LearningContent = buildLearningContent()) {
    await database.content.set(buildProgrammeContent(content));
    await downloader.queueUpdates();
    await downloader.waitUntilIdle();
    return downloader.store.getState();
  }

  function breakFile(path: string, respond: typeof fileStore.fetchFile) {
    fileStore.fetchFile = (request, signal) =>
      request.url.endsWith(path) ? respond(request, signal) : fetchFile(request);
  }

  return { downloader, createDownloader, fileStore, fetchFile, syncContent, breakFile };
}

const rejectWith = (message: string) => () => Promise.reject(new Error(message));

afterEach(() => jest.useRealTimers());

test('the first sync installs every package', async () => {
  const { syncContent } = await setUpDownloader();

  const { installed } = await syncContent();

  expect(Object.keys(installed)).toEqual(['covers', MODULE_ID, 'library']);
});

test("a file is requested with the worker's token", async () => {
  const { syncContent, fetchFile } = await setUpDownloader();

  await syncContent();

  expect(fetchFile.mock.calls[0]![0]).toEqual({
    url: 'http://api.test/content/files/pictures/arm.svg',
    headers: { Authorization: 'Bearer secret' },
  });
});

test('a later sync with the same content requests nothing', async () => {
  const { syncContent, fetchFile } = await setUpDownloader();
  await syncContent();
  fetchFile.mockClear();

  await syncContent();

  expect(fetchFile).not.toHaveBeenCalled();
});

test('progress rises to 100 percent', async () => {
  const { downloader, syncContent } = await setUpDownloader();
  const percentages: number[] = [];
  downloader.store.subscribe(({ downloads: { [MODULE_ID]: status } }) => {
    if (status?.state === 'downloading') percentages.push(status.percentage);
  });

  await syncContent();

  expect(percentages).toEqual([...percentages].sort((a, b) => a - b));
  expect(percentages.at(-1)).toBe(100);
});

test('a download that was cut resumes without fetching any file twice', async () => {
  const { syncContent, breakFile, fileStore, fetchFile } = await setUpDownloader();
  breakFile('audio/question-3.mp3', rejectWith('Network request failed'));
  expect((await syncContent()).downloads[MODULE_ID]).toEqual({ state: 'interrupted' });

  fileStore.fetchFile = fetchFile;
  const { installed } = await syncContent();

  expect(installed[MODULE_ID]).toBeDefined();
  expect(fetchFile).toHaveBeenCalledTimes(buildLearningContent().files.length);
});

test('a file with the wrong checksum keeps its package from being installed', async () => {
  const { syncContent, breakFile } = await setUpDownloader();
  breakFile('audio/right.mp3', async () => new TextEncoder().encode('<html>Buy data</html>'));

  const { installed } = await syncContent();

  expect(Object.keys(installed)).toEqual(['covers', 'library']);
});

test('a download that stalls is interrupted', async () => {
  const { syncContent, breakFile } = await setUpDownloader();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  breakFile('audio/right.mp3', async (_, signal) => {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    signal.throwIfAborted();
    return new Promise(() => undefined);
  });

  expect((await syncContent()).downloads[MODULE_ID]).toEqual({ state: 'interrupted' });
});

test('the old version stays whole while the new one is incomplete', async () => {
  const { syncContent, breakFile, fileStore } = await setUpDownloader();
  await syncContent();
  breakFile('audio/new.mp3', rejectWith('Network request failed'));

  const oldPackage = (await syncContent(buildLearningContent([SECOND_VERSION]))).installed[
    MODULE_ID
  ]!;

  expect(oldPackage.modules[0]!.version).toBe(1);
  expect(await fileStore.listNames()).toEqual(
    expect.arrayContaining(oldPackage.files.map(getStoredName)),
  );
});

test('a complete new version replaces the old one and its files', async () => {
  const { syncContent, fileStore } = await setUpDownloader();
  const content = buildLearningContent([SECOND_VERSION]);
  await syncContent();

  const { installed } = await syncContent(content);

  expect(installed[MODULE_ID]!.modules).toEqual([SECOND_VERSION]);
  expect(new Set(await fileStore.listNames())).toEqual(new Set(content.files.map(getStoredName)));
});

test('another language replaces the module at the same version and fetches only its audio', async () => {
  const { syncContent, fetchFile } = await setUpDownloader();
  const lessons = buildModule().lessons.map((lesson) => ({ ...lesson, audioPath: 'audio/sw.mp3' }));
  await syncContent();
  fetchFile.mockClear();

  const { installed } = await syncContent(buildLearningContent([buildModule({ lessons })]));

  expect(installed[MODULE_ID]!.modules[0]!.lessons).toEqual(lessons);
  expect(fetchFile).toHaveBeenCalledTimes(1);
});

test('on low storage only the covers download by themselves', async () => {
  const { syncContent, fileStore } = await setUpDownloader();
  fileStore.freeByteCount = LOW_STORAGE_BYTE_COUNT - 1;

  expect(Object.keys((await syncContent()).installed)).toEqual(['covers']);
});

test('on low storage a requested module downloads alone', async () => {
  const { downloader, syncContent, fileStore } = await setUpDownloader();
  fileStore.freeByteCount = LOW_STORAGE_BYTE_COUNT - 1;
  await syncContent();

  await downloader.requestPackage(MODULE_ID);
  await downloader.waitUntilIdle();

  expect(Object.keys(downloader.store.getState().installed)).toEqual(['covers', MODULE_ID]);
});

test('no download takes the space reserved for records', async () => {
  const { downloader, syncContent, fileStore, fetchFile } = await setUpDownloader();
  fileStore.freeByteCount = RESERVED_BYTE_COUNT;
  await syncContent();

  await downloader.requestPackage(MODULE_ID);
  await downloader.waitUntilIdle();

  expect(downloader.store.getState().downloads[MODULE_ID]).toEqual({ state: 'storageFull' });
  expect(fetchFile).not.toHaveBeenCalled();
});

test('a disk that fills during a download is reported as full', async () => {
  const { syncContent, breakFile } = await setUpDownloader();
  breakFile('audio/right.mp3', rejectWith('write failed: ENOSPC'));

  expect((await syncContent()).downloads[MODULE_ID]).toEqual({ state: 'storageFull' });
});

test('deleting a module keeps the files that other packages use', async () => {
  const { downloader, syncContent, fileStore } = await setUpDownloader();
  const { installed } = await syncContent();

  await downloader.deletePackage(MODULE_ID);

  const expectedNames = [...installed.covers!.files, ...installed.library!.files].map(
    getStoredName,
  );
  expect(await fileStore.listNames()).toEqual(expectedNames);
});

test('a deleted module does not come back with the next sync', async () => {
  const { downloader, syncContent } = await setUpDownloader();
  await syncContent();
  await downloader.deletePackage(MODULE_ID);

  expect((await syncContent()).installed[MODULE_ID]).toBeUndefined();
});

test('after a restart, only the packages that still have all their files are installed', async () => {
  const { createDownloader, syncContent, fileStore } = await setUpDownloader();
  const { installed } = await syncContent();
  await fileStore.delete(getStoredName(installed.library!.files[0]!));

  const restarted = createDownloader();
  await restarted.load();

  expect(Object.keys(restarted.store.getState().installed)).toEqual(['covers', MODULE_ID]);
});
