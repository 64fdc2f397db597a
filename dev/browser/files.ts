// The file service on OPFS. A service worker answers requests for its URIs, so an <img> can load them.
import type { DirectoryEntry, FileService } from '../../core/services';
import {
  getFileName,
  getFileRootUri,
  ignoreMissingEntry,
  openDirectory,
  openFile,
  openParentDirectory,
  readBlob,
  writeBlob,
} from './opfs';

async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/serviceWorker.js');
  // Neither a first visit nor a forced reload is controlled until the worker claims the page.
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

/** Resolves when both root directories exist and file URIs are loadable. */
export async function prepareFileSystem(files: FileService): Promise<void> {
  await Promise.all([
    startFileServer(),
    files.createDirectory(files.documentDirectory),
    files.createDirectory(files.cacheDirectory),
  ]);
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserFiles(): FileService {
  return {
    documentDirectory: `${getFileRootUri()}/documents`,
    cacheDirectory: `${getFileRootUri()}/cache`,
    getFileSize: (uri) => readBlob(uri).then(({ size }) => size, ignoreMissingEntry),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async listDirectory(uri) {
      const entries: DirectoryEntry[] = [];
      const handles = await openDirectory(uri)
        .then((directory) => Array.fromAsync(directory.values()))
        .catch(ignoreMissingEntry);
      for (const handle of handles ?? []) {
        const isFile = handle instanceof FileSystemFileHandle;
        const file = isFile ? await handle.getFile().catch(ignoreMissingEntry) : null;
        if (isFile && !file) continue;
        entries.push({ name: handle.name, isDirectory: !isFile, modifiedAt: file?.lastModified ?? null });
      }
      return entries;
    },
    createDirectory: async (uri) => void (await openDirectory(uri, { create: true })),
    copyFile: async (sourceUri, targetUri) => writeBlob(targetUri, await readBlob(sourceUri)),
    moveFile: async (sourceUri, targetUri) =>
      (await openFile(sourceUri)).move(await openParentDirectory(targetUri), getFileName(targetUri)),
    async deletePath(uri) {
      await openParentDirectory(uri)
        .then((directory) => directory.removeEntry(getFileName(uri), { recursive: true }))
        .catch(ignoreMissingEntry);
    },
    readBytes: async (uri) => readBlobBytes(await readBlob(uri)),
    async openReader(uri) {
      const blob = await readBlob(uri);
      return {
        sizeBytes: blob.size,
        readRange: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
        close: async () => undefined,
      };
    },
    async openWriter(uri) {
      const stream = await (await openFile(uri, { create: true })).createWritable();
      return {
        writeChunk: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
        close: () => stream.close(),
      };
    },
  };
}
