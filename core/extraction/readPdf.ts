// A PDF's text layer, with OCR of its first page and its scanned pages, and the barcodes of its first page.
import { getFirstPageUri, getStoredFileUri, joinUri } from '../files/locations';
import type { JobInput } from '../jobs/jobHandler';
import { LIMITS } from '../models';
import type { CoreServices, PdfDocument } from '../services';
import { type ContentCollector, ExtractionStopError } from './contentCollector';
import { readImage } from './readImage';
import { removeRepeatedText } from './removeRepeatedText';
import { runSteps, type Step } from './runSteps';

// A scan can carry a small text layer: a page number, a fax header or the scanner app's name.
const MIN_TEXT_LAYER_CHARACTERS = 64;

const hasTextLayer = (text: string): boolean =>
  (text.match(/[\p{L}\p{N}]/gu)?.length ?? 0) >= MIN_TEXT_LAYER_CHARACTERS;

/** Keeps the hyphen, which may belong to the word. The index holds "flexi-bility" with and without it. */
const joinHyphenatedLines = (text: string): string =>
  text.replace(/(\p{L})[-\u00ad\u2010] ?\r?\n(?=\p{Ll})/gu, '$1-');

function* createPageSteps(
  { files, images }: CoreServices,
  { item, createTemporaryDirectory }: JobInput,
  pdfDocument: PdfDocument,
  collector: ContentCollector,
): Generator<Step> {
  const appendBlock = (text: string): void => collector.appendText(`${joinHyphenatedLines(text).trim()}\n\n`);

  async function renderPage(pageIndex: number): Promise<string> {
    if (pageIndex === 0 && item.hasThumbnail) return getFirstPageUri(files, item.id);
    const pageUri = joinUri(await createTemporaryDirectory(), `page-${pageIndex}.jpg`);
    await pdfDocument.renderPage(pageIndex, pageUri);
    return pageUri;
  }

  let ocrPageCount = 0;
  for (let pageIndex = 0; pageIndex < pdfDocument.pageCount; pageIndex++) {
    let layerText = '';
    yield async () => {
      layerText = await pdfDocument.readPageText(pageIndex);
      appendBlock(layerText);
    };
    if ((pageIndex > 0 && hasTextLayer(layerText)) || ++ocrPageCount > LIMITS.ocrPages) continue;

    let recognizedText = '';
    yield async () => {
      const pageUri = await renderPage(pageIndex);
      if (pageIndex > 0) recognizedText = await images.recognizeText(pageUri);
      else await readImage(images, pageUri, { ...collector, appendText: (text) => (recognizedText = text) });
    };
    yield async () => appendBlock(await removeRepeatedText(recognizedText, layerText));
  }
  if (ocrPageCount > LIMITS.ocrPages) yield () => Promise.reject(new ExtractionStopError('ocr_page_limit'));
}

export async function readPdf(
  services: CoreServices,
  input: JobInput,
  collector: ContentCollector,
): Promise<void> {
  const pdfDocument = await services.pdf.openDocument(getStoredFileUri(services.files, input.item.uri));
  if (pdfDocument === 'locked') throw new ExtractionStopError('locked');
  try {
    await runSteps(createPageSteps(services, input, pdfDocument, collector), input.checkCancellation);
  } finally {
    await pdfDocument.close();
  }
}
