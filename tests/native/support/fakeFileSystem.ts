// expo-file-system's native module on Node's file system, with the refusals of its Kotlin and Swift sources.
import * as fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class FileSystemPath {
  constructor(uri) {
    this.path = (uri.startsWith('/') ? uri : fileURLToPath(uri)).replace(/\/$/, '');
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  info() {
    return { modificationTime: fs.statSync(this.path).mtimeMs };
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory();
  }
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }));
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get contentUri() {
    return this.uri.replace(/.*\/cache\//, 'content://app.tagnook.FileSystemFileProvider/cached_expo_files/');
  }
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ overwrite }) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async copy(target, { overwrite } = {}) {
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
  /** No mode creates the file, as on iOS. */
  open(mode) {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    return {
      offset: 0,
      size: this.size,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export function createFakeFileSystem(rootDirectory, hasAppGroup) {
  const createRoot = (name) => {
    fs.mkdirSync(join(rootDirectory, name));
    return new FileSystemDirectory(join(rootDirectory, name));
  };
  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: createRoot('documents').uri,
    cacheDirectory: createRoot('cache').uri,
    // A path, not a URI.
    appleSharedContainers: hasAppGroup ? { 'group.app.tagnook': createRoot('group').path } : undefined,
    availableDiskSpace: 2 ** 33,
  };
}
