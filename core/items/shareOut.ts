// Hands items to other apps. A file goes out as a cached copy that carries its title as its name.
import type { CoreContext } from '../context';
import { isDiskFullError, UserFacingError } from '../errors';
import { createFileNameAllocator } from '../files/fileNames';
import { getOutgoingDirectory, getStoredFileUri, joinUri } from '../files/locations';
import type { Item } from '../models';
import type { ExternalAppService, FileService, OutgoingFile } from '../services';
import { getItemDetail } from './readItems';

const COPY_REUSE_INTERVAL_MS = 60 * 60 * 1000;

interface OutgoingContent {
  files: OutgoingFile[];
  /** Link URLs and shared texts. */
  texts: string[];
  missingTitles: string[];
}

/** Calls within one interval share a copy, so that opening a large file again takes no time or space. */
async function createOutgoingCopy(files: FileService, item: Item, fileName: string): Promise<string> {
  const copyTime = Math.floor(Date.now() / COPY_REUSE_INTERVAL_MS) * COPY_REUSE_INTERVAL_MS;
  const directory = joinUri(getOutgoingDirectory(files), item.id, String(copyTime));
  const uri = joinUri(directory, fileName);
  const sourceUri = getStoredFileUri(files, item.uri);
  if ((await files.getFileSize(uri)) === (await files.getFileSize(sourceUri))) return uri;
  try {
    await files.createDirectory(directory);
    await files.copyFile(sourceUri, uri);
    return uri;
  } catch (error) {
    await files.deletePath(uri);
    throw isDiskFullError(error)
      ? new UserFacingError('Your phone is out of storage. Free up some space and try again.')
      : error;
  }
}

async function prepareContent(context: CoreContext, itemIds: readonly string[]): Promise<OutgoingContent> {
  const content: OutgoingContent = { files: [], texts: [], missingTitles: [] };
  const allocateFileName = createFileNameAllocator();
  for (const itemId of itemIds) {
    const item = await getItemDetail(context, itemId);
    if (!item) continue;
    if (item.isFileMissing) content.missingTitles.push(item.title);
    else if (item.fileUri === null)
      content.texts.push(item.kind === 'link' ? item.uri : (item.extractedText ?? ''));
    else {
      const uri = await createOutgoingCopy(context.services.files, item, allocateFileName(item));
      content.files.push({ uri, mimeType: item.mimeType });
    }
  }
  if (content.files.length + content.texts.length === 0) throw new UserFacingError('File unavailable');
  return content;
}

/** Opens the system share sheet. Returns the titles of the items that were left out for a missing file. */
export async function shareItems(
  context: CoreContext,
  externalApps: ExternalAppService,
  itemIds: readonly string[],
): Promise<{ missingTitles: string[] }> {
  const { files, texts, missingTitles } = await prepareContent(context, itemIds);
  await externalApps.shareContent({ files, text: texts.length > 0 ? texts.join('\n\n') : null });
  return { missingTitles };
}

/** Opens a link in the browser, or a file in a viewer. Shared text has nothing to open. */
export async function openItem(
  context: CoreContext,
  externalApps: ExternalAppService,
  itemId: string,
): Promise<void> {
  const item = await getItemDetail(context, itemId);
  if (item?.kind === 'link') return externalApps.openUrl(item.uri);
  const [file] = (await prepareContent(context, [itemId])).files;
  if (file) await externalApps.openFile(file);
}
