// Browser features that TypeScript's default libraries omit.
/// <reference lib="dom.asynciterable" />

interface FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  /** Only in a dedicated worker. */
  createSyncAccessHandle(): Promise<{ close(): void }>;
}
