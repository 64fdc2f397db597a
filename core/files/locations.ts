// Where each item's files live. Everything of one item is in two directories named after its id.
import type { FileService } from '../services';

export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [directoryUri, ...segments.map(encodeURIComponent)].join('/');
}

/** The value of Item.uri. It is ASCII, because one native PDF library does not percent-decode. */
export function getStoredFilePath(itemId: string, extension: string | null): string {
  const isPortable = extension !== null && /^[a-z0-9]{1,10}$/.test(extension);
  return `items/${itemId}/original${isPortable ? `.${extension}` : ''}`;
}

export function getStoredFileUri(files: FileService, relativePath: string): string {
  return `${files.documentDirectory}/${relativePath}`;
}

export function getItemDirectory(files: FileService, itemId: string): string {
  return joinUri(files.documentDirectory, 'items', itemId);
}

/** Where a file is written before the rename to its stored path. */
export function getPartialFileUri(files: FileService, itemId: string): string {
  return joinUri(getItemDirectory(files, itemId), 'partial');
}

export function getThumbnailUri(files: FileService, itemId: string): string {
  return joinUri(getItemDirectory(files, itemId), 'thumbnail.jpg');
}

export function getFirstPageUri(files: FileService, itemId: string): string {
  return joinUri(getItemDirectory(files, itemId), 'first-page.jpg');
}

/** Holds one directory per item, with the copies that were handed to other apps. */
export function getOutgoingDirectory(files: FileService): string {
  return joinUri(files.cacheDirectory, 'outgoing');
}

/** Holds one directory per process, with the temporary files of its jobs. */
export function getJobCacheDirectory(files: FileService): string {
  return joinUri(files.cacheDirectory, 'jobs');
}
