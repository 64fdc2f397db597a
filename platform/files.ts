// The file service on expo-file-system.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { DirectoryEntry, FileService } from '../core/services';
import { DeviceSupport } from '../modules/device-support';

/** Without the trailing slash. */
export function getDirectoryUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, '');
}

function createDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function describeEntry(entry: File | Directory): DirectoryEntry {
  return {
    name: entry.name,
    isDirectory: entry instanceof Directory,
    // Read on demand: a directory's info() also sums the size of every file below it.
    get modifiedAt() {
      return entry.info().modificationTime ?? null;
    },
  };
}

export function createFileService(): FileService {
  return {
    // Paths.document itself holds the SQLite and MMKV directories.
    documentDirectory: getDirectoryUri(createDirectory(new Directory(Paths.document, 'library'))),
    cacheDirectory: getDirectoryUri(Paths.cache),
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    async listDirectory(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map(describeEntry) : [];
    },
    createDirectory: async (uri) => void createDirectory(new Directory(uri)),
    async copyFile(sourceUri, targetUri) {
      const [source, target] = [new File(sourceUri), new File(targetUri)];
      await source.copy(target, { overwrite: true });
      // A pipe-backed content: provider yields an empty copy and no error.
      if (target.size < source.size) throw new Error(`Copied size=${target.size}, expected ${source.size}`);
      await DeviceSupport.syncFile(targetUri);
    },
    moveFile: async (sourceUri, targetUri) =>
      new File(sourceUri).move(new File(targetUri), { overwrite: true }),
    async deletePath(uri) {
      [new File(uri), new Directory(uri)].find(({ exists }) => exists)?.delete();
    },
    readBytes: async (uri) => new File(uri).bytes(),
    async openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        sizeBytes: handle.size ?? 0,
        async readRange(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },
    async openWriter(uri) {
      const file = new File(uri);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        writeChunk: async (bytes) => handle.writeBytes(bytes),
        async close() {
          handle.close();
          await DeviceSupport.syncFile(uri);
        },
      };
    },
  };
}
