// Turns the entries of a share into the items that will be inserted.
import { isDiskFullError } from '../errors';
import { getItemDirectory, getPartialFileUri, getStoredFilePath, getStoredFileUri } from '../files/locations';
import { runWithReader } from '../files/readRange';
import type { NewItem } from '../items/insertItems';
import { prepareItemText } from '../items/itemText';
import { LIMITS, type SharedFile } from '../models';
import type { FileService } from '../services';
import { normalizeLine, normalizeTitle, truncateText } from '../text/limits';
import { detectFileType, SIGNATURE_BYTE_COUNT } from './detectFileType';
import type { SharedLink } from './parseSharedText';

export type ItemDraft = Pick<
  NewItem,
  'id' | 'kind' | 'title' | 'uri' | 'mimeType' | 'sizeBytes' | 'note' | 'text'
>;

export interface CaptureFailure {
  /** Null where the sender gave no name. */
  name: string | null;
  reason: 'unreadable' | 'disk_full';
}

const DEFAULT_FILE_NAMES = { image: 'Image', pdf: 'Document', file: 'File' };

export function createLinkDraft(id: string, { url, caption }: SharedLink): ItemDraft {
  return {
    id,
    kind: 'link',
    title: normalizeTitle(url),
    uri: url,
    mimeType: null,
    sizeBytes: null,
    note: caption,
    text: null,
  };
}

export async function createTextDraft(id: string, body: string): Promise<ItemDraft> {
  return {
    id,
    kind: 'text',
    title: normalizeTitle(/\S.{0,1000}/.exec(body)?.[0] ?? '') || 'Text',
    uri: '',
    mimeType: 'text/plain',
    sizeBytes: new TextEncoder().encode(body).length,
    note: '',
    text: await prepareItemText({ body, barcodes: [] }),
  };
}

/** Copies the file to a temporary name and renames it. The caller has reserved `id` in the file journal. */
export async function createFileDraft(
  files: FileService,
  id: string,
  file: SharedFile,
): Promise<ItemDraft | CaptureFailure> {
  const partialUri = getPartialFileUri(files, id);
  try {
    await files.createDirectory(getItemDirectory(files, id));
    await files.copyFile(file.uri, partialUri);
    const { sizeBytes, header } = await runWithReader(files, partialUri, async (reader) => ({
      sizeBytes: reader.sizeBytes,
      header: await reader.readRange(0, SIGNATURE_BYTE_COUNT),
    }));
    const { kind, mimeType, extension } = detectFileType(header, file);
    const uri = getStoredFilePath(id, extension);
    await files.moveFile(partialUri, getStoredFileUri(files, uri));
    const name =
      normalizeLine(file.name ?? '') || `${DEFAULT_FILE_NAMES[kind]}${extension ? `.${extension}` : ''}`;
    const title = normalizeTitle(name);
    const note = title === name ? '' : truncateText(name, LIMITS.noteLength);
    return { id, kind, title, uri, mimeType, sizeBytes, note, text: null };
  } catch (error) {
    // A partial copy that filled the disk would fail the other entries and the commit.
    await files.deletePath(partialUri).catch(() => undefined);
    return { name: file.name, reason: isDiskFullError(error) ? 'disk_full' : 'unreadable' };
  }
}
