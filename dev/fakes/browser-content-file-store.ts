import { FakeContentFileStore } from './fake-content-file-store';

/** Set this `localStorage` key to preview a phone that is short of storage. */
const FREE_BYTE_COUNT_KEY = 'freeByteCount';

/** Mirrors the files in Cache Storage, so that they survive a reload as they do on a phone. */
export class BrowserContentFileStore extends FakeContentFileStore {
  private readonly objectUrls = new Map<string, string>();
  private readonly cache: Promise<Cache>;

  constructor(cacheName: string) {
    super(async ({ url, headers }, signal) => {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    });
    this.cache = this.restoreFiles(cacheName);
  }

  override async listNames(): Promise<string[]> {
    await this.cache;
    return super.listNames();
  }

  override async rename(name: string, newName: string): Promise<void> {
    await (await this.cache).put(`/${newName}`, new Response(this.getBytes(name)));
    await super.rename(name, newName);
  }

  override async delete(name: string): Promise<void> {
    await (await this.cache).delete(`/${name}`);
    await super.delete(name);
  }

  override getUri(name: string): string {
    const url = this.objectUrls.get(name) ?? URL.createObjectURL(new Blob([this.getBytes(name)]));
    this.objectUrls.set(name, url);
    return url;
  }

  override getFreeByteCount(): number {
    return Number(localStorage.getItem(FREE_BYTE_COUNT_KEY) ?? this.freeByteCount);
  }

  private async restoreFiles(cacheName: string): Promise<Cache> {
    const cache = await caches.open(cacheName);
    await Promise.all(
      (await cache.keys()).map(async (request) => {
        const bytes = await (await cache.match(request))!.arrayBuffer();
        this.files.set(new URL(request.url).pathname.slice(1), new Uint8Array(bytes));
      }),
    );
    return cache;
  }
}
