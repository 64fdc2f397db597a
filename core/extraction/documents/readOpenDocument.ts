// OpenDocument texts, spreadsheets, presentations and drawings.
import { type ContentCollector, ExtractionStopError } from '../contentCollector';
import { findElements, parseMarkup } from '../markup/parseMarkup';
import { createTextHandler, type Separator } from '../markup/textHandler';
import type { DocumentPackage } from './documentPackage';

export const OPEN_DOCUMENT_MANIFEST_PART = 'META-INF/manifest.xml';

const SEPARATORS = new Map<string, Separator>([
  ['p', '\n'],
  ['h', '\n'],
  ['line-break', '\n'],
  ['title', '\n'],
  ['desc', '\n'],
  ['tab', '\t'],
  ['s', ' '],
]);
const SKIPPED_ELEMENTS = new Set([
  'styles',
  'automatic-styles',
  'scripts',
  'binary-data',
  'tracked-changes',
  'note-citation',
  'ruby-text',
]);

export async function readOpenDocument(
  { readPart }: DocumentPackage,
  { appendText }: ContentCollector,
): Promise<void> {
  const encryptedParts = await findElements(readPart(OPEN_DOCUMENT_MANIFEST_PART), 'encryption-data');
  if (encryptedParts.length > 0) throw new ExtractionStopError('locked');
  // A comment's author and date stand directly beside the text that it annotates.
  const textHandler = createTextHandler(
    appendText,
    (name) => SEPARATORS.get(name) ?? (/^(creator|date)$/.test(name) ? ' ' : ''),
  );
  await parseMarkup(readPart('content.xml'), 'xml', {
    ...textHandler,
    isSkipped: (name) => SKIPPED_ELEMENTS.has(name),
  });
  // Page headers and footers are in the styles; frames there hold the placeholders of slide masters.
  await parseMarkup(readPart('styles.xml'), 'xml', {
    ...textHandler,
    isSkipped: (name, attributes) =>
      SKIPPED_ELEMENTS.has(name) ||
      name === 'frame' ||
      name === 'sheet-name' ||
      attributes['style:display'] === 'false',
  });
}
