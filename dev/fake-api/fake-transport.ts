import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

export type RequestHandler = (request: Request) => Response | Promise<Response>;

/** Runs in place of the server. It may call `forward`, wait, or throw for a network error. */
export type Interceptor = (request: Request, forward: () => Promise<Response>) => Promise<Response>;

export interface FakeTransport {
  adapter: AxiosAdapter;
  interceptor: Interceptor | null;
  /** Such as `GET /sync/pull`, in the order sent. */
  requestLog: string[];
}

function toRequest(config: InternalAxiosRequestConfig): Request {
  return new Request(axios.getUri(config), {
    method: config.method?.toUpperCase(),
    headers: config.headers.toJSON(true) as Record<string, string>,
    body: config.data,
  });
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new axios.CanceledError()));
  });
}

/** Carries the requests of the real API client to a Hono app in the same process. */
export function createFakeTransport(handleRequest: RequestHandler): FakeTransport {
  const transport: FakeTransport = {
    interceptor: null,
    requestLog: [],
    async adapter(config) {
      const request = toRequest(config);
      transport.requestLog.push(`${request.method} ${config.url}`);
      const forward = async (): Promise<Response> => handleRequest(request.clone());
      const reply = await Promise.race([
        transport.interceptor?.(request, forward) ?? forward(),
        rejectOnAbort(config),
      ]);
      const data = await (config.responseType === 'arraybuffer'
        ? reply.arrayBuffer()
        : reply.text());
      const { status, statusText } = reply;
      const response = { data, status, statusText, headers: {}, config };
      if (reply.ok) return response;
      throw new AxiosError(`Status ${status}`, undefined, config, request, response);
    },
  };
  return transport;
}
