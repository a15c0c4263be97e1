import { strFromU8 } from 'fflate';

import type {
  ContentFileStore,
  DownloadOptions,
  FileRequest,
} from '@/services/device/content-file-store';
import { formatHex } from '@/services/device/format-hex';

type Bytes = Uint8Array<ArrayBuffer>;

/** Holds the files in memory. */
export class FakeContentFileStore implements ContentFileStore {
  readonly files = new Map<string, Bytes>();
  freeByteCount = 1e9;

  constructor(public fetchFile: (request: FileRequest, signal: AbortSignal) => Promise<Bytes>) {}

  async listNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async download(request: FileRequest, name: string, options: DownloadOptions): Promise<void> {
    const bytes = await this.fetchFile(request, options.signal);
    this.files.set(name, bytes);
    options.onProgress(bytes.length);
  }

  async calculateSha256(name: string): Promise<string> {
    return formatHex(new Uint8Array(await crypto.subtle.digest('SHA-256', this.getBytes(name))));
  }

  async rename(name: string, newName: string): Promise<void> {
    if (this.files.has(newName)) throw new Error(`File ${newName} already exists`);
    this.files.set(newName, this.getBytes(name));
    this.files.delete(name);
  }

  async delete(name: string): Promise<void> {
    this.files.delete(name);
  }

  async readText(name: string): Promise<string> {
    return strFromU8(this.getBytes(name));
  }

  getUri(name: string): string {
    return `file:///content/${name}`;
  }

  getFreeByteCount(): number {
    return this.freeByteCount;
  }

  protected getBytes(name: string): Bytes {
    const bytes = this.files.get(name);
    if (!bytes) throw new Error(`File ${name} does not exist`);
    return bytes;
  }
}
