// A network service that opens no socket: it records each request and answers it from a handler.
import type { NetworkService } from '../core/services';

export interface RecordedRequest {
  method: string;
  url: string;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: string | null;
}

/** A promise that never settles stands for a server that times out. */
export type RequestHandler = (request: RecordedRequest) => Response | Promise<Response>;

export interface FakeNetwork extends NetworkService {
  readonly requests: RecordedRequest[];
  setOnline(isOnline: boolean): void;
  setHandler(handler: RequestHandler): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const requests: RecordedRequest[] = [];
  let isOnline = true;
  let handleRequest: RequestHandler = () => new Response(null, { status: 503 });
  return {
    requests,
    isOnline: async () => isOnline,
    subscribeToOnlineState(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    setHandler(handler) {
      handleRequest = handler;
    },
    async fetch(input, options) {
      if (!isOnline) throw new TypeError('Network request failed');
      const request = new Request(input, options);
      const headers: Record<string, string> = {};
      request.headers.forEach((value, name) => (headers[name] = value));
      const recordedRequest = {
        method: request.method,
        url: request.url,
        headers,
        body: (await request.text()) || null,
      };
      requests.push(recordedRequest);
      request.signal.throwIfAborted();
      const abortRejection = new Promise<never>((_, reject) => {
        request.signal.addEventListener('abort', () => reject(request.signal.reason));
      });
      return Promise.race([handleRequest(recordedRequest), abortRejection]);
    },
  };
}
