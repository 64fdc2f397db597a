// Hands items to other apps. A file goes out as a cached copy that carries its title as its name.
import type { CoreContext } from '../context';
import { UserFacingError } from '../errors';
import { createFileNameAllocator } from '../files/fileNames';
import { getOutgoingDirectory, joinUri } from '../files/locations';
import type { ExternalAppService, OutgoingFile } from '../services';
import { getItemDetail } from './readItems';

interface OutgoingContent {
  files: OutgoingFile[];
  /** Link URLs and shared texts. */
  texts: string[];
  missingTitles: string[];
}

async function prepareContent(context: CoreContext, itemIds: readonly string[]): Promise<OutgoingContent> {
  const { files } = context.services;
  const content: OutgoingContent = { files: [], texts: [], missingTitles: [] };
  const allocateFileName = createFileNameAllocator();
  for (const itemId of itemIds) {
    const item = await getItemDetail(context, itemId);
    if (!item) continue;
    if (item.isFileMissing) content.missingTitles.push(item.title);
    else if (item.fileUri === null)
      content.texts.push(item.kind === 'link' ? item.uri : (item.extractedText ?? ''));
    else {
      const directory = joinUri(getOutgoingDirectory(files), item.id, String(Date.now()));
      const uri = joinUri(directory, allocateFileName(item));
      await files.createDirectory(directory);
      await files.copyFile(item.fileUri, uri);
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
