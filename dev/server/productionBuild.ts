// The production export of the browser entry and its static server, for tests, benchmarks and screenshots.
import { once } from 'node:events';
import { createServer } from 'node:http';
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

/** Listens on the loopback interface, on TAGNOOK_PORT or else on a free port. */
export async function serveApp(): Promise<AppServer> {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { etag: true }));
  await once(server.listen(Number(process.env.TAGNOOK_PORT ?? 0), '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
