// Every request that the app makes: HTTPS only, no cookies, no automatic redirect, bounded in time and size.
import { concatBytes } from '@noble/hashes/utils.js';
import axios, { AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { NetworkService } from '../services';
import { parseWebUrl } from '../text/urls';

export const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  /** Covers the body too. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
  /** False when the size limit, the timeout or a lost connection cut the body short. */
  isComplete: boolean;
}

/** No response arrived. It has no `cause`, because an axios error holds the request headers and so the key. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly reason: 'insecure_url' | 'timeout' | 'cancelled' | 'network';

  constructor(reason: HttpError['reason']) {
    super(`HTTP request failed with reason=${reason}`);
    this.reason = reason;
  }
}

type BoundedBody = Pick<HttpResponse, 'body' | 'isComplete'>;

async function readBoundedBody(
  response: Response,
  signal: AbortSignal | null | undefined,
): Promise<BoundedBody> {
  const reader = response.body?.getReader();
  if (!reader) return { body: new Uint8Array(), isComplete: true };
  const cancelReader = (): void => void reader.cancel().catch(() => undefined);
  signal?.addEventListener('abort', cancelReader);
  const chunks: Uint8Array[] = [];
  let isComplete = false;
  for (let byteCount = 0; byteCount <= MAX_RESPONSE_BYTES && !signal?.aborted;) {
    const result = await reader.read().catch(() => null);
    isComplete = result?.done === true && !signal?.aborted;
    if (!result || result.done) break;
    chunks.push(result.value);
    byteCount += result.value.length;
  }
  if (!isComplete) cancelReader();
  return { body: concatBytes(...chunks).subarray(0, MAX_RESPONSE_BYTES), isComplete };
}

function createClient(network: NetworkService): AxiosInstance {
  // axios streams a body only where the global Response class does, which React Native's does not. It is given
  // no Request or Response class, and a response whose arrayBuffer() applies the size limit.
  const fetchBounded = async (
    url: string,
    { method, headers, body, signal }: RequestInit,
  ): Promise<object> => {
    const response = await network
      .fetch(url, {
        method,
        headers,
        body,
        signal,
        redirect: 'manual',
        credentials: 'omit',
      })
      .catch((error: unknown) => {
        // axios recognizes its timeout by signal.reason, which React Native's AbortSignal lacks.
        throw signal?.aborted ? new AxiosError('The request was aborted', AxiosError.ETIMEDOUT) : error;
      });
    const responseHeaders: Record<string, string> = {};
    response.headers.forEach((value, name) => (responseHeaders[name.toLowerCase()] = value));
    return {
      status: response.status,
      headers: responseHeaders,
      arrayBuffer: () => readBoundedBody(response, signal),
    };
  };
  const env = { fetch: fetchBounded, Request: null, Response: null } as unknown as AxiosRequestConfig['env'];
  return axios.create({
    adapter: 'fetch',
    env,
    responseType: 'arraybuffer',
    transformRequest: [],
    validateStatus: null,
  });
}

// axios keeps an adapter for every fetch function that it has seen, so each network gets one client.
const clients = new WeakMap<NetworkService, AxiosInstance>();

/** Resolves for every status, redirects included. Rejects with an HttpError. */
export async function sendHttpRequest(network: NetworkService, request: HttpRequest): Promise<HttpResponse> {
  const { method, url, headers, body, timeoutMs, signal } = request;
  if (parseWebUrl(url)?.protocol !== 'https:') throw new HttpError('insecure_url');
  const client = clients.get(network) ?? createClient(network);
  clients.set(network, client);
  try {
    const response = await client.request<BoundedBody>({
      method,
      url,
      headers,
      data: body,
      timeout: Math.max(1, timeoutMs),
      signal,
    });
    return {
      status: response.status,
      headers: { ...response.headers } as Record<string, string>,
      ...response.data,
    };
  } catch (error) {
    if (signal?.aborted) throw new HttpError('cancelled');
    throw new HttpError(axios.isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  }
}
