// The title and the readable text of a fetched page.
import { decodeText } from '../../text/decodeText';
import { normalizeTitle } from '../../text/limits';
import { collectContent } from '../contentCollector';
import { detectDocumentFormat, HEADER_BYTE_COUNT } from '../documents/detectDocumentFormat';
import type { ExtractionResult } from '../extractionResult';
import { decodeHtml } from '../markup/decodeHtml';
import { readHtml } from '../markup/readHtml';
import type { PageResponse } from './fetchPage';
import { isInterstitialDocument, isInterstitialResponse } from './interstitials';

async function readHtmlPage(html: string, language: 'html' | 'xhtml'): Promise<ExtractionResult> {
  let pageTitle = '';
  const result = await collectContent(({ appendText }) =>
    readHtml(html, appendText, { language, onTitle: (title) => (pageTitle = normalizeTitle(title)) }),
  );
  return isInterstitialDocument(pageTitle, html) ? { reason: 'page_unavailable' } : { ...result, pageTitle };
}

async function readBody({ headers, body }: PageResponse): Promise<ExtractionResult> {
  const contentType = headers['content-type']?.toLowerCase() || 'text/html';
  const charset = /charset\s*=\s*["']?([\w:.-]+)/.exec(contentType)?.[1];
  const mimeType = contentType.replace(/[;,].*/, '').trim();
  const format = detectDocumentFormat(body.subarray(0, HEADER_BYTE_COUNT), mimeType, charset);
  if (format === 'html' || format === 'xhtml') return readHtmlPage(decodeHtml(body, charset), format);
  if (format !== 'text' || !mimeType.startsWith('text/')) return { reason: 'unsupported_type' };
  return collectContent(async ({ appendText }) => appendText(decodeText(body, charset)));
}

export async function readPage(response: PageResponse, linkUrl: string): Promise<ExtractionResult> {
  if (response.status < 200 || response.status >= 300 || isInterstitialResponse(response, linkUrl))
    return { reason: 'page_unavailable' };
  const result = await readBody(response);
  const isEmpty = result.reason === null && !result.pageTitle && !result.text;
  return isEmpty && !response.isComplete ? { reason: 'page_unavailable' } : result;
}
