import type { Worker } from '@domain/team';

export interface DevBackend {
  issueCode(worker: Worker): Promise<string>;
  stop(): Promise<void>;
}

export interface DevBackendOptions {
  port: number;
  previewUrl: string;
}
