// Reads the text and barcodes of a stored file.
import { getStoredFileUri } from '../files/locations';
import { runWithReader } from '../files/readRange';
import type { JobHandler, JobInput } from '../jobs/jobHandler';
import { LIMITS } from '../models';
import type { CoreServices } from '../services';
import { collectContent, type ContentCollector, ExtractionStopError } from './contentCollector';
import { prepareJobResult, writeExtractionState } from './extractionResult';
import { readImage } from './readImage';
import { readPdf } from './readPdf';

async function readStoredFile(
  services: CoreServices,
  input: JobInput,
  collector: ContentCollector,
): Promise<void> {
  const { files, images } = services;
  const { kind, mimeType, uri } = input.item;
  const fileUri = getStoredFileUri(files, uri);
  const sizeBytes = await files.getFileSize(fileUri);
  if (sizeBytes === null) throw new ExtractionStopError('file_missing');
  if (sizeBytes === 0) throw new ExtractionStopError('empty_file');
  if (sizeBytes > LIMITS.extractionFileBytes) throw new ExtractionStopError('file_too_large');

  try {
    if (kind === 'pdf') return await readPdf(services, input, collector);
    if (kind === 'image') return await readImage(images, fileUri, collector);
  } catch (error) {
    // The kind can rest on the name alone: a download called "ticket.pdf" may be a web page.
    const { isTextFile } = await import('./documents/detectDocumentFormat');
    if (error instanceof ExtractionStopError || !(await runWithReader(files, fileUri, isTextFile)))
      throw error;
  }
  const { readDocument } = await import('./documents/readDocument');
  return runWithReader(files, fileUri, (reader) =>
    readDocument(reader, mimeType, collector, input.checkCancellation),
  );
}

export const extractJob: JobHandler = {
  async runJob(context, input) {
    const result = await collectContent((collector) => readStoredFile(context.services, input, collector));
    await input.checkCancellation();
    // The last attempt keeps what a partly damaged file gave.
    if ('error' in result && !input.isLastAttempt) throw result.error;
    return prepareJobResult(input.itemRowId, result);
  },
  commitFailure: (sql, itemRowId) => writeExtractionState(sql, itemRowId, 'unreadable'),
};
