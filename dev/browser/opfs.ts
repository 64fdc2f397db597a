// Maps file URIs onto the origin private file system (OPFS): /files/a/b is the OPFS path files/a/b.

export const FILE_ROOT_NAME = 'files';

/** A SQLite file of this name in the OPFS root replaces the database at the next start. */
export const STAGED_DATABASE_NAME = 'staged.db';

export function getFileRootUri(): string {
  return `${location.origin}/${FILE_ROOT_NAME}`;
}

function parsePathSegments(uri: string): string[] {
  const { origin, pathname } = new URL(uri);
  if (origin !== location.origin) throw new Error(`uri=${uri} is outside origin=${location.origin}`);
  return pathname.split('/').filter(Boolean).map(decodeURIComponent);
}

export function getFileName(uri: string): string {
  return parsePathSegments(uri).at(-1) ?? '';
}

export async function openDirectory(
  uri: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of parsePathSegments(uri)) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

export function openParentDirectory(uri: string): Promise<FileSystemDirectoryHandle> {
  return openDirectory(new URL('.', uri).href);
}

export async function openFile(
  uri: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  return (await openParentDirectory(uri)).getFileHandle(getFileName(uri), options);
}

/** A rejection handler: null when the entry is absent or of the other kind. */
export function ignoreMissingEntry(error: unknown): null {
  if (error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name))
    return null;
  throw error;
}

/** `uri` is a file URI, or the blob: URL of a picked or dropped file. */
export async function readBlob(uri: string): Promise<Blob> {
  return uri.startsWith('blob:') ? (await fetch(uri)).blob() : (await openFile(uri)).getFile();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await blob.stream().pipeTo(await (await openFile(uri, { create: true })).createWritable());
}
