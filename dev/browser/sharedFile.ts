// Describes a browser File as a sender's own file.
import type { SharedFile } from '../../core/models';

export function createSharedFile(file: File): SharedFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type || null, isTemporary: false };
}
