// The core's services on Node. The engines load on first use, and the network opens no socket.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { CoreServices } from '../../core/services';
import { createFakeNetwork, type FakeNetwork } from '../fakeNetwork';
import { createMemoryPreferences, createMemorySecrets } from '../memoryStores';
import { createNodeFiles } from './files';
import { createNodeSqlite } from './sqlite';

interface NodeServices extends CoreServices {
  network: FakeNetwork;
}

/** The device starts offline. */
export function createNodeServices(dataDirectory: string): NodeServices {
  const network = createFakeNetwork();
  network.setOnline(false);
  return {
    createUuid: () => randomUUID(),
    files: createNodeFiles(dataDirectory),
    sqlite: createNodeSqlite(join(dataDirectory, 'tagnook.db')),
    images: {
      createThumbnail: async (...parameters) => (await import('./images')).createThumbnail(...parameters),
      recognizeText: async (uri) => (await import('./images')).recognizeText(uri),
      decodeBarcodes: async (uri) => (await import('./images')).decodeBarcodes(uri),
    },
    pdf: { openDocument: async (uri) => (await import('./pdf')).openDocument(uri) },
    network,
    secrets: createMemorySecrets(),
    preferences: createMemoryPreferences(),
    shareTarget: { inboxDirectory: null },
  };
}
