// An EPUB book's title, authors and chapters in reading order.
import { type ContentCollector, ExtractionStopError } from '../contentCollector';
import { findElements, parseMarkup } from '../markup/parseMarkup';
import { readHtml } from '../markup/readHtml';
import { createTextHandler } from '../markup/textHandler';
import { type DocumentPackage, resolvePartName } from './documentPackage';

export const EPUB_CONTAINER_PART = 'META-INF/container.xml';

const METADATA_ELEMENTS = new Set(['package', 'metadata', 'title', 'creator']);

export async function readEpub(
  { hasPart, readPart }: DocumentPackage,
  { appendText }: ContentCollector,
): Promise<void> {
  const [rootFile] = await findElements(readPart(EPUB_CONTAINER_PART), 'rootfile');
  const rootName = rootFile?.['full-path'] ?? '';
  if (!hasPart(rootName)) throw new ExtractionStopError('unreadable');
  await parseMarkup(readPart(rootName), 'xml', {
    ...createTextHandler(appendText, () => '\n'),
    isSkipped: (name) => !METADATA_ELEMENTS.has(name),
  });

  // Books without copy protection list their obfuscated fonts here too.
  const cipherReferences = await findElements(readPart('META-INF/encryption.xml'), 'CipherReference');
  const encryptedNames = new Set(cipherReferences.map(({ URI = '' }) => resolvePartName('', URI)));
  const referencesById = new Map(
    (await findElements(readPart(rootName), 'item')).map(({ id, href }) => [id, href]),
  );
  for (const { idref } of await findElements(readPart(rootName), 'itemref')) {
    const reference = referencesById.get(idref);
    if (!reference || /\.(jpe?g|png|gif|webp)$/i.test(reference)) continue;
    const chapterName = resolvePartName(rootName, reference);
    if (encryptedNames.has(chapterName)) throw new ExtractionStopError('locked');
    appendText('\n');
    await readHtml(readPart(chapterName), appendText, { language: 'xhtml' });
  }
}
