// Recognizes a zipped document by its parts, whatever the file is named.
import type { RangeReader } from '../../services';
import { ZipError } from '../../zip/zipReader';
import { type ContentCollector, ExtractionStopError } from '../contentCollector';
import { type DocumentPackage, openPackage } from './documentPackage';
import { EPUB_CONTAINER_PART, readEpub } from './readEpub';
import { readOfficeDocument } from './readOfficeDocument';
import { OPEN_DOCUMENT_MANIFEST_PART, readOpenDocument } from './readOpenDocument';
import { PASS_PART, readPass } from './readPass';

type PackageReader = (documentPackage: DocumentPackage, collector: ContentCollector) => Promise<void>;

const READERS: { markerParts: string[]; readContent: PackageReader }[] = [
  { markerParts: ['_rels/.rels', 'word/document.xml'], readContent: readOfficeDocument },
  { markerParts: [EPUB_CONTAINER_PART], readContent: readEpub },
  { markerParts: [OPEN_DOCUMENT_MANIFEST_PART, 'content.xml'], readContent: readOpenDocument },
  { markerParts: [PASS_PART], readContent: readPass },
];

export async function readPackage(
  reader: RangeReader,
  collector: ContentCollector,
  checkCancellation: () => Promise<void>,
): Promise<void> {
  try {
    const documentPackage = await openPackage(reader, checkCancellation);
    const match = READERS.find(({ markerParts }) => markerParts.some(documentPackage.hasPart));
    if (!match) throw new ExtractionStopError('unsupported_type');
    await match.readContent(documentPackage, collector);
  } catch (error) {
    if (!(error instanceof ZipError) || error.reason === 'damaged') throw error;
    throw new ExtractionStopError(error.reason === 'encrypted' ? 'locked' : 'unzip_limit');
  }
}
