// Items as the driver prints them.
import { fileURLToPath } from 'node:url';
import type { CoreContext } from '../../core/context';
import { getItemDetail } from '../../core/items/readItems';
import type { ItemDetail } from '../../core/models';

function serializeItem({ tags, suggestions, barcodes, fileUri, previewUri, ...item }: ItemDetail): object {
  return {
    ...item,
    createdAt: new Date(item.createdAt).toISOString(),
    reviewedAt: item.reviewedAt === null ? null : new Date(item.reviewedAt).toISOString(),
    tags: [
      ...tags.map(({ name, origin }) => ({ name, origin, accepted: true })),
      ...suggestions.map(({ name }) => ({ name, origin: 'ai', accepted: false })),
    ],
    barcodes: barcodes.map(({ format, payload }) => ({ format, payload })),
    filePath: fileUri && fileURLToPath(fileUri),
    previewPath: previewUri && fileURLToPath(previewUri),
  };
}

export async function serializeItems(
  context: CoreContext,
  itemIds: readonly string[],
): Promise<{ items: object[] }> {
  const items: object[] = [];
  for (const itemId of itemIds) {
    const item = await getItemDetail(context, itemId);
    if (item) items.push(serializeItem(item));
  }
  return { items };
}
