// The service worker that answers requests for file URIs from OPFS.
import mime from 'mime/lite';
import { getFileRootUri, ignoreMissingEntry, readBlob } from '../browser/opfs';

// TypeScript's "webworker" library cannot be combined with "dom" in one project.
declare const self: {
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'install' | 'message', listener: () => void): void;
  addEventListener(
    type: 'fetch',
    listener: (event: { request: Request; respondWith(response: Promise<Response>): void }) => void,
  ): void;
};

async function serveFile(uri: string): Promise<Response> {
  const bytes = await readBlob(uri)
    .then((blob) => blob.arrayBuffer())
    .catch(ignoreMissingEntry);
  return new Response(bytes, {
    // An image fails to load on 204 as on 404, but without a console error.
    status: bytes ? 200 : 204,
    headers: {
      'Cache-Control': 'no-store',
      'Content-Type': mime.getType(new URL(uri).pathname) ?? 'application/octet-stream',
      // A stored HTML or SVG file gets an opaque origin, runs no script and requests nothing.
      'Content-Security-Policy': "sandbox; default-src 'none'; style-src 'unsafe-inline'",
    },
  });
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('message', () => void self.clients.claim());
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${getFileRootUri()}/`)) event.respondWith(serveFile(event.request.url));
});
