// Reads any stored file that is neither a picture nor a PDF.
import { LIMITS } from '../../models';
import type { RangeReader } from '../../services';
import { decodeText } from '../../text/decodeText';
import { type ContentCollector, ExtractionStopError } from '../contentCollector';
import { decodeHtml } from '../markup/decodeHtml';
import { parseMarkup } from '../markup/parseMarkup';
import { readHtml } from '../markup/readHtml';
import { createTextHandler } from '../markup/textHandler';
import { detectDocumentFormat, HEADER_BYTE_COUNT } from './detectDocumentFormat';

// Four bytes for each character, for the byte-order mark and for the character that exceeds the limit.
const MAX_TEXT_BYTES = (LIMITS.extractedTextLength + 2) * 4;
const PACKAGE_TYPE_PATTERN = /openxmlformats|opendocument|epub|pkpass/;

/** Office wraps a document that has a password in a compound file, whose first directory sector names the streams. */
async function isLockedOfficeFile(reader: RangeReader, header: Uint8Array): Promise<boolean> {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const sectorBytes = view.getUint16(0x1e, true) === 12 ? 4096 : 512;
  const directory = await reader.readRange((view.getUint32(0x30, true) + 1) * sectorBytes, sectorBytes);
  return /EncryptedPackage|EncryptionInfo|DataSpaces/.test(decodeText(directory, 'utf-16le'));
}

export async function readDocument(
  reader: RangeReader,
  mimeType: string | null,
  collector: ContentCollector,
  checkCancellation: () => Promise<void>,
): Promise<void> {
  const { appendText } = collector;
  const header = await reader.readRange(0, HEADER_BYTE_COUNT);
  const readAllBytes = (): Promise<Uint8Array> => reader.readRange(0, reader.sizeBytes);
  const format = detectDocumentFormat(header, mimeType);
  switch (format) {
    case 'text':
      return appendText(decodeText(await reader.readRange(0, Math.min(reader.sizeBytes, MAX_TEXT_BYTES))));
    case 'html':
    case 'xhtml':
      return readHtml(decodeHtml(await readAllBytes()), appendText, {
        language: format,
        onTitle: appendText,
      });
    case 'svg':
      return parseMarkup(decodeText(await readAllBytes()), 'xml', {
        ...createTextHandler(appendText, (name) => (name === 'tspan' ? ' ' : '\n')),
        isSkipped: (name) => ['script', 'style', 'metadata'].includes(name),
      });
    case 'email':
      return (await import('./readEmail')).readEmail(await readAllBytes(), appendText);
    case 'zip':
      return (await import('./readPackage')).readPackage(reader, collector, checkCancellation);
    case 'compound':
      throw new ExtractionStopError(
        (await isLockedOfficeFile(reader, header)) ? 'locked' : 'unsupported_type',
      );
    case 'binary':
      throw new ExtractionStopError(
        PACKAGE_TYPE_PATTERN.test(mimeType ?? '') ? 'unreadable' : 'unsupported_type',
      );
  }
}
