// Recognizes a zipped document by its parts, whatever the file is named.
import type { RangeReader } from '../../services';
import { ZipError } from '../../zip/zipReader';
import { type ContentCollector, ExtractionStopError } from '../contentCollector';
import { type DocumentPackage, openPackage } from './documentPackage';
import { EPUB_CONTAINER_PART, readEpub } from './readEpub';
import { readOfficeDocument } from './readOfficeDocument';
import { OPEN_DOCUMENT_MANIFEST_PART, readOpenDocument } from './readOpenDocument';
import { PASS_PART, readPass } from './readPass';

async function readParts(documentPackage: DocumentPackage, collector: ContentCollector): Promise<void> {
  const { hasPart, partNames, openNestedPackage } = documentPackage;
  if (hasPart('_rels/.rels') || hasPart('word/document.xml'))
    return readOfficeDocument(documentPackage, collector);
  if (hasPart(EPUB_CONTAINER_PART)) return readEpub(documentPackage, collector);
  if (hasPart(OPEN_DOCUMENT_MANIFEST_PART) || hasPart('content.xml'))
    return readOpenDocument(documentPackage, collector);
  if (hasPart(PASS_PART)) return readPass(documentPackage, collector);

  // A .pkpasses file holds one pass for each traveller or leg.
  const passNames = partNames.filter((name) => /^(?!__MACOSX\/).*\.pkpass$/i.test(name));
  if (passNames.length === 0) throw new ExtractionStopError('unsupported_type');
  for (const name of passNames) {
    await readPass(await openNestedPackage(name), collector);
    collector.appendText('\n\n');
  }
}

export async function readPackage(
  reader: RangeReader,
  collector: ContentCollector,
  checkCancellation: () => Promise<void>,
): Promise<void> {
  try {
    await readParts(await openPackage(reader, checkCancellation), collector);
  } catch (error) {
    throw error instanceof ZipError && error.reason === 'encrypted'
      ? new ExtractionStopError('locked')
      : error;
  }
}
