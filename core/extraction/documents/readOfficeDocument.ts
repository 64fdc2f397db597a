// Word, PowerPoint and Excel files (Office Open XML).
import { type ContentCollector, ExtractionStopError } from '../contentCollector';
import { findElements, parseMarkup } from '../markup/parseMarkup';
import { type AppendText, createTextHandler, type Separator } from '../markup/textHandler';
import type { DocumentPackage } from './documentPackage';
import { readWorkbook } from './readWorkbook';
import { readRelationships } from './relationships';

const SEPARATORS = new Map<string, Separator>([
  ['p', '\n'],
  ['br', '\n'],
  ['cr', '\n'],
  ['tab', '\t'],
  ['ptab', '\t'],
]);
// A second copy of a text box for old readers, the origin of moved text, and pronunciation guides.
const SKIPPED_ELEMENTS = new Set(['Fallback', 'moveFrom', 'rt']);
const RELATED_TEXT_TYPES = [
  'diagramData',
  'chart',
  'notesSlide',
  'header',
  'footer',
  'footnotes',
  'endnotes',
  'comments',
];

function readParagraphs(
  documentPackage: DocumentPackage,
  partName: string,
  appendText: AppendText,
): Promise<void> {
  const textHandler = createTextHandler(appendText, (name) => SEPARATORS.get(name) ?? '');
  let isInTextRun = false;
  return parseMarkup(documentPackage.readPart(partName), 'xml', {
    isSkipped: (name, { type }) => SKIPPED_ELEMENTS.has(name) || type === 'slidenum',
    onOpen(name, attributes) {
      isInTextRun = name === 't';
      if (name === 'noBreakHyphen') textHandler.onText('-');
      textHandler.onOpen(name, attributes);
    },
    onClose(name, isImplied) {
      isInTextRun = false;
      textHandler.onClose(name, isImplied);
    },
    onText: (text) => isInTextRun && textHandler.onText(text),
  });
}

/** A Word document or a slide, followed by its charts, notes, headers and comments. */
async function readWithRelatedParts(
  documentPackage: DocumentPackage,
  partName: string,
  appendText: AppendText,
): Promise<void> {
  await readParagraphs(documentPackage, partName, appendText);
  const relationships = await readRelationships(documentPackage, partName);
  for (const relatedName of new Set(relationships.listPartNames(...RELATED_TEXT_TYPES)))
    await readParagraphs(documentPackage, relatedName, appendText);
  appendText('\n');
}

async function readPresentation(
  documentPackage: DocumentPackage,
  partName: string,
  appendText: AppendText,
): Promise<void> {
  const relationships = await readRelationships(documentPackage, partName);
  for (const slide of await findElements(documentPackage.readPart(partName), 'sldId')) {
    const slideName = relationships.findPartName(slide);
    if (slideName) await readWithRelatedParts(documentPackage, slideName, appendText);
  }
}

export async function readOfficeDocument(
  documentPackage: DocumentPackage,
  { appendText }: ContentCollector,
): Promise<void> {
  const [mainName = 'word/document.xml'] = (await readRelationships(documentPackage, '')).listPartNames(
    'officeDocument',
  );
  if (!mainName.endsWith('.xml') || !documentPackage.hasPart(mainName))
    throw new ExtractionStopError('unsupported_type');
  if (/workbook[^/]*$/i.test(mainName)) return readWorkbook(documentPackage, mainName, appendText);
  if (/presentation[^/]*$/i.test(mainName)) return readPresentation(documentPackage, mainName, appendText);
  return readWithRelatedParts(documentPackage, mainName, appendText);
}
