// An Excel workbook as one line per row, with tabs between the cells.
import { LIMITS } from '../../models';
import {
  type Attributes,
  findElements,
  type Markup,
  type MarkupHandler,
  parseMarkup,
} from '../markup/parseMarkup';
import type { AppendText } from '../markup/textHandler';
import { formatCellNumber, readCellFormats } from './cellFormats';
import type { DocumentPackage } from './documentPackage';
import { readRelationships } from './relationships';

/** Calls `onValue` with the text of each element named `elementName`, without formulas and pronunciation guides. */
function createValueHandler(
  elementName: string,
  onValue: (value: string, attributes: Attributes) => void,
  onRow?: () => void,
): MarkupHandler {
  let value = '';
  let valueAttributes: Attributes = {};
  let isInValue = false;
  return {
    isSkipped: (name) => name === 'rPh',
    onOpen(name, attributes) {
      isInValue = name === 't' || name === 'v';
      if (name === 'row') onRow?.();
      if (name !== elementName) return;
      value = '';
      valueAttributes = attributes;
    },
    onClose(name) {
      isInValue = false;
      // Excel writes a control character, such as a carriage return, as _x000D_.
      if (name === elementName) onValue(value.replace(/_x00[01][\dA-F]_/g, ' '), valueAttributes);
    },
    onText(text) {
      if (isInValue && value.length <= 2 * LIMITS.extractedTextLength) value += text;
    },
  };
}

async function readSharedStrings(xml: Markup, appendText: AppendText): Promise<string[]> {
  const strings: string[] = [];
  let totalLength = 0;
  const addString = (value: string): void => {
    strings.push(value);
    totalLength += value.length + 1;
    // The table alone now exceeds the character limit, so this call ends the extraction.
    if (totalLength > 4 * LIMITS.extractedTextLength) appendText(strings.join('\n'));
  };
  await parseMarkup(xml, 'xml', createValueHandler('si', addString));
  return strings;
}

export async function readWorkbook(
  documentPackage: DocumentPackage,
  partName: string,
  appendText: AppendText,
): Promise<void> {
  const { readPart } = documentPackage;
  const relationships = await readRelationships(documentPackage, partName);
  const readRelatedPart = (type: string): Markup => readPart(relationships.listPartNames(type)[0] ?? '');
  const sharedStrings = await readSharedStrings(readRelatedPart('sharedStrings'), appendText);
  const formats = await readCellFormats(readRelatedPart('styles'));
  const [properties] = await findElements(readPart(partName), 'workbookPr');
  const isDate1904 = ['1', 'true'].includes(properties?.date1904 ?? '');

  function formatCell(value: string, { t: type = 'n', s: styleIndex = '0' }: Attributes): string {
    if (type === 's') return sharedStrings[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? formatCellNumber(value, formats[Number(styleIndex)] ?? '', isDate1904) : value;
  }

  let separator = '\n';
  function appendCell(value: string, attributes: Attributes): void {
    const text = value && formatCell(value, attributes).trim();
    if (text === '') return;
    appendText(separator + text);
    separator = '\t';
  }

  for (const sheet of await findElements(readPart(partName), 'sheet')) {
    appendText(`\n\n${sheet.name ?? ''}`);
    const handler = createValueHandler('c', appendCell, () => (separator = '\n'));
    await parseMarkup(readPart(relationships.findPartName(sheet) ?? ''), 'xml', handler);
  }
}
