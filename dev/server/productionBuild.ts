// The production export of the browser entry and its static server, for tests, benchmarks and screenshots.
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = join(__dirname, '../dist');

interface AppServer {
  url: string;
  close(): void;
}

/** With TAGNOOK_SKIP_BUILD set, the previous export is kept. */
export async function buildApp(): Promise<void> {
  if (process.env.TAGNOOK_SKIP_BUILD) return;
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
}

/** Expo puts a content hash in the name of each file under these two directories. */
function setCacheHeader(response: ServerResponse, pathname: string): void {
  if (/^\/(_expo|assets)\//.test(pathname))
    response.setHeader('Cache-Control', 'max-age=31536000, immutable');
}

/** Listens on the loopback interface, on TAGNOOK_PORT or else on a free port. */
export async function serveApp(): Promise<AppServer> {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { etag: true, setHeaders: setCacheHeader }));
  await once(server.listen(Number(process.env.TAGNOOK_PORT ?? 0), '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
