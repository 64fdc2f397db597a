// The file service on Node's file system, addressed by file: URLs.
import { mkdirSync, statSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, rename, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileService } from '../../core/services';

function createRootDirectory(path: string): string {
  mkdirSync(path, { recursive: true });
  return pathToFileURL(path).href;
}

export function createNodeFiles(dataDirectory: string): FileService {
  return {
    documentDirectory: createRootDirectory(join(dataDirectory, 'documents')),
    cacheDirectory: createRootDirectory(join(dataDirectory, 'cache')),
    async getFileSize(uri) {
      const stats = statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(dataDirectory);
      return bavail * bsize;
    },
    async listDirectory(uri) {
      const path = fileURLToPath(uri);
      if (!statSync(path, { throwIfNoEntry: false })) return [];
      return (await readdir(path)).flatMap((name) => {
        const stats = statSync(join(path, name), { throwIfNoEntry: false });
        return stats ? { name, isDirectory: stats.isDirectory(), modifiedAt: stats.mtimeMs } : [];
      });
    },
    createDirectory: async (uri) => void (await mkdir(fileURLToPath(uri), { recursive: true })),
    copyFile: (sourceUri, targetUri) => copyFile(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    moveFile: (sourceUri, targetUri) => rename(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    deletePath: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    async readBytes(uri) {
      const { buffer, byteOffset, byteLength } = await readFile(fileURLToPath(uri));
      // A plain Uint8Array, as on a phone: libraries treat a Buffer differently.
      return new Uint8Array(buffer, byteOffset, byteLength);
    },
    async openReader(uri) {
      const handle = await open(fileURLToPath(uri), 'r');
      const { size } = await handle.stat();
      return {
        sizeBytes: size,
        async readRange(offset, length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
          const { bytesRead } = await handle.read(bytes, 0, bytes.length, offset);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(uri) {
      const handle = await open(fileURLToPath(uri), 'w');
      return { writeChunk: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
  };
}
