import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { formatHex } from './format-hex';

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

/** One flat directory of downloaded files. */
export interface ContentFileStore {
  listNames(): Promise<string[]>;
  /** Overwrites `name`, and may leave part of the file behind when it rejects. */
  download(request: FileRequest, name: string, options: DownloadOptions): Promise<void>;
  /** Returns the digest in hexadecimal. */
  calculateSha256(name: string): Promise<string>;
  rename(name: string, newName: string): Promise<void>;
  delete(name: string): Promise<void>;
  readText(name: string): Promise<string>;
  getUri(name: string): string;
  getFreeByteCount(): number;
}

export function createExpoFileStore(directoryName: string): ContentFileStore {
  // Not the cache directory, which the system empties when storage is low.
  const getDirectory = (): Directory => new Directory(Paths.document, directoryName);
  const getFile = (name: string): File => new File(getDirectory(), name);

  return {
    async listNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async download({ url, headers }, name, { signal, onProgress }) {
      getDirectory().create({ idempotent: true });
      await File.downloadFileAsync(url, getFile(name), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    async calculateSha256(name) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, await getFile(name).bytes());
      return formatHex(new Uint8Array(hash));
    },
    rename: async (name, newName) => getFile(name).rename(newName),
    delete: async (name) => getFile(name).delete(),
    readText: (name) => getFile(name).text(),
    getUri: (name) => getFile(name).uri,
    getFreeByteCount: () => Paths.availableDiskSpace,
  };
}
