import { createI18n } from '@/locales';

import { loadLanguagePacks } from './language-packs';
import { getRecordingUri, LUGANDA_TEXTS, publishPack } from '../../../test/factories/language-pack';
import { createTestServices } from '../../../test/jest/create-test-services';
import { isStorageFullError } from '../device/storage-full-error';

const RED = 'result.voice.red';
const UPDATED_TEXTS = { ...LUGANDA_TEXTS, [RED]: 'Myufu nnyo.' };

async function loadPacks(services = createTestServices()) {
  const i18n = createI18n();
  const packs = await loadLanguagePacks(services, i18n);
  const fetchFile = jest.spyOn(services.languageFileStore, 'fetchFile');
  const publish = (...options: [texts?: Record<string, string>, code?: string]) =>
    packs.setAvailable([publishPack(services.fakeApi, ...options)]);
  return { services, i18n, packs, fetchFile, publish };
}

async function installLuganda() {
  const context = await loadPacks();
  await context.publish();
  await context.packs.install('lg');
  await context.i18n.changeLanguage('lg');
  context.fetchFile.mockClear();
  return context;
}

function corruptRecording({ fakeApi }: ReturnType<typeof createTestServices>, text: string) {
  const name = getRecordingUri(text).split('/').at(-1)!;
  fakeApi.languageFiles.set(name, '<html>Buy airtime</html>');
}

test('downloads no pack that the worker has not chosen', async () => {
  const { publish, fetchFile } = await loadPacks();
  await publish();
  expect(fetchFile).not.toHaveBeenCalled();
});

test('has the texts and recordings of a pack after an offline restart', async () => {
  const { services } = await installLuganda();
  services.network.setConnected(false);
  const { i18n, packs } = await loadPacks(services);
  expect(i18n.t('signIn.signIn', { lng: 'lg' })).toBe('Yingira');
  expect(packs.findRecording('lg', RED)).toBe(getRecordingUri('Myufu.'));
});

test('does not use a pack with a recording whose checksum is wrong', async () => {
  const { services, packs, publish } = await loadPacks();
  await publish();
  corruptRecording(services, 'Myufu.');
  await expect(packs.install('lg')).rejects.toThrow('SHA-256');
  expect(packs.store.getState().installed).toEqual([]);
});

test('resumes an interrupted download', async () => {
  const { services, packs, publish, fetchFile } = await loadPacks();
  await publish();
  corruptRecording(services, 'Myufu.');
  await packs.install('lg').catch(() => undefined);
  await publish();
  fetchFile.mockClear();
  await packs.install('lg');
  expect(fetchFile).toHaveBeenCalledTimes(1);
});

test('leaves the space that records need', async () => {
  const { services, packs, publish } = await loadPacks();
  await publish();
  services.languageFileStore.freeByteCount = 1000;
  expect(await packs.install('lg').catch(isStorageFullError)).toBe(true);
});

test('makes no request when the pack is unchanged', async () => {
  const { packs, publish, fetchFile } = await installLuganda();
  await publish();
  await packs.install('lg');
  expect(fetchFile).not.toHaveBeenCalled();
});

test('updates a pack with only its manifest and the changed recording', async () => {
  const { packs, publish, fetchFile } = await installLuganda();
  await publish(UPDATED_TEXTS);
  await packs.install('lg');
  expect(packs.findRecording('lg', RED)).toBe(getRecordingUri('Myufu nnyo.'));
  expect(fetchFile).toHaveBeenCalledTimes(2);
});

test('deletes the files of the replaced version', async () => {
  const { services, packs, publish } = await installLuganda();
  await publish(UPDATED_TEXTS);
  await packs.install('lg');
  expect(await services.languageFileStore.listNames()).toHaveLength(3);
});

test('keeps the earlier version when an update fails', async () => {
  const { services, packs, publish } = await installLuganda();
  services.network.setConnected(false);
  await publish(UPDATED_TEXTS);
  await packs.install('lg').catch(() => undefined);
  expect(packs.findRecording('lg', RED)).toBe(getRecordingUri('Myufu.'));
});

test('does not use a pack whose recording has left the phone', async () => {
  const { services } = await installLuganda();
  await services.languageFileStore.delete(getRecordingUri('Myufu.').split('/').at(-1)!);
  expect((await loadPacks(services)).packs.store.getState().installed).toEqual([]);
});

test('keeps a removed pack while the worker uses its language', async () => {
  const { i18n, packs } = await installLuganda();
  await packs.setAvailable([]);
  expect(i18n.t('signIn.signIn')).toBe('Yingira');
});

test('restores the bundled text when a Swahili pack is removed', async () => {
  const { i18n, packs, publish } = await loadPacks();
  await i18n.changeLanguage('sw');
  await publish({ 'common.back': 'Nyuma' }, 'sw');
  await packs.install('sw');
  expect([i18n.t('common.back'), i18n.t('common.yes')]).toEqual(['Nyuma', 'Ndiyo']);

  await packs.setAvailable([]);
  expect(i18n.t('common.back')).toBe('Rudi');
});

test('choosing another language aborts a download without an error', async () => {
  const { packs, publish } = await loadPacks();
  await publish();
  const installation = packs.install('lg');
  await packs.install('en');
  expect(await installation).toBe(false);
});

test('a language chosen again after an abort is installed', async () => {
  const { packs, publish } = await loadPacks();
  await publish();
  const results = await Promise.all(['lg', 'en', 'lg'].map(packs.install));
  expect(results).toEqual([false, true, true]);
  expect(packs.findRecording('lg', RED)).toBeDefined();
});
