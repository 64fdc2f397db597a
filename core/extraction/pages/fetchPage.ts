// Requests a saved link: HTTPS on every hop, and one timeout for all of them.
import { type HttpResponse, sendHttpRequest } from '../../network/httpClient';
import type { NetworkService } from '../../services';

const TIMEOUT_MS = 5000;
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const HEADERS = { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

export interface PageResponse extends HttpResponse {
  /** The URL of the last hop. */
  url: string;
}

/** Upgrades http: and removes the credentials and the fragment. */
function createRequestUrl(reference: string, baseUrl?: string): string {
  const url = new URL(reference, baseUrl);
  return `${url.protocol === 'http:' ? 'https:' : url.protocol}//${url.host}${url.pathname}${url.search}`;
}

/** Rejects when no final response arrives. */
export async function fetchPage(network: NetworkService, linkUrl: string): Promise<PageResponse> {
  const deadline = performance.now() + TIMEOUT_MS;
  const requestedUrls = new Set<string>();
  let url = createRequestUrl(linkUrl);
  while (requestedUrls.size <= MAX_REDIRECTS && !requestedUrls.has(url) && performance.now() < deadline) {
    requestedUrls.add(url);
    const timeoutMs = Math.ceil(deadline - performance.now());
    const response = await sendHttpRequest(network, { method: 'GET', url, headers: HEADERS, timeoutMs });
    const { location } = response.headers;
    if (!location || !REDIRECT_STATUSES.includes(response.status)) return { ...response, url };
    url = createRequestUrl(location, url);
  }
  throw new Error(`No final response after requestCount=${requestedUrls.size}`);
}
