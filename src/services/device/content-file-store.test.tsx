import { File } from 'expo-file-system';

import { createExpoFileStore } from './content-file-store';

const expoContentFileStore = createExpoFileStore('content');

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));

const request = { url: 'http://api.test/a.svg', headers: { Authorization: 'Bearer secret' } };

async function downloadText(name, text, onProgress = jest.fn()) {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_, file, options) => {
      file.write(text);
      options.onProgress({ bytesWritten: text.length });
      return file;
    });
  const { signal } = new AbortController();
  await expoContentFileStore.download(request, name, { signal, onProgress });
  return download;
}

afterEach(async () => {
  for (const name of await expoContentFileStore.listNames())
    await expoContentFileStore.delete(name);
});

test('there are no names before the first download', async () => {
  expect(await expoContentFileStore.listNames()).toEqual([]);
});

test('a download sends the headers and overwrites an earlier partial file', async () => {
  expect(await downloadText('a.part', 'abc')).toHaveBeenCalledWith(
    request.url,
    expect.anything(),
    expect.objectContaining({ headers: request.headers, idempotent: true }),
  );
});

test('a download reports the bytes written', async () => {
  const onProgress = jest.fn();
  await downloadText('a.part', 'abc', onProgress);
  expect(onProgress).toHaveBeenCalledWith(3);
});

test('the checksum is the hexadecimal SHA-256 of the file', async () => {
  await downloadText('a.part', 'abc');
  expect(await expoContentFileStore.calculateSha256('a.part')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('a renamed file is read under its new name', async () => {
  await downloadText('a.part', 'abc');
  await expoContentFileStore.rename('a.part', 'a.svg');
  expect(await expoContentFileStore.readText('a.svg')).toBe('abc');
});
