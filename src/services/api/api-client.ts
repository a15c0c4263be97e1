import axios, { type AxiosAdapter, type AxiosRequestConfig, isAxiosError } from 'axios';
import { fromByteArray, toByteArray } from 'base64-js';
import { gzipSync, strToU8 } from 'fflate';

import type { GrowthStandards } from '@domain/growth-standards';
import type { LanguageSummary } from '@domain/language-pack';
import type { PushItem } from '@domain/sync-protocol';

import { getAttachmentMediaType } from '../children/attachment-uri';
import type { Attachment, AttachmentId } from '../database/attachment-repository';
import { ApiError, getErrorKindForStatus } from './api-error';
import type {
  ProgrammeContent,
  PullResponse,
  PushResponse,
  SignInRequest,
  SignInResponse,
} from './api-types';
import { createTeamApi, type TeamApi } from './team-api';
import type { FileRequest } from '../device/content-file-store';

const REQUEST_TIMEOUT_MS = 15_000;
/** The tables cannot be paged, and on a 2G link they can take longer than any other reply. */
const GROWTH_STANDARDS_TIMEOUT_MS = 60_000;

/** Every method rejects with an `ApiError`. */
export interface ApiClient extends TeamApi {
  signIn(request: SignInRequest): Promise<SignInResponse>;
  signOut(): Promise<void>;
  push(items: PushItem[]): Promise<PushResponse>;
  pushSignOffs(items: PushItem[]): Promise<PushResponse>;
  /** A null `cursor` pulls from the start. */
  pull(cursor: string | null): Promise<PullResponse>;
  getContent(language: string): Promise<ProgrammeContent>;
  /** For the file system's downloader, which streams to disk. */
  getContentFileRequest(path: string): FileRequest;
  listLanguages(): Promise<LanguageSummary[]>;
  getLanguageFileRequest(code: string, name: string): FileRequest;
  getGrowthStandards(): Promise<GrowthStandards>;
  uploadAttachment(attachment: Attachment): Promise<void>;
  /** Resolves to base64. */
  downloadAttachment(id: AttachmentId): Promise<string>;
  /** Aborts the requests in flight, which then reject as `timeout`. */
  abortRequests(): void;
}

export interface ApiClientOptions {
  baseUrl: string;
  /** Null before sign-in. */
  token: string | null;
  /** The transport. Defaults to the platform's. */
  adapter?: AxiosAdapter;
}

const getAttachmentUrl = ({ childId, path }: AttachmentId): string =>
  `/children/${childId}/attachments/${path}`;

export function createApiClient({ baseUrl, token, adapter }: ApiClientOptions): ApiClient {
  const authorizationHeader: FileRequest['headers'] = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const http = axios.create({
    baseURL: baseUrl,
    headers: { Accept: 'application/json', ...authorizationHeader },
    // A captive portal answers 200 with HTML, which must fail instead of arriving as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    ...(adapter && { adapter }),
  });
  const controllers = new Set<AbortController>();

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Body> {
    // On Android, the `timeout` option of axios surfaces as a network error.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    controllers.add(controller);
    try {
      return (await http.request<Body>({ ...config, signal: controller.signal })).data;
    } catch (error) {
      if (controller.signal.aborted) throw new ApiError('timeout');
      if (!isAxiosError(error) || !error.response) throw new ApiError('unreachable');
      const { status, data } = error.response;
      throw new ApiError(getErrorKindForStatus(status), data?.code);
    } finally {
      clearTimeout(timer);
      controllers.delete(controller);
    }
  }

  /** A proxy can answer 200 with a body of its own, which must not move the cursor or the clock. */
  async function sendSyncRequest<Body extends { serverTime: string }>(
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const body = await sendRequest<Body | null>(config);
    if (!body?.serverTime) throw new ApiError('serverError');
    return body;
  }

  const postItems = (url: string, items: PushItem[]): Promise<PushResponse> =>
    sendSyncRequest({
      method: 'POST',
      url,
      // React Native on Android removes Content-Encoding from a request with a binary body.
      headers: { 'Content-Type': 'application/gzip' },
      data: gzipSync(strToU8(JSON.stringify({ items }))),
    });

  return {
    signIn: (request) => sendRequest({ method: 'POST', url: '/auth/sign-in', data: request }),
    signOut: () => sendRequest({ method: 'POST', url: '/auth/sign-out' }),
    push: (items) => postItems('/sync/push', items),
    pushSignOffs: (items) => postItems('/signoffs', items),
    pull: (cursor) => sendSyncRequest({ url: '/sync/pull', params: { since: cursor } }),
    getContent: (language) => sendRequest({ url: '/content', params: { language } }),
    getContentFileRequest: (path) => ({
      url: http.getUri({ url: `/content/files/${path}` }),
      headers: authorizationHeader,
    }),
    listLanguages: async () =>
      (await sendRequest<{ languages: LanguageSummary[] }>({ url: '/languages' })).languages,
    getLanguageFileRequest: (code, name) => ({
      url: http.getUri({ url: `/languages/${code}/files/${name}` }),
      headers: {},
    }),
    getGrowthStandards: () =>
      sendRequest({ url: '/content/growth-standards' }, GROWTH_STANDARDS_TIMEOUT_MS),
    ...createTeamApi(sendRequest),
    uploadAttachment: (attachment) =>
      sendRequest({
        method: 'PUT',
        url: getAttachmentUrl(attachment),
        headers: { 'Content-Type': getAttachmentMediaType(attachment.path) },
        data: toByteArray(attachment.base64),
      }),
    async downloadAttachment(id) {
      const config = { url: getAttachmentUrl(id), responseType: 'arraybuffer' } as const;
      return fromByteArray(new Uint8Array(await sendRequest<ArrayBuffer>(config)));
    },
    abortRequests: () => controllers.forEach((controller) => controller.abort()),
  };
}
