// Carries the ids of the item directories across the deletion of the database, which holds the file journal.
import type { CoreContext } from '../context';
import { abandonItemFiles } from '../files/journal';
import { joinUri } from '../files/locations';
import type { FileService } from '../services';

const getListUri = (files: FileService): string => joinUri(files.documentDirectory, 'deleting.txt');

export async function writeDeletionList(files: FileService, itemIds: readonly string[]): Promise<void> {
  const writer = await files.openWriter(getListUri(files));
  const bytes = new TextEncoder().encode(itemIds.map((id) => `${id}\n`).join(''));
  await writer.writeChunk(bytes).finally(() => writer.close());
}

/** Moves `itemIds` from the list to the journal, which spares every id that has a row. */
export async function abandonListedFiles(
  { database, services }: CoreContext,
  itemIds: readonly string[],
): Promise<void> {
  await database.runWrite((sql) => abandonItemFiles(sql, itemIds));
  // A list that remains is harmless, and is read again at the next start.
  await services.files.deletePath(getListUri(services.files)).catch(() => undefined);
}

/** Call at start, before `removeAbandonedFiles`. */
export async function resumeDeletion(context: CoreContext): Promise<void> {
  const { files } = context.services;
  if ((await files.getFileSize(getListUri(files))) === null) return;
  const { utf8toStringLoose } = await import('@exodus/bytes/utf8.js');
  const lines = utf8toStringLoose(await files.readBytes(getListUri(files))).split('\n');
  // The last line is empty, or incomplete after an interrupted write.
  await abandonListedFiles(context, lines.slice(0, -1));
}
